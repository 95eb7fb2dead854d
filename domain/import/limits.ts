const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 5 * MEGABYTE;
/** Uncompressed size of the XML parts of an .xlsx file. */
export const MAX_WORKBOOK_XML_BYTES = 30 * MEGABYTE;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_RECIPE_LENGTH = 20_000;
export const MAX_RECIPE_LINE_COUNT = 200;

export const FILE_LIMIT_TEXT = '5 MB and 20,000 rows';
export const TOO_LARGE_FILE_MESSAGE = `That is too large to import. The limit is ${FILE_LIMIT_TEXT}.`;
