import {
  INGREDIENT_DELETED_MESSAGE,
  type Ingredient,
} from '../ingredients/records';
import { fail, failField } from '../result';
import { commitChanges, saveRow, type Action } from '../storage/action';
import { convertQty, validateStockUnit, type Unit } from '../units';
import { isSupersededByCount, recordMovement, toLedgerChanges } from './ledger';
import type { AdjustmentReason, StockAdjustment } from './records';

export interface AdjustmentRequest {
  ingredientId: string;
  /** Signed, in `unit`. */
  delta: number;
  unit: Unit;
  reason: AdjustmentReason;
}

export function adjustStock({
  ingredientId,
  delta,
  unit,
  reason,
}: AdjustmentRequest): Action<Ingredient> {
  return async context => {
    const ingredient = await context.reader.get('ingredients', ingredientId);
    if (!ingredient) {
      return fail(INGREDIENT_DELETED_MESSAGE);
    }
    const validation = validateStockUnit(unit, ingredient.unit);
    if (!validation.ok) {
      return validation;
    }
    const entry = recordMovement(
      ingredient,
      { delta: convertQty(delta, unit, ingredient.unit), reason },
      context,
    );
    return entry.ok
      ? commitChanges(toLedgerChanges(entry.value), entry.value.ingredient)
      : failField('amount', entry.message);
  };
}

export function canUndoAdjustment(
  adjustment: StockAdjustment,
  ingredient: Ingredient,
): boolean {
  return (
    adjustment.status === 'applied' &&
    !isSupersededByCount(adjustment, ingredient)
  );
}

/** Appends the opposite adjustment under the same day, reason and cost, so that reports net to zero. */
export function undoAdjustment(adjustmentId: string): Action {
  return async context => {
    const adjustment = await context.reader.get(
      'stockAdjustments',
      adjustmentId,
    );
    const ingredient =
      adjustment &&
      (await context.reader.get('ingredients', adjustment.ingredientId));
    if (
      !adjustment ||
      !ingredient ||
      !canUndoAdjustment(adjustment, ingredient)
    ) {
      return fail('This change can no longer be undone');
    }
    const {
      delta,
      shortfall,
      reason,
      day,
      unitCost,
      logId,
      productName,
      originSequence,
      priorCountedSequence,
    } = adjustment;
    const entry = recordMovement(
      {
        ...ingredient,
        countedSequence: priorCountedSequence ?? ingredient.countedSequence,
      },
      {
        delta: -delta,
        shortfall: -shortfall,
        reason,
        day,
        unitCost,
        logId,
        productName,
        originSequence,
        status: 'reversal',
      },
      context,
    );
    if (!entry.ok) {
      return entry;
    }
    return commitChanges([
      ...toLedgerChanges(entry.value),
      saveRow('stockAdjustments', { ...adjustment, status: 'undone' }),
    ]);
  };
}
