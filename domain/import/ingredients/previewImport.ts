import type { ReportProgress } from '../../progress';
import type { IngredientValues } from '../../ingredients/applyIngredientValues';
import type { Ingredient } from '../../ingredients/records';
import { toNameKey } from '../../names';
import { mapInChunks } from '../chunks';
import { fail, failField, type Failure } from '../../result';
import { parseName } from '../../text';
import type { Unit } from '../../units';
import { listChangedFields } from './differences';
import { FIELD_LABELS, IMPORT_FIELDS, type RowFields } from './fields';
import { NO_UNIT_MESSAGE } from './parseCells';
import type { SheetFormat } from './parseRow';
import { resolveValues } from './resolveValues';
import {
  getRowFields,
  hasOneCell,
  inferSheetDecimalMark,
  isWiderThanHeader,
  type IngredientSheet,
} from './sheet';
import type { SheetRow } from './splitTable';

export interface RowEdit {
  /** Replaces the text of these fields. */
  fields: RowFields;
  isSkipped: boolean;
}

/** A sheet, with the user's changes to it. */
export interface ImportRequest {
  sheet: IngredientSheet;
  /** Keyed by row number. */
  edits: Readonly<Record<number, RowEdit>>;
  defaultUnit: Unit | null;
}

type RowOutcome =
  | { status: 'new'; values: IngredientValues; stored: null }
  | { status: 'changed'; values: IngredientValues; stored: Ingredient }
  | { status: 'problem'; problem: Failure }
  | { status: 'unchanged' | 'skipped' };

export type PreviewRow = RowOutcome & { rowNumber: number; fields: RowFields };
export type RowStatus = PreviewRow['status'];

const TOO_WIDE_MESSAGE =
  'This row has more cells than the headings. Check that each value is in the right place';
const HEADING_MESSAGE =
  'This row looks like a heading. To import it, give a unit';

export function createImportRequest(sheet: IngredientSheet): ImportRequest {
  return { sheet, edits: {}, defaultUnit: null };
}

export function isImportable(
  row: PreviewRow,
): row is Extract<PreviewRow, { values: IngredientValues }> {
  return row.status === 'new' || row.status === 'changed';
}

export function lacksUnit(row: PreviewRow): boolean {
  return row.status === 'problem' && row.problem.message === NO_UNIT_MESSAGE;
}

/** Prefixes the message with the label of its field. */
export function describeProblem({ message, fieldErrors }: Failure): string {
  const field = IMPORT_FIELDS.find(key => fieldErrors[key] === message);
  return field ? `${FIELD_LABELS[field]}: ${message}` : message;
}

function getSheetFormat({ sheet, defaultUnit }: ImportRequest): SheetFormat {
  const headerUnits: RowFields = {};
  for (const { field, unitText } of sheet.columns) {
    if (field) {
      headerUnits[field] = unitText;
    }
  }
  return {
    headerUnits,
    decimalMark: inferSheetDecimalMark(sheet),
    defaultUnit,
  };
}

function resolveOutcome(
  fields: RowFields,
  stored: Ingredient | null,
  format: SheetFormat,
): RowOutcome {
  const result = resolveValues(fields, stored, format);
  if (!result.ok) {
    return { status: 'problem', problem: result };
  }
  if (!stored) {
    return { status: 'new', values: result.value, stored };
  }
  return listChangedFields(stored, result.value).length > 0
    ? { status: 'changed', values: result.value, stored }
    : { status: 'unchanged' };
}

/** Works out what importing each row would do to `ingredients`. Writes nothing. */
export function previewImport(
  request: ImportRequest,
  ingredients: readonly Ingredient[],
  reportProgress?: ReportProgress,
): Promise<PreviewRow[]> {
  const { sheet, edits } = request;
  const format = getSheetFormat(request);
  const storedByName = new Map(
    ingredients.map(ingredient => [toNameKey(ingredient.name), ingredient]),
  );
  const isListOfNames =
    sheet.rows.filter(hasOneCell).length > sheet.rows.length / 2;
  const rowNumbersByName = new Map<string, number>();

  function previewRow(row: SheetRow, fields: RowFields): RowOutcome {
    const edit = edits[row.rowNumber];
    if (edit?.isSkipped) {
      return { status: 'skipped' };
    }
    if (!edit && isWiderThanHeader(sheet, row)) {
      return { status: 'problem', problem: fail(TOO_WIDE_MESSAGE) };
    }
    const name = parseName(fields.name ?? '');
    if (!name.ok) {
      return { status: 'problem', problem: failField('name', name.message) };
    }
    const nameKey = toNameKey(name.value);
    const firstRowNumber = rowNumbersByName.get(nameKey);
    if (firstRowNumber !== undefined) {
      const message = `Already on row ${firstRowNumber}. Rename or skip one of them`;
      return { status: 'problem', problem: failField('name', message) };
    }
    const stored = storedByName.get(nameKey) ?? null;
    // Checked first, or the default unit would turn "DAIRY" into an ingredient.
    if (!stored && !edit && !isListOfNames && hasOneCell(row)) {
      return { status: 'problem', problem: failField('unit', HEADING_MESSAGE) };
    }
    rowNumbersByName.set(nameKey, row.rowNumber);
    return resolveOutcome(fields, stored, format);
  }

  return mapInChunks(
    sheet.rows,
    row => {
      const { rowNumber } = row;
      const fields = {
        ...getRowFields(sheet.columns, row),
        ...edits[rowNumber]?.fields,
      };
      return { ...previewRow(row, fields), rowNumber, fields };
    },
    reportProgress,
  );
}

/** Records the fields of `row` that the user changed, and whether it is skipped. */
export function editRow(
  request: ImportRequest,
  row: PreviewRow,
  { fields, isSkipped }: RowEdit,
): ImportRequest {
  const changedFields = { ...request.edits[row.rowNumber]?.fields };
  for (const field of IMPORT_FIELDS) {
    const text = fields[field]?.trim();
    if (text !== undefined && text !== (row.fields[field] ?? '')) {
      changedFields[field] = text;
    }
  }
  const edit = { fields: changedFields, isSkipped };
  return { ...request, edits: { ...request.edits, [row.rowNumber]: edit } };
}
