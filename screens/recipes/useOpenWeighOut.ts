import { useNavigation } from '@react-navigation/native';
import { formatServings } from '../../domain/amounts';
import type { Recipe } from '../../domain/recipes/records';
import type { Scale } from '../../domain/recipes/scale';
import { canResumeWeighOut, readWeighOut } from '../../domain/recipes/weighOut';
import { useLazyQuery } from '../../hooks/useLazyQuery';
import { useConfirm } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/types';

/** Returns a function that opens a weigh-out, asking before it discards ticks made at another scale. */
export function useOpenWeighOut(): (
  recipe: Recipe,
  scale: Scale,
) => Promise<void> {
  const navigation = useNavigation<Navigation>();
  const requestConfirmation = useConfirm();
  const readStoredWeighOut = useLazyQuery(readWeighOut);

  return async (recipe, scale) => {
    const stored = await readStoredWeighOut(recipe.id);
    if (stored?.tickedLineIds.length && !canResumeWeighOut(stored, scale)) {
      const isConfirmed = await requestConfirmation({
        title: 'Start a new weigh-out?',
        message: `You are part-way through weighing ${formatServings(stored.scale.quantity, recipe.yieldLabel)}. A new size clears those ticks. To carry on, open it from the Dashboard.`,
        confirmLabel: 'Start again',
      });
      if (!isConfirmed) {
        return;
      }
    }
    navigation.navigate('WeighOut', { recipeId: recipe.id, scale });
  };
}
