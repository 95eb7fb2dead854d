import type { ReactElement } from 'react';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Section from '../../components/Section';
import Separator from '../../components/Separator';
import ValueRow from '../../components/ValueRow';
import WindowedRows from '../../components/WindowedRows';
import { formatAmount, formatServings } from '../../domain/amounts';
import type { ProductCost } from '../../domain/costing/calculateEstimate';
import { calculateLineCost } from '../../domain/costing/recipeCost';
import { getLineName, type RecipeGraph } from '../../domain/recipes/graph';
import type { RecipeLine } from '../../domain/recipes/records';
import { useMoney } from '../../hooks/useMoney';
import { ROW_HEIGHT } from '../../theme/layout';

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

  function renderLine(line: RecipeLine, index: number): ReactElement {
    const total = calculateLineCost(graph, line, factor);
    return (
      <>
        {index > 0 && <Separator />}
        <ValueRow
          label={getLineName(graph, line)}
          caption={formatAmount(line.qty * factor, line.unit)}
          value={formatCost(total)}
          badge={
            total.isIncomplete && <Badge label="missing price" tone="warning" />
          }
        />
      </>
    );
  }

  return (
    <Section
      title={recipe.name}
      caption={`Ingredient costs for ${formatServings(quantity, recipe.yieldLabel)}`}
    >
      {lines.length > 0 && (
        <Card className="px-4">
          <WindowedRows
            items={lines}
            estimatedRowHeight={ROW_HEIGHT}
            renderRow={renderLine}
          />
        </Card>
      )}
    </Section>
  );
}
