import { unescapeFormula } from '../../export/formulas';
import type { DecimalMark } from '../../numbers/parseNumber';
import { fail, succeed, type Result } from '../../result';
import { inferDecimalMark } from '../decimalMark';
import {
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  TOO_LARGE_FILE_MESSAGE,
} from '../limits';
import { readTable } from '../table/readTable';
import { hasContent, toCellText, type Table } from '../table/table';
import { recognizeColumns, type SheetColumn } from './columns';
import { NUMERIC_FIELDS, type ImportField, type RowFields } from './fields';
import { resolveQuantityColumn } from './quantityColumn';
import { scoreTable, splitTable, type SheetRow } from './splitTable';

export interface IngredientSheet {
  columns: SheetColumn[];
  rows: SheetRow[];
  /** Number of cells in the header row; 0 when no header was recognized. */
  headerWidth: number;
}

const FREE_TEXT_FIELDS: ImportField[] = ['name', 'packName', 'supplier'];
const PLACEHOLDER = /^(?:[$£€]?\s*[-–—]+|n\/?a|null)$/i;

function toSheet(table: Table): Result<IngredientSheet> {
  const { header, rows } = splitTable(table);
  if (rows.length > MAX_ROW_COUNT) {
    return fail(TOO_LARGE_FILE_MESSAGE);
  }
  if (rows.length === 0) {
    return fail(
      'There are no rows to import. Put one ingredient on each row, under a row of headings.',
    );
  }
  const headerWidth = header.length;
  const width = rows.reduce(
    (widest, row) => Math.max(widest, row.cells.length),
    headerWidth,
  );
  if (width > MAX_COLUMN_COUNT) {
    return fail(
      `That is too wide to import. The limit is ${MAX_COLUMN_COUNT} columns.`,
    );
  }
  return succeed({
    columns: resolveQuantityColumn(recognizeColumns(header, rows, width), rows),
    rows,
    headerWidth,
  });
}

/** Reads a file's bytes or pasted text, and recognizes its columns. */
export async function readIngredientSheet(
  source: Uint8Array | string,
): Promise<Result<IngredientSheet>> {
  const table = await readTable(source, scoreTable);
  return table.ok ? toSheet(table.value) : table;
}

export function getRowFields(
  columns: readonly SheetColumn[],
  { cells }: SheetRow,
): RowFields {
  const fields: RowFields = {};
  columns.forEach(({ field }, index) => {
    if (field) {
      const text = toCellText(cells[index]);
      const isPlaceholder =
        !FREE_TEXT_FIELDS.includes(field) && PLACEHOLDER.test(text);
      fields[field] = isPlaceholder ? '' : unescapeFormula(text);
    }
  });
  const packCount = toCellText(
    cells[columns.findIndex(column => column.isPackCount)],
  );
  if (fields.packQty && packCount) {
    fields.packQty = `${packCount} x ${fields.packQty}`;
  }
  return fields;
}

/** True when an unquoted separator has pushed the row's cells past the header. */
export function isWiderThanHeader(
  { headerWidth }: IngredientSheet,
  { cells }: SheetRow,
): boolean {
  return headerWidth > 0 && cells.slice(headerWidth).some(hasContent);
}

export function hasOneCell({ cells }: SheetRow): boolean {
  return cells.filter(hasContent).length === 1;
}

export function inferSheetDecimalMark({
  columns,
  rows,
}: IngredientSheet): DecimalMark | undefined {
  const cells = columns.flatMap(({ field }, index) =>
    NUMERIC_FIELDS.some(numeric => numeric === field)
      ? rows.map(row => row.cells[index])
      : [],
  );
  return inferDecimalMark(cells.filter(cell => typeof cell === 'string'));
}
