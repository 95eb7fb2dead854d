import {
  Q,
  type AppSchema,
  type Database,
  type SchemaMigrations,
} from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { StorageError } from '../../storage';
import { createDatabase } from '../createWatermelonStore';
import { CREATE_INDEXES_SQL } from '../indexes';

interface ConnectionOptions {
  dbName: string;
  schema: AppSchema;
  migrations?: SchemaMigrations;
}

/** Runs a statement that returns rows, such as a pragma. */
export function querySql(database: Database, sql: string): Promise<unknown[]> {
  return database.get('settings').query(Q.unsafeSqlQuery(sql)).unsafeFetchRaw();
}

/** WatermelonDB's `_status` indexes serve sync only, so they are replaced by ours. */
function toSetupSql(sql: string): string {
  return (
    sql.replace(/create index if not exists "\w+__status"[^;]+;/g, '') +
    CREATE_INDEXES_SQL
  );
}

/**
 * WatermelonDB's set-up erases the file, and it runs for every version that it
 * cannot migrate. Unless `allowSetup` is true, it is aborted and null is returned.
 */
async function tryConnect(
  options: ConnectionOptions,
  allowSetup: boolean,
): Promise<Database | null> {
  let isSetupRefused = false;
  const unsafeSql: AppSchema['unsafeSql'] = (sql, kind) => {
    if (kind !== 'setup') {
      // Skips the rebuild of every index around a batch of 1,000 rows or more.
      return '';
    }
    if (!allowSetup) {
      isSetupRefused = true;
      throw new Error(`Refused to reset database "${options.dbName}"`);
    }
    return toSetupSql(sql);
  };
  const adapter = new SQLiteAdapter({
    ...options,
    schema: { ...options.schema, unsafeSql },
    jsi: true,
  });
  try {
    await adapter.initializingPromise;
  } catch (error) {
    if (isSetupRefused) {
      return null;
    }
    throw error;
  }
  return createDatabase(adapter);
}

/** A new file has `user_version` 0 and no tables. */
async function isEmptyFile({
  dbName,
  schema,
}: ConnectionOptions): Promise<boolean> {
  const probe = await tryConnect(
    { dbName, schema: { ...schema, version: 0 } },
    false,
  );
  return (
    probe !== null &&
    (await querySql(probe, 'select name from sqlite_master')).length === 0
  );
}

/** Opens, migrates or creates the database. A file with any content is never reset. */
export async function connect(options: ConnectionOptions): Promise<Database> {
  let database = await tryConnect(options, false);
  if (!database && (await isEmptyFile(options))) {
    database = await tryConnect(options, true);
  }
  if (!database) {
    throw new StorageError(
      'incompatible',
      `Database "${options.dbName}" cannot be migrated to schema version ${options.schema.version}`,
    );
  }
  await querySql(database, 'pragma journal_mode = wal');
  // Overwrites deleted content, which would otherwise stay readable in free pages.
  await querySql(database, 'pragma secure_delete = on');
  return database;
}
