import { appSchema, tableSchema, type TableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { TABLE_NAMES, type TableName } from '../../domain/storage/tables';
import { COLUMNS } from './columns';

function createTableSchema(table: TableName): TableSchema {
  return tableSchema({
    name: table,
    columns: COLUMNS[table]
      .filter(column => column.name !== 'id')
      .map(({ name, type, isOptional }) => ({
        name,
        type: type === 'json' ? 'string' : type,
        isOptional,
      })),
  });
}

/** A change to a released table needs a new `version` and an entry in `migrations`. */
export const schema = appSchema({
  version: 1,
  tables: TABLE_NAMES.map(createTableSchema),
});

export const migrations = schemaMigrations({ migrations: [] });
