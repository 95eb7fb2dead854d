import { AMBIGUOUS_NUMBER } from '../numbers/formatNumber';
import { parseNumber, type DecimalMark } from '../numbers/parseNumber';

const DIGITS_AND_MARKS = /\d(?:[\d.,]*\d)?/;

function findDecimalMark(text: string): DecimalMark | undefined {
  const number = DIGITS_AND_MARKS.exec(text)?.[0] ?? '';
  const marks = number.replace(/\d/g, '');
  if (
    marks === '' ||
    AMBIGUOUS_NUMBER.test(number) ||
    !parseNumber(number).ok
  ) {
    return undefined;
  }
  // A repeated mark groups thousands, so the decimal mark is the other one.
  const isGroupSeparator = /(.)\1$/.test(marks);
  return marks.endsWith('.') === isGroupSeparator ? ',' : '.';
}

/** Returns the decimal mark on which the unambiguous numbers in `texts` agree, if any. */
export function inferDecimalMark(
  texts: readonly string[],
): DecimalMark | undefined {
  const marks = new Set([...new Set(texts)].map(findDecimalMark));
  marks.delete(undefined);
  return marks.size === 1 ? [...marks][0] : undefined;
}
