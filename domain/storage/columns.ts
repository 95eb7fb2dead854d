import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';
import { MAX_PERCENT } from '../numbers/numberFields';
import { MAX_NUMBER } from '../numbers/parseNumber';
import {
  exceedsLength,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  sanitizeText,
} from '../text';
import { UNITS } from '../units';

const DAY_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

function isValidDay(value: string): boolean {
  const dayOfMonth = Number(value.slice(8));
  return (
    DAY_PATTERN.test(value) &&
    (dayOfMonth <= 28 ||
      isExists(
        Number(value.slice(0, 4)),
        Number(value.slice(5, 7)) - 1,
        dayOfMonth,
      ))
  );
}

function isValidTimestamp(value: string): boolean {
  return isValidDay(value.slice(0, 10)) && TIME_PATTERN.test(value.slice(10));
}

export function createTextColumn(
  minLength: number,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      value =>
        value.length >= minLength &&
        !exceedsLength(value, maxLength) &&
        sanitizeText(value) === value,
    ),
  );
}

export const id = v.pipe(v.string(), v.regex(/^[\w.:-]{1,120}$/));
export const name = createTextColumn(1, MAX_NAME_LENGTH);
export const label = createTextColumn(0, MAX_NAME_LENGTH);
export const notes = createTextColumn(0, MAX_NOTES_LENGTH);
export const day = v.pipe(v.string(), v.check(isValidDay));
/** UTC, in the format of `Date.prototype.toISOString`. */
export const timestamp = v.pipe(v.string(), v.check(isValidTimestamp));
export const unit = v.picklist(UNITS);
export const index = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
/** A computed value: it may be negative or exceed the limit for typed numbers. */
export const finite = v.pipe(v.number(), v.finite());
export const nonNegative = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(MAX_NUMBER),
);
export const positive = v.pipe(
  v.number(),
  v.gtValue(0),
  v.maxValue(MAX_NUMBER),
);
export const percent = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(MAX_PERCENT),
);
