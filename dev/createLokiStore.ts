import { Q, type Database } from '@nozbe/watermelondb';
import { deleteRows, saveRows, type Change } from '../domain/storage/action';
import type { Query } from '../domain/storage/reader';
import { TABLE_NAMES, type Row } from '../domain/storage/tables';
import { createWatermelonStore } from '../services/database/createWatermelonStore';
import type { Store } from '../services/database/store';
import { toClauses } from '../services/database/toClauses';
import { createRowComparator } from './createRowComparator';

function sortAndLimit<R>(rows: R[], query: Query<R>): R[] {
  const compareRows = createRowComparator(query);
  if (query.limit === 1 && rows.length > 0) {
    return [
      rows.reduce((first, row) => (compareRows(row, first) < 0 ? row : first)),
    ];
  }
  return rows.sort(compareRows).slice(0, query.limit);
}

/** Loki's own sort converts each string to a number first, which is slow and differs from SQLite. */
function toLokiClauses<R>(query: Query<R>): Q.Clause[] {
  return [
    ...toClauses(query).filter(
      ({ type }) => type !== 'sortBy' && type !== 'take',
    ),
    Q.unsafeLokiTransform(rows => sortAndLimit(rows, query)),
  ];
}

export function saveLokiDatabase(database: Database): Promise<void> {
  return new Promise((resolve, reject) => {
    database.adapter.unsafeExecute({
      loki: loki =>
        loki.saveDatabase((error?: Error) =>
          error ? reject(error) : resolve(),
        ),
    });
  });
}

/** The app's WatermelonDB store on the LokiJS adapter, which runs no SQL. */
export function createLokiStore(database: Database): Store {
  const store = createWatermelonStore(database, toLokiClauses);

  // Loki's autosave would lose a write that is followed by an immediate reload.
  async function commit(changes: Change[]): Promise<void> {
    await store.commit(changes);
    await saveLokiDatabase(database);
  }

  return {
    ...store,
    commit,
    async replaceAll(snapshot) {
      const changesByTable: Change[][] = [];
      for (const table of TABLE_NAMES) {
        const rows: Row[] = snapshot[table];
        const keptIds = new Set(rows.map(({ id }) => id));
        const staleRows = (await store.list(table)).filter(
          ({ id }) => !keptIds.has(id),
        );
        changesByTable.push(
          deleteRows(table, staleRows),
          saveRows(table, rows),
        );
      }
      await commit(changesByTable.flat());
    },
  };
}
