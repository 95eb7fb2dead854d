import type { Reader } from '../../domain/storage/reader';
import type { TableName } from '../../domain/storage/tables';
import type { Observer, Repository } from '../repository';
import { createReader } from './createReader';
import type { Store } from './store';

type ChangeListener = (changedTables: Set<TableName>) => void;

interface QueryObserver {
  observe: Repository['observe'];
  notifyObservers: ChangeListener;
}

/**
 * Re-runs each observed read when a table that it read changes. Observers run
 * outside the write, so one that throws cannot make a committed write reject.
 */
export function createQueryObserver(store: Store): QueryObserver {
  const listeners = new Set<ChangeListener>();

  function observe<T>(
    read: (reader: Reader) => Promise<T>,
    observer: Observer<T>,
  ): () => void {
    const tablesRead = new Set<TableName>();
    const trackingReader = createReader(store, table => tablesRead.add(table));
    let latestRunId = 0;

    // A superseded run may have read across a write, so its outcome is discarded.
    async function runQuery(): Promise<void> {
      const runId = ++latestRunId;
      try {
        const value = await read(trackingReader);
        if (runId === latestRunId) {
          observer.onValue(value);
        }
      } catch (error) {
        if (runId === latestRunId) {
          observer.onError(error);
        }
      }
    }

    const listener: ChangeListener = changedTables => {
      if ([...tablesRead].some(table => changedTables.has(table))) {
        runQuery();
      }
    };
    listeners.add(listener);
    runQuery();
    return () => {
      listeners.delete(listener);
      latestRunId += 1;
    };
  }

  return {
    observe,
    notifyObservers: changedTables =>
      listeners.forEach(listener => listener(changedTables)),
  };
}
