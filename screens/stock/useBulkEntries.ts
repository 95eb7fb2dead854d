import { useCallback, useEffect, useState } from 'react';
import type { Ingredient } from '../../domain/ingredients/records';
import {
  updateBulkEntry,
  type BulkEntries,
  type BulkEntryKind,
  type BulkEntryText,
} from '../../domain/stock/bulkEntry';
import { useDraftWriter } from '../../hooks/useDraftWriter';

/** Longer than the gap between keystrokes, so that typing is not interrupted by writes. */
const AUTOSAVE_DELAY_MS = 300;

interface BulkEntriesState {
  entries: BulkEntries;
  updateEntry: (ingredient: Ingredient, text: Partial<BulkEntryText>) => void;
  clearEntries: () => void;
  flushWrite: () => void;
}

/** Holds the typed rows, and stores them as a draft from the first edit on. `initialEntries` must be a stable reference. */
export function useBulkEntries(
  kind: BulkEntryKind,
  initialEntries: BulkEntries,
): BulkEntriesState {
  const [entries, setEntries] = useState(initialEntries);
  const { scheduleWrite, flushWrite } = useDraftWriter(kind, AUTOSAVE_DELAY_MS);

  useEffect(() => {
    if (entries !== initialEntries) {
      scheduleWrite(Object.keys(entries).length > 0 ? entries : null);
    }
  }, [entries, initialEntries, scheduleWrite]);

  const updateEntry = useCallback<BulkEntriesState['updateEntry']>(
    (ingredient, text) =>
      setEntries(current => updateBulkEntry(current, ingredient, text)),
    [],
  );
  return {
    entries,
    updateEntry,
    clearEntries: () => setEntries({}),
    flushWrite,
  };
}
