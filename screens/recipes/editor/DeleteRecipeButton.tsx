import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import DeleteButton from '../../../components/DeleteButton';
import {
  deleteRecipe,
  validateRecipeDeletion,
} from '../../../domain/recipes/deleteRecipe';
import type { Recipe } from '../../../domain/recipes/records';
import { formatCount } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useLazyQuery } from '../../../hooks/useLazyQuery';
import { useConfirm } from '../../../hooks/useServices';
import type { Navigation } from '../../../navigation/types';

interface DeleteRecipeButtonProps {
  recipe: Recipe;
  onDeleted: () => void;
}

export default function DeleteRecipeButton({
  recipe: { id, name },
  onDeleted,
}: DeleteRecipeButtonProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const requestConfirmation = useConfirm();
  const validateDeletion = useLazyQuery(validateRecipeDeletion);
  const runDelete = useAction(deleteRecipe);

  async function confirmDelete(): Promise<void> {
    const estimateIds = await validateDeletion(id);
    if (estimateIds?.ok === false) {
      await requestConfirmation({
        title: `Can't delete ${name}`,
        message: estimateIds.message,
      });
      return;
    }
    const estimateCount = estimateIds?.value.length ?? 0;
    const estimateText =
      estimateCount > 0
        ? `This also deletes ${formatCount(estimateCount, 'saved estimate')}.`
        : 'It has no saved estimates.';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `${estimateText} It leaves any day plans. Its logged batches are kept.`,
      confirmLabel: 'Delete recipe',
    });
    if (isConfirmed && (await runDelete(id)).ok) {
      onDeleted();
      // Any screen below may refer to the deleted recipe.
      navigation.reset({
        index: 1,
        routes: [{ name: 'Dashboard' }, { name: 'RecipeList' }],
      });
    }
  }

  return <DeleteButton onPress={confirmDelete} />;
}
