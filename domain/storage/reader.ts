import type { Row, TableName } from './tables';

/** An operator whose operand is undefined is ignored. */
export interface Comparison<V> {
  oneOf?: readonly V[];
  gt?: V;
  gte?: V;
  lt?: V;
  lte?: V;
}

export interface Query<R> {
  /** A plain value tests equality. An undefined condition is ignored. */
  where?: { [K in keyof R]?: R[K] | Comparison<NonNullable<R[K]>> };
  orderBy?: readonly (keyof R & string)[];
  /** Applies to every column of `orderBy`. */
  descending?: boolean;
  /** Keyset cursor: selects the rows that follow this row in `orderBy` order. */
  after?: R;
  limit?: number;
}

export type Page<R> = Pick<Query<R>, 'after' | 'limit'>;

export interface Reader {
  list<T extends TableName>(table: T, query?: Query<Row<T>>): Promise<Row<T>[]>;
  get<T extends TableName>(table: T, id: string): Promise<Row<T> | null>;
  count(table: TableName): Promise<number>;
}
