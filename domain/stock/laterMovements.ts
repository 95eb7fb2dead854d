import { sumBy } from '../collections';
import { toDay } from '../days';
import type { Ingredient } from '../ingredients/records';
import type { Reader } from '../storage/reader';
import { getPhysicalDelta, isCount } from './ledger';
import { snapStock } from './levels';

export interface LaterMovements {
  /** What physically arrived or left since, in the stock unit. */
  movedQty: number;
  isCountedSince: boolean;
}

/**
 * Summarizes the ledger after `sequence`. A backdated batch, or an amendment of
 * an earlier adjustment, changes only the ledger and is not a later movement.
 */
export async function readLaterMovements(
  reader: Reader,
  ingredient: Ingredient,
  sequence: number,
): Promise<LaterMovements> {
  const rows =
    sequence < ingredient.lastSequence
      ? await reader.list('stockAdjustments', {
          where: { ingredientId: ingredient.id, sequence: { gt: sequence } },
        })
      : [];
  const movementSequences = rows
    .filter(
      row =>
        row.originSequence === row.sequence &&
        row.day >= toDay(new Date(row.at)),
    )
    .map(row => row.sequence);
  return {
    movedQty: snapStock(
      sumBy(
        rows.filter(row => movementSequences.includes(row.originSequence)),
        getPhysicalDelta,
      ),
    ),
    isCountedSince: rows.some(row => isCount(row) && row.status === 'applied'),
  };
}
