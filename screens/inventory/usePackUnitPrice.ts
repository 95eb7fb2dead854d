import { useFormContext, useWatch } from 'react-hook-form';
import {
  parsePricing,
  type IngredientForm,
} from '../../domain/ingredients/ingredientForm';
import { calculateCost } from '../../domain/ingredients/pricing';
import type { Ingredient } from '../../domain/ingredients/records';
import { getLargestUnit } from '../../domain/units';
import { useMoney } from '../../hooks/useMoney';

/** Returns the unit price that follows from the form's pack, such as "$0.74 per kg", or null. */
export function usePackUnitPrice(ingredient: Ingredient | null): string | null {
  const { control } = useFormContext<IngredientForm>();
  const { formatPrice } = useMoney();
  const pricing = useWatch({
    control,
    compute: (form: IngredientForm) => parsePricing(form, ingredient),
  });
  if (
    !pricing.ok ||
    pricing.value.packPrice === null ||
    pricing.value.packUnit === null
  ) {
    return null;
  }
  const priceUnit = getLargestUnit(pricing.value.packUnit);
  return formatPrice({
    unitPrice: calculateCost(pricing.value, 1, priceUnit),
    priceUnit,
  });
}
