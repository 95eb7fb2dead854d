import type { Database } from '@nozbe/watermelondb';
import type { SQLiteQuery } from '@nozbe/watermelondb/adapters/sqlite';
import { splitIntoChunks, sumBy } from '../../../domain/collections';
import type { ReportProgress } from '../../../domain/progress';
import {
  TABLE_NAMES,
  type Row,
  type Snapshot,
  type TableName,
} from '../../../domain/storage/tables';
import { COLUMNS, encodeValue, type ColumnValue } from '../columns';
import { querySql } from './connect';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 50;
const ROWS_PER_PROGRESS_STEP = 2000;

function toStagingInsert(table: TableName, rows: Row[]): SQLiteQuery {
  const columns = COLUMNS[table];
  const names = columns.map(column => `"${column.name}"`).join(',');
  const placeholders = `('created','',${columns.map(() => '?').join(',')})`;
  const values: ColumnValue[] = [];
  for (const row of rows) {
    columns.forEach(column => values.push(encodeValue(column, row)));
  }
  return [
    `insert into "staged_${table}" ("_status","_changed",${names}) values ${rows.map(() => placeholders).join(',')}`,
    values,
  ];
}

/** Runs the statements for every table as one batch, in one transaction. */
function executeForTables(
  database: Database,
  listStatements: (table: TableName) => string[],
): Promise<void> {
  return database.adapter.unsafeExecute({
    sqls: TABLE_NAMES.flatMap(listStatements).map(sql => [sql, []]),
  });
}

async function stageRows(
  database: Database,
  snapshot: Snapshot,
  reportProgress?: ReportProgress,
): Promise<void> {
  await executeForTables(database, table => [
    `drop table if exists "staged_${table}"`,
    `create temp table "staged_${table}" as select * from "${table}" limit 0`,
  ]);
  const totalRowCount = sumBy(TABLE_NAMES, table => snapshot[table].length);
  let stagedRowCount = 0;
  for (const table of TABLE_NAMES) {
    for (const rows of splitIntoChunks<Row>(
      snapshot[table],
      ROWS_PER_PROGRESS_STEP,
    )) {
      await database.adapter.unsafeExecute({
        sqls: splitIntoChunks(rows, ROWS_PER_INSERT).map(chunk =>
          toStagingInsert(table, chunk),
        ),
      });
      stagedRowCount += rows.length;
      await reportProgress?.(stagedRowCount / totalRowCount);
    }
  }
}

/** Truncating the WAL removes the last readable copy of the replaced rows. */
async function cleanUpAfterReplace(database: Database): Promise<void> {
  await executeForTables(database, table => [
    `drop table if exists "staged_${table}"`,
  ]);
  await querySql(database, 'pragma main.wal_checkpoint(truncate)');
}

/**
 * Copies `snapshot` into temporary tables in small steps, then replaces every
 * table from them in one batch. The driver sends a batch as a single JSON
 * string, so one batch of all the rows would freeze the screen and exhaust memory.
 */
export async function replaceAllRows(
  database: Database,
  snapshot: Snapshot,
  reportProgress?: ReportProgress,
): Promise<void> {
  try {
    await stageRows(database, snapshot, reportProgress);
    await executeForTables(database, table => [
      `delete from "${table}"`,
      `insert into "${table}" select * from "staged_${table}"`,
    ]);
  } finally {
    // The outcome of the write is already decided, so a failure here must not change it.
    await cleanUpAfterReplace(database).catch(error =>
      console.warn('Clean-up failed after replaceAllRows', error),
    );
  }
}
