import type { Query, Reader } from '../../domain/storage/reader';
import type { Row, TableName } from '../../domain/storage/tables';

export function createReader(list: Reader['list']): Reader {
  return {
    list,
    async get<T extends TableName>(table: T, id: string) {
      const [row] = await list(table, { where: { id } } as Query<Row<T>>);
      return row ?? null;
    },
  };
}
