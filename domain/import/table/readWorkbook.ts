import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { fail, succeed, type Result } from '../../result';
import { MAX_WORKBOOK_XML_BYTES, TOO_LARGE_FILE_MESSAGE } from '../limits';
import { findBest, type Cell, type Table, type TableScorer } from './table';

const ERROR_CELL_TAG = /(<(?:\w+:)?c\b[^<>]*) t="e"(?=[^<>/]*>)/g;

function toCell(value: unknown): Cell {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'number' ? value : String(value ?? '');
}

/** read-excel-file reads an error cell, such as #N/A, as empty. As text, it is reported like the same cell of a CSV file. */
function retypeErrorCells(
  xml: Uint8Array<ArrayBuffer>,
): Uint8Array<ArrayBuffer> {
  // Latin-1 maps each byte to one character, so the other bytes are unchanged.
  const text = strFromU8(xml, true);
  return text.includes(' t="e"')
    ? strToU8(text.replace(ERROR_CELL_TAG, '$1 t="str"'), true)
    : xml;
}

/**
 * Returns the worksheet that scores best.
 * @throws If `bytes` is not an .xlsx file.
 */
export async function readWorkbook(
  bytes: Uint8Array,
  scoreTable: TableScorer,
): Promise<Result<Table>> {
  let xmlByteCount = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      const isXml = /\.(xml|rels)$/.test(name);
      xmlByteCount += isXml ? originalSize : 0;
      return isXml && xmlByteCount <= MAX_WORKBOOK_XML_BYTES;
    },
  });
  if (xmlByteCount > MAX_WORKBOOK_XML_BYTES) {
    return fail(TOO_LARGE_FILE_MESSAGE);
  }
  for (const [name, xml] of Object.entries(parts)) {
    parts[name] = retypeErrorCells(xml);
  }
  // read-excel-file inflates parts over 512 KB in a Worker, which Hermes lacks,
  // so it is given the archive uncompressed.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  const tables = sheets.map(sheet => sheet.data.map(row => row.map(toCell)));
  return succeed(findBest(tables, scoreTable) ?? []);
}
