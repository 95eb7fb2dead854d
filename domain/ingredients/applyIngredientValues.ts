import { failField, succeed, type Result } from '../result';
import { recordCount, toLedgerChanges } from '../stock/ledger';
import { snapStock } from '../stock/levels';
import { saveRow, type ActionContext, type Change } from '../storage/action';
import { changeStockUnit } from './changeStockUnit';
import { isSamePrice } from './pricing';
import type { Ingredient } from './records';

/** The user-editable fields. `stockQty` and `minQty` are in `unit`. */
export type IngredientValues = Omit<
  Ingredient,
  'id' | 'lastSequence' | 'countedSequence' | 'createdAt' | 'updatedAt'
>;

export const DEFAULT_INGREDIENT_VALUES: IngredientValues = {
  name: '',
  unit: 'kg',
  stockQty: 0,
  minQty: 0,
  unitPrice: null,
  priceUnit: null,
  packName: '',
  packQty: null,
  packUnit: null,
  packPrice: null,
  supplier: '',
  isTracked: true,
  role: null,
  allergens: null,
};

interface IngredientUpdate {
  ingredient: Ingredient;
  changes: Change[];
  /** True when an earlier price was replaced, as opposed to a first price being set. */
  isRepriced: boolean;
}

/** Returns an ingredient with no stock, price or history. */
export function createIngredient(
  { name, unit }: Pick<Ingredient, 'name' | 'unit'>,
  { now, createId }: ActionContext,
): Ingredient {
  return {
    ...DEFAULT_INGREDIENT_VALUES,
    id: createId(),
    name,
    unit,
    lastSequence: 0,
    countedSequence: 0,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/**
 * Creates an ingredient (`stored` is null) or updates one, keeping its ledger
 * and price history consistent. An omitted value is left unchanged. The caller
 * ensures that the name is unique.
 */
export async function applyIngredientValues(
  stored: Ingredient | null,
  { stockQty, ...values }: Partial<IngredientValues>,
  context: ActionContext,
): Promise<Result<IngredientUpdate>> {
  const original =
    stored ??
    createIngredient({ ...DEFAULT_INGREDIENT_VALUES, ...values }, context);
  const converted = await changeStockUnit(
    original,
    values.unit ?? original.unit,
    context.reader,
  );
  if (!converted.ok) {
    return failField('unit', converted.message);
  }
  const { ingredient: previous, changes } = converted.value;
  const updatedAt = context.now.toISOString();
  let ingredient: Ingredient = {
    ...previous,
    ...values,
    minQty: snapStock(values.minQty ?? previous.minQty),
    updatedAt,
  };
  changes.push(saveRow('ingredients', ingredient));

  const hasNewPrice = !isSamePrice(previous, ingredient);
  if (hasNewPrice) {
    const { id: ingredientId, unitPrice, priceUnit } = ingredient;
    changes.push(
      saveRow('priceChanges', {
        id: context.createId(),
        ingredientId,
        unitPrice,
        priceUnit,
        at: updatedAt,
      }),
    );
  }
  if (stockQty !== undefined && snapStock(stockQty) !== ingredient.stockQty) {
    const entry = recordCount(ingredient, stockQty, context);
    if (!entry.ok) {
      return entry;
    }
    ingredient = entry.value.ingredient;
    changes.push(...toLedgerChanges(entry.value));
  }
  return succeed({
    ingredient,
    changes,
    isRepriced: hasNewPrice && previous.unitPrice !== null,
  });
}
