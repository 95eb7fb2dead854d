import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import FieldFrame from '../../components/fields/FieldFrame';
import FieldRow from '../../components/fields/FieldRow';
import FormSelectField from '../../components/form/FormSelectField';
import FormTextField from '../../components/form/FormTextField';
import { toUnitOptions } from '../../components/options';
import Typography from '../../components/Typography';
import type { IngredientForm } from '../../domain/ingredients/ingredientForm';
import type { Ingredient } from '../../domain/ingredients/records';
import { listFamilyUnits } from '../../domain/units';
import { useSettings } from '../../hooks/useServices';
import { usePackUnitPrice } from './usePackUnitPrice';

interface PriceFieldsProps {
  ingredient: Ingredient | null;
}

export default function PriceFields({
  ingredient,
}: PriceFieldsProps): ReactElement {
  const { control } = useFormContext<IngredientForm>();
  const { currencySymbol } = useSettings();
  const unit = useWatch({ control, name: 'unit' });
  const packUnitPrice = usePackUnitPrice(ingredient);
  if (packUnitPrice) {
    return (
      <FieldFrame
        label="Unit price"
        hint="Follows from the pack price, under More"
      >
        <Typography variant="amount" className="py-px">
          {packUnitPrice}
        </Typography>
      </FieldFrame>
    );
  }
  return (
    <FieldRow>
      <FormTextField
        control={control}
        name="unitPrice"
        label="Unit price"
        placeholder="None"
        suffix={currencySymbol}
        isNumeric
      />
      <FormSelectField
        control={control}
        name="priceUnit"
        label="Price per"
        options={toUnitOptions(listFamilyUnits(unit))}
      />
    </FieldRow>
  );
}
