import * as v from 'valibot';
import { readDraft } from '../drafts/drafts';
import { removeFloatNoise } from '../numbers/formatNumber';
import * as column from '../storage/columns';
import type { Reader } from '../storage/reader';
import type { Scale } from './scale';

export const WEIGH_OUT_ID_PREFIX = 'weighOut:';

const positiveNumber = v.pipe(v.number(), v.gtValue(0));
const weighOutSchema = v.object({
  scale: v.object({
    factor: positiveNumber,
    quantity: positiveNumber,
    lossPct: v.optional(column.percent),
  }),
  tickedLineIds: v.array(v.string()),
});

export type WeighOut = v.InferOutput<typeof weighOutSchema>;

export function getWeighOutId(recipeId: string): string {
  return WEIGH_OUT_ID_PREFIX + recipeId;
}

export function readWeighOut(
  reader: Reader,
  recipeId: string,
): Promise<WeighOut | null> {
  return readDraft(reader, getWeighOutId(recipeId), weighOutSchema);
}

/** Ticks remain valid only at the factor at which they were made. */
export function canResumeWeighOut(weighOut: WeighOut, scale: Scale): boolean {
  return (
    removeFloatNoise(weighOut.scale.factor) === removeFloatNoise(scale.factor)
  );
}
