import { readFileSync, statSync } from 'node:fs';
import {
  createImportRequest,
  describeProblem,
  previewImport,
} from '../domain/import/ingredients/previewImport';
import { readIngredientSheet } from '../domain/import/ingredients/sheet';
import {
  MAX_FILE_BYTES,
  TOO_LARGE_FILE_MESSAGE,
} from '../domain/import/limits';
import { EXTRA_AMOUNT_MESSAGE } from '../domain/import/recipe/parseIngredientLine';
import {
  parseRecipeText,
  type RecipeTextLine,
} from '../domain/import/recipe/parseRecipeText';
import { decodeText } from '../domain/import/table/decodeText';

const USAGE = 'Usage: npm run --silent read -- ingredients|lines FILE';

/** Previews the file against an empty inventory. */
async function readIngredientRecords(bytes: Uint8Array): Promise<object[]> {
  const sheet = await readIngredientSheet(bytes);
  if (!sheet.ok) {
    throw new Error(sheet.message);
  }
  if (sheet.value.headerWidth === 0) {
    throw new Error(
      'No header row was recognized. Add one, such as "Name,Unit,Stock,Minimum,Unit price".',
    );
  }
  const rows = await previewImport(createImportRequest(sheet.value), []);
  return rows.map(row => {
    const values = row.status === 'new' ? row.values : null;
    return {
      name: values?.name ?? (row.fields.name || null),
      unit: values?.unit ?? null,
      stockQty: values && row.fields.stockQty ? values.stockQty : null,
      minQty: values && row.fields.minQty ? values.minQty : null,
      unitPrice: values?.unitPrice ?? null,
      priceUnit: values?.priceUnit ?? null,
      problem: row.status === 'problem' ? describeProblem(row.problem) : null,
    };
  });
}

/** A title, a heading, a yield or a note has only `text`. */
function toLineRecord(line: RecipeTextLine): object {
  const record = {
    text: line.text,
    qty: null,
    unit: null,
    name: null,
    problem: null,
  };
  if (line.kind !== 'ingredient') {
    return record;
  }
  const name = line.name || null;
  if (!line.amount.ok) {
    return { ...record, name, problem: line.amount.message };
  }
  const problem = line.hasExtraAmount ? EXTRA_AMOUNT_MESSAGE : null;
  return { ...record, ...line.amount.value, name, problem };
}

async function printRecords([mode, path]: string[]): Promise<void> {
  if (!path || (mode !== 'ingredients' && mode !== 'lines')) {
    throw new Error(USAGE);
  }
  if (statSync(path).size > MAX_FILE_BYTES) {
    throw new Error(TOO_LARGE_FILE_MESSAGE);
  }
  const bytes = readFileSync(path);
  const records =
    mode === 'ingredients'
      ? await readIngredientRecords(bytes)
      : parseRecipeText(decodeText(bytes)).map(toLineRecord);
  process.stdout.write(
    records.map(record => `${JSON.stringify(record)}\n`).join(''),
  );
}

printRecords(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
