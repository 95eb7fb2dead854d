import type { ReactElement } from 'react';
import RowGroup from '../../components/RowGroup';
import ValueRow from '../../components/ValueRow';
import { calculatePrice } from '../../domain/costing/margin';
import {
  assessMargin,
  formatMargin,
} from '../../domain/costing/productMargins';
import type { CostEstimate } from '../../domain/costing/records';
import { formatDate } from '../../domain/days';
import { formatPercent } from '../../domain/numbers/formatNumber';
import { useMoney } from '../../hooks/useMoney';
import CostRow from './CostRow';
import {
  useEstimateFigures,
  type EstimateFigures,
} from './EstimateFiguresProvider';
import MarginBadges, { MARGIN_COLORS } from './MarginBadges';

interface SavedFiguresProps {
  estimate: CostEstimate;
}

/** The quoted price and, where they differ from the saved figures, today's. */
export default function SavedFigures({
  estimate,
}: SavedFiguresProps): ReactElement {
  const { formatMoney } = useMoney();
  const figures = useEstimateFigures();

  function renderComparison({
    costs: { totalCost, isIncomplete },
    marginPct,
  }: EstimateFigures): ReactElement | null {
    const price =
      marginPct === null ? null : calculatePrice(totalCost, marginPct);
    const isUnchanged =
      isIncomplete === estimate.isIncomplete &&
      formatMoney(totalCost) === formatMoney(estimate.totalCost) &&
      formatMoney(price ?? estimate.price) === formatMoney(estimate.price);
    if (isUnchanged) {
      return null;
    }
    const total = { cost: totalCost, isIncomplete };
    const margin =
      estimate.price > 0
        ? assessMargin(total, estimate.price, estimate.marginPct)
        : null;
    return (
      <RowGroup>
        <CostRow
          label="Cost today"
          caption={`Saved: ${formatMoney(estimate.totalCost)}`}
          total={total}
        />
        {price !== null && (
          <CostRow
            label="Price today"
            caption={`Saved: ${formatMoney(estimate.price)}`}
            total={{ cost: price, isIncomplete }}
          />
        )}
        {margin && (
          <ValueRow
            label="The quoted price now earns"
            caption={`Saved: ${formatPercent(estimate.marginPct)}`}
            value={formatMargin(margin)}
            valueColor={MARGIN_COLORS[margin.status]}
            badge={
              <MarginBadges margin={margin} targetPct={estimate.marginPct} />
            }
          />
        )}
      </RowGroup>
    );
  }

  return (
    <>
      <RowGroup>
        <CostRow
          label="Quoted price"
          caption={`Saved ${formatDate(estimate.savedAt)}`}
          total={{ cost: estimate.price, isIncomplete: estimate.isIncomplete }}
          isProminent
        />
      </RowGroup>
      {figures?.hasValidOverheads && renderComparison(figures)}
    </>
  );
}
