import {
  EDITOR_DRAFT_ID_PREFIX,
  readEditorDraft,
} from '../recipes/editorDraft';
import type { Recipe } from '../recipes/records';
import {
  readWeighOut,
  WEIGH_OUT_ID_PREFIX,
  type WeighOut,
} from '../recipes/weighOut';
import { readBulkEntries, type BulkEntryKind } from '../stock/bulkEntry';
import type { Reader } from '../storage/reader';

interface UnfinishedWork {
  weighOuts: (WeighOut & { recipe: Recipe })[];
  bulkEntries: { kind: BulkEntryKind; itemCount: number }[];
  /** `recipeId` is undefined for a new recipe. */
  recipeEdits: { recipeId?: string; draftKey: string; name: string }[];
}

export async function readUnfinishedWork(
  reader: Reader,
): Promise<UnfinishedWork> {
  const work: UnfinishedWork = {
    weighOuts: [],
    bulkEntries: [],
    recipeEdits: [],
  };
  for (const { id } of await reader.list('drafts')) {
    if (id === 'delivery' || id === 'stocktake') {
      work.bulkEntries.push({
        kind: id,
        itemCount: Object.keys(await readBulkEntries(reader, id)).length,
      });
    } else if (id.startsWith(EDITOR_DRAFT_ID_PREFIX)) {
      const draftKey = id.slice(EDITOR_DRAFT_ID_PREFIX.length);
      const recipe = await reader.get('recipes', draftKey);
      const form = await readEditorDraft(reader, draftKey);
      work.recipeEdits.push({
        recipeId: recipe?.id,
        draftKey,
        name: form?.name ?? '',
      });
    } else {
      const recipe = await reader.get(
        'recipes',
        id.slice(WEIGH_OUT_ID_PREFIX.length),
      );
      const weighOut = recipe && (await readWeighOut(reader, recipe.id));
      if (recipe && weighOut) {
        work.weighOuts.push({ ...weighOut, recipe });
      }
    }
  }
  return work;
}
