import {
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type Row,
  type TableName,
} from '../../domain/storage/tables';

export type ColumnValue = string | number | boolean | null;
export type RawRow = Record<string, ColumnValue>;

interface Column {
  name: string;
  type: 'string' | 'number' | 'boolean' | 'json';
  isOptional: boolean;
}

/** The part of a Valibot schema that determines how its value is stored. */
interface FieldSchema {
  type: string;
  wrapped?: FieldSchema;
}

const COLUMN_TYPES: Record<string, Column['type']> = {
  number: 'number',
  boolean: 'boolean',
  array: 'json',
};

function listColumns(table: TableName): Column[] {
  return Object.entries<FieldSchema>(TABLE_SCHEMAS[table].entries).map(
    ([name, field]) => ({
      name,
      type: COLUMN_TYPES[(field.wrapped ?? field).type] ?? 'string',
      isOptional: field.type === 'nullable',
    }),
  );
}

/** Every column of each table, including `id`. Columns are named after the record's fields. */
export const COLUMNS = Object.fromEntries(
  TABLE_NAMES.map(table => [table, listColumns(table)]),
) as Record<TableName, Column[]>;

export function encodeValue(
  { name, type }: Column,
  row: Record<string, unknown>,
): ColumnValue {
  const value = row[name];
  return type === 'json' && value !== null
    ? JSON.stringify(value)
    : (value as ColumnValue);
}

export function encodeRow(table: TableName, row: Row): RawRow {
  return Object.fromEntries(
    COLUMNS[table].map(column => [column.name, encodeValue(column, row)]),
  );
}

export function decodeRow<T extends TableName>(
  table: T,
  rawRow: RawRow,
): Row<T> {
  const row: Record<string, unknown> = {};
  for (const { name, type } of COLUMNS[table]) {
    const value = rawRow[name];
    if (type === 'boolean') {
      row[name] = Boolean(value);
    } else if (type === 'json' && typeof value === 'string') {
      row[name] = JSON.parse(value);
    } else {
      row[name] = value;
    }
  }
  return row as Row<T>;
}
