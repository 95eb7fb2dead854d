import fc from 'fast-check';
import Fraction from 'fraction.js';

/** Positive decimal text with `decimals` fraction digits, up to `max`. */
export function generateDecimalText(max: number, decimals: number) {
  return fc
    .integer({ min: 1, max: max * 10 ** decimals })
    .map(scaled => (scaled / 10 ** decimals).toFixed(decimals));
}

/** Rounds a non-negative fraction half up to 2 decimals, without floating point. */
export function formatExactCents(value: Fraction) {
  const digits = value.mul(100).add(1, 2).floor().toString().padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function toFraction(value: string | number) {
  return new Fraction(String(value));
}
