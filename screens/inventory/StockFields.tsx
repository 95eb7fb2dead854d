import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import FieldRow from '../../components/fields/FieldRow';
import FormSelectField from '../../components/form/FormSelectField';
import FormTextField from '../../components/form/FormTextField';
import { toUnitOptions } from '../../components/options';
import {
  changeFormUnit,
  type IngredientForm,
} from '../../domain/ingredients/ingredientForm';
import type { Ingredient } from '../../domain/ingredients/records';
import { UNITS } from '../../domain/units';

interface StockFieldsProps {
  ingredient: Ingredient | null;
}

export default function StockFields({
  ingredient,
}: StockFieldsProps): ReactElement {
  const { control, getValues, reset } = useFormContext<IngredientForm>();
  const [unit, isTracked] = useWatch({ control, name: ['unit', 'isTracked'] });
  // The fields stay until untracking is saved, so that an error in them cannot be hidden.
  const hasStockFields = isTracked || ingredient?.isTracked !== false;
  return (
    <>
      <FormSelectField
        control={control}
        name="unit"
        label="Stock unit"
        options={toUnitOptions(UNITS)}
        onSelect={newUnit =>
          reset(changeFormUnit(getValues(), newUnit, ingredient), {
            keepDefaultValues: true,
            keepFieldsRef: true,
          })
        }
      />
      {hasStockFields && (
        <FieldRow>
          <FormTextField
            control={control}
            name="stockQty"
            label="Current stock"
            placeholder="0"
            suffix={unit}
            isNumeric
          />
          <FormTextField
            control={control}
            name="minQty"
            label="Minimum"
            placeholder="0"
            suffix={unit}
            hint="0 never warns"
            isNumeric
          />
        </FieldRow>
      )}
    </>
  );
}
