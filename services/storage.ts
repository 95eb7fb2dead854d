import type { Repository } from './repository';

/**
 * `incompatible`: the file has a schema version that this release cannot migrate.
 * `unreadable`: opening or reading the file failed.
 * `unavailable`: the native database driver is missing.
 */
type StorageErrorCode = 'incompatible' | 'unreadable' | 'unavailable';

export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
  }
}

export function toStorageError(error: unknown): StorageError {
  return error instanceof StorageError
    ? error
    : new StorageError('unreadable', String(error));
}

export interface Storage {
  /** Rejects with a `StorageError`, leaving the file untouched, if it cannot be opened. */
  open(): Promise<Repository>;
  /** Writes `snapshot` to a new database, which `open` uses from then on. The old file is kept. */
  recover: Repository['replaceAll'];
}
