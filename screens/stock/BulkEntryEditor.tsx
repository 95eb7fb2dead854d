import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import ActionButton from '../../components/ActionButton';
import Screen from '../../components/Screen';
import SearchableList from '../../components/SearchableList';
import type { Ingredient } from '../../domain/ingredients/records';
import type { Result } from '../../domain/result';
import {
  sortForEntry,
  type BulkEntries,
  type BulkEntryKind,
} from '../../domain/stock/bulkEntry';
import { useNameSearch } from '../../hooks/useNameSearch';
import { useToast } from '../../hooks/useServices';
import BulkEntryRow from './BulkEntryRow';
import BulkEntrySummary, { type FormatSummary } from './BulkEntrySummary';
import ClearEntriesButton from './ClearEntriesButton';
import UnfinishedDeliveryNotice from './UnfinishedDeliveryNotice';
import { useBulkEntries } from './useBulkEntries';

export interface BulkEntryEditorProps {
  kind: BulkEntryKind;
  title: string;
  ingredients: Ingredient[];
  storedEntries: BulkEntries;
  /** Fills the rows that the unfinished draft leaves blank. */
  prefill?: BulkEntries;
  formatSummary: FormatSummary;
  onSave: (entries: BulkEntries) => Promise<Result<unknown>>;
}

export default function BulkEntryEditor({
  kind,
  title,
  ingredients,
  storedEntries,
  prefill,
  formatSummary,
  onSave,
}: BulkEntryEditorProps): ReactElement {
  const { setToast } = useToast();
  const [initialEntries] = useState({ ...prefill, ...storedEntries });
  const { store, flushDraft } = useBulkEntries(kind, initialEntries);
  const sortedIngredients = useMemo(
    () => sortForEntry(ingredients, kind, initialEntries),
    [ingredients, kind, initialEntries],
  );
  const search = useNameSearch(sortedIngredients);
  const isSaving = useRef(false);

  const renderRow = useCallback(
    ({ item }: { item: Ingredient }) => (
      <BulkEntryRow kind={kind} ingredient={item} store={store} />
    ),
    [kind, store],
  );

  async function saveEntries(): Promise<void> {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    flushDraft();
    const result = await onSave(store.getState().entries);
    if (result.ok) {
      return;
    }
    isSaving.current = false;
    const invalidIngredient = ingredients.find(
      ({ id }) => id in result.fieldErrors,
    );
    if (invalidIngredient) {
      search.setQuery(invalidIngredient.name);
      setToast({ message: `Not saved. Check ${invalidIngredient.name}` });
    }
  }

  return (
    <Screen
      title={title}
      actions={<ClearEntriesButton kind={kind} store={store} />}
      footer={
        <>
          <BulkEntrySummary
            store={store}
            ingredients={ingredients}
            formatSummary={formatSummary}
          />
          <ActionButton label="Save" onPress={saveEntries} />
        </>
      }
    >
      <SearchableList
        searchLabel="Search ingredients"
        search={search}
        renderItem={renderRow}
        toolbar={
          prefill && (
            <UnfinishedDeliveryNotice
              store={store}
              draftIngredients={ingredients.filter(
                ({ id }) => id in storedEntries && !(id in prefill),
              )}
            />
          )
        }
      />
    </Screen>
  );
}
