import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import {
  countDays,
  formatDay,
  REVERSED_RANGE_MESSAGE,
  shiftDay,
  toDay,
  toLocalDate,
  type Day,
  type DayRange,
} from '../days';
import { fail, succeed, type Result } from '../result';

const MAX_REPORT_DAY_COUNT = 366;

export type PeriodKind = 'week' | 'month';

/** Returns the Monday-to-Sunday week or the calendar month that contains `day`. */
export function getPeriod(kind: PeriodKind, day: Day): DayRange {
  const date = toLocalDate(day);
  if (kind === 'month') {
    return { from: toDay(startOfMonth(date)), to: toDay(endOfMonth(date)) };
  }
  const from = toDay(startOfISOWeek(date));
  return { from, to: shiftDay(from, 6) };
}

export function formatRange({ from, to }: DayRange): string {
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, isSameYear ? 'short' : 'date')} – ${formatDay(to, 'date')}`;
}

export function validateReportRange(range: DayRange): Result<DayRange> {
  if (range.from > range.to) {
    return fail(REVERSED_RANGE_MESSAGE);
  }
  return countDays(range) > MAX_REPORT_DAY_COUNT
    ? fail(`A report covers at most ${MAX_REPORT_DAY_COUNT} days.`)
    : succeed(range);
}
