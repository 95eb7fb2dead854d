import type { ReactElement } from 'react';
import { View } from 'react-native';
import ValueRow from '../../../components/ValueRow';
import { formatAmount, formatWeighedAmount } from '../../../domain/amounts';
import type { Formula } from '../../../domain/recipes/graph';
import { getRetainedFraction } from '../../../domain/recipes/scale';
import { calculateLineTotals } from '../../../domain/recipes/totals';
import ScaledAmount from './ScaledAmount';
import { useDisplayedScale } from './ScaleProvider';

interface ScaledTotalsProps {
  formula: Formula;
}

export default function ScaledTotals({
  formula,
}: ScaledTotalsProps): ReactElement | null {
  const scale = useDisplayedScale();
  if (!scale) {
    return null;
  }
  const { factor, quantity, lossPct } = scale;
  const { outputQty, outputUnit } = formula.recipe;
  const { grams, otherAmounts } = calculateLineTotals(formula.lines);
  const otherText = otherAmounts
    .map(({ qty, unit }) => formatAmount(qty * factor, unit))
    .join(' and ');
  const pieceGrams = (grams * factor * getRetainedFraction(lossPct)) / quantity;
  const isPartial = otherAmounts.length > 0;
  return (
    <View className="border-t border-outline">
      {grams > 0 ? (
        <ValueRow
          label="Total weight"
          caption={
            isPartial
              ? `Partial: leaves out ${otherText}`
              : `${formatWeighedAmount(pieceGrams, 'g')} per piece${lossPct ? ', after loss' : ''}`
          }
          badge={<ScaledAmount baseQty={grams} unit="g" />}
        />
      ) : (
        <ValueRow label="Total" value={otherText} />
      )}
      {outputQty !== null && outputUnit !== null && (
        <ValueRow
          label="Makes"
          badge={<ScaledAmount baseQty={outputQty} unit={outputUnit} />}
        />
      )}
    </View>
  );
}
