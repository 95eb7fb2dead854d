import {
  Database,
  Model,
  Q,
  type DatabaseAdapter,
  type RawRecord,
} from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { groupBy } from '../../domain/collections';
import type { Change } from '../../domain/storage/action';
import { TABLE_NAMES } from '../../domain/storage/tables';
import { toStorageError } from '../storage';
import { decodeRow, encodeRow, type RawRow } from './columns';
import type { Store } from './store';
import { toClauses } from './toClauses';

export function createDatabase(adapter: DatabaseAdapter): Database {
  const modelClasses = TABLE_NAMES.map(
    table =>
      class extends Model {
        static table = table;
      },
  );
  return new Database({ adapter, modelClasses });
}

function toOperation(
  { table, id, row }: Change,
  isStored: boolean,
): BatchOperation {
  if (!row) {
    return ['destroyPermanently', table, id];
  }
  const rawRecord: RawRecord = {
    ...encodeRow(table, row),
    id,
    _status: 'created',
    _changed: '',
  };
  return [isStored ? 'update' : 'create', table, rawRecord];
}

/**
 * Reads raw rows and writes adapter batches; no Model is ever instantiated.
 * WatermelonDB caches models without bound and keeps their mutations after a
 * failed batch, which would apply a retried change twice.
 */
export function createWatermelonStore(
  database: Database,
  buildClauses = toClauses,
): Omit<Store, 'replaceAll'> {
  return {
    async list(table, query = {}) {
      try {
        const rawRows: RawRow[] = await database
          .get(table)
          .query(buildClauses(query))
          .unsafeFetchRaw();
        return rawRows.map(rawRow => decodeRow(table, rawRow));
      } catch (error) {
        throw toStorageError(error);
      }
    },

    count: table => database.get(table).query().fetchCount(),

    runExclusive: callback => database.write(callback),

    async commit(changes) {
      const operations: BatchOperation[] = [];
      for (const [table, tableChanges] of groupBy(
        changes,
        change => change.table,
      )) {
        const ids = tableChanges.map(change => change.id);
        const storedIds = new Set(
          await database
            .get(table)
            .query(Q.where('id', Q.oneOf(ids)))
            .fetchIds(),
        );
        tableChanges.forEach(change =>
          operations.push(toOperation(change, storedIds.has(change.id))),
        );
      }
      await database.adapter.batch(operations);
    },
  };
}
