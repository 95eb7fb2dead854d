import type { ReactElement } from 'react';
import ActionButton from '../../../components/ActionButton';
import type { Recipe } from '../../../domain/recipes/records';
import { scaleByFactor } from '../../../domain/recipes/scale';
import { useOpenWeighOut } from '../useOpenWeighOut';
import { useScaleButton } from './scaleContext';

interface WeighSubRecipeButtonProps {
  recipe: Recipe;
  baseFactor: number;
}

export default function WeighSubRecipeButton({
  recipe,
  baseFactor,
}: WeighSubRecipeButtonProps): ReactElement {
  const openWeighOut = useOpenWeighOut();
  const buttonProps = useScaleButton(({ factor }) =>
    openWeighOut(recipe, scaleByFactor(recipe, baseFactor * factor)),
  );
  return (
    <ActionButton
      label={`Weigh out ${recipe.name}`}
      variant="text"
      {...buttonProps}
    />
  );
}
