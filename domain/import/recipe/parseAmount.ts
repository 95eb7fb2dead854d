import { parsePositive } from '../../numbers/numberFields';
import {
  MAX_NUMBER,
  TOO_LARGE_MESSAGE,
  type DecimalMark,
} from '../../numbers/parseNumber';
import { fail, succeed, type Result } from '../../result';
import type { Amount } from '../../units';
import { CONTAINER, findUnitAmount, multiplyAmount } from '../unitWords';
import { NUMBER, RANGE_SEPARATOR, TIMES, UNIT } from './amountPatterns';

export const RANGE_MESSAGE = 'This is a range. Enter one amount';
export const UNCLEAR_MESSAGE = 'The amount is unclear. Enter the total';
const UNSUPPORTED_MESSAGE = 'Not a metric amount. Enter it in g, ml or units';

const MEASURE_PARTS = new RegExp(
  `(?:(${NUMBER})${TIMES})?(${NUMBER})(${RANGE_SEPARATOR}${NUMBER})?[ -]?(${UNIT})`,
  'gi',
);
const FIRST_NUMBER = new RegExp(`(${NUMBER})(${RANGE_SEPARATOR}${NUMBER})?`);
const RANGE_END = new RegExp(`${RANGE_SEPARATOR}$`, 'i');
const CONTAINER_WORD = new RegExp(`\\b(?:${CONTAINER}|pieces?|pcs)\\b`, 'i');
const ARITHMETIC = /\+|\b(?:plus|and|minus|less)\b/i;
const MULTIPLIED = new RegExp(`${NUMBER}${TIMES}${NUMBER}`, 'i');
const PER_ITEM = /\b(?:each|per|apiece)\b/i;
/** "11/2" is usually "1 1/2" that lost its space. */
const JOINED_FRACTION = /^\d{2} ?\/ ?\d$/;

interface Measure {
  index: number;
  countText: string | undefined;
  numberText: string;
  isRange: boolean;
  unitAmount: Amount;
}

/** Lists the measures of `text` that are in a supported unit. */
export function listMeasures(text: string): Measure[] {
  return [...text.matchAll(MEASURE_PARTS)].flatMap(match => {
    const [, countText, numberText = '', range, word = ''] = match;
    const unitAmount = findUnitAmount(word);
    const isRange = range !== undefined;
    return unitAmount
      ? [{ index: match.index, countText, numberText, isRange, unitAmount }]
      : [];
  });
}

export function isMetric(measure: Measure): boolean {
  return measure.unitAmount.unit !== 'unit';
}

export function scaleAmount(
  amount: Amount,
  factorText: string,
  decimalMark?: DecimalMark,
): Result<Amount> {
  if (JOINED_FRACTION.test(factorText)) {
    return fail(UNCLEAR_MESSAGE);
  }
  const factor = parsePositive(factorText, { unit: amount.unit, decimalMark });
  if (!factor.ok) {
    return factor;
  }
  const scaled = multiplyAmount(amount, factor.value);
  return scaled.qty > MAX_NUMBER ? fail(TOO_LARGE_MESSAGE) : succeed(scaled);
}

/** Returns how many times `measure` is taken: "2" in "2 x 400 g" and "2 tins (400 g each)". */
function findCountText(text: string, measure: Measure): Result<string> {
  if (measure.countText) {
    return succeed(measure.countText);
  }
  const prefix = text.slice(0, measure.index);
  const [, leadingNumber = '1', range] = FIRST_NUMBER.exec(prefix) ?? [];
  const isPerItem = PER_ITEM.test(text) || MULTIPLIED.test(prefix);
  if (!isPerItem && !CONTAINER_WORD.test(prefix)) {
    return succeed('1');
  }
  if (range) {
    return fail(RANGE_MESSAGE);
  }
  // In "2 tins (400 g)", the weight may be that of one tin or of both.
  return isPerItem || leadingNumber === '1'
    ? succeed(leadingNumber)
    : fail(UNCLEAR_MESSAGE);
}

/** Parses text that matches `AMOUNT`. Of two systems, the metric one is taken. */
export function parseAmount(
  text: string,
  decimalMark?: DecimalMark,
): Result<Amount> {
  const measures = listMeasures(text);
  const metric = measures.filter(isMetric);
  const [measure, nextMeasure] = metric.length > 0 ? metric : measures;
  if (!measure) {
    return fail(UNSUPPORTED_MESSAGE);
  }
  if (measure.isRange) {
    return fail(RANGE_MESSAGE);
  }
  // A slash or a bracket introduces a conversion; any other measure changes the amount.
  const untilNext = text.slice(measure.index, nextMeasure?.index);
  if (nextMeasure && RANGE_END.test(untilNext)) {
    return fail(RANGE_MESSAGE);
  }
  if (
    (nextMeasure && !/[(/=]/.test(untilNext)) ||
    ARITHMETIC.test(text.slice(measure.index).replace(/\(.*?\)/g, ''))
  ) {
    return fail(UNCLEAR_MESSAGE);
  }
  const countText = findCountText(text, measure);
  if (!countText.ok) {
    return countText;
  }
  const size = scaleAmount(measure.unitAmount, measure.numberText, decimalMark);
  return size.ok && countText.value !== '1'
    ? scaleAmount(size.value, countText.value, decimalMark)
    : size;
}
