import {
  applyIngredientValues,
  type IngredientValues,
} from '../ingredients/applyIngredientValues';
import {
  calculateCost,
  sumCosts,
  toPackUnitPrice,
  type CostTotal,
} from '../ingredients/pricing';
import type { Ingredient } from '../ingredients/records';
import { filterUsedIngredientIds } from '../recipes/usage';
import { commitChanges, deleteRow, type Action } from '../storage/action';
import { getLargestUnit, type Unit } from '../units';
import { readBulkRows, type BulkEntries, type BulkRow } from './bulkEntry';
import { recordMovement, toLedgerChanges } from './ledger';

/** Returns the unit per which a new price is typed for an ingredient without a pack. */
export function getDeliveryPriceUnit(ingredient: Ingredient): Unit {
  return ingredient.priceUnit ?? getLargestUnit(ingredient.unit);
}

function toPriceValues({
  ingredient,
  price,
}: BulkRow): Partial<IngredientValues> {
  if (price === null) {
    return {};
  }
  const { packQty, packUnit } = ingredient;
  return packQty === null
    ? { unitPrice: price, priceUnit: getDeliveryPriceUnit(ingredient) }
    : { packPrice: price, ...toPackUnitPrice(price, packQty, packUnit) };
}

export function calculateDeliveryCost(rows: BulkRow[]): CostTotal {
  return sumCosts(
    rows.map(row =>
      calculateCost(
        { ...row.ingredient, ...toPriceValues(row) },
        row.qty ?? 0,
        row.ingredient.unit,
      ),
    ),
  );
}

/** Adds the stock and applies new prices. Returns the ids of the repriced ingredients that recipes use. */
export function saveDelivery(entries: BulkEntries): Action<string[]> {
  return async context => {
    const rows = await readBulkRows(context.reader, entries);
    if (!rows.ok) {
      return rows;
    }
    const changes = [deleteRow('drafts', 'delivery')];
    const repricedIds: string[] = [];
    for (const row of rows.value) {
      const priced = await applyIngredientValues(
        row.ingredient,
        toPriceValues(row),
        context,
      );
      if (!priced.ok) {
        return priced;
      }
      changes.push(...priced.value.changes);
      if (priced.value.isRepriced) {
        repricedIds.push(row.ingredient.id);
      }
      if (row.qty) {
        const entry = recordMovement(
          priced.value.ingredient,
          { delta: row.qty, reason: 'delivery' },
          context,
        );
        if (!entry.ok) {
          return entry;
        }
        changes.push(...toLedgerChanges(entry.value));
      }
    }
    return commitChanges(
      changes,
      await filterUsedIngredientIds(context.reader, repricedIds),
    );
  };
}
