import { fail, succeed, type Result } from '../result';
import type { Unit } from '../units';
import { formatInputNumber } from './formatNumber';
import { MAX_NUMBER, parseNumber, type DecimalMark } from './parseNumber';

export interface NumberFieldOptions {
  /** The unit in which the number is typed. */
  unit?: Unit;
  /** The value that the field was initialized from; returned while the text is unchanged. */
  storedValue?: number | null;
  decimalMark?: DecimalMark;
  /** Allows a currency sign before or after the number. */
  isMoney?: boolean;
}

const CURRENCY_SIGN = /^\s*[$£¥₠-₿]|[$£¥₠-₿]\s*$/;

export function parseNonNegative(
  text: string,
  {
    unit,
    storedValue = null,
    decimalMark,
    isMoney = false,
  }: NumberFieldOptions = {},
): Result<number> {
  if (
    storedValue !== null &&
    storedValue <= MAX_NUMBER &&
    text === formatInputNumber(storedValue)
  ) {
    return succeed(storedValue);
  }
  return parseNumber(isMoney ? text.replace(CURRENCY_SIGN, '') : text, {
    pointMayGroup: unit === 'g' || unit === 'ml',
    decimalMark,
  });
}

export function parsePositive(
  text: string,
  options?: NumberFieldOptions,
): Result<number> {
  const result = parseNonNegative(text, options);
  return result.ok && result.value === 0 ? fail('Must be more than 0') : result;
}

export const MAX_PERCENT = 99.9;

/** Parses a share of a whole, such as a margin or a loss, where 100 would divide by zero. */
export function parsePercent(
  text: string,
  options?: NumberFieldOptions,
): Result<number> {
  const result = parseNonNegative(text.replace(/%\s*$/, ''), options);
  return result.ok && result.value > MAX_PERCENT
    ? fail(`Must be between 0 and ${MAX_PERCENT}`)
    : result;
}

/** Returns null for blank `text`, and the result of `parse` otherwise. */
export function parseOptional(
  parse: typeof parseNonNegative,
  text: string,
  options?: NumberFieldOptions,
): Result<number | null> {
  return text.trim() === '' ? succeed(null) : parse(text, options);
}
