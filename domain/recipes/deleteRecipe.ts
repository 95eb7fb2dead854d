import { getDistinct } from '../collections';
import { toEstimateDeletions } from '../costing/actions';
import { succeed, type Result } from '../result';
import {
  commitChanges,
  deleteRow,
  deleteRows,
  saveRow,
  type Action,
} from '../storage/action';
import type { Reader } from '../storage/reader';
import { getEditorDraftId } from './editorDraft';
import { validateUnused } from './usage';
import { getWeighOutId } from './weighOut';

/** Returns the ids of the estimates that would be deleted too, or fails if the recipe is in use. */
export async function validateRecipeDeletion(
  reader: Reader,
  recipeId: string,
): Promise<Result<string[]>> {
  const validation = await validateUnused(reader, { subRecipeId: recipeId });
  if (!validation.ok) {
    return validation;
  }
  const items = await reader.list('estimateItems', { where: { recipeId } });
  return succeed(getDistinct(items.map(item => item.estimateId)));
}

/** Log entries are kept and unlinked; lines, estimates and plan items are deleted. */
export function deleteRecipe(recipeId: string): Action {
  return async ({ reader }) => {
    const estimateIds = await validateRecipeDeletion(reader, recipeId);
    if (!estimateIds.ok) {
      return estimateIds;
    }
    const query = { where: { recipeId } };
    const logs = await reader.list('productionLogs', query);
    return commitChanges([
      deleteRow('recipes', recipeId),
      deleteRow('drafts', getEditorDraftId(recipeId)),
      deleteRow('drafts', getWeighOutId(recipeId)),
      ...deleteRows('recipeLines', await reader.list('recipeLines', query)),
      ...deleteRows('planItems', await reader.list('planItems', query)),
      ...(await toEstimateDeletions(reader, estimateIds.value)),
      ...logs.map(log =>
        saveRow('productionLogs', {
          ...log,
          recipeId: null,
          deductedRecipeId: null,
        }),
      ),
    ]);
  };
}
