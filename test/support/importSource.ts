import { importIngredients } from '../../domain/import/ingredients/importIngredients';
import { createImportRequest } from '../../domain/import/ingredients/previewImport';
import { readIngredientSheet } from '../../domain/import/ingredients/sheet';
import type { Bakery } from './createBakery';

/** Imports a file's bytes or pasted text with the columns as recognized. */
export async function importSource(
  bakery: Bakery,
  source: Uint8Array | string,
) {
  const sheet = await readIngredientSheet(source);
  return sheet.ok
    ? bakery.repository.execute(
        importIngredients(createImportRequest(sheet.value)),
      )
    : sheet;
}
