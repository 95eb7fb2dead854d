import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import RecipeField from '../../components/fields/RecipeField';
import FormTextField from '../../components/form/FormTextField';
import Sheet from '../../components/Sheet';
import SheetActions from '../../components/SheetActions';
import type { Day } from '../../domain/days';
import { formatInputNumber } from '../../domain/numbers/formatNumber';
import { parsePositive } from '../../domain/numbers/numberFields';
import { savePlanItem } from '../../domain/plan/actions';
import type { PlannedProduct } from '../../domain/plan/queries';
import { parseRecipeChoice } from '../../domain/recipes/recipeForm';
import type { Recipe } from '../../domain/recipes/records';
import { combineFields } from '../../domain/result';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const DEFAULT_VALUES: { recipeId: string | null; quantity: string } = {
  recipeId: null,
  quantity: '',
};

interface AddProductSheetProps {
  day: Day;
  recipes: Recipe[];
  products: PlannedProduct[];
  onClose: () => void;
}

export default function AddProductSheet({
  day,
  recipes,
  products,
  onClose,
}: AddProductSheetProps): ReactElement {
  const runSave = useAction(savePlanItem);
  const { methods, submitForm } = useValidatedForm({
    defaultValues: DEFAULT_VALUES,
    parse: form =>
      combineFields({
        recipeId: parseRecipeChoice(form.recipeId),
        quantity: parsePositive(form.quantity),
      }),
    submit: ({ recipeId, quantity }) => runSave(day, recipeId, quantity),
    onSuccess: onClose,
  });
  const { field, fieldState } = useController({
    control: methods.control,
    name: 'recipeId',
  });
  const findProduct = (recipeId: string | null): PlannedProduct | undefined =>
    products.find(({ recipe }) => recipe.id === recipeId);

  function selectRecipe(recipe: Recipe): void {
    field.onChange(recipe.id);
    methods.setValue(
      'quantity',
      formatInputNumber(
        findProduct(recipe.id)?.item.quantity ?? recipe.yieldServings,
      ),
      { shouldValidate: true },
    );
  }

  return (
    <Sheet
      title="Add product"
      isDismissible={!methods.formState.isDirty}
      onClose={onClose}
    >
      <RecipeField
        recipes={recipes}
        recipeId={field.value}
        error={fieldState.error?.message}
        onChange={selectRecipe}
      />
      <FormTextField
        control={methods.control}
        name="quantity"
        label="Quantity"
        suffix={recipes.find(({ id }) => id === field.value)?.yieldLabel}
        hint={
          findProduct(field.value) &&
          'Already planned. This replaces its quantity.'
        }
        isNumeric
        onSubmitEditing={submitForm}
      />
      <SheetActions
        confirmLabel="Add to plan"
        onConfirm={submitForm}
        onCancel={onClose}
      />
    </Sheet>
  );
}
