import * as v from 'valibot';
import * as column from '../storage/columns';

export const stockAdjustmentSchema = v.object({
  id: column.id,
  ingredientId: column.id,
  /** 1-based order within the ingredient's ledger, independent of the clock. */
  sequence: column.index,
  /** `sequence` of the adjustment that this one undoes or corrects; otherwise its own. */
  originSequence: column.index,
  /** The change really applied, in the ingredient's unit. */
  delta: column.finite,
  /** Stock after the adjustment. */
  balance: column.nonNegative,
  /** The requested quantity that was not in stock; negative when that request is withdrawn. */
  shortfall: column.finite,
  /** True when `shortfall` was not deducted because a count already reflects it. */
  isCoveredByCount: v.boolean(),
  reason: v.picklist(['delivery', 'usage', 'waste', 'correction']),
  at: column.timestamp,
  /** The day under which reports count the adjustment. */
  day: column.day,
  /** Price of one stock unit at the time. */
  unitCost: v.nullable(column.finite),
  /** The batch that caused the adjustment. Its log entry may have been deleted since. */
  logId: v.nullable(column.id),
  productName: column.label,
  /** The batch's quantity once this adjustment is applied. */
  batchQuantity: v.nullable(column.nonNegative),
  /** Set on stock counts only: the ingredient's `countedSequence` before the count. */
  priorCountedSequence: v.nullable(column.index),
  status: v.picklist(['applied', 'undone', 'reversal']),
});

export type StockAdjustment = v.InferOutput<typeof stockAdjustmentSchema>;
export type AdjustmentReason = StockAdjustment['reason'];

export const REASON_LABELS: Record<AdjustmentReason, string> = {
  delivery: 'Delivery',
  usage: 'Usage',
  waste: 'Waste',
  correction: 'Correction',
};
