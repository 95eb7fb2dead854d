import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import ValueRow from '../../../components/ValueRow';
import type { Formula } from '../../../domain/recipes/graph';
import { calculateLineTotals } from '../../../domain/recipes/totals';
import ScaledAmount from './ScaledAmount';
import { useDisplayedScale } from './scaleContext';
import { selectScale } from './scaleStore';
import TotalRow from './TotalRow';

interface ScaledTotalsProps {
  formula: Formula;
}

export default function ScaledTotals({
  formula: { recipe, lines },
}: ScaledTotalsProps): ReactElement {
  const { outputQty, outputUnit } = recipe;
  const viewRef = useRef<View>(null);
  const scale = useDisplayedScale(selectScale, viewRef);
  return (
    <View ref={viewRef} className="border-t border-outline">
      <TotalRow {...calculateLineTotals(lines)} scale={scale} />
      {outputQty !== null && outputUnit !== null && (
        <ValueRow
          label="Makes"
          badge={<ScaledAmount baseQty={outputQty} unit={outputUnit} />}
        />
      )}
    </View>
  );
}
