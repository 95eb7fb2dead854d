import { runInTimeZone } from '../test/support/runInTimeZone';
import { formatRelativeDay, listDays } from './days';

const DAYS_MODULE = "require('./domain/days.ts')";

test('takes today from the local calendar, not from UTC', () => {
  expect(
    runInTimeZone(
      'Australia/Sydney',
      `${DAYS_MODULE}.toDay(new Date('2027-03-09T17:00Z'))`,
    ),
  ).toBe('2027-03-10');
});

test('steps back across a clock change without skipping a day', () => {
  expect(
    runInTimeZone(
      'America/New_York',
      `${DAYS_MODULE}.shiftDay(${DAYS_MODULE}.toDay(new Date('2027-03-15T00:30')), -1)`,
    ),
  ).toBe('2027-03-14');
});

test('finds midnight on a 23-hour day', () => {
  expect(
    runInTimeZone(
      'America/New_York',
      `${DAYS_MODULE}.getMillisecondsToMidnight(new Date('2027-03-14T00:00'))`,
    ),
  ).toBe(23 * 3_600_000);
});

test('lists a range with both ends', () => {
  expect(listDays({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test.each([
  ['2027-03-09', 'Yesterday'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-01', 'Mon 1 Mar'],
  ['2026-03-01', 'Sun 1 Mar 2026'],
])('labels %s as %s', (day, expected) => {
  expect(formatRelativeDay(day, '2027-03-10')).toBe(expected);
});
