import { appSchema, Database } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { v7 as createId } from 'uuid';
import type { Repository } from '../../repository';
import { toStorageError, type Storage } from '../../storage';
import { createRepository } from '../createRepository';
import { migrations, schema } from '../schema';
import { connect } from './connect';
import { createSqliteStore } from './createSqliteStore';

const SUFFIX_KEY = 'databaseSuffix';

interface SqliteStorageOptions {
  /** The database name or absolute path, without the `.db` extension. */
  baseName: string;
  getCurrentTime: () => Date;
  /** Called once the driver has loaded and before the database is opened; throws to abort. */
  assertDriver?: () => void;
}

/**
 * A second database, fixed at version 1, records the name suffix of the
 * database in use. The suffix is empty until a recovery replaces the file.
 */
async function openRegistry(baseName: string): Promise<Database> {
  // A damaged registry must not lock the user out of intact data, or out of a restore.
  return openRegistryFile(`${baseName}-registry`).catch(() =>
    openRegistryFile(`${baseName}-registry-fallback`),
  );
}

async function openRegistryFile(dbName: string): Promise<Database> {
  const adapter = new SQLiteAdapter({
    dbName,
    schema: appSchema({ version: 1, tables: [] }),
    jsi: true,
  });
  await adapter.initializingPromise;
  return new Database({ adapter, modelClasses: [] });
}

export function createSqliteStorage({
  baseName,
  getCurrentTime,
  assertDriver,
}: SqliteStorageOptions): Storage {
  async function openRepository(suffix: string): Promise<Repository> {
    assertDriver?.();
    const database = await connect({
      dbName: baseName + suffix,
      schema,
      migrations,
    });
    return createRepository(createSqliteStore(database), getCurrentTime);
  }

  return {
    async open() {
      try {
        const registry = await openRegistry(baseName);
        return await openRepository(
          (await registry.localStorage.get<string>(SUFFIX_KEY)) ?? '',
        );
      } catch (error) {
        throw toStorageError(error);
      }
    },

    async recover(snapshot, reportProgress) {
      const registry = await openRegistry(baseName);
      const suffix = `-${createId()}`;
      const repository = await openRepository(suffix);
      await repository.replaceAll(snapshot, reportProgress);
      await registry.localStorage.set(SUFFIX_KEY, suffix);
    },
  };
}
