import * as v from 'valibot';
import { fail, succeed, type Result } from '../result';
import {
  createEmptySnapshot,
  findInvalidColumn,
  listColumnNames,
  TABLE_NAMES,
  type Row,
  type TableName,
} from '../storage/tables';
import { BackupError } from './BackupError';
import { findInconsistency } from './findInconsistency';
import {
  BACKUP_VERSION,
  headerSchema,
  identitySchema,
  MAX_BACKUP_ROWS,
  type Backup,
  type BackupHeader,
} from './format';
import type { ReportProgress } from '../progress';
import { readGzipLines } from './readGzipLines';

const chunkSchema = v.object({
  table: v.picklist(TABLE_NAMES),
  rows: v.array(v.custom<unknown[]>(Array.isArray)),
});

function parseJsonLine<T>(
  line: string,
  schema: v.GenericSchema<unknown, T>,
  errorCode: 'foreign' | 'damaged',
): T {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), line, {
    abortEarly: true,
  });
  if (!result.success) {
    throw new BackupError(errorCode);
  }
  return result.output;
}

function parseHeader(line: string): BackupHeader {
  if (parseJsonLine(line, identitySchema, 'foreign').version > BACKUP_VERSION) {
    throw new BackupError('newer');
  }
  const header = parseJsonLine(line, headerSchema, 'damaged');
  const invalidTable = TABLE_NAMES.find(
    table =>
      [...(header.columns[table] ?? [])].sort().join() !==
      listColumnNames(table).sort().join(),
  );
  if (invalidTable) {
    throw new BackupError(
      'damaged',
      `The columns of ${invalidTable} are wrong`,
    );
  }
  return header;
}

function parseRow(table: TableName, columns: string[], values: unknown[]): Row {
  const row: Record<string, unknown> = {};
  columns.forEach((name, index) => {
    row[name] = values[index];
  });
  const invalidColumn = findInvalidColumn(table, row);
  if (invalidColumn) {
    throw new BackupError(
      'damaged',
      `A record in ${table} has an invalid ${invalidColumn}`,
    );
  }
  return row as Row;
}

async function readBackup(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Backup> {
  const snapshot = createEmptySnapshot();
  let header: BackupHeader | undefined;
  let rowCount = 0;

  function parseLine(line: string): void {
    if (!header) {
      header = parseHeader(line);
      return;
    }
    const { table, rows } = parseJsonLine(line, chunkSchema, 'damaged');
    rowCount += rows.length;
    if (rowCount > MAX_BACKUP_ROWS) {
      throw new BackupError('tooLarge');
    }
    const columns = header.columns[table] ?? [];
    const tableRows: Row[] = snapshot[table];
    rows.forEach(values => tableRows.push(parseRow(table, columns, values)));
  }

  await readGzipLines(bytes, parseLine, reportProgress);
  if (!header) {
    throw new BackupError('foreign');
  }
  const inconsistency = findInconsistency(snapshot);
  if (inconsistency) {
    throw new BackupError('damaged', inconsistency);
  }
  return { createdAt: header.createdAt, snapshot };
}

/** Checks the whole file (checksum, shape, values and links) without touching the database. */
export async function parseBackup(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Result<Backup>> {
  try {
    return succeed(await readBackup(bytes, reportProgress));
  } catch (error) {
    if (error instanceof BackupError) {
      return fail(error.message);
    }
    throw error;
  }
}
