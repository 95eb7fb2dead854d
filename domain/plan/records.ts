import * as v from 'valibot';
import * as column from '../storage/columns';

export const planItemSchema = v.object({
  /** `recipeId:day`, so that a day holds each recipe once. */
  id: column.id,
  day: column.day,
  recipeId: column.id,
  /** Servings to make. */
  quantity: column.positive,
  position: column.index,
});

export type PlanItem = v.InferOutput<typeof planItemSchema>;
