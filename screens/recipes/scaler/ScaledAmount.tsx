import type { ReactElement } from 'react';
import Typography from '../../../components/Typography';
import {
  formatAmount,
  formatWeighedAmount,
  isDisplayLossy,
} from '../../../domain/amounts';
import type { Unit } from '../../../domain/units';
import { useDisplayedScale } from './ScaleProvider';

export interface ScaledAmountProps {
  baseQty: number;
  unit: Unit;
}

export default function ScaledAmount({
  baseQty,
  unit,
}: ScaledAmountProps): ReactElement {
  const scale = useDisplayedScale();
  const qty = scale ? baseQty * scale.factor : null;
  return (
    <>
      <Typography variant="amount" className="text-right">
        {qty === null ? '–' : formatAmount(qty, unit)}
      </Typography>
      {qty !== null && isDisplayLossy(qty, unit) && (
        <Typography variant="caption">
          {formatWeighedAmount(qty, unit)}
        </Typography>
      )}
    </>
  );
}
