import {
  formatUnambiguous,
  removeFloatNoise,
} from '../../numbers/formatNumber';

/** Only workbooks have numeric cells. */
export type Cell = string | number;
/** Rows in file order, blank ones included, so that an index gives the spreadsheet's row number. */
export type Table = Cell[][];
/** Rates how well a table suits the caller, which selects the delimiter or the worksheet. */
export type TableScorer = (table: Table) => number;

export function formatNumberCell(value: number): string {
  return (value < 0 ? '-' : '') + formatUnambiguous(Math.abs(value));
}

export function toCellText(cell: Cell | undefined = ''): string {
  if (typeof cell === 'string') {
    return cell.trim();
  }
  return formatNumberCell(removeFloatNoise(cell));
}

export function hasContent(cell: Cell | undefined): boolean {
  return toCellText(cell) !== '';
}

/** Returns the first of the candidates with the highest score. */
export function findBest<T>(
  candidates: readonly T[],
  getScore: (candidate: T) => number,
): T | undefined {
  const scores = candidates.map(getScore);
  return candidates[scores.indexOf(Math.max(...scores))];
}
