import { fail, type Result } from '../../result';
import { MAX_FILE_BYTES, TOO_LARGE_FILE_MESSAGE } from '../limits';
import { decodeText } from './decodeText';
import { parseDelimitedText } from './parseDelimitedText';
import { readWorkbook } from './readWorkbook';
import type { Table, TableScorer } from './table';

const UNREADABLE_MESSAGE =
  "This file can't be read as a spreadsheet. Save it as .xlsx or as CSV UTF-8, or copy its cells and paste them.";
const NOT_TEXT = /\0|^%PDF-|^\s*<[!?a-z]/i;

function isZipArchive(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
}

/** Reads the bytes of a CSV, TSV or .xlsx file, or pasted text. */
export async function readTable(
  source: Uint8Array | string,
  scoreTable: TableScorer,
): Promise<Result<Table>> {
  if (source.length > MAX_FILE_BYTES) {
    return fail(TOO_LARGE_FILE_MESSAGE);
  }
  if (typeof source === 'string') {
    return parseDelimitedText(source, scoreTable);
  }
  try {
    if (isZipArchive(source)) {
      return await readWorkbook(source, scoreTable);
    }
    const text = decodeText(source);
    return NOT_TEXT.test(text)
      ? fail(UNREADABLE_MESSAGE)
      : parseDelimitedText(text, scoreTable);
  } catch {
    return fail(UNREADABLE_MESSAGE);
  }
}
