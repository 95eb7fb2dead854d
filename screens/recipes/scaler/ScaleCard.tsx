import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import type { Option } from '../../../components/options';
import SegmentedControl from '../../../components/SegmentedControl';
import type { RecipeDetail } from '../../../domain/recipes/queries';
import type { ScaleMode } from '../../../domain/recipes/scale';
import MultiplierChip from './MultiplierChip';
import { useScaleState } from './scaleContext';
import ScaleFields from './ScaleFields';
import ScaleStatus from './ScaleStatus';

const MAIN_MODES: Option<ScaleMode>[] = [
  { value: 'multiplier', label: 'Multiplier' },
  { value: 'servings', label: 'Target servings' },
];
const EXTRA_MODES: Option<ScaleMode>[] = [
  { value: 'totalWeight', label: 'Total weight' },
  { value: 'pieces', label: 'Pieces' },
  { value: 'line', label: 'One line' },
];
const MULTIPLIER_PRESETS = [0.5, 2, 3];

export default function ScaleCard(detail: RecipeDetail): ReactElement {
  const mode = useScaleState(({ form }) => form.mode);
  const changeMode = useScaleState(state => state.changeMode);
  const unavailableReason = useScaleState(({ scale }) =>
    !scale.ok && Object.keys(scale.fieldErrors).length === 0
      ? scale.message
      : null,
  );
  const [hasExtraModes, setHasExtraModes] = useState(mode === 'pieces');
  const presets = mode === 'multiplier' ? MULTIPLIER_PRESETS : [];
  return (
    <Card className="gap-3 p-4">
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
        <>
          <ScaleFields {...detail} />
          <ScaleStatus />
        </>
      )}
      {(presets.length > 0 || !hasExtraModes) && (
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            <ButtonRow>
              {presets.map(preset => (
                <MultiplierChip key={preset} multiplier={preset} />
              ))}
            </ButtonRow>
          </View>
          {!hasExtraModes && (
            <ActionButton
              label="More"
              variant="text"
              className="-mr-3"
              onPress={() => setHasExtraModes(true)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
