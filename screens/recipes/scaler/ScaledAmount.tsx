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
  /** Keeps room for the exact grams, so that the amount does not move when they appear. */
  hasFixedHeight?: boolean;
}

export default function ScaledAmount({
  baseQty,
  unit,
  hasFixedHeight = false,
}: ScaledAmountProps): ReactElement {
  const textRef = useRef<Text>(null);
  const factor = useDisplayedScale(selectFactor, textRef);
  const qty = factor === undefined ? null : baseQty * factor;
  const exactText =
    qty !== null && isDisplayLossy(qty, unit)
      ? formatWeighedAmount(qty, unit)
      : '';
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
      {(exactText !== '' || hasFixedHeight) && (
        <Typography variant="caption" className="min-h-5">
          {exactText}
        </Typography>
      )}
    </>
  );
}
