import { v7 as createId } from 'uuid';
import { succeed, type Result } from '../../domain/result';
import { DEFAULT_SETTINGS, SETTINGS_ID } from '../../domain/settings/records';
import { adjustStock } from '../../domain/stock/actions';
import {
  deleteRow,
  saveRow,
  type Action,
  type Change,
} from '../../domain/storage/action';
import { findInvalidColumn, TABLE_NAMES } from '../../domain/storage/tables';
import type { Repository } from '../repository';
import { createQueryObserver } from './createQueryObserver';
import { createReader } from './createReader';
import type { Store } from './store';

/** Keeps the last change to each row. */
function deduplicateChanges(changes: Change[]): Change[] {
  return [
    ...new Map(
      changes.map(change => [`${change.table}/${change.id}`, change]),
    ).values(),
  ];
}

/** Restore validates with the same schemas, so every stored row can be restored. */
function assertValidChange({ table, id, row }: Change): void {
  const invalidColumn = row && findInvalidColumn(table, row);
  if (invalidColumn) {
    throw new Error(
      `Invalid value for ${table}.${invalidColumn} in row "${id}"`,
    );
  }
}

/** Builds the repository on `store`, inserting the default settings row if it is absent. */
export async function createRepository(
  store: Store,
  getCurrentTime: () => Date,
): Promise<Repository> {
  const reader = createReader(store);
  const { observe, notifyObservers } = createQueryObserver(store);

  async function commitBatch(changes: Change[]): Promise<void> {
    if (changes.length === 0) {
      return;
    }
    const batch = deduplicateChanges(changes);
    batch.forEach(assertValidChange);
    await store.commit(batch);
    notifyObservers(new Set(batch.map(change => change.table)));
  }

  function execute<T>(action: Action<T>): Promise<Result<T>> {
    return store.runExclusive(async () => {
      const result = await action({
        reader,
        now: getCurrentTime(),
        createId: () => createId(),
      });
      if (!result.ok) {
        return result;
      }
      await commitBatch(result.value.changes);
      return succeed(result.value.value);
    });
  }

  const repository: Repository = {
    ...reader,
    observe,
    execute,
    save: (table, row) =>
      store.runExclusive(() => commitBatch([saveRow(table, row)])),
    delete: (table, id) =>
      store.runExclusive(() => commitBatch([deleteRow(table, id)])),
    adjustStock: request => execute(adjustStock(request)),
    replaceAll: (snapshot, reportProgress) =>
      store.runExclusive(async () => {
        await store.replaceAll(snapshot, reportProgress);
        notifyObservers(new Set(TABLE_NAMES));
      }),
  };

  if (!(await reader.get('settings', SETTINGS_ID))) {
    await repository.save('settings', DEFAULT_SETTINGS);
  }
  return repository;
}
