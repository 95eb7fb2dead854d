import * as v from 'valibot';
import { readDraft } from '../drafts/drafts';
import * as column from '../storage/columns';
import type { Reader } from '../storage/reader';
import { UNITS } from '../units';
import type { RecipeForm } from './recipeForm';

export const EDITOR_DRAFT_ID_PREFIX = 'recipeEditor:';

const sourceSchema = v.union([
  v.object({
    kind: v.picklist(['ingredient', 'recipe']),
    id: column.id,
    name: v.string(),
  }),
  v.object({
    kind: v.picklist(['freeText', 'newIngredient']),
    name: v.string(),
  }),
]);

const recipeFormSchema: v.GenericSchema<RecipeForm> = v.object({
  name: v.string(),
  yieldServings: v.string(),
  yieldLabel: v.string(),
  lines: v.array(
    v.object({
      type: v.picklist(['line', 'heading']),
      heading: v.string(),
      source: v.nullable(sourceSchema),
      qty: v.string(),
      storedQty: v.nullable(column.positive),
      unit: v.picklist([...UNITS, 'percent']),
      reviewNote: v.string(),
    }),
  ),
  notes: v.string(),
  sellingPrice: v.string(),
  outputQty: v.string(),
  outputUnit: column.unit,
  isUnfermented: v.boolean(),
});

/** `draftKey` is the recipe's id, or any unique key for a new recipe. */
export function getEditorDraftId(draftKey: string): string {
  return EDITOR_DRAFT_ID_PREFIX + draftKey;
}

/** Returns the editor's input from when the app was closed while the editor was open. */
export function readEditorDraft(
  reader: Reader,
  draftKey: string,
): Promise<RecipeForm | null> {
  return readDraft(reader, getEditorDraftId(draftKey), recipeFormSchema);
}
