import { succeed, type Result, type Success } from '../result';
import type { Reader } from './reader';
import type { Row, TableName } from './tables';

/** Inserts or replaces `row`, or deletes the row with `id` when `row` is null. */
export interface Change {
  table: TableName;
  id: string;
  row: Row | null;
}

export interface ActionContext {
  reader: Reader;
  now: Date;
  createId: () => string;
}

export interface ActionOutput<T> {
  changes: Change[];
  value: T;
}

/**
 * One user action. It runs inside the write block, and the repository commits
 * its changes as one batch. A failure commits nothing.
 */
export type Action<T = null> = (
  context: ActionContext,
) => Promise<Result<ActionOutput<T>>>;

export function saveRow<T extends TableName>(table: T, row: Row<T>): Change {
  return { table, id: row.id, row };
}

export function saveRows<T extends TableName>(
  table: T,
  rows: readonly Row<T>[],
): Change[] {
  return rows.map(row => saveRow(table, row));
}

export function deleteRow(table: TableName, id: string): Change {
  return { table, id, row: null };
}

export function deleteRows(
  table: TableName,
  rows: readonly { id: string }[],
): Change[] {
  return rows.map(row => deleteRow(table, row.id));
}

export function commitChanges(changes: Change[]): Success<ActionOutput<null>>;
export function commitChanges<T>(
  changes: Change[],
  value: T,
): Success<ActionOutput<T>>;
export function commitChanges(
  changes: Change[],
  value: unknown = null,
): Success<ActionOutput<unknown>> {
  return succeed({ changes, value });
}
