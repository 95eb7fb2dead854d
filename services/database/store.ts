import type { Change } from '../../domain/storage/action';
import type { Reader } from '../../domain/storage/reader';
import type { Repository } from '../repository';

/** The storage primitives on which `createRepository` builds. */
export interface Store extends Omit<Reader, 'get'> {
  /** Serializes writers. `commit` and `replaceAll` are called inside `callback` only. */
  runExclusive<T>(callback: () => Promise<T>): Promise<T>;
  /** Atomically applies `changes`, which hold at most one change per row. */
  commit(changes: Change[]): Promise<void>;
  replaceAll: Repository['replaceAll'];
}
