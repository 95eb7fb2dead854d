import Papa from 'papaparse';
import { fail, succeed, type Result } from '../../result';
import { findBest, type Table, type TableScorer } from './table';

/** In order of preference: commas also occur in names and numbers. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;

/** Parses CSV, TSV or cells copied out of a spreadsheet. */
export function parseDelimitedText(
  input: string,
  scoreTable: TableScorer,
): Result<Table> {
  const text = input.replace(/\r\n?/g, '\n');
  const sample = text.slice(0, SAMPLE_LENGTH);
  // Papa's own guess counts cells per row, which a title or decimal commas mislead.
  const delimiter = findBest(
    DELIMITERS.filter(candidate => sample.includes(candidate)),
    candidate =>
      scoreTable(Papa.parse<string[]>(sample, { delimiter: candidate }).data),
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (!quoteError) {
    return succeed(data);
  }
  // Spreadsheets copy a cell such as `"00" flour` without escaping its quotes.
  return delimiter === '\t'
    ? succeed(Papa.parse<string[]>(text, { delimiter, fastMode: true }).data)
    : fail(
        `Row ${(quoteError.row ?? 0) + 1} has a stray quotation mark ("). Remove it and try again.`,
      );
}
