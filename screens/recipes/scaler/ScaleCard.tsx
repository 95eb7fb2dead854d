import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import type { Option } from '../../../components/options';
import SegmentedControl from '../../../components/SegmentedControl';
import Typography from '../../../components/Typography';
import { formatServings } from '../../../domain/amounts';
import { formatDecimal } from '../../../domain/numbers/formatNumber';
import type { RecipeDetail } from '../../../domain/recipes/queries';
import type { ScaleMode } from '../../../domain/recipes/scale';
import { joinDetails } from '../../../domain/text';
import ScaleFields from './ScaleFields';
import { useScale } from './ScaleProvider';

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
  const { form, scale, changeMode } = useScale();
  const [hasExtraModes, setHasExtraModes] = useState(form.mode === 'pieces');
  const isModeUnavailable =
    !scale.ok && Object.keys(scale.fieldErrors).length === 0;
  return (
    <Card className="gap-3 px-4 pb-1 pt-4">
      <SegmentedControl
        label="Scale by"
        options={MAIN_MODES}
        value={form.mode}
        onChange={changeMode}
      />
      {hasExtraModes && (
        <SegmentedControl
          label="Or scale by"
          options={EXTRA_MODES}
          value={form.mode}
          onChange={changeMode}
        />
      )}
      {isModeUnavailable ? (
        <Notice tone="warning" message={scale.message} />
      ) : (
        <ScaleFields {...detail} />
      )}
      <View className="min-h-12 flex-row items-center gap-2">
        <Typography variant="emphasis" className="flex-1">
          {scale.ok &&
            joinDetails(
              `Makes ${formatServings(scale.value.quantity, detail.formula.recipe.yieldLabel)}`,
              form.mode !== 'multiplier' &&
                `${formatDecimal(scale.value.factor)}×`,
            )}
        </Typography>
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
