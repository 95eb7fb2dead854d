import {
  calculateCost,
  calculateStockValue,
  sumCosts,
  type CostTotal,
} from '../ingredients/pricing';
import type { Ingredient } from '../ingredients/records';
import { commitChanges, deleteRow, type Action } from '../storage/action';
import {
  calculateVariance,
  readBulkRows,
  type BulkEntries,
  type BulkRow,
} from './bulkEntry';
import { readLaterMovements } from './laterMovements';
import { recordCount, toLedgerChanges } from './ledger';

interface StocktakeSummary {
  varianceValue: CostTotal;
  /** The value of all stock once the count is saved. */
  stockValue: CostTotal;
}

export function summarizeStocktake(
  rows: BulkRow[],
  ingredients: readonly Ingredient[],
): StocktakeSummary {
  const variances = new Map(
    rows.map(({ entry, ingredient, qty }) => [
      ingredient,
      calculateVariance(entry, ingredient, qty ?? 0),
    ]),
  );
  return {
    varianceValue: sumCosts(
      [...variances].map(([ingredient, variance]) =>
        calculateCost(ingredient, variance, ingredient.unit),
      ),
    ),
    stockValue: calculateStockValue(
      ingredients,
      ingredient => ingredient.stockQty + (variances.get(ingredient) ?? 0),
    ),
  };
}

/**
 * Sets each item to its count, then reapplies what moved after the count was
 * typed. An item that was counted again elsewhere keeps the newer count.
 * Returns the ingredients skipped for that reason.
 */
export function saveStocktake(entries: BulkEntries): Action<Ingredient[]> {
  return async context => {
    const rows = await readBulkRows(context.reader, entries);
    if (!rows.ok) {
      return rows;
    }
    const changes = [deleteRow('drafts', 'stocktake')];
    const recounted: Ingredient[] = [];
    for (const { ingredient, entry, qty } of rows.value) {
      const sequence = Math.min(entry.sequence, ingredient.lastSequence);
      const movements = await readLaterMovements(
        context.reader,
        ingredient,
        sequence,
      );
      if (movements.isCountedSince) {
        recounted.push(ingredient);
      } else if (qty !== null) {
        const count = recordCount(
          ingredient,
          ingredient.stockQty + calculateVariance(movements, ingredient, qty),
          context,
          sequence,
        );
        if (!count.ok) {
          return count;
        }
        changes.push(...toLedgerChanges(count.value));
      }
    }
    return commitChanges(changes, recounted);
  };
}
