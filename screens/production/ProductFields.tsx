import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import FieldRow from '../../components/fields/FieldRow';
import RecipeField from '../../components/fields/RecipeField';
import FormTextField from '../../components/form/FormTextField';
import {
  changeFormRecipe,
  type LogForm,
} from '../../domain/production/logForm';
import type { Recipe } from '../../domain/recipes/records';

interface ProductFieldsProps {
  recipes: Recipe[];
}

export default function ProductFields({
  recipes,
}: ProductFieldsProps): ReactElement {
  const { control, getValues, reset } = useFormContext<LogForm>();
  const recipeId = useWatch({ control, name: 'recipeId' });

  function selectRecipe(recipe: Recipe | null): void {
    reset(changeFormRecipe(getValues(), recipe), {
      keepDefaultValues: true,
      keepFieldsRef: true,
    });
  }

  return (
    <>
      {recipes.length > 0 && (
        <RecipeField
          recipes={recipes}
          recipeId={recipeId}
          onChange={selectRecipe}
          onClear={() => selectRecipe(null)}
        />
      )}
      {recipeId === null && (
        <FormTextField
          control={control}
          name="productName"
          label="Product name"
        />
      )}
      <FieldRow>
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          isNumeric
        />
        <FormTextField
          control={control}
          name="yieldLabel"
          label="Yield label"
          placeholder="e.g. loaves"
          autoCapitalize="none"
        />
      </FieldRow>
    </>
  );
}
