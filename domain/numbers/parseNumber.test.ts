import fc from 'fast-check';
import { formatInputNumber, formatUnambiguous } from './formatNumber';
import {
  parseNonNegative,
  parseOptional,
  parsePercent,
  parsePositive,
} from './numberFields';
import { MAX_NUMBER, parseNumber } from './parseNumber';

test.each([
  ['2,75', 2.75],
  ['.5', 0.5],
  [',5', 0.5],
  ['5.', 5],
  [' 12 ', 12],
  ['3/4', 0.75],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['1 ½', 1.5],
  ['⅛', 0.125],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1 500', 1500],
  ['1\u202f500,25', 1500.25],
  ["1'500", 1500],
  ['1,234,567', 1234567],
  ['0,125', 0.125],
  ['1.500', 1.5],
  ['1234,567', 1234.567],
  ['１２．５', 12.5],
  ['999,999,999', MAX_NUMBER],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toEqual({ ok: true, value: expected });
});

test.each([
  '',
  ' ',
  '1e3',
  '12abc',
  '-1',
  '1/0',
  '1.2.3',
  '1,23,4',
  '1 5',
  '1,234,5',
  '.',
  'NaN',
  'Infinity',
  '0x10',
  '2²',
  '1000000000',
])('rejects %j', text => {
  expect(parseNumber(text).ok).toBe(false);
});

test('offers both spellings of 1,500', () => {
  expect(parseNumber('1,500').message).toBe(
    '1,500 can be read two ways. Type 1500 or 1.5',
  );
});

test.each(['g', 'ml'])('treats 1.125 as ambiguous in %s', unit => {
  expect(parseNonNegative('1.125', { unit }).message).toBe(
    '1.125 can be read two ways. Type 1125 or 1.1250',
  );
});

test.each([
  [',', 1.5],
  ['.', 1500],
])('reads 1,500 with decimalMark %j as %d', (decimalMark, expected) => {
  expect(parseNumber('1,500', { decimalMark }).value).toBe(expected);
});

test('parses every unambiguous spelling back to the same number', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.double({ min: 1e-12, max: MAX_NUMBER, noNaN: true }),
        fc.nat(999_999).map(value => value / 1000),
      ),
      value => {
        expect(
          parseNumber(formatUnambiguous(value), { pointMayGroup: true }).value,
        ).toBe(value);
      },
    ),
  );
});

test('returns an error or an in-range number for any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789.,/ -½e') }),
      text => {
        const result = parseNumber(text);
        expect(
          result.ok
            ? result.value >= 0 && result.value <= MAX_NUMBER
            : result.message !== '',
        ).toBe(true);
      },
    ),
  );
});

test('returns the stored value, unrounded, for an untouched field', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 1e-9, max: MAX_NUMBER, noNaN: true }),
      storedValue => {
        expect(
          parsePositive(formatInputNumber(storedValue), {
            unit: 'g',
            storedValue,
          }).value,
        ).toBe(storedValue);
      },
    ),
  );
});

test.each(['$2.50', '2,50 €'])('reads the price %s', text => {
  expect(parseNonNegative(text, { isMoney: true }).value).toBe(2.5);
});

test('distinguishes a blank optional field from 0', () => {
  expect(
    ['', '0'].map(text => parseOptional(parseNonNegative, text).value),
  ).toEqual([null, 0]);
});

test.each([
  ['0', true],
  ['99.9', true],
  ['35 %', true],
  ['99.91', false],
  ['100', false],
  ['-1', false],
])('accepts margin %s: %s', (text, expected) => {
  expect(parsePercent(text).ok).toBe(expected);
});
