import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import ActionButton from '../../../components/ActionButton';
import ButtonRow from '../../../components/ButtonRow';
import type { Recipe } from '../../../domain/recipes/records';
import type { Navigation } from '../../../navigation/types';
import { useOpenWeighOut } from '../useOpenWeighOut';
import { useScaleButton } from './scaleContext';

interface ScalerFooterProps {
  recipe: Recipe;
}

export default function ScalerFooter({
  recipe,
}: ScalerFooterProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const openWeighOut = useOpenWeighOut();
  const weighOut = useScaleButton(scale => openWeighOut(recipe, scale));
  const logBatch = useScaleButton(scale =>
    navigation.navigate('LogEdit', { recipeId: recipe.id, scale }),
  );
  return (
    <ButtonRow>
      <ActionButton
        label="Weigh out"
        icon={Scale}
        variant="secondary"
        className="grow"
        disabled={weighOut.disabled || recipe.lineCount === 0}
        onPress={weighOut.onPress}
      />
      <ActionButton label="Log Batch" {...logBatch} />
    </ButtonRow>
  );
}
