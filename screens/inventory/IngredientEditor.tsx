import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import DeleteButton from '../../components/DeleteButton';
import FormScreen from '../../components/form/FormScreen';
import FormTextField from '../../components/form/FormTextField';
import {
  deleteIngredient,
  validateIngredientDeletion,
} from '../../domain/ingredients/actions';
import type { Ingredient } from '../../domain/ingredients/records';
import { useAction } from '../../hooks/useAction';
import { useLazyQuery } from '../../hooks/useLazyQuery';
import { useConfirm } from '../../hooks/useServices';
import IngredientExtraFields from './IngredientExtraFields';
import PriceFields from './PriceFields';
import StockCard from './StockCard';
import StockFields from './StockFields';
import { useIngredientForm } from './useIngredientForm';

interface IngredientEditorProps {
  title: string;
  /** The live stored row, or null for a new ingredient. */
  ingredient: Ingredient | null;
}

export default function IngredientEditor({
  title,
  ingredient,
}: IngredientEditorProps): ReactElement {
  const navigation = useNavigation();
  const form = useIngredientForm(ingredient);
  const requestConfirmation = useConfirm();
  const validateDeletion = useLazyQuery(validateIngredientDeletion);
  const runDelete = useAction(deleteIngredient);

  async function confirmDelete({ id, name }: Ingredient): Promise<void> {
    const validation = await validateDeletion(id);
    if (validation?.ok === false) {
      await requestConfirmation({
        title: `Can't delete ${name}`,
        message: validation.message,
      });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message:
        'Its stock and prices go with it. Past reports still count what was used.',
      confirmLabel: 'Delete ingredient',
    });
    if (isConfirmed && (await runDelete(id)).ok) {
      form.closeForm();
      navigation.goBack();
    }
  }

  return (
    <FormScreen title={title} form={form}>
      <FormTextField
        control={form.methods.control}
        name="name"
        label="Name"
        autoFocus={!ingredient}
      />
      {ingredient && <StockCard ingredient={ingredient} />}
      <StockFields ingredient={ingredient} />
      <PriceFields ingredient={ingredient} />
      <IngredientExtraFields ingredient={ingredient} />
      {ingredient && <DeleteButton onPress={() => confirmDelete(ingredient)} />}
    </FormScreen>
  );
}
