import type { ReactElement } from 'react';
import RowGroup from '../../components/RowGroup';
import ValueRow from '../../components/ValueRow';
import { calculatePrice } from '../../domain/costing/margin';
import {
  assessMargin,
  formatMargin,
} from '../../domain/costing/productMargins';
import type { SavedEstimate } from '../../domain/costing/queries';
import { formatTimestampDate } from '../../domain/days';
import { formatPercent } from '../../domain/numbers/formatNumber';
import { useMoney } from '../../hooks/useMoney';
import CostRow from './CostRow';
import MarginBadges, { MARGIN_COLORS } from './MarginBadges';

/** The quoted price and, where they differ from the saved figures, today's. */
export default function SavedFigures({
  estimate,
  currentCosts: { totalCost, isIncomplete },
}: SavedEstimate): ReactElement {
  const { formatMoney } = useMoney();
  const savedCostText = formatMoney(estimate.totalCost);
  const hasChanged =
    isIncomplete !== estimate.isIncomplete ||
    formatMoney(totalCost) !== savedCostText;
  const total = { cost: totalCost, isIncomplete };
  const margin =
    estimate.price > 0
      ? assessMargin(total, estimate.price, estimate.marginPct)
      : null;
  return (
    <>
      <RowGroup>
        <CostRow
          label="Quoted price"
          caption={`Saved ${formatTimestampDate(estimate.savedAt)}`}
          total={{ cost: estimate.price, isIncomplete: estimate.isIncomplete }}
          isProminent
        />
      </RowGroup>
      {hasChanged && (
        <RowGroup>
          <CostRow
            label="Cost today"
            caption={`Saved: ${savedCostText}`}
            total={total}
          />
          <CostRow
            label="Price today"
            caption={`Saved: ${formatMoney(estimate.price)}`}
            total={{
              cost: calculatePrice(totalCost, estimate.marginPct),
              isIncomplete,
            }}
          />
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
      )}
    </>
  );
}
