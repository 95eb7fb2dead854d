import type { Database } from '@nozbe/watermelondb';
import type { SQLiteQuery } from '@nozbe/watermelondb/adapters/sqlite';
import {
  TABLE_NAMES,
  type Row,
  type TableName,
} from '../../../domain/storage/tables';
import { COLUMNS, encodeValue, type ColumnValue } from '../columns';
import { createWatermelonStore } from '../createWatermelonStore';
import type { Store } from '../store';
import { querySql } from './connect';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 100;

function toInsertQuery(table: TableName, rows: Row[]): SQLiteQuery {
  const columns = COLUMNS[table];
  const names = columns.map(column => `"${column.name}"`).join(',');
  const placeholders = `('created','',${columns.map(() => '?').join(',')})`;
  const values: ColumnValue[] = [];
  for (const row of rows) {
    columns.forEach(column => values.push(encodeValue(column, row)));
  }
  return [
    `insert into "${table}" ("_status","_changed",${names}) values ${rows.map(() => placeholders).join(',')}`,
    values,
  ];
}

function toReplaceQueries(table: TableName, rows: Row[]): SQLiteQuery[] {
  const queries: SQLiteQuery[] = [[`delete from "${table}"`, []]];
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    queries.push(
      toInsertQuery(table, rows.slice(start, start + ROWS_PER_INSERT)),
    );
  }
  return queries;
}

export function createSqliteStore(database: Database): Store {
  return {
    ...createWatermelonStore(database),

    async replaceAll(snapshot) {
      // The adapter runs `sqls` as one batch, in one transaction.
      await database.adapter.unsafeExecute({
        sqls: TABLE_NAMES.flatMap(table =>
          toReplaceQueries(table, snapshot[table]),
        ),
      });
      // Removes the old content from the WAL. The batch is already committed, so
      // a failure here must not be reported as a failed write.
      await querySql(database, 'pragma wal_checkpoint(truncate)').catch(error =>
        console.warn('WAL checkpoint failed after replaceAll', error),
      );
    },
  };
}
