import type { Allergen } from '../allergens';
import { formatInputNumber } from '../numbers/formatNumber';
import {
  parseNonNegative,
  parseOptional,
  parsePositive,
} from '../numbers/numberFields';
import { MAX_NUMBER, TOO_LARGE_MESSAGE } from '../numbers/parseNumber';
import {
  combineFields,
  failField,
  mergeResults,
  succeed,
  type Result,
} from '../result';
import { snapStock } from '../stock/levels';
import { parseLabel, parseName } from '../text';
import {
  convertQty,
  getLargestUnit,
  isSameFamily,
  validateStockUnit,
  type Unit,
} from '../units';
import {
  DEFAULT_INGREDIENT_VALUES,
  type IngredientValues,
} from './applyIngredientValues';
import { toPackUnitPrice } from './pricing';
import type { Ingredient, IngredientRole } from './records';

export interface IngredientForm {
  name: string;
  unit: Unit;
  stockQty: string;
  minQty: string;
  unitPrice: string;
  priceUnit: Unit;
  packName: string;
  packQty: string;
  packUnit: Unit;
  packPrice: string;
  supplier: string;
  isTracked: boolean;
  role: IngredientRole | null;
  allergens: Allergen[] | null;
}

type PricingForm = Pick<
  IngredientForm,
  'unit' | 'unitPrice' | 'priceUnit' | 'packQty' | 'packUnit' | 'packPrice'
>;
type Pricing = Pick<
  Ingredient,
  'unitPrice' | 'priceUnit' | 'packQty' | 'packUnit' | 'packPrice'
>;

export function toIngredientForm(
  ingredient: Ingredient | null,
): IngredientForm {
  const values = ingredient ?? DEFAULT_INGREDIENT_VALUES;
  return {
    name: values.name,
    unit: values.unit,
    stockQty: formatInputNumber(ingredient?.stockQty ?? null),
    minQty: formatInputNumber(ingredient?.minQty ?? null),
    unitPrice: formatInputNumber(values.unitPrice),
    priceUnit: values.priceUnit ?? getLargestUnit(values.unit),
    packName: values.packName,
    packQty: formatInputNumber(values.packQty),
    packUnit: values.packUnit ?? getLargestUnit(values.unit),
    packPrice: formatInputNumber(values.packPrice),
    supplier: values.supplier,
    isTracked: values.isTracked,
    role: values.role,
    allergens: values.allergens,
  };
}

/** Returns the stored quantity in `unit`, or null if it cannot be converted. */
export function getStoredQty(
  stored: Ingredient | null,
  field: 'stockQty' | 'minQty',
  unit: Unit,
): number | null {
  return stored && isSameFamily(stored.unit, unit)
    ? snapStock(convertQty(stored[field], stored.unit, unit))
    : null;
}

/**
 * Returns `form` with its stock unit set to `unit`. A stored quantity is
 * converted, or cleared across families; a typed one stays as typed.
 */
export function changeFormUnit(
  form: IngredientForm,
  unit: Unit,
  stored: Ingredient | null,
): IngredientForm {
  const convertField = (field: 'stockQty' | 'minQty'): string =>
    form[field] === formatInputNumber(getStoredQty(stored, field, form.unit))
      ? formatInputNumber(getStoredQty(stored, field, unit))
      : form[field];
  const converted = {
    ...form,
    unit,
    stockQty: convertField('stockQty'),
    minQty: convertField('minQty'),
  };
  if (isSameFamily(form.unit, unit)) {
    return converted;
  }
  const defaultUnits = {
    priceUnit: getLargestUnit(unit),
    packUnit: getLargestUnit(unit),
  };
  if (!stored) {
    return { ...converted, ...defaultUnits };
  }
  if (!isSameFamily(stored.unit, unit)) {
    return {
      ...converted,
      ...defaultUnits,
      unitPrice: '',
      packQty: '',
      packPrice: '',
    };
  }
  const { unitPrice, priceUnit, packQty, packUnit, packPrice } =
    toIngredientForm(stored);
  return { ...converted, unitPrice, priceUnit, packQty, packUnit, packPrice };
}

/** A pack price takes precedence: the unit price is derived from it, unrounded. */
export function parsePricing(
  form: PricingForm,
  stored: Ingredient | null,
): Result<Pricing> {
  const hasPack = form.packQty.trim() !== '';
  const unitPriceText =
    form.packPrice.trim() === '' ? form.unitPrice.trim() : '';
  const parsed = combineFields<Pricing>({
    unitPrice: parseOptional(parseNonNegative, unitPriceText, {
      storedValue: stored?.unitPrice,
      isMoney: true,
    }),
    priceUnit:
      unitPriceText === ''
        ? succeed(null)
        : validateStockUnit(form.priceUnit, form.unit),
    packQty: parseOptional(parsePositive, form.packQty, {
      unit: form.packUnit,
      storedValue: stored?.packQty,
    }),
    packUnit: hasPack
      ? validateStockUnit(form.packUnit, form.unit)
      : succeed(null),
    packPrice: parseOptional(parseNonNegative, form.packPrice, {
      storedValue: stored?.packPrice,
      isMoney: true,
    }),
  });
  if (!parsed.ok || parsed.value.packPrice === null) {
    return parsed;
  }
  const { packPrice, packQty, packUnit } = parsed.value;
  if (packQty === null) {
    return failField('packQty', 'Enter the size of the pack');
  }
  const price = toPackUnitPrice(packPrice, packQty, packUnit);
  if (price.unitPrice > MAX_NUMBER) {
    return failField('packPrice', TOO_LARGE_MESSAGE);
  }
  return succeed({
    ...parsed.value,
    ...price,
  });
}

/** Returns undefined for an unchanged field, so that saving never restores a stale stock. */
function parseStockField(
  form: IngredientForm,
  stored: Ingredient | null,
): Result<number | undefined> {
  const storedQty = getStoredQty(stored, 'stockQty', form.unit);
  return form.stockQty.trim() === formatInputNumber(storedQty)
    ? succeed(undefined)
    : parseNonNegative(form.stockQty, { unit: form.unit });
}

export function parseIngredientForm(
  form: IngredientForm,
  stored: Ingredient | null,
): Result<Partial<IngredientValues>> {
  const { unit, isTracked, role, allergens } = form;
  const fields = combineFields({
    name: parseName(form.name),
    stockQty: parseStockField(form, stored),
    minQty: parseOptional(parseNonNegative, form.minQty, {
      unit,
      storedValue: getStoredQty(stored, 'minQty', unit),
    }),
    packName: parseLabel(form.packName),
    supplier: parseLabel(form.supplier),
  });
  const parsed = mergeResults(fields, parsePricing(form, stored));
  return parsed.ok
    ? succeed({
        ...parsed.value,
        minQty: parsed.value.minQty ?? 0,
        unit,
        isTracked,
        role,
        allergens,
      })
    : parsed;
}
