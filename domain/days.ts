import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A date in the device's local calendar, as YYYY-MM-DD. Days sort as strings. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const REVERSED_RANGE_MESSAGE = 'From must not be later than To.';

export function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

/** Returns the first instant of `day` in local time. */
export function toLocalDate(day: Day): Date {
  return parseISO(day);
}

export function shiftDay(day: Day, dayCount: number): Day {
  return toDay(addDays(toLocalDate(day), dayCount));
}

export function countDays({ from, to }: DayRange): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from)) + 1;
}

export function listDays(range: DayRange): Day[] {
  const firstDate = toLocalDate(range.from);
  return Array.from({ length: countDays(range) }, (_, index) =>
    toDay(addDays(firstDate, index)),
  );
}

export function getMillisecondsToMidnight(now: Date): number {
  return toLocalDate(shiftDay(toDay(now), 1)).getTime() - now.getTime();
}

const DAY_PATTERNS = {
  full: 'EEEE d MMMM',
  standard: 'EEE d MMM yyyy',
  date: 'd MMM yyyy',
  weekday: 'EEE d MMM',
  weekdayName: 'EEEE',
  short: 'd MMM',
  shortWeekdayName: 'EEE',
  dayOfMonth: 'd',
  month: 'MMMM yyyy',
};

export function formatDay(
  day: Day,
  style: keyof typeof DAY_PATTERNS = 'standard',
): string {
  return format(toLocalDate(day), DAY_PATTERNS[style]);
}

/** Names the days next to `today`, and formats any other in `style`. */
export function formatRelativeDay(
  day: Day,
  today: Day,
  style?: keyof typeof DAY_PATTERNS,
): string {
  const labels = {
    [shiftDay(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [shiftDay(today, 1)]: 'Tomorrow',
  };
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    labels[day] ??
    formatDay(day, style ?? (isCurrentYear ? 'weekday' : 'standard'))
  );
}

/** Formats an ISO timestamp as local 24-hour time. */
export function formatTime(timestamp: string): string {
  return format(new Date(timestamp), 'HH:mm');
}

/** Formats an ISO timestamp as a local date. */
export function formatTimestampDate(timestamp: string): string {
  return format(new Date(timestamp), DAY_PATTERNS.date);
}
