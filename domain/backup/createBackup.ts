import { utf8fromString } from '@exodus/bytes/utf8.js';
import { Deflate } from 'pako';
import { toDay } from '../days';
import { fail } from '../result';
import { commitChanges, type Action } from '../storage/action';
import { forEachPage } from '../storage/forEachPage';
import {
  listColumnNames,
  TABLE_NAMES,
  type Row,
  type TableName,
} from '../storage/tables';
import {
  BACKUP_FORMAT,
  BACKUP_LIMIT_TEXT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_CHARACTERS,
  MAX_BACKUP_ROWS,
  type BackupHeader,
} from './format';
import type { ReportProgress } from '../progress';

const COMPRESSION_LEVEL = 3;

interface BackupFile {
  name: string;
  bytes: Uint8Array;
  createdAt: string;
}

function createHeader(createdAt: string): BackupHeader {
  const columns = Object.fromEntries(
    TABLE_NAMES.map(table => [table, listColumnNames(table)]),
  );
  return { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, columns };
}

/** The settings row records this backup as the last one, as the database will once the file is saved. */
function encodeChunk(table: TableName, rows: Row[], createdAt: string): string {
  const columns = listColumnNames(table);
  const records: Record<string, unknown>[] =
    table === 'settings'
      ? rows.map(row => ({ ...row, lastBackupAt: createdAt }))
      : rows;
  return JSON.stringify({
    table,
    rows: records.map(record => columns.map(name => record[name])),
  });
}

/** An action that changes nothing: the write block keeps the tables consistent while they are read. */
export function createBackup(
  reportProgress: ReportProgress,
): Action<BackupFile> {
  return async ({ reader, now }) => {
    const createdAt = now.toISOString();
    const deflate = new Deflate({ gzip: true, level: COMPRESSION_LEVEL });
    let rowCount = 0;
    let characterCount = 0;

    function writeLine(line: string): void {
      characterCount += line.length + 1;
      deflate.push(utf8fromString(`${line}\n`));
    }

    writeLine(JSON.stringify(createHeader(createdAt)));
    for (const [tableIndex, table] of TABLE_NAMES.entries()) {
      await forEachPage(reader, table, ['id'], async rows => {
        rowCount += rows.length;
        writeLine(encodeChunk(table, rows, createdAt));
        await reportProgress(tableIndex / TABLE_NAMES.length);
      });
    }
    deflate.push(new Uint8Array(), true);

    if (
      rowCount > MAX_BACKUP_ROWS ||
      characterCount > MAX_BACKUP_CHARACTERS ||
      deflate.result.length > MAX_BACKUP_BYTES
    ) {
      return fail(
        `The books are larger than a backup can hold (${BACKUP_LIMIT_TEXT})`,
      );
    }
    return commitChanges([], {
      name: `tarebook-backup-${toDay(now)}.tarebook`,
      bytes: deflate.result,
      createdAt,
    });
  };
}
