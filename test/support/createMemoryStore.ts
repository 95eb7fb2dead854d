import { createRowComparator } from '../../dev/createRowComparator';
import type { Comparison, Query } from '../../domain/storage/reader';
import {
  createEmptySnapshot,
  type Row,
  type TableName,
} from '../../domain/storage/tables';
import type { Store } from '../../services/database/store';

function matchesCondition<V>(
  value: V,
  condition: V | Comparison<V> | undefined,
) {
  if (condition === null || typeof condition !== 'object') {
    return condition === undefined || value === condition;
  }
  const { oneOf, gt, gte, lt, lte }: Comparison<V> = condition;
  const isComparable = value !== null;
  return (
    (oneOf === undefined || oneOf.includes(value)) &&
    (gt === undefined || (isComparable && value > gt)) &&
    (gte === undefined || (isComparable && value >= gte)) &&
    (lt === undefined || (isComparable && value < lt)) &&
    (lte === undefined || (isComparable && value <= lte))
  );
}

function runQuery<R>(rows: R[], query: Query<R>) {
  const { where = {}, after, limit } = query;
  const compareRows = createRowComparator(query);

  return rows
    .filter(row =>
      Object.entries(where).every(([column, condition]) =>
        matchesCondition(row[column as keyof R], condition),
      ),
    )
    .filter(row => !after || compareRows(row, after) > 0)
    .sort(compareRows)
    .slice(0, limit);
}

function cloneValue<T>(value: T): T {
  return JSON.parse(JSON.stringify(value));
}

export function createMemoryStore(): Store {
  let tables = createEmptySnapshot();
  let lastWrite: Promise<unknown> = Promise.resolve();
  return {
    list: async <T extends TableName>(table: T, query: Query<Row<T>> = {}) =>
      cloneValue(runQuery(tables[table], query)),
    count: async table => tables[table].length,
    runExclusive(callback) {
      const result = lastWrite.then(callback);
      lastWrite = result.catch(() => undefined);
      return result;
    },
    async commit(changes) {
      for (const { table, id, row } of changes) {
        const otherRows = tables[table].filter(other => other.id !== id);
        tables = {
          ...tables,
          [table]: row ? [...otherRows, cloneValue(row)] : otherRows,
        };
      }
    },
    async replaceAll(snapshot) {
      tables = cloneValue(snapshot);
    },
  };
}
