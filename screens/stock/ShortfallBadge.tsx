import type { ReactElement } from 'react';
import Badge from '../../components/Badge';
import { formatAmount } from '../../domain/amounts';
import type { Unit } from '../../domain/units';

interface ShortfallBadgeProps {
  shortfall: number;
  unit: Unit;
}

export default function ShortfallBadge({
  shortfall,
  unit,
}: ShortfallBadgeProps): ReactElement | null {
  return shortfall > 0 ? (
    <Badge label={`Short by ${formatAmount(shortfall, unit)}`} tone="danger" />
  ) : null;
}
