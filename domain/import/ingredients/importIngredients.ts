import type { ReportProgress } from '../../progress';
import { applyIngredientValues } from '../../ingredients/applyIngredientValues';
import { mapInChunks } from '../chunks';
import { filterUsedIngredientIds } from '../../recipes/usage';
import { combineList, fail } from '../../result';
import { commitChanges, type Action } from '../../storage/action';
import {
  isImportable,
  previewImport,
  type ImportRequest,
} from './previewImport';

export interface ImportSummary {
  addedCount: number;
  updatedCount: number;
  /** The ingredients whose earlier price was replaced and that a recipe uses. */
  repricedIds: string[];
}

/** Saves the new and the changed rows of `request`. Rows with a problem are left out. */
export function importIngredients(
  request: ImportRequest,
  reportProgress?: ReportProgress,
): Action<ImportSummary> {
  return async context => {
    // Resolved again inside the write block, so that a stale preview cannot duplicate a name.
    const preview = await previewImport(
      request,
      await context.reader.list('ingredients'),
      async fraction => reportProgress?.(fraction / 2),
    );
    const rows = preview.filter(isImportable);
    const updates = combineList(
      await mapInChunks(
        rows,
        async ({ rowNumber, stored, values }) => {
          const update = await applyIngredientValues(stored, values, context);
          return update.ok
            ? update
            : fail(`Row ${rowNumber}: ${update.message}`);
        },
        async fraction => reportProgress?.((1 + fraction) / 2),
      ),
    );
    if (!updates.ok) {
      return fail(updates.message);
    }
    const repricedIds = updates.value
      .filter(update => update.isRepriced)
      .map(update => update.ingredient.id);
    const addedCount = rows.filter(row => row.status === 'new').length;
    return commitChanges(
      updates.value.flatMap(update => update.changes),
      {
        addedCount,
        updatedCount: rows.length - addedCount,
        repricedIds: await filterUsedIngredientIds(context.reader, repricedIds),
      },
    );
  };
}
