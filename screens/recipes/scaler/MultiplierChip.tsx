import type { ReactElement } from 'react';
import Chip from '../../../components/Chip';
import { useScaleState } from './scaleContext';
import { selectFactor } from './scaleStore';

interface MultiplierChipProps {
  multiplier: number;
}

export default function MultiplierChip({
  multiplier,
}: MultiplierChipProps): ReactElement {
  const isSelected = useScaleState(state => selectFactor(state) === multiplier);
  const updateForm = useScaleState(state => state.updateForm);
  return (
    <Chip
      label={`${multiplier}×`}
      isSelected={isSelected}
      onPress={() =>
        updateForm({ amount: String(multiplier), storedAmount: multiplier })
      }
    />
  );
}
