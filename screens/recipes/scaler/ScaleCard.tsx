import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import type { Option } from '../../../components/options';
import SegmentedControl from '../../../components/SegmentedControl';
import type { RecipeDetail } from '../../../domain/recipes/queries';
import type { ScaleMode } from '../../../domain/recipes/scale';
import ScaledYield from './ScaledYield';
import ScaleFields from './ScaleFields';
import { useScaleState } from './scaleContext';

const MAIN_MODES: Option<ScaleMode>[] = [
  { value: 'multiplier', label: 'Multiplier' },
  { value: 'servings', label: 'Target servings' },
];
const EXTRA_MODES: Option<ScaleMode>[] = [
  { value: 'totalWeight', label: 'Total weight' },
  { value: 'pieces', label: 'Pieces' },
  { value: 'line', label: 'One line' },
];

export default function ScaleCard(detail: RecipeDetail): ReactElement {
  const mode = useScaleState(({ form }) => form.mode);
  const changeMode = useScaleState(state => state.changeMode);
  const unavailableReason = useScaleState(({ scale }) =>
    !scale.ok && Object.keys(scale.fieldErrors).length === 0
      ? scale.message
      : null,
  );
  const [hasExtraModes, setHasExtraModes] = useState(mode === 'pieces');
  return (
    <Card className="gap-3 px-4 pb-1 pt-4">
      <SegmentedControl
        label="Scale by"
        options={MAIN_MODES}
        value={mode}
        onChange={changeMode}
      />
      {hasExtraModes && (
        <SegmentedControl
          label="Or scale by"
          options={EXTRA_MODES}
          value={mode}
          onChange={changeMode}
        />
      )}
      {unavailableReason ? (
        <Notice tone="warning" message={unavailableReason} />
      ) : (
        <ScaleFields {...detail} />
      )}
      <View className="min-h-12 flex-row items-center gap-2">
        <ScaledYield />
        {!hasExtraModes && (
          <ActionButton
            label="More"
            variant="text"
            className="-mr-3"
            onPress={() => setHasExtraModes(true)}
          />
        )}
      </View>
    </Card>
  );
}
