import fc from 'fast-check';
import {
  formatExactCents,
  generateDecimalText,
  toFraction,
} from '../test/support/exactArithmetic';
import { formatAmount, formatWeighedAmount, isDisplayLossy } from './amounts';
import { convertQty } from './units';

test.each([
  [1500, 'g', '1.5 kg'],
  [1000, 'ml', '1 l'],
  [999, 'g', '999 g'],
  [0.25, 'l', '250 ml'],
  [999.996, 'g', '1 kg'],
  [1125, 'g', '1.13 kg'],
  [0.1 * 3, 'g', '0.3 g'],
  [900 * (1 / 3), 'g', '300 g'],
  [0.004, 'unit', '<0.01 units'],
  [0.000001, 'kg', '<0.01 g'],
  [1, 'unit', '1 unit'],
  [1500, 'unit', '1500 units'],
  [0, 'kg', '0 g'],
  [999_999_999_000, 'kg', '999999999000 kg'],
])('formats %d %s as %s', (qty, unit, expected) => {
  expect(formatAmount(qty, unit)).toBe(expected);
});

function formatExactGrams(grams) {
  const trimZeros = value => formatExactCents(value).replace(/\.?0+$/, '');
  if (toFraction(formatExactCents(grams)).gte(1000)) {
    return `${trimZeros(grams.div(1000))} kg`;
  }
  return grams.lt('0.005') ? '<0.01 g' : `${trimZeros(grams)} g`;
}

test('scales by a multiplier as exact fractions do', () => {
  fc.assert(
    fc.property(
      generateDecimalText(5000, 1),
      generateDecimalText(20, 2),
      fc.constantFrom('g', 'kg'),
      (qty, multiplier, unit) => {
        const grams = toFraction(qty)
          .mul(multiplier)
          .mul(unit === 'kg' ? 1000 : 1);
        expect(formatAmount(Number(qty) * Number(multiplier), unit)).toBe(
          formatExactGrams(grams),
        );
      },
    ),
    { numRuns: 3000 },
  );
});

test('scales to target servings as exact fractions do', () => {
  const servings = fc.integer({ min: 1, max: 200 });
  fc.assert(
    fc.property(
      generateDecimalText(2000, 2),
      servings,
      servings,
      (qty, target, baseYield) => {
        expect(formatAmount(Number(qty) * (target / baseYield), 'g')).toBe(
          formatExactGrams(toFraction(qty).mul(target).div(baseYield)),
        );
      },
    ),
    { numRuns: 3000 },
  );
});

test('never converts across unit families', () => {
  expect(() => convertQty(1, 'g', 'ml')).toThrow('unit families differ');
});

test.each([
  [1125, true],
  [1130, false],
  [1130.2, false],
  [999.5, false],
])('reports lost whole grams for %d g: %s', (grams, expected) => {
  expect(isDisplayLossy(grams, 'g')).toBe(expected);
});

test('shows a weighed amount in grams', () => {
  expect(formatWeighedAmount(1.125, 'kg')).toBe('1125 g');
});
