import type { Ingredient } from '../domain/ingredients/records';
import type { ReportProgress } from '../domain/progress';
import type { Result } from '../domain/result';
import type { AdjustmentRequest } from '../domain/stock/actions';
import type { Action } from '../domain/storage/action';
import type { Reader } from '../domain/storage/reader';
import type { Row, Snapshot, TableName } from '../domain/storage/tables';

export interface Observer<T> {
  onValue(value: T): void;
  onError(error: unknown): void;
}

/** Each write is one atomic batch. It rejects only if nothing was stored. */
export interface Repository extends Reader {
  save<T extends TableName>(table: T, row: Row<T>): Promise<void>;
  delete(table: TableName, id: string): Promise<void>;
  adjustStock(request: AdjustmentRequest): Promise<Result<Ingredient>>;
  /** Runs `action` with exclusive access and commits the changes that it returns. */
  execute<T>(action: Action<T>): Promise<Result<T>>;
  /** Replaces every row with the validated `snapshot` and erases the old content from disk. */
  replaceAll(
    snapshot: Snapshot,
    reportProgress?: ReportProgress,
  ): Promise<void>;
  /**
   * Runs `read` now and after each write to a table that it read.
   * @returns A function that unsubscribes.
   */
  observe<T>(
    read: (reader: Reader) => Promise<T>,
    observer: Observer<T>,
  ): () => void;
}
