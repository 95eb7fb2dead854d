import * as v from 'valibot';
import * as column from '../storage/columns';

export const costEstimateSchema = v.object({
  id: column.id,
  name: column.name,
  /** Recipe and multiplier of the first product; `estimateItems` holds every product. */
  recipeId: column.id,
  multiplier: column.finite,
  marginPct: column.percent,
  /** Unrounded figures as of `savedAt`. */
  totalCost: column.finite,
  price: column.finite,
  isIncomplete: v.boolean(),
  createdAt: column.timestamp,
  savedAt: column.timestamp,
});

export const estimateItemSchema = v.object({
  id: column.id,
  estimateId: column.id,
  recipeId: column.id,
  /** Which of `multiplier` and `quantity` was entered; the other was derived from it. */
  scaleBy: v.picklist(['multiplier', 'quantity']),
  multiplier: column.finite,
  quantity: column.finite,
  /** Differs from 1 when the pieces are not the size of the recipe's servings. */
  servingsPerPiece: column.finite,
  /** Wording and share of the price as quoted. */
  productName: column.name,
  yieldLabel: column.label,
  price: column.finite,
  position: column.index,
});

export const overheadLineSchema = v.object({
  id: column.id,
  estimateId: column.id,
  label: column.label,
  kind: v.picklist(['flat', 'hourly', 'perPiece']),
  /** The flat amount, the hourly rate or the amount per piece. */
  amount: column.nonNegative,
  /** Set for the kind `hourly` only. */
  hours: v.nullable(column.nonNegative),
  position: column.index,
});

export type CostEstimate = v.InferOutput<typeof costEstimateSchema>;
export type EstimateItem = v.InferOutput<typeof estimateItemSchema>;
export type OverheadLine = v.InferOutput<typeof overheadLineSchema>;
