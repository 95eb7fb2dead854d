import { useState } from 'react';
import type { Reader } from '../domain/storage/reader';
import { useLiveQuery } from './useLiveQuery';

interface LimitedQuery<R> {
  /** Undefined until the first read. */
  rows?: R[];
  hasMore: boolean;
  loadMore: () => void;
}

/** Observes the first rows of a short list. Each `loadMore` doubles the limit, which is `read`'s last parameter. */
export function useLimitedQuery<Args extends unknown[], R>(
  read: (reader: Reader, ...args: [...Args, number]) => Promise<R[]>,
  args: [...Args],
  initialLimit: number,
): LimitedQuery<R> {
  const [limit, setLimit] = useState(initialLimit);
  const rows = useLiveQuery<[...Args, number], R[]>(read, ...args, limit + 1);
  return {
    rows: rows?.slice(0, limit),
    hasMore: rows !== undefined && rows.length > limit,
    loadMore: () => setLimit(limit * 2),
  };
}
