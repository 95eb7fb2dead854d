import { joinNames } from '../names';
import { MAX_NUMBER } from '../numbers/parseNumber';
import { readRecipesUsing } from '../recipes/usage';
import { fail, succeed, type Result } from '../result';
import { snapStock } from '../stock/levels';
import { deleteRows, saveRow, type Change } from '../storage/action';
import type { Reader } from '../storage/reader';
import { convertQty, isSameFamily, type Unit } from '../units';
import type { Ingredient } from './records';

interface UnitChange {
  ingredient: Ingredient;
  /** Changes to the history; the caller saves `ingredient`. */
  changes: Change[];
}

/** Returns the changes that delete an ingredient's stock and price history. */
async function deleteHistory(
  reader: Reader,
  ingredientId: string,
): Promise<Change[]> {
  const query = { where: { ingredientId } };
  return [
    ...deleteRows(
      'stockAdjustments',
      await reader.list('stockAdjustments', query),
    ),
    ...deleteRows('priceChanges', await reader.list('priceChanges', query)),
  ];
}

async function convertWithinFamily(
  ingredient: Ingredient,
  unit: Unit,
  reader: Reader,
): Promise<Result<UnitChange>> {
  const convertStockQty = (qty: number): number =>
    snapStock(convertQty(qty, ingredient.unit, unit));
  const history = await reader.list('stockAdjustments', {
    where: { ingredientId: ingredient.id },
  });
  const quantities = [ingredient.minQty, ...history.map(row => row.balance)];
  if (quantities.some(qty => convertStockQty(qty) > MAX_NUMBER)) {
    return fail(`The amounts are too large to keep in ${unit}`);
  }
  const changes = history.map(row =>
    saveRow('stockAdjustments', {
      ...row,
      // Derived from the converted balances, so that the deltas still sum to the stock.
      delta: snapStock(
        convertStockQty(row.balance) -
          convertStockQty(snapStock(row.balance - row.delta)),
      ),
      balance: convertStockQty(row.balance),
      shortfall: convertStockQty(row.shortfall),
      unitCost:
        row.unitCost === null
          ? null
          : row.unitCost * convertQty(1, unit, ingredient.unit),
    }),
  );
  return succeed({
    ingredient: {
      ...ingredient,
      unit,
      stockQty: convertStockQty(ingredient.stockQty),
      minQty: convertStockQty(ingredient.minQty),
    },
    changes,
  });
}

/** Fails while recipe lines, whose units would no longer match, link the ingredient. */
export async function validateFamilyChange(
  reader: Reader,
  ingredientId: string,
): Promise<Result<null>> {
  const recipes = await readRecipesUsing(reader, { ingredientId });
  return recipes.length > 0
    ? fail(
        `Can't change to another kind of unit while it is used in: ${joinNames(recipes)}`,
      )
    : succeed(null);
}

async function resetForFamily(
  ingredient: Ingredient,
  unit: Unit,
  reader: Reader,
): Promise<Result<UnitChange>> {
  const validation = await validateFamilyChange(reader, ingredient.id);
  if (!validation.ok) {
    return validation;
  }
  return succeed({
    ingredient: {
      ...ingredient,
      unit,
      stockQty: 0,
      minQty: 0,
      lastSequence: 0,
      countedSequence: 0,
      unitPrice: null,
      priceUnit: null,
      packQty: null,
      packUnit: null,
      packPrice: null,
    },
    changes: await deleteHistory(reader, ingredient.id),
  });
}

/** Converts stock, minimum and history within a family; resets them across families. */
export async function changeStockUnit(
  ingredient: Ingredient,
  unit: Unit,
  reader: Reader,
): Promise<Result<UnitChange>> {
  if (unit === ingredient.unit) {
    return succeed({ ingredient, changes: [] });
  }
  return isSameFamily(unit, ingredient.unit)
    ? convertWithinFamily(ingredient, unit, reader)
    : resetForFamily(ingredient, unit, reader);
}
