import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { formatNumberCell } from '../import/table/table';
import type { DecimalMark } from '../numbers/parseNumber';
import { FORMULA_START } from './formulas';

export type CsvRow = (string | number | null | undefined)[];

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function formatCell(cell: CsvRow[number], decimalMark: DecimalMark): string {
  if (typeof cell !== 'number') {
    return cell ?? '';
  }
  return formatNumberCell(cell).replace('.', decimalMark);
}

/** Spreadsheets that use decimal commas expect semicolons between cells. */
export function formatCsvRows(
  rows: readonly CsvRow[],
  decimalMark: DecimalMark,
): string {
  const text = Papa.unparse(
    rows.map(row => row.map(cell => formatCell(cell, decimalMark))),
    {
      delimiter: decimalMark === ',' ? ';' : ',',
      escapeFormulae: FORMULA_START,
      // An import dialog may split on several separators at once.
      quotes: (cell: string) => /[;\t]|,(?!\d+$)/.test(cell),
    },
  );
  return rows.length > 0 ? `${text}\r\n` : '';
}

export function encodeCsv(text: string): Uint8Array {
  return utf8fromStringLoose(BYTE_ORDER_MARK + text);
}
