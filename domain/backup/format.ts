import * as v from 'valibot';
import * as column from '../storage/columns';
import type { Snapshot } from '../storage/tables';

/**
 * A backup is gzip-compressed JSON Lines: one header, then chunks of rows.
 * gzip's CRC-32 and length detect a damaged or truncated file.
 */
export const BACKUP_FORMAT = 'tarebook-backup';
export const BACKUP_VERSION = 1;

/** Writing applies the same limits as reading, so every backup can be restored. */
export const MAX_BACKUP_BYTES = 200_000_000;
export const MAX_BACKUP_ROWS = 3_000_000;
export const MAX_BACKUP_CHARACTERS = 1_000_000_000;
export const MAX_LINE_CHARACTERS = 50_000_000;
export const BACKUP_LIMIT_TEXT = '200 MB or 3 million records';

export const identitySchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.number(),
});

export const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: column.timestamp,
  /** Column names per table, in the order of each row's values. */
  columns: v.record(v.string(), v.array(v.string())),
});

export type BackupHeader = v.InferOutput<typeof headerSchema>;

export interface Backup {
  createdAt: string;
  snapshot: Snapshot;
}
