import type { ReactElement } from 'react';
import ActionButton from '../../../components/ActionButton';
import type { Recipe } from '../../../domain/recipes/records';
import { scaleByFactor } from '../../../domain/recipes/scale';
import { useOpenWeighOut } from '../useOpenWeighOut';
import { useScale } from './ScaleProvider';

export interface WeighSubRecipeButtonProps {
  recipe: Recipe;
  baseFactor: number;
}

export default function WeighSubRecipeButton({
  recipe,
  baseFactor,
}: WeighSubRecipeButtonProps): ReactElement {
  const openWeighOut = useOpenWeighOut();
  const { scale } = useScale();
  return (
    <ActionButton
      label={`Weigh out ${recipe.name}`}
      variant="text"
      disabled={!scale.ok}
      onPress={() =>
        scale.ok &&
        openWeighOut(
          recipe,
          scaleByFactor(recipe, baseFactor * scale.value.factor),
        )
      }
    />
  );
}
