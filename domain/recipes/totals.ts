import { groupBy, sumBy } from '../collections';
import { convertQty, getSmallestUnit, type Amount } from '../units';
import { sumGrams } from './graph';
import type { RecipeLine } from './records';

export interface LineTotals {
  grams: number;
  /** Totals of the volume and count lines. If there are any, `grams` is partial. */
  otherAmounts: Amount[];
}

export function calculateLineTotals(lines: readonly RecipeLine[]): LineTotals {
  const linesByUnit = groupBy(lines, line => getSmallestUnit(line.unit));
  linesByUnit.delete('g');
  return {
    grams: sumGrams(lines),
    otherAmounts: [...linesByUnit].map(([unit, group]) => ({
      unit,
      qty: sumBy(group, line => convertQty(line.qty, line.unit, unit)),
    })),
  };
}

/** Returns the heading to show above the line at `index`, or an empty string. */
export function getNewHeading(
  lines: readonly RecipeLine[],
  index: number,
): string {
  const heading = lines[index]?.heading ?? '';
  return heading === lines[index - 1]?.heading ? '' : heading;
}
