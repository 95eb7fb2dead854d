import type { Database } from '@nozbe/watermelondb';
import { createWatermelonStore } from '../createWatermelonStore';
import type { Store } from '../store';
import { replaceAllRows } from './replaceAllRows';

export function createSqliteStore(database: Database): Store {
  return {
    ...createWatermelonStore(database),
    replaceAll: (snapshot, reportProgress) =>
      replaceAllRows(database, snapshot, reportProgress),
  };
}
