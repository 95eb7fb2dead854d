import type { Database } from '@nozbe/watermelondb';
import { deleteRows, saveRows, type Change } from '../domain/storage/action';
import { TABLE_NAMES, type Row } from '../domain/storage/tables';
import { createWatermelonStore } from '../services/database/createWatermelonStore';
import type { Store } from '../services/database/store';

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
  const store = createWatermelonStore(database);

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
