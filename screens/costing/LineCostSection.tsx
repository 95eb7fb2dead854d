import type { ReactElement } from 'react';
import Badge from '../../components/Badge';
import Section from '../../components/Section';
import ValueRow from '../../components/ValueRow';
import WindowedRowGroup from '../../components/WindowedRowGroup';
import { formatAmount, formatServings } from '../../domain/amounts';
import type { ProductCost } from '../../domain/costing/calculateEstimate';
import { calculateLineCost } from '../../domain/costing/recipeCost';
import { getLineName, type RecipeGraph } from '../../domain/recipes/graph';
import type { RecipeLine } from '../../domain/recipes/records';
import { useMoney } from '../../hooks/useMoney';

interface LineCostSectionProps {
  graph: RecipeGraph;
  product: ProductCost;
}

export default function LineCostSection({
  graph,
  product: { formula, factor, quantity },
}: LineCostSectionProps): ReactElement {
  const { formatCost } = useMoney();
  const { recipe, lines } = formula;

  function renderLine(line: RecipeLine): ReactElement {
    const total = calculateLineCost(graph, line, factor);
    return (
      <ValueRow
        label={getLineName(graph, line)}
        caption={formatAmount(line.qty * factor, line.unit)}
        value={formatCost(total)}
        badge={
          total.isIncomplete && <Badge label="missing price" tone="warning" />
        }
      />
    );
  }

  return (
    <Section
      title={recipe.name}
      caption={`Ingredient costs for ${formatServings(quantity, recipe.yieldLabel)}`}
    >
      <WindowedRowGroup items={lines} renderRow={renderLine} />
    </Section>
  );
}
