import { useCallback, useRef, useState } from 'react';
import type { Ingredient } from '../../domain/ingredients/records';
import {
  updateBulkEntry,
  type BulkEntries,
  type BulkEntry,
  type BulkEntryKind,
  type BulkEntryText,
} from '../../domain/stock/bulkEntry';
import { useDraftWriter } from '../../hooks/useDraftWriter';

/** Returns the row's new entry, or undefined if the row is now blank. */
export type UpdateEntry = (
  ingredient: Ingredient,
  text: Partial<BulkEntryText>,
) => BulkEntry | undefined;

interface BulkEntriesState {
  /** May lag behind the keyboard, because rows update it in a transition. */
  entries: BulkEntries;
  updateEntry: UpdateEntry;
  clearEntries: () => void;
  /** Writes the pending draft and returns everything typed so far. */
  flushEntries: () => BulkEntries;
}

/** Holds the typed rows, and stores them as a draft from the first edit on. */
export function useBulkEntries(
  kind: BulkEntryKind,
  initialEntries: BulkEntries,
): BulkEntriesState {
  const [entries, setEntries] = useState(initialEntries);
  const latestEntries = useRef(initialEntries);
  const { scheduleWrite, flushWrite } = useDraftWriter(kind);

  const replaceEntries = useCallback(
    (newEntries: BulkEntries) => {
      latestEntries.current = newEntries;
      setEntries(newEntries);
      scheduleWrite(Object.keys(newEntries).length > 0 ? newEntries : null);
    },
    [scheduleWrite],
  );

  const updateEntry = useCallback<UpdateEntry>(
    (ingredient, text) => {
      replaceEntries(updateBulkEntry(latestEntries.current, ingredient, text));
      return latestEntries.current[ingredient.id];
    },
    [replaceEntries],
  );

  return {
    entries,
    updateEntry,
    clearEntries: () => replaceEntries({}),
    flushEntries() {
      flushWrite();
      return latestEntries.current;
    },
  };
}
