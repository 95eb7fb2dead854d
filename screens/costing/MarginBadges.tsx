import type { ReactElement } from 'react';
import Badge from '../../components/Badge';
import IncompleteBadge from '../../components/IncompleteBadge';
import { isBelowTarget } from '../../domain/costing/margin';
import type { Margin } from '../../domain/costing/productMargins';
import { formatPercent } from '../../domain/numbers/formatNumber';
import type { TextColor } from '../../theme/tones';

export const MARGIN_COLORS: Record<Margin['status'], TextColor> = {
  belowTarget: 'danger',
  incomplete: 'warning',
  healthy: 'success',
};

interface MarginBadgesProps {
  margin: Margin;
  targetPct: number;
}

export default function MarginBadges({
  margin,
  targetPct,
}: MarginBadgesProps): ReactElement {
  return (
    <>
      {margin.status === 'belowTarget' && (
        <Badge
          tone="danger"
          label={
            isBelowTarget(margin.marginPct, 0)
              ? 'Loses money'
              : `Under ${formatPercent(targetPct)}`
          }
        />
      )}
      {margin.isIncomplete && <IncompleteBadge />}
    </>
  );
}
