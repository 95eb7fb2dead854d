import type { Query, Reader } from '../../domain/storage/reader';
import type { Row, TableName } from '../../domain/storage/tables';
import type { Store } from './store';

/** `onRead` is called with each table before it is read. */
export function createReader(
  store: Store,
  onRead?: (table: TableName) => void,
): Reader {
  const list: Reader['list'] = (table, query) => {
    onRead?.(table);
    return store.list(table, query);
  };
  return {
    list,
    async get<T extends TableName>(table: T, id: string) {
      const [row] = await list(table, { where: { id } } as Query<Row<T>>);
      return row ?? null;
    },
    count(table) {
      onRead?.(table);
      return store.count(table);
    },
  };
}
