import type { ReactElement } from 'react';
import ValueRow from '../../../components/ValueRow';
import { formatAmount, formatWeighedAmount } from '../../../domain/amounts';
import { getRetainedFraction, type Scale } from '../../../domain/recipes/scale';
import type { LineTotals } from '../../../domain/recipes/totals';
import ScaledAmount, { NO_AMOUNT } from './ScaledAmount';
interface TotalRowProps extends LineTotals {
  scale: Scale | undefined;
}

export default function TotalRow({
  grams,
  otherAmounts,
  scale,
}: TotalRowProps): ReactElement {
  function formatOtherAmounts({ factor }: Scale): string {
    return otherAmounts
      .map(({ qty, unit }) => formatAmount(qty * factor, unit))
      .join(' and ');
  }

  function formatPieceWeight({ factor, quantity, lossPct }: Scale): string {
    const pieceGrams =
      (grams * factor * getRetainedFraction(lossPct)) / quantity;
    return `${formatWeighedAmount(pieceGrams, 'g')} per piece${lossPct ? ', after loss' : ''}`;
  }

  if (grams === 0) {
    return (
      <ValueRow
        label="Total"
        value={scale ? formatOtherAmounts(scale) : NO_AMOUNT}
      />
    );
  }
  return (
    <ValueRow
      label="Total weight"
      caption={
        scale &&
        (otherAmounts.length > 0
          ? `Partial: leaves out ${formatOtherAmounts(scale)}`
          : formatPieceWeight(scale))
      }
      badge={<ScaledAmount baseQty={grams} unit="g" />}
    />
  );
}
