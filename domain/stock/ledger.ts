import { toDay } from '../days';
import { calculateCost } from '../ingredients/pricing';
import type { Ingredient } from '../ingredients/records';
import { MAX_NUMBER, TOO_LARGE_MESSAGE } from '../numbers/parseNumber';
import { fail, succeed, type Result } from '../result';
import { saveRow, type ActionContext, type Change } from '../storage/action';
import { calculateShortfall, snapStock } from './levels';
import type { StockAdjustment } from './records';

/** `delta` is the requested change. The optional fields override the adjustment's defaults. */
type StockMovement = Pick<StockAdjustment, 'delta' | 'reason'> &
  Partial<
    Omit<StockAdjustment, 'id' | 'ingredientId' | 'sequence' | 'balance' | 'at'>
  >;

interface LedgerEntry {
  /** The ingredient after the adjustment. */
  ingredient: Ingredient;
  adjustment: StockAdjustment;
}

/**
 * Applies `movement`, clamping the stock at 0. Every stock change passes
 * through here, so an ingredient's adjustments always sum to its stock.
 */
export function recordMovement(
  ingredient: Ingredient,
  movement: StockMovement,
  { now, createId }: ActionContext,
): Result<LedgerEntry> {
  const balance = Math.max(snapStock(ingredient.stockQty + movement.delta), 0);
  if (balance > MAX_NUMBER) {
    return fail(`That is too much ${ingredient.name}. ${TOO_LARGE_MESSAGE}`);
  }
  const sequence = ingredient.lastSequence + 1;
  const at = now.toISOString();
  return succeed({
    ingredient: {
      ...ingredient,
      stockQty: balance,
      lastSequence: sequence,
      updatedAt: at,
    },
    adjustment: {
      id: createId(),
      ingredientId: ingredient.id,
      sequence,
      originSequence: sequence,
      balance,
      at,
      day: toDay(now),
      unitCost: calculateCost(ingredient, 1, ingredient.unit),
      logId: null,
      productName: '',
      batchQuantity: null,
      isCoveredByCount: false,
      priorCountedSequence: null,
      status: 'applied',
      ...movement,
      delta: snapStock(balance - ingredient.stockQty),
      shortfall: snapStock(
        (movement.shortfall ?? 0) +
          calculateShortfall(ingredient.stockQty, -movement.delta),
      ),
    },
  });
}

/**
 * Sets the stock to `stockQty` as a correction that supersedes the adjustments
 * up to `countedSequence`.
 */
export function recordCount(
  ingredient: Ingredient,
  stockQty: number,
  context: ActionContext,
  countedSequence = ingredient.lastSequence,
): Result<LedgerEntry> {
  return recordMovement(
    { ...ingredient, countedSequence },
    {
      delta: stockQty - ingredient.stockQty,
      reason: 'correction',
      priorCountedSequence: ingredient.countedSequence,
    },
    context,
  );
}

/** A batch used its shortfall too, since it was baked. A manual removal past zero is more likely a typing error. */
export function getPhysicalDelta({
  delta,
  shortfall,
  logId,
}: StockAdjustment): number {
  return logId === null ? delta : delta - shortfall;
}

export function isCount(adjustment: StockAdjustment): boolean {
  return adjustment.priorCountedSequence !== null;
}

/** True when a later count already reflects `adjustment`, so reversing it would falsify the stock. */
export function isSupersededByCount(
  adjustment: StockAdjustment,
  ingredient: Ingredient,
): boolean {
  return adjustment.sequence <= ingredient.countedSequence;
}

export function toLedgerChanges({
  ingredient,
  adjustment,
}: LedgerEntry): Change[] {
  return [
    saveRow('ingredients', ingredient),
    saveRow('stockAdjustments', adjustment),
  ];
}
