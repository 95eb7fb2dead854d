import fc from 'fast-check';
import { gunzipSync, gzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { createBakery, TODAY } from '../../test/support/createBakery';
import { createSampleBakery } from '../../test/support/createSampleBakery';
import { createDatabasePath } from '../../test/support/sqlite';
import { createInitialSnapshot, updateSettings } from '../settings/settings';
import { createBackup } from './createBackup';
import { isBackupOverdue } from './isBackupOverdue';
import { parseBackup } from './parseBackup';

const ignoreProgress = async () => {};
const dbName = createDatabasePath();

let bakery, bytes, original;
beforeAll(async () => {
  bakery = await createSampleBakery(dbName);
  await bakery.logProduct({
    productName: '=Pâte "🥐"',
    notes: 'Line one\nLine two\u2028',
  });
  const file = await bakery.runAction(createBackup(ignoreProgress));
  await bakery.runAction(updateSettings({ lastBackupAt: file.createdAt }));
  bytes = file.bytes;
  original = await bakery.readSnapshot();
});

function decodeLines() {
  return gunzipSync(bytes)
    .toString()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

function encodeLines(lines) {
  return gzipSync(lines.map(line => JSON.stringify(line)).join('\n'));
}

function editFirstRow(table, values) {
  const lines = decodeLines();
  const [row] = lines.find(line => line.table === table).rows;
  Object.entries(values).forEach(([column, value]) => {
    row[lines[0].columns[table].indexOf(column)] = value;
  });
  return encodeLines(lines);
}

async function readRefusal(file) {
  return (await parseBackup(file, ignoreProgress)).message;
}

test('restores identical rows on SQLite after deleting all data', async () => {
  await bakery.repository.replaceAll(createInitialSnapshot());
  await bakery.repository.replaceAll(
    (await parseBackup(bytes, ignoreProgress)).value.snapshot,
  );
  expect(await bakery.readSnapshot()).toEqual(original);
});

test('is tested with rows in every table', () => {
  expect(
    Object.keys(original).filter(table => original[table].length === 0),
  ).toEqual([]);
});

test('holds every table and column of the database file', () => {
  const sqlite = new Sqlite(`${dbName}.db`);
  const tables = sqlite
    .prepare(
      "select name from sqlite_master where type = 'table' and name != 'local_storage'",
    )
    .pluck()
    .all();
  const listColumns = table =>
    sqlite
      .pragma(`table_info(${table})`)
      .map(({ name }) => name)
      .filter(name => !name.startsWith('_'));
  expect(decodeLines()[0].columns).toEqual(
    Object.fromEntries(tables.map(table => [table, listColumns(table)])),
  );
});

test('holds every row of a table that spans several chunks', async () => {
  const largeBakery = await createBakery();
  const log = await largeBakery.logProduct({});
  await largeBakery.repository.replaceAll({
    ...createInitialSnapshot(),
    productionLogs: Array.from({ length: 2500 }, (_, index) => ({
      ...log,
      id: `log-${index}`,
    })),
  });
  const file = await largeBakery.runAction(createBackup(ignoreProgress));
  expect(
    (await parseBackup(file.bytes, ignoreProgress)).value.snapshot
      .productionLogs,
  ).toHaveLength(2500);
});

test.each([
  ['cut in half', () => bytes.subarray(0, bytes.length / 2), 'cut short'],
  ['missing its last byte', () => bytes.subarray(0, -1), 'cut short'],
  ['empty', () => new Uint8Array(), "isn't a Tarebook backup"],
  [
    'plain text',
    () => Buffer.from('name,unit\nFlour,kg'),
    "isn't a Tarebook backup",
  ],
  [
    "another app's archive",
    () => gzipSync('{"recipes":[]}\n'),
    "isn't a Tarebook backup",
  ],
  [
    'from a newer version',
    () => encodeLines([{ format: 'tarebook-backup', version: 2 }]),
    'newer version',
  ],
  [
    'without a table',
    () => encodeLines([{ ...decodeLines()[0], columns: {} }]),
    'columns of ingredients are wrong',
  ],
  [
    'without rows',
    () => encodeLines([decodeLines()[0]]),
    'settings are missing',
  ],
  [
    'with negative stock',
    () => editFirstRow('ingredients', { stockQty: -1 }),
    'invalid stockQty',
  ],
  [
    'with an impossible date',
    () => editFirstRow('productionLogs', { producedOn: '2027-02-30' }),
    'invalid producedOn',
  ],
  [
    'with a duplicate id',
    () => editFirstRow('productionLogs', { id: original.productionLogs[1].id }),
    'same id',
  ],
  [
    'with a broken link',
    () => editFirstRow('recipeLines', { ingredientId: 'gone' }),
    'missing from ingredients',
  ],
  [
    'with a unit mismatch',
    () => editFirstRow('recipeLines', { unit: 'ml' }),
    'A line of Levain',
  ],
  [
    'with a cycle',
    () =>
      editFirstRow('recipeLines', {
        ingredientId: null,
        subRecipeId: original.recipeLines[0].recipeId,
      }),
    'contains itself',
  ],
  [
    'whose history does not sum to its stock',
    () => editFirstRow('ingredients', { stockQty: 1 }),
    "doesn't add up",
  ],
])('refuses a file %s', async (_name, createFile, expectedCause) => {
  expect(await readRefusal(createFile())).toMatch(expectedCause);
});

test('never restores different data from a file with a changed byte', async () => {
  const expected = await parseBackup(bytes, ignoreProgress);
  await fc.assert(
    fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.nat(255),
      async (index, byte) => {
        const damaged = Uint8Array.from(bytes);
        damaged[index] = byte;
        const result = await parseBackup(damaged, ignoreProgress);
        expect(result).toEqual(
          result.ok
            ? expected
            : expect.objectContaining({
                message: expect.stringMatching(/backup/),
              }),
        );
      },
    ),
    { numRuns: 60 },
  );
});

test('never throws on a random value in any column', async () => {
  const columns = Object.entries(decodeLines()[0].columns).flatMap(
    ([table, names]) => names.map(name => [table, name]),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...columns),
      fc.jsonValue(),
      async ([table, column], value) => {
        await expect(
          parseBackup(editFirstRow(table, { [column]: value }), ignoreProgress),
        ).resolves.toHaveProperty('ok');
      },
    ),
    { numRuns: 100 },
  );
});

describe('the reminder', () => {
  test.each([
    ['2027-04-08', false],
    ['2027-04-09', true],
  ])('for work of 10 March is due on %s: %s', async (day, expected) => {
    const smallBakery = await createBakery();
    await smallBakery.logProduct({});
    expect(await isBackupOverdue(smallBakery.repository, day)).toBe(expected);
  });

  test('is never due without work since the last backup', async () => {
    const smallBakery = await createBakery();
    await smallBakery.logProduct({});
    await smallBakery.runAction(
      updateSettings({
        lastBackupAt: new Date(`${TODAY}T18:00`).toISOString(),
      }),
    );
    expect(await isBackupOverdue(smallBakery.repository, '2028-01-01')).toBe(
      false,
    );
  });
});
