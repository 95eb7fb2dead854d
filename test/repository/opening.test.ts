import { appSchema, tableSchema } from '@nozbe/watermelondb';
import {
  createTable,
  schemaMigrations,
  unsafeExecuteSql,
} from '@nozbe/watermelondb/Schema/migrations';
import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { saveSampleIngredient } from '../../dev/sample/saveSampleRecords';
import { createInitialSnapshot } from '../../domain/settings/settings';
import { schema } from '../../services/database/schema';
import { connect } from '../../services/database/sqlite/connect';
import { createSqliteStorage } from '../../services/database/sqlite/createSqliteStorage';
import { readSnapshot } from '../support/createBakery';
import { createDatabasePath } from '../support/sqlite';

let baseName, filePath, snapshot;

function createStorage(name = baseName) {
  return createSqliteStorage({
    baseName: name,
    getCurrentTime: () => new Date(),
  });
}

function querySqlite(sql) {
  const sqlite = new Sqlite(filePath);
  const statement = sqlite.prepare(sql);
  const rows = statement.reader ? statement.pluck().all() : statement.run();
  sqlite.close();
  return rows;
}

// Copies a populated database, so that no connection to the file under test is open.
beforeEach(async () => {
  const sourceName = createDatabasePath();
  const repository = await createStorage(sourceName).open();
  await saveSampleIngredient(repository, {
    name: 'Secret spelt',
    stockQty: '5',
  });
  snapshot = await readSnapshot(repository);
  baseName = createDatabasePath();
  filePath = `${baseName}.db`;
  await new Sqlite(`${sourceName}.db`).backup(filePath);
});

test('finds every row after a restart', async () => {
  expect(await readSnapshot(await createStorage().open())).toEqual(snapshot);
});

test('opens intact data beside a damaged registry', async () => {
  writeFileSync(`${baseName}-registry.db`, 'not a database'.repeat(100));
  expect(await readSnapshot(await createStorage().open())).toEqual(snapshot);
});

test('has the released version 1 schema', () => {
  expect(
    [
      `version ${querySqlite('pragma user_version')}`,
      ...querySqlite(
        'select sql from sqlite_master where sql is not null order by name',
      ),
    ].join('\n'),
  ).toMatchSnapshot();
});

describe.each([
  [
    'from a newer release',
    () => querySqlite('pragma user_version = 2'),
    'incompatible',
  ],
  [
    'with user_version 0',
    () => querySqlite('pragma user_version = 0'),
    'incompatible',
  ],
  [
    'with a damaged header',
    () => writeFileSync(filePath, readFileSync(filePath).fill(7, 0, 100)),
    'unreadable',
  ],
  [
    'with damaged pages',
    () => writeFileSync(filePath, readFileSync(filePath).fill(7, 4096)),
    'unreadable',
  ],
  [
    'cut in half',
    () => writeFileSync(filePath, readFileSync(filePath).subarray(0, 20_000)),
    'unreadable',
  ],
])('a file %s', (_name, damageFile, expectedCode) => {
  let expectedBytes;
  beforeEach(() => {
    damageFile();
    expectedBytes = readFileSync(filePath);
  });

  test('is refused and left untouched', async () => {
    await expect(createStorage().open()).rejects.toMatchObject({
      code: expectedCode,
    });
    expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
  });

  test('is kept when a backup replaces it', async () => {
    await createStorage().recover(snapshot);
    expect(await readSnapshot(await createStorage().open())).toEqual(snapshot);
    expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
  });
});

describe('a later schema', () => {
  const table = {
    name: 'suppliers',
    columns: [{ name: 'name', type: 'string' }],
  };

  function connectWithSteps(version, steps) {
    return connect({
      dbName: baseName,
      schema: appSchema({
        version,
        tables: [...Object.values(schema.tables), tableSchema(table)],
      }),
      migrations: schemaMigrations({
        migrations: [{ toVersion: version, steps }],
      }),
    });
  }

  afterEach(() => {
    expect(querySqlite('select name from ingredients')).toEqual([
      'Secret spelt',
    ]);
  });

  test('migrates the file', async () => {
    await connectWithSteps(2, [createTable(table)]);
    expect(querySqlite('pragma user_version')).toEqual([2]);
  });

  test('refuses the file if a migration is missing', async () => {
    await expect(
      connectWithSteps(3, [createTable(table)]),
    ).rejects.toMatchObject({ code: 'incompatible' });
  });

  test('rolls back a failing migration', async () => {
    await expect(
      connectWithSteps(2, [
        unsafeExecuteSql('delete from ingredients; invalid;'),
      ]),
    ).rejects.toMatchObject({ message: expect.stringContaining('syntax') });
  });
});

test('does not open the file when the driver check fails', async () => {
  const assertDriver = () => {
    throw new Error('No JSI');
  };
  await expect(
    createSqliteStorage({
      baseName,
      getCurrentTime: () => new Date(),
      assertDriver,
    }).open(),
  ).rejects.toThrow('No JSI');
});

test('leaves no readable trace after deleting all data', async () => {
  const repository = await createStorage().open();
  await saveSampleIngredient(repository, { name: 'Secret rye' });
  await repository.replaceAll(createInitialSnapshot());
  const directory = path.dirname(filePath);
  expect(
    readdirSync(directory).filter(name =>
      readFileSync(path.join(directory, name)).includes('Secret'),
    ),
  ).toEqual([]);
});
