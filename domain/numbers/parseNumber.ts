import { fail, succeed, type Result } from '../result';
import { AMBIGUOUS_NUMBER, formatUnambiguous } from './formatNumber';

export const MAX_NUMBER = 999_999_999;
export const TOO_LARGE_MESSAGE = 'The most allowed is 999,999,999';
const NOT_A_NUMBER_MESSAGE = 'Enter a number, like 2.5';
const MAX_TEXT_LENGTH = 40;

export type DecimalMark = '.' | ',';

interface NumberFormat {
  /** True where `1.500` could mean 1500, as for grams and millilitres. */
  pointMayGroup?: boolean;
  /** Resolves `1,500` and `1.500` when the source's convention is known. */
  decimalMark?: DecimalMark;
}

export const VULGAR_FRACTION = /[¼-¾⅐-⅞]/;
const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;
const UNGROUPED = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its group separator, the decimal mark and the fraction digits. */
const GROUPED = /^([1-9]\d{0,2}([ '’.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

function normalizeNumberText(text: string): string {
  return text
    .replace(VULGAR_FRACTION, ' $&')
    .replace(/[¼-¾⅐-⅞，-９]/g, character => character.normalize('NFKC'))
    .replace('⁄', '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseAmbiguous(
  text: string,
  mark: string,
  format: NumberFormat,
): Result<number> {
  const asGrouped = Number(text.replace(mark, ''));
  const asDecimal = Number(text.replace(mark, '.'));
  if (format.decimalMark) {
    return succeed(mark === format.decimalMark ? asDecimal : asGrouped);
  }
  if (mark === '.' && !format.pointMayGroup) {
    return succeed(asDecimal);
  }
  return fail(
    `${text} can be read two ways. Type ${asGrouped} or ${formatUnambiguous(asDecimal)}`,
  );
}

function parseUnsigned(text: string, format: NumberFormat): Result<number> {
  const ambiguousMark = AMBIGUOUS_NUMBER.exec(text)?.[1];
  if (ambiguousMark) {
    return parseAmbiguous(text, ambiguousMark, format);
  }
  if (UNGROUPED.test(text)) {
    return succeed(Number(text.replace(',', '.')));
  }
  const [, integerPart, separator, decimalMark, decimals = ''] =
    GROUPED.exec(text) ?? [];
  if (integerPart && separator !== decimalMark) {
    return succeed(Number(`${integerPart.replace(/\D/g, '')}.${decimals}`));
  }
  const [, whole = '0', numerator, denominator] = FRACTION.exec(text) ?? [];
  const divisor = Number(denominator);
  if (divisor > 0) {
    return succeed((Number(whole) * divisor + Number(numerator)) / divisor);
  }
  return fail(NOT_A_NUMBER_MESSAGE);
}

/** Parses typed text into a number from 0 to `MAX_NUMBER`. All numeric input passes through here. */
export function parseNumber(
  input: string,
  format: NumberFormat = {},
): Result<number> {
  const text = normalizeNumberText(input);
  if (text === '') {
    return fail('Enter a number');
  }
  if (text.length > MAX_TEXT_LENGTH) {
    return fail(NOT_A_NUMBER_MESSAGE);
  }
  if (/^[-−] ?[\d.,]/.test(text)) {
    return fail("Can't be below 0");
  }
  const result = parseUnsigned(text, format);
  return result.ok && result.value > MAX_NUMBER
    ? fail(TOO_LARGE_MESSAGE)
    : result;
}
