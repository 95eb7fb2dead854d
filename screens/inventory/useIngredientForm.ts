import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  saveIngredient,
  type SavedIngredient,
} from '../../domain/ingredients/actions';
import type { IngredientValues } from '../../domain/ingredients/applyIngredientValues';
import { validateFamilyChange } from '../../domain/ingredients/changeStockUnit';
import {
  getStoredQty,
  parseIngredientForm,
  toIngredientForm,
  type IngredientForm,
} from '../../domain/ingredients/ingredientForm';
import type { Ingredient } from '../../domain/ingredients/records';
import { formatInputNumber } from '../../domain/numbers/formatNumber';
import { failField, type Result } from '../../domain/result';
import { isSameFamily } from '../../domain/units';
import { useAction } from '../../hooks/useAction';
import { useLazyQuery } from '../../hooks/useLazyQuery';
import { useConfirm } from '../../hooks/useServices';
import { useStableValue } from '../../hooks/useStableValue';
import {
  useValidatedForm,
  type ValidatedForm,
} from '../../hooks/useValidatedForm';
import type { Navigation } from '../../navigation/types';

export function useIngredientForm(
  liveIngredient: Ingredient | null,
): ValidatedForm<IngredientForm> {
  const ingredient = useStableValue(liveIngredient);
  const navigation = useNavigation<Navigation>();
  const requestConfirmation = useConfirm();
  const validateUnitChange = useLazyQuery(validateFamilyChange);
  const runSave = useAction(saveIngredient);

  async function submitValues(
    values: Partial<IngredientValues>,
  ): Promise<Result<SavedIngredient> | null> {
    if (
      ingredient &&
      values.unit &&
      !isSameFamily(values.unit, ingredient.unit)
    ) {
      const validation = await validateUnitChange(ingredient.id);
      if (validation?.ok === false) {
        return failField('unit', validation.message);
      }
      const isConfirmed = await requestConfirmation({
        title: `Change from ${ingredient.unit} to ${values.unit}?`,
        message:
          "These units don't convert, so this ingredient's stock and history start afresh.",
        confirmLabel: 'Change unit',
      });
      if (!isConfirmed) {
        return null;
      }
    }
    return runSave(ingredient?.id, values);
  }

  const form = useValidatedForm({
    defaultValues: toIngredientForm(ingredient),
    parse: values => parseIngredientForm(values, ingredient),
    submit: submitValues,
    onSuccess: saved =>
      saved.hasPriceImpact
        ? navigation.replace('PriceImpact', {
            ingredientIds: [saved.ingredient.id],
          })
        : navigation.goBack(),
  });

  // Quick-adjust and undo commit while the form is open, so the stock field follows the stored value.
  const { resetField, getValues } = form.methods;
  useEffect(() => {
    resetField('stockQty', {
      defaultValue: formatInputNumber(
        getStoredQty(ingredient, 'stockQty', getValues('unit')),
      ),
    });
  }, [ingredient, resetField, getValues]);

  return form;
}
