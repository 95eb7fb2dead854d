import type { Query } from '../domain/storage/reader';

/** Orders rows as SQLite does for the query's `orderBy`. */
export function createRowComparator<R>({
  orderBy = [],
  descending = false,
}: Query<R>): (a: R, b: R) => number {
  const direction = descending ? -1 : 1;
  return (a, b) => {
    for (const column of orderBy) {
      if (a[column] !== b[column]) {
        return a[column] < b[column] ? -direction : direction;
      }
    }
    return 0;
  };
}
