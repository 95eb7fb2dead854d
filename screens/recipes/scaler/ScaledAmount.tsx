import { useRef, type ReactElement } from 'react';
import type { Text } from 'react-native';
import Typography from '../../../components/Typography';
import {
  formatAmount,
  formatWeighedAmount,
  isDisplayLossy,
} from '../../../domain/amounts';
import type { Unit } from '../../../domain/units';
import { useDisplayedScale } from './scaleContext';
import { selectFactor } from './scaleStore';

/** Stands in for an amount while the scale is invalid. */
export const NO_AMOUNT = '–';

interface ScaledAmountProps {
  baseQty: number;
  unit: Unit;
}

export default function ScaledAmount({
  baseQty,
  unit,
}: ScaledAmountProps): ReactElement {
  const textRef = useRef<Text>(null);
  const factor = useDisplayedScale(selectFactor, textRef);
  const qty = factor === undefined ? null : baseQty * factor;
  return (
    <>
      {/* With a minimum width, the name beside the amount keeps its layout while the baker types. */}
      <Typography
        ref={textRef}
        variant="amount"
        className="min-w-24 text-right"
      >
        {qty === null ? NO_AMOUNT : formatAmount(qty, unit)}
      </Typography>
      {qty !== null && isDisplayLossy(qty, unit) && (
        <Typography variant="caption">
          {formatWeighedAmount(qty, unit)}
        </Typography>
      )}
    </>
  );
}
