import { useDeferredValue, useMemo, useState } from 'react';
import { createSearch } from '../domain/names';

interface NameSearch<T> {
  query: string;
  setQuery: (query: string) => void;
  matches: T[];
}

/** `matches` follows `query` in a deferred render, so that the list never delays a keystroke. */
export function useNameSearch<T extends { name: string }>(
  items: readonly T[] | undefined,
): NameSearch<T> {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchItems = useMemo(
    () => createSearch(items ?? [], item => item.name),
    [items],
  );
  const matches = useMemo(
    () => searchItems(deferredQuery),
    [searchItems, deferredQuery],
  );
  return { query, setQuery, matches };
}
