import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { zipSync } from 'fflate';
import { createWorkbook } from '../../../test/support/createWorkbook';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  MAX_WORKBOOK_XML_BYTES,
} from '../limits';
import { assignColumn } from './columns';
import { getRowFields, readIngredientSheet } from './sheet';

async function readFields(source) {
  const { columns, rows } = (await readIngredientSheet(source)).value;
  return rows.map(row => getRowFields(columns, row));
}

const CLEAN_TEXT = 'Name,Unit,Stock\nCrème fraîche,l,2\n';
const CLEAN_ROWS = [
  ['Name', 'Unit', 'Stock'],
  ['Crème fraîche', 'l', 2],
];

test.each([
  ['tabs', 'Name\tUnit\tStock\nCrème fraîche\tl\t2'],
  [
    'semicolons under a title with commas',
    'Stock, dairy, May\n\nName;Unit;Stock\nCrème fraîche;l;2',
  ],
  ['a separator hint', 'sep=;\nName;Unit;Stock\nCrème fraîche;l;2'],
  [
    'other and reordered columns',
    'Code,Qty,Shelf,Item,UOM\nA1,2,top,Crème fraîche,l',
  ],
  [
    'article numbers under "Item"',
    'Item,Description,Unit,Stock\n1001,Crème fraîche,l,2',
  ],
  ['no heading over the names', ',Unit,Stock\nCrème fraîche,l,2'],
  [
    'empty rows and mixed line ends',
    '\r\n,,\nName,Unit,Stock\r,,\r\n Crème fraîche , l , 2\n\n',
  ],
  ['a repeated header and a total', `${CLEAN_TEXT}Name,Unit,Stock\nTotal,,2`],
  ['UTF-8', Buffer.from(CLEAN_TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${CLEAN_TEXT}`)],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CLEAN_TEXT, 'latin1')],
  ['a workbook', createWorkbook(CLEAN_ROWS)],
  [
    'a workbook with a cover sheet',
    createWorkbook([['Spring list']], CLEAN_ROWS),
  ],
])('reads %s like a clean file', async (_, source) => {
  expect(await readFields(source)).toEqual([
    { name: 'Crème fraîche', unit: 'l', stockQty: '2' },
  ]);
});

test.each(['utf8', 'latin1'])(
  'decodes a first accent far into a %s file',
  async encoding => {
    const text = `Name,Unit\n${'Bread flour,kg\n'.repeat(2000)}Épeautre,kg`;
    expect((await readFields(Buffer.from(text, encoding))).at(-1).name).toBe(
      'Épeautre',
    );
  },
);

test.each([
  ['Jalape\xf1o', 'Jalapeño'],
  ['\x8cufs', 'Œufs'],
  ['Sm\xf8r', 'Smør'],
  ['Polenta \xa34', 'Polenta £4'],
  ['Polenta 4 \x80', 'Polenta 4 €'],
])('decodes %j in a short Windows-1252 file', async (encoded, name) => {
  const [fields] = await readFields(
    Buffer.from(`Item,Price\n${encoded},2`, 'latin1'),
  );
  expect(fields.name).toBe(name);
});

test('decodes Cyrillic in Windows-1251', async () => {
  const name = 'Мука пшеничная высшего сорта для хлеба';
  const bytes = createSinglebyteEncoder('windows-1251')(`Name\n${name}`);
  expect(await readFields(bytes)).toEqual([{ name }]);
});

test('without a header, finds the column of units', async () => {
  expect(await readFields('Flour,25,kg')).toEqual([
    { name: 'Flour', unit: 'kg' },
  ]);
});

test('a workbook number is never ambiguous', async () => {
  const [fields] = await readFields(
    createWorkbook([
      ['Name', 'Stock'],
      ['Saffron', 1.125],
    ]),
  );
  expect(fields.stockQty).toBe('1.1250');
});

test('keeps the error in a workbook cell, as a CSV file does', async () => {
  const [fields] = await readFields(
    createWorkbook([
      ['Name', 'Stock'],
      ['Épeautre', { error: '#N/A' }],
    ]),
  );
  expect(fields).toEqual({ name: 'Épeautre', stockQty: '#N/A' });
});

test('keeps the quotes in a pasted cell', async () => {
  const fields = await readFields('Name\tUnit\n"00" flour\tkg\nSalt\tg');
  expect(fields.map(({ name }) => name)).toEqual(['"00" flour', 'Salt']);
});

test('numbers rows as the spreadsheet does', async () => {
  const sheet = await readIngredientSheet('Title\n\nName,Unit\n\nSalt,g');
  expect(sheet.value.rows[0].rowNumber).toBe(5);
});

test('without a header, keeps the first row and guesses no number column', async () => {
  expect(await readFields('Flour\t25\nSalt\t2')).toEqual([
    { name: 'Flour' },
    { name: 'Salt' },
  ]);
});

test('assigning a field takes it from the column that had it', async () => {
  const { columns } = (await readIngredientSheet(CLEAN_TEXT)).value;
  expect(assignColumn(columns, 2, 'name').map(column => column.field)).toEqual([
    null,
    'unit',
    'name',
  ]);
});

test.each([
  ['an empty file', new Uint8Array(), /no rows/],
  ['a header alone', 'Name,Unit', /no rows/],
  [
    'an unclosed quote',
    'Name,Unit\nSalt,g\n"Rye,kg\nOats,kg',
    /Row 3 has a stray quotation mark/,
  ],
  ['a PDF', Buffer.from('%PDF-1.7\n1 0 obj'), /can't be read/],
  [
    'a binary file',
    Buffer.from('d0cf11e0a1b11ae10000000000000000', 'hex'),
    /can't be read/,
  ],
  [
    'a truncated workbook',
    createWorkbook(CLEAN_ROWS).slice(0, 300),
    /can't be read/,
  ],
  ['too many bytes', new Uint8Array(MAX_FILE_BYTES + 1), /too large/],
  ['too many rows', `Name\n${'Salt\n'.repeat(MAX_ROW_COUNT + 1)}`, /too large/],
  [
    'too many columns',
    `Name\n${'a,'.repeat(MAX_COLUMN_COUNT + 1)}`,
    /too wide/,
  ],
  [
    'a workbook that inflates past the limit',
    zipSync({ 'sheet.xml': new Uint8Array(MAX_WORKBOOK_XML_BYTES + 1) }),
    /too large/,
  ],
])('refuses %s', async (_, source, message) => {
  expect((await readIngredientSheet(source)).message).toMatch(message);
});
