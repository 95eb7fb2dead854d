import { useMemo, useState } from 'react';
import { createSearch } from '../domain/names';

export interface NameSearch<T> {
  query: string;
  setQuery: (query: string) => void;
  matches: T[];
}

export function useNameSearch<T extends { name: string }>(
  items: readonly T[] | undefined,
): NameSearch<T> {
  const [query, setQuery] = useState('');
  const searchItems = useMemo(
    () => createSearch(items ?? [], item => item.name),
    [items],
  );
  const matches = useMemo(() => searchItems(query), [searchItems, query]);
  return { query, setQuery, matches };
}
