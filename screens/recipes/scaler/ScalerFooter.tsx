import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import ActionButton from '../../../components/ActionButton';
import ButtonRow from '../../../components/ButtonRow';
import type { Recipe } from '../../../domain/recipes/records';
import type { Navigation } from '../../../navigation/types';
import { useOpenWeighOut } from '../useOpenWeighOut';
import { useScale } from './ScaleProvider';

interface ScalerFooterProps {
  recipe: Recipe;
}

export default function ScalerFooter({
  recipe,
}: ScalerFooterProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const openWeighOut = useOpenWeighOut();
  const { scale } = useScale();
  return (
    <ButtonRow>
      <ActionButton
        label="Weigh out"
        icon={Scale}
        variant="secondary"
        className="grow"
        disabled={!scale.ok || recipe.lineCount === 0}
        onPress={() => scale.ok && openWeighOut(recipe, scale.value)}
      />
      <ActionButton
        label="Log Batch"
        disabled={!scale.ok}
        onPress={() =>
          scale.ok &&
          navigation.navigate('LogEdit', {
            recipeId: recipe.id,
            scale: scale.value,
          })
        }
      />
    </ButtonRow>
  );
}
