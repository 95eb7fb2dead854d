import type { ReactElement } from 'react';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import ValueRow from '../../../components/ValueRow';
import {
  calculateProductMargin,
  formatMargin,
} from '../../../domain/costing/productMargins';
import type { RecipeGraph } from '../../../domain/recipes/graph';
import { useMoney } from '../../../hooks/useMoney';
import { useSettings } from '../../../hooks/useServices';
import CostRow from '../../costing/CostRow';
import MarginBadges, { MARGIN_COLORS } from '../../costing/MarginBadges';

interface SellingPriceSectionProps {
  graph: RecipeGraph;
  recipeId: string;
}

export default function SellingPriceSection({
  graph,
  recipeId,
}: SellingPriceSectionProps): ReactElement | null {
  const { formatMoney } = useMoney();
  const { defaultMarginPct } = useSettings();
  const margin = calculateProductMargin(graph, recipeId, defaultMarginPct);
  if (!margin) {
    return null;
  }
  return (
    <Section title="Per serving">
      <RowGroup>
        <ValueRow
          label="Selling price"
          value={formatMoney(margin.sellingPrice)}
        />
        <CostRow
          label="Ingredient cost"
          total={{
            cost: margin.servingCost,
            isIncomplete: margin.isIncomplete,
          }}
        />
        <ValueRow
          label="Margin on ingredients"
          caption="Before labour and overheads"
          value={formatMargin(margin)}
          valueColor={MARGIN_COLORS[margin.status]}
          badge={<MarginBadges margin={margin} targetPct={defaultMarginPct} />}
        />
      </RowGroup>
    </Section>
  );
}
