import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import FieldRow from '../../components/fields/FieldRow';
import RecipeField from '../../components/fields/RecipeField';
import FormSelectField from '../../components/form/FormSelectField';
import FormTextField from '../../components/form/FormTextField';
import { toOptions } from '../../components/options';
import Typography from '../../components/Typography';
import {
  changeScaleBy,
  type EstimateForm,
  type ProductForm,
} from '../../domain/costing/estimateForm';
import { formatDecimal } from '../../domain/numbers/formatNumber';
import type { Recipe } from '../../domain/recipes/records';

const SCALE_BY_LABELS = { multiplier: 'Multiplier', quantity: 'Quantity' };

interface EstimateProductFieldsProps {
  index: number;
  recipes: Recipe[];
}

export default function EstimateProductFields({
  index,
  recipes,
}: EstimateProductFieldsProps): ReactElement {
  const { control, getValues, setValue } = useFormContext<EstimateForm>();
  const path = `products.${index}` as const;
  const { field, fieldState } = useController({
    control,
    name: `${path}.recipeId`,
  });
  const [scaleBy, servingsPerPiece] = useWatch({
    control,
    name: [`${path}.scaleBy`, `${path}.servingsPerPiece`],
  });
  const recipe = recipes.find(({ id }) => id === field.value);

  function selectRecipe({ id }: Recipe): void {
    setValue(`${path}.servingsPerPiece`, 1);
    field.onChange(id);
  }

  function convertAmount(newScaleBy: ProductForm['scaleBy']): void {
    const { amount, storedAmount } = changeScaleBy(
      getValues(path),
      newScaleBy,
      recipe,
    );
    setValue(`${path}.scaleBy`, newScaleBy);
    setValue(`${path}.storedAmount`, storedAmount);
    setValue(`${path}.amount`, amount, { shouldValidate: true });
  }

  return (
    <>
      <RecipeField
        recipes={recipes}
        recipeId={field.value}
        error={fieldState.error?.message}
        isInitiallyOpen={index > 0 && !recipe}
        onChange={selectRecipe}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name={`${path}.amount`}
          label={SCALE_BY_LABELS[scaleBy]}
          suffix={scaleBy === 'quantity' ? recipe?.yieldLabel : undefined}
          isNumeric
        />
        <FormSelectField
          control={control}
          name={`${path}.scaleBy`}
          label="Scale by"
          options={toOptions(SCALE_BY_LABELS)}
          onSelect={convertAmount}
        />
      </FieldRow>
      {formatDecimal(servingsPerPiece) !== '1' && (
        <Typography variant="caption">{`Each piece is ${formatDecimal(servingsPerPiece)}× the recipe's serving, as set in the scaler.`}</Typography>
      )}
    </>
  );
}
