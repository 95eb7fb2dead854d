import {
  DEFAULT_INGREDIENT_VALUES,
  type IngredientValues,
} from '../../ingredients/applyIngredientValues';
import type { Ingredient } from '../../ingredients/records';
import { MAX_NUMBER, TOO_LARGE_MESSAGE } from '../../numbers/parseNumber';
import { failField, succeed, type Result } from '../../result';
import { snapStock } from '../../stock/levels';
import { convertQty, isSameFamily, type Unit } from '../../units';
import { NUMERIC_FIELDS, type RowFields } from './fields';
import { parseRow, type ParsedRow, type SheetFormat } from './parseRow';
import { resolvePricing } from './resolvePricing';

/** An import never changes the unit family, since that erases the stock history. */
function validateUnits(row: ParsedRow, stockUnit: Unit): Result<null> {
  const units = {
    unit: row.unit,
    stockQty: row.stockQty?.unit,
    minQty: row.minQty?.unit,
    priceUnit: row.priceUnit?.unit,
    packQty: row.packQty?.unit,
  };
  for (const [field, unit] of Object.entries(units)) {
    if (unit && !isSameFamily(unit, stockUnit)) {
      return failField(
        field,
        `Stock is kept in ${stockUnit}, and ${unit} can't be converted to that`,
      );
    }
  }
  return succeed(null);
}

/** Returns the ingredient's values after importing a row. An empty cell changes nothing. */
export function resolveValues(
  fields: RowFields,
  stored: Ingredient | null,
  format: SheetFormat,
): Result<IngredientValues> {
  const parsed = parseRow(fields, stored, format);
  if (!parsed.ok) {
    return parsed;
  }
  const row = parsed.value;
  const current = stored ?? {
    ...DEFAULT_INGREDIENT_VALUES,
    name: row.name,
    unit: row.unit,
  };
  const validation = validateUnits(row, current.unit);
  if (!validation.ok) {
    return validation;
  }
  const pricing = resolvePricing(row, current);
  if (!pricing.ok) {
    return pricing;
  }

  // Without a stock figure, as on a price list, the unit cell describes the price alone.
  const unit = row.stockQty ? row.unit : current.unit;
  const resolveQty = (field: 'stockQty' | 'minQty'): number => {
    const amount = row[field] ?? { qty: current[field], unit: current.unit };
    return snapStock(convertQty(amount.qty, amount.unit, unit));
  };
  const values: IngredientValues = {
    ...pricing.value,
    name: current.name,
    unit,
    stockQty: resolveQty('stockQty'),
    minQty: resolveQty('minQty'),
    packName: row.packName ?? current.packName,
    supplier: row.supplier ?? current.supplier,
    isTracked: row.isTracked ?? current.isTracked,
    role: row.role ?? current.role,
    allergens: row.allergens ?? current.allergens,
  };
  const tooLargeField = NUMERIC_FIELDS.find(
    field => (values[field] ?? 0) > MAX_NUMBER,
  );
  return tooLargeField
    ? failField(tooLargeField, TOO_LARGE_MESSAGE)
    : succeed(values);
}
