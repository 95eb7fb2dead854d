import { hasContent, toCellText, type Cell } from '../table/table';
import { CONTAINER, findUnitAmount } from '../unitWords';
import { FIELD_LABELS, type ImportField } from './fields';
import { recognizeHeader, type HeaderMatch } from './recognizeHeader';
import type { SheetRow } from './splitTable';

export interface SheetColumn extends HeaderMatch {
  /** The header's text, or "Column 3". */
  label: string;
  /** The first value in the column. */
  example: string;
  /** True for a column without a field that multiplies the pack size: 40 beside "250 g". */
  isPackCount?: boolean;
}

const PACK_COUNT_HEADER =
  /^(?:pack|(?:pack|case) (?:qty|quantity|size|count)|(?:qty|quantity|units) ?(?:per|\/) ?(?:pack|case))$/i;
const ITEM_SIZE_HEADER = /^(?:size|(?:unit|item) (?:size|weight))$/i;
const CONTAINER_NAME = new RegExp(`^(?:${CONTAINER})$`, 'i');

/** Gives `field` to the column at `columnIndex`, taking it from any other column. */
export function assignColumn(
  columns: readonly SheetColumn[],
  columnIndex: number,
  field: ImportField | null,
): SheetColumn[] {
  return columns.map((column, index) => {
    if (index === columnIndex) {
      return { ...column, field, isPackCount: false };
    }
    return column.field === field ? { ...column, field: null } : column;
  });
}

function isLikelyName(text: string): boolean {
  const isArticleNumber = /^\S*\d\S*$/.test(text);
  return /[^\d\s.,]/.test(text) && !isArticleNumber && !findUnitAmount(text);
}

/** Takes names from the first unassigned column of words when no header marks a column of words. */
function assignNameColumn(columns: SheetColumn[]): SheetColumn[] {
  const current = columns.find(column => column.field === 'name');
  const isCertain =
    current &&
    (isLikelyName(current.example) || /name|ingr/i.test(current.label));
  const index = columns.findIndex(
    column => column.field === null && isLikelyName(column.example),
  );
  return isCertain || index < 0
    ? columns
    : assignColumn(columns, index, 'name');
}

/** Without a header, a column of unit words is the only one that its values identify. */
function assignUnitColumn(columns: SheetColumn[]): SheetColumn[] {
  const index = columns.findIndex(({ example }) => findUnitAmount(example));
  return assignColumn(columns, index, 'unit');
}

/** Wholesalers state a case in two columns, such as "Pack" 40 and "Size" 250 g. */
function assignPackCountColumn(columns: SheetColumn[]): SheetColumn[] {
  const countIndex = columns.findIndex(
    ({ label, example }) =>
      PACK_COUNT_HEADER.test(label) && /^\d+$/.test(example),
  );
  const sizeIndex = columns.findIndex(
    ({ label, example }) => ITEM_SIZE_HEADER.test(label) && /^\d/.test(example),
  );
  if (countIndex < 0 || sizeIndex < 0) {
    return columns;
  }
  return assignColumn(columns, sizeIndex, 'packQty').map((column, index) => ({
    ...column,
    isPackCount: index === countIndex,
  }));
}

/**
 * Rewrites headers whose meaning depends on the sheet. "Packaging" may hold the pack's size,
 * and so may "Unit" on a price list. "Weight" beside a minimum is the stock.
 */
function relabelColumns(labels: string[], examples: string[]): string[] {
  const fields = recognizeHeader(labels).map(match => match.field);
  const isPriceList =
    !fields.includes('stockQty') && !fields.includes('minQty');
  return labels.map((label, index) => {
    const example = examples[index] ?? '';
    if (
      fields[index] === 'packName' &&
      /^\d/.test(example) &&
      !fields.includes('packQty')
    ) {
      return FIELD_LABELS.packQty;
    }
    if (
      /^(?:weight|volume)\b/i.test(label) &&
      fields.includes('minQty') &&
      !fields.includes('stockQty')
    ) {
      return label.replace(/^\w+/, FIELD_LABELS.stockQty);
    }
    if (!isPriceList || fields[index] !== 'unit') {
      return label;
    }
    if (/^\d/.test(example)) {
      return FIELD_LABELS.packQty;
    }
    return CONTAINER_NAME.test(example) && fields.includes('packQty')
      ? FIELD_LABELS.packName
      : label;
  });
}

export function recognizeColumns(
  header: Cell[],
  rows: SheetRow[],
  columnCount: number,
): SheetColumn[] {
  const labels = Array.from(
    { length: columnCount },
    (_, index) =>
      toCellText(header[index]).replace(/\s+/g, ' ') || `Column ${index + 1}`,
  );
  const examples = labels.map((_, index) =>
    toCellText(rows.find(row => hasContent(row.cells[index]))?.cells[index]),
  );
  const matches = recognizeHeader(relabelColumns(labels, examples));
  const columns = assignNameColumn(
    matches.map((match, index) => ({
      ...match,
      label: labels[index] ?? '',
      example: examples[index] ?? '',
    })),
  );
  return header.length === 0
    ? assignUnitColumn(columns)
    : assignPackCountColumn(columns);
}
