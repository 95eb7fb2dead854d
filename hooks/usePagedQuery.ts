import { useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Page, Reader } from '../domain/storage/reader';
import { useRepository } from './useServices';
import { useStableValue } from './useStableValue';

const PAGE_SIZE = 40;

interface PagedRows<R> {
  /** Undefined until the first page has been read. */
  rows?: R[];
  hasMore: boolean;
}

interface PagedQuery<R> extends PagedRows<R> {
  loadMore: () => void;
}

/** Appends one keyset page per `loadMore`. A write re-reads the rows loaded so far. */
export function usePagedQuery<Filter, R>(
  readPage: (reader: Reader, filter: Filter, page: Page<R>) => Promise<R[]>,
  filter: Filter,
): PagedQuery<R> {
  const repository = useRepository();
  const { showBoundary } = useErrorBoundary();
  const stableFilter = useStableValue(filter);
  const [state, setState] = useState<PagedRows<R>>({ hasMore: false });
  const rowLimit = useRef(PAGE_SIZE);

  useEffect(() => {
    rowLimit.current = PAGE_SIZE;
    return repository.observe(
      async reader => {
        const limit = rowLimit.current;
        const rows = await readPage(reader, stableFilter, { limit });
        return { rows, hasMore: rows.length === limit };
      },
      { onValue: setState, onError: showBoundary },
    );
  }, [repository, readPage, stableFilter, showBoundary]);

  function loadMore(): void {
    const { rows, hasMore } = state;
    if (!rows || !hasMore) {
      return;
    }
    rowLimit.current = rows.length + PAGE_SIZE;
    readPage(repository, stableFilter, {
      limit: PAGE_SIZE,
      after: rows.at(-1),
    }).then(page => {
      // Ignores the page if a write or a new filter replaced `rows` in the meantime.
      setState(current =>
        current.rows === rows
          ? { rows: rows.concat(page), hasMore: page.length === PAGE_SIZE }
          : current,
      );
    }, showBoundary);
  }

  return { ...state, loadMore };
}
