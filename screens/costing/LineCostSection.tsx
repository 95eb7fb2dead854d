import type { ReactElement } from 'react';
import Badge from '../../components/Badge';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import ValueRow from '../../components/ValueRow';
import { formatAmount, formatServings } from '../../domain/amounts';
import type { ProductCost } from '../../domain/costing/calculateEstimate';
import { calculateLineCost } from '../../domain/costing/recipeCost';
import { getLineName, type RecipeGraph } from '../../domain/recipes/graph';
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
  return (
    <Section
      title={recipe.name}
      caption={`Ingredient costs for ${formatServings(quantity, recipe.yieldLabel)}`}
    >
      <RowGroup>
        {lines.map(line => {
          const total = calculateLineCost(graph, line, factor);
          return (
            <ValueRow
              key={line.id}
              label={getLineName(graph, line)}
              caption={formatAmount(line.qty * factor, line.unit)}
              value={formatCost(total)}
              badge={
                total.isIncomplete && (
                  <Badge label="missing price" tone="warning" />
                )
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
