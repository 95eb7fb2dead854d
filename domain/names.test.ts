import { createSearch, sortByText, toNameKey } from './names';
import { parseName, parseNotes } from './text';

test.each([
  ['Épeautre', ' épeautre '],
  ['Épeautre', 'E\u0301peautre'],
  ['Rye  flour', 'rye flour'],
  ['Мука', 'МУКА'],
  ['Grieß', 'GRIESS'],
])('treats %j and %j as one name', (a, b) => {
  expect(toNameKey(a)).toBe(toNameKey(b));
});

test('treats names that differ by an accent as different', () => {
  expect(toNameKey('Pâte')).not.toBe(toNameKey('Pâté'));
});

test.each([
  ['pate', 'Pâte sucrée'],
  ['epeautre', 'Épeautre'],
  ['oeuf', 'Œufs'],
  ['sucree pate', 'Pâte sucrée'],
  ['70%', 'Chocolate 70%'],
])('finds with %j only %s', (query, expected) => {
  expect(
    createSearch(
      ['Pâte sucrée', 'Épeautre', 'Œufs', 'Chocolate 70%'],
      String,
    )(query),
  ).toEqual([expected]);
});

test('sorts ignoring case and accents, and numbers by value', () => {
  expect(
    sortByText(
      ['Type 110', 'Zest', 'Épeautre', 'flour', 'Type 55', 'eggs'],
      String,
    ),
  ).toEqual(['eggs', 'Épeautre', 'flour', 'Type 55', 'Type 110', 'Zest']);
});

test.each([
  [80, true],
  [81, false],
])('accepts a name of %d emoji: %s', (length, expected) => {
  expect(parseName('🥐'.repeat(length)).ok).toBe(expected);
});

test.each([
  [2000, true],
  [2001, false],
])('accepts notes of %d characters: %s', (length, expected) => {
  expect(parseNotes('x'.repeat(length)).ok).toBe(expected);
});

test('removes NUL and unpaired surrogates from a name', () => {
  expect(parseName('Rye\0 \ud83e🥐').value).toBe('Rye 🥐');
});
