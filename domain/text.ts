import { fail, succeed, type Result } from './result';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

const SURROGATE_PAIR_OR_UNSTORABLE =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Removes NUL and unpaired surrogates, which break SQLite statements and JSON batches. */
export function sanitizeText(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, '$1');
}

/** Compares by code point, so that an emoji counts as one character. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && Array.from(text).length > maxLength;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

function validateLength(text: string, maxLength: number): Result<string> {
  return exceedsLength(text, maxLength)
    ? fail(`Use at most ${maxLength} characters`)
    : succeed(text);
}

/** Parses a single-line text that may be blank. */
export function parseLabel(
  text: string,
  maxLength = MAX_NAME_LENGTH,
): Result<string> {
  const label = sanitizeText(text)
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
  return validateLength(label, maxLength);
}

export function parseName(
  text: string,
  blankMessage = 'Enter a name',
): Result<string> {
  const result = parseLabel(text);
  return result.ok && result.value === '' ? fail(blankMessage) : result;
}

export function parseNotes(text: string): Result<string> {
  return validateLength(sanitizeText(text).trim(), MAX_NOTES_LENGTH);
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a caption. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
