import type { Query, Reader } from './reader';
import type { Row, TableName } from './tables';

export const PAGE_SIZE = 1000;

/** Reads a whole table in keyset pages. `orderBy` must identify a row uniquely. */
export async function forEachPage<T extends TableName>(
  reader: Reader,
  table: T,
  orderBy: Query<Row<T>>['orderBy'],
  onPage: (page: Row<T>[]) => Promise<void>,
): Promise<void> {
  let page: Row<T>[] = [];
  do {
    page = await reader.list(table, {
      orderBy,
      after: page.at(-1),
      limit: PAGE_SIZE,
    });
    await onPage(page);
  } while (page.length === PAGE_SIZE);
}
