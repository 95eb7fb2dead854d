import fc from 'fast-check';
import {
  formatExactCents,
  generateDecimalText,
  toFraction,
} from '../test/support/exactArithmetic';
import { sumBy } from './collections';
import { calculatePrice } from './costing/margin';
import { calculateCost } from './ingredients/pricing';
import { apportionCents, formatMoney, formatUnitPrice } from './money';

test.each([
  [0.495, '$0.50'],
  [1.005, '$1.01'],
  [2.675, '$2.68'],
  [-0.001, '$0.00'],
  [-2.5, '−$2.50'],
  [999_999_999, '$999999999.00'],
])('formats %d as %s', (value, expected) => {
  expect(formatMoney(value, '$')).toBe(expected);
});

test('never uses exponent notation', () => {
  expect(formatMoney(1e24, '$')).toMatch(/^\$\d+\.\d\d$/);
});

test.each([
  [0.0014, '$0.0014 per g'],
  [2, '$2.00 per g'],
  [0.00000074, '$0.00000074 per g'],
])('shows unit price %d with the decimals it needs', (price, expected) => {
  expect(formatUnitPrice(price, 'g', '$')).toBe(expected);
});

test('prices a cost of 100 at a 40% margin at 166.67', () => {
  expect(formatMoney(calculatePrice(100, 40), '')).toBe('166.67');
});

test('costs 5 kg at 0.0014 per g at 7.00', () => {
  expect(
    formatMoney(
      calculateCost({ unitPrice: 0.0014, priceUnit: 'g' }, 5, 'kg'),
      '',
    ),
  ).toBe('7.00');
});

test('calculates a price as exact fractions do', () => {
  const lines = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 20_000 }), generateDecimalText(50, 2)),
    { minLength: 1, maxLength: 12 },
  );
  fc.assert(
    fc.property(
      lines,
      fc.integer({ min: 0, max: 999 }),
      (gramsAndPrices, marginTenths) => {
        const cost = sumBy(gramsAndPrices, ([grams, price]) =>
          calculateCost(
            { unitPrice: Number(price), priceUnit: 'kg' },
            grams,
            'g',
          ),
        );
        const exactCost = gramsAndPrices.reduce(
          (sum, [grams, price]) =>
            sum.add(toFraction(price).mul(grams).div(1000)),
          toFraction(0),
        );
        expect(formatMoney(calculatePrice(cost, marginTenths / 10), '')).toBe(
          formatExactCents(exactCost.mul(1000).div(1000 - marginTenths)),
        );
      },
    ),
    { numRuns: 3000 },
  );
});

test('apportions cents that sum to the rounded total', () => {
  fc.assert(
    fc.property(
      fc.array(generateDecimalText(900, 4).map(Number), { minLength: 1 }),
      amounts => {
        const total = sumBy(amounts, Number);
        expect(
          formatMoney(sumBy(apportionCents(amounts, total), Number), ''),
        ).toBe(formatMoney(total, ''));
      },
    ),
  );
});
