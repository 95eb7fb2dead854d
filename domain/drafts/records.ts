import * as v from 'valibot';
import * as column from '../storage/columns';

/** Unfinished work that survives a restart: a recipe, a weigh-out, a delivery or a stocktake. */
export const draftSchema = v.object({
  id: column.id,
  /** JSON, validated by the feature that reads it. */
  content: column.createTextColumn(1, Infinity),
});

export type Draft = v.InferOutput<typeof draftSchema>;
