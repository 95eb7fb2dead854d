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
}

const CONTAINER_NAME = new RegExp(`^(?:${CONTAINER})$`, 'i');

/** Gives `field` to the column at `columnIndex`, taking it from any other column. */
export function assignColumn(
  columns: readonly SheetColumn[],
  columnIndex: number,
  field: ImportField | null,
): SheetColumn[] {
  return columns.map((column, index) => {
    if (index === columnIndex) {
      return { ...column, field };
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

/** On a price list, which has no stock figures, "Unit" may hold the pack: "25 kg" or "sack". */
function relabelUnitColumn(labels: string[], examples: string[]): string[] {
  const fields = recognizeHeader(labels).map(match => match.field);
  const isPriceList =
    !fields.includes('stockQty') && !fields.includes('minQty');
  return labels.map((label, index) => {
    const example = examples[index] ?? '';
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
  const matches = recognizeHeader(relabelUnitColumn(labels, examples));
  return assignNameColumn(
    matches.map((match, index) => ({
      ...match,
      label: labels[index] ?? '',
      example: examples[index] ?? '',
    })),
  );
}
