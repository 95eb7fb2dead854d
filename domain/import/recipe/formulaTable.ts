import { findUnitAmount } from '../unitWords';
import { NUMBER } from './amountPatterns';
import { listMeasures } from './parseAmount';

/** `removeMarkup` puts this between the cells of a table row. */
const CELL_SEPARATOR = ': ';
const BARE_NUMBER = new RegExp(`^${NUMBER}$`);
/** A percentage with a word or an amount beside it, in no cell or bracket of its own. */
const INLINE_PERCENT = /(?<=^|[^:] )[\d.,]+ ?%(?= |$)/g;
/** Captures the unit of "Grams", "Weight (g)" or "Menge in kg". */
const AMOUNT_HEADING =
  /^(?:(?:weight|amount|quantity|qty|poids|quantité|menge|gewicht),? ?(?:in |en )?)?\(?([a-z]+)\)?$/i;
const MIN_FORMULA_LINE_COUNT = 3;
const MIN_FORMULA_SHARE = 0.75;

function findColumnUnit(heading: string): string {
  if (/%|percent/i.test(heading)) {
    return '%';
  }
  const word = AMOUNT_HEADING.exec(heading)?.[1] ?? '';
  const unit = findUnitAmount(word)?.unit;
  return unit && unit !== 'unit' ? word : '';
}

/** Returns the unit of each column of a header such as "Ingredient | % | Weight (g)", else null. */
export function parseColumnUnits(line: string): string[] | null {
  const units = line.split(CELL_SEPARATOR).map(findColumnUnit);
  return units.length > 1 && units.some(Boolean) && !/[\d¼-¾⅐-⅞]/.test(line)
    ? units
    : null;
}

/** Appends its column's unit to each bare number, unless the row has an empty cell. */
export function applyColumnUnits(line: string, units: string[]): string {
  const cells = line.split(CELL_SEPARATOR);
  if (cells.length !== units.length) {
    return line;
  }
  return cells
    .map((cell, index) => (BARE_NUMBER.test(cell) ? cell + units[index] : cell))
    .join(CELL_SEPARATOR);
}

/** True when percentages are baker's percentages, not part of a name such as "70% chocolate". */
export function isBakersFormula(lines: readonly string[]): boolean {
  const measuredLines = lines.filter(line => listMeasures(line).length > 0);
  const percentLineCount = measuredLines.filter(line =>
    line.includes('%'),
  ).length;
  return (
    percentLineCount >=
    Math.max(MIN_FORMULA_LINE_COUNT, measuredLines.length * MIN_FORMULA_SHARE)
  );
}

/** Turns the line's last percentage into a remark: "Water 75% 750 g" becomes "Water 750 g (75%)". */
export function movePercentToRemark(line: string): string {
  const match = [...line.matchAll(INLINE_PERCENT)].at(-1);
  if (!match) {
    return line;
  }
  const after = line.slice(match.index + match[0].length).trim();
  return after.includes('%')
    ? line
    : `${(line.slice(0, match.index) + after).trim()} (${match[0]})`;
}
