/** Digits of a double that remain exact after a few arithmetic operations. */
const SIGNIFICANT_DIGITS = 14;
const MAX_EXACT_INPUT_DECIMALS = 9;

/** Matches `1,500` and `1.500`, where the separator may be a group or a decimal mark. */
export const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Drops the digits that hold binary representation error: 0.1 × 3 becomes 0.3. */
export function removeFloatNoise(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Returns |value| × 10^decimals, rounded half up without binary representation error. */
function toScaledInteger(value: number, decimals: number): number {
  const scaled = Math.abs(value) * 10 ** decimals;
  const hasGuardDigits = scaled < 10 ** (SIGNIFICANT_DIGITS - 2);
  return Math.round(hasGuardDigits ? removeFloatNoise(scaled) : scaled);
}

/** Rounds half away from zero, as in decimal arithmetic. Never returns -0. */
export function roundDecimal(value: number, decimals: number): number {
  const magnitude = toScaledInteger(value, decimals) / 10 ** decimals;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Formats with exactly `decimals` fraction digits, never in exponent notation. */
export function formatFixed(value: number, decimals: number): string {
  const scaled = toScaledInteger(value, decimals);
  if (scaled === Infinity) {
    return '∞';
  }
  const digits = BigInt(scaled)
    .toString()
    .padStart(decimals + 1, '0');
  const sign = value < 0 && scaled > 0 ? '-' : '';
  if (decimals === 0) {
    return sign + digits;
  }
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Formats with at most `decimals` fraction digits. */
function formatTrimmed(value: number, decimals: number): string {
  const text = formatFixed(value, decimals);
  return decimals === 0 ? text : text.replace(/\.?0+$/, '');
}

/** Formats with at most 2 decimals. A positive value never reads as 0. */
export function formatDecimal(value: number): string {
  const text = formatTrimmed(value, 2);
  return value > 0 && text === '0' ? '<0.01' : text;
}

export function formatPercent(percent: number): string {
  const isBelowOne = percent > 0 && percent < 1;
  return `${isBelowOne ? formatDecimal(percent) : formatTrimmed(percent, 1)}%`;
}

/** Formats with 4 decimals, or more where `value` needs them for 4 significant digits. */
export function formatSignificant(value: number): string {
  const exponent = value === 0 ? 0 : Math.floor(Math.log10(Math.abs(value)));
  return formatTrimmed(value, Math.min(Math.max(4, 3 - exponent), 100));
}

/** Returns the shortest decimal text that parses back to the non-negative `value`. */
export function formatExact(value: number): string {
  const [mantissa = '', exponent] = String(value).split('e-');
  if (exponent === undefined) {
    return mantissa;
  }
  return `0.${'0'.repeat(Number(exponent) - 1)}${mantissa.replace('.', '')}`;
}

/** Like `formatExact`, but writes 1.125 as `1.1250`, which cannot be read as 1125. */
export function formatUnambiguous(value: number): string {
  const text = formatExact(value);
  return AMBIGUOUS_NUMBER.test(text) ? `${text}0` : text;
}

/**
 * Returns the initial text of a number field. A long fraction is shortened, so
 * pass `value` to the field's parser as `storedValue` to save it unrounded.
 */
export function formatInputNumber(value: number | null): string {
  if (value === null) {
    return '';
  }
  const text = formatExact(value);
  const decimalCount = text.split('.')[1]?.length ?? 0;
  return decimalCount <= MAX_EXACT_INPUT_DECIMALS
    ? text
    : formatSignificant(value);
}
