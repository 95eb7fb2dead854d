import { MAX_COLUMN_COUNT } from '../limits';
import {
  findBest,
  hasContent,
  toCellText,
  type Cell,
  type Table,
} from '../table/table';
import { findUnitAmount, SUPPORTED_UNIT, UNSUPPORTED_UNIT } from '../unitWords';
import { CURRENCY } from './parseCells';
import { recognizeHeader } from './recognizeHeader';

export interface SheetRow {
  /** 1-based, as the spreadsheet shows it. */
  rowNumber: number;
  cells: Cell[];
}

const HEADER_SEARCH_ROW_COUNT = 30;
const TOTAL_LABEL =
  /^(?:(?:sub|grand)[ -]?)?(?:totals?|sum|summe|gesamt)(?: (?:stock|value|cost))*:?$/i;
const UNIT_CAPTION = new RegExp(
  `^[([ /-]*(?:per |in )?(?:${SUPPORTED_UNIT}|${UNSUPPORTED_UNIT})?[)\\]]?$`,
  'i',
);

/** Counts the recognized columns. A row of data may hold words such as "unit" too. */
function scoreHeader(cells: Cell[]): number {
  const texts = cells.slice(0, MAX_COLUMN_COUNT).map(toCellText);
  const fields = recognizeHeader(texts).flatMap(({ field }) => field ?? []);
  const isLikelyData =
    fields.length < 2 || texts.some(text => /^[\d.,]+$/.test(text));
  return isLikelyData && !fields.includes('name') ? 0 : fields.length;
}

function listFilledRows(table: Table): SheetRow[] {
  return table.flatMap((cells, index) =>
    cells.some(hasContent) ? { rowNumber: index + 1, cells } : [],
  );
}

function findHeader(rows: SheetRow[]): SheetRow | undefined {
  const best = findBest(rows.slice(0, HEADER_SEARCH_ROW_COUNT), row =>
    scoreHeader(row.cells),
  );
  return best && scoreHeader(best.cells) > 0 ? best : undefined;
}

export function scoreTable(table: Table): number {
  return scoreHeader(findHeader(listFilledRows(table))?.cells ?? []);
}

/** Joins a row of units beneath the header to it: "Stock" over "kg" is "Stock (kg)". */
function mergeUnitsRow(header: SheetRow, table: Table): SheetRow {
  const units = (table[header.rowNumber] ?? []).map(toCellText);
  if (
    !units.some(Boolean) ||
    !units.every(text => UNIT_CAPTION.test(text.replace(CURRENCY, '')))
  ) {
    return header;
  }
  return {
    rowNumber: header.rowNumber + 1,
    cells: header.cells.map((cell, index) =>
      units[index] ? `${cell} (${units[index].replace(/[()[\]]/g, '')})` : cell,
    ),
  };
}

/** A total spans several units, so a row with a unit is an ingredient. */
function isTotalRow(cells: Cell[]): boolean {
  return (
    TOTAL_LABEL.test(toCellText(cells.find(hasContent))) &&
    !cells.map(toCellText).some(findUnitAmount)
  );
}

/**
 * Separates the header, which is empty if none is recognized, from the data.
 * Leaves out titles, totals and the header where a printed list repeats it.
 */
export function splitTable(table: Table): { header: Cell[]; rows: SheetRow[] } {
  const filledRows = listFilledRows(table);
  const found = findHeader(filledRows);
  const header = found
    ? mergeUnitsRow(found, table)
    : { rowNumber: 0, cells: [] };
  const rows = filledRows.filter(
    ({ rowNumber, cells }) =>
      rowNumber > header.rowNumber &&
      !cells.every((cell, index) => cell === found?.cells[index]) &&
      !isTotalRow(cells),
  );
  return { header: header.cells, rows };
}
