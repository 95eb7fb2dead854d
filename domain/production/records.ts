import * as v from 'valibot';
import * as column from '../storage/columns';

export const productionLogSchema = v.object({
  id: column.id,
  recipeId: v.nullable(column.id),
  productName: column.name,
  quantity: column.positive,
  yieldLabel: column.label,
  producedOn: column.day,
  bakerName: column.label,
  /** `toNameKey(bakerName)`, indexed for the baker filter. Case folding can lengthen it. */
  bakerKey: column.notes,
  notes: column.notes,
  tookStock: v.boolean(),
  /** The `recipeId` for which stock was last taken. */
  deductedRecipeId: v.nullable(column.id),
  createdAt: column.timestamp,
});

export type ProductionLog = v.InferOutput<typeof productionLogSchema>;
