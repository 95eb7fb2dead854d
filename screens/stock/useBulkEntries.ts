import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Ingredient } from '../../domain/ingredients/records';
import {
  updateBulkEntry,
  type BulkEntries,
  type BulkEntryKind,
  type BulkEntryText,
} from '../../domain/stock/bulkEntry';
import { useDraftWriter } from '../../hooks/useDraftWriter';

interface BulkEntryState {
  entries: BulkEntries;
  updateEntry: (ingredient: Ingredient, text: Partial<BulkEntryText>) => void;
  clearEntries: () => void;
}

export type BulkEntryStore = StoreApi<BulkEntryState>;

export function selectHasEntries({ entries }: BulkEntryState): boolean {
  return Object.keys(entries).length > 0;
}

function createBulkEntryStore(initialEntries: BulkEntries): BulkEntryStore {
  return createStore(set => ({
    entries: initialEntries,
    updateEntry: (ingredient, text) =>
      set(({ entries }) => ({
        entries: updateBulkEntry(entries, ingredient, text),
      })),
    clearEntries: () => set({ entries: {} }),
  }));
}

/** Holds the typed rows, and stores them as a draft from the first edit on. */
export function useBulkEntries(
  kind: BulkEntryKind,
  initialEntries: BulkEntries,
): { store: BulkEntryStore; flushDraft: () => void } {
  const [store] = useState(() => createBulkEntryStore(initialEntries));
  const { scheduleWrite, flushWrite } = useDraftWriter(kind);

  useEffect(
    () =>
      store.subscribe(state =>
        scheduleWrite(selectHasEntries(state) ? state.entries : null),
      ),
    [store, scheduleWrite],
  );

  return { store, flushDraft: flushWrite };
}
