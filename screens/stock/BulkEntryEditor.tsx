import {
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import SearchField from '../../components/fields/SearchField';
import NoMatchesMessage from '../../components/NoMatchesMessage';
import Screen from '../../components/Screen';
import Separator from '../../components/Separator';
import Typography from '../../components/Typography';
import VirtualList from '../../components/VirtualList';
import { getId } from '../../domain/collections';
import type { Ingredient } from '../../domain/ingredients/records';
import type { Result } from '../../domain/result';
import {
  listValidRows,
  sortForEntry,
  type BulkEntries,
  type BulkEntryKind,
  type BulkRow,
} from '../../domain/stock/bulkEntry';
import { useNameSearch } from '../../hooks/useNameSearch';
import { useConfirm, useToast } from '../../hooks/useServices';
import BulkEntryRow from './BulkEntryRow';
import { useBulkEntries } from './useBulkEntries';

export interface BulkEntryEditorProps {
  kind: BulkEntryKind;
  title: string;
  ingredients: Ingredient[];
  storedEntries: BulkEntries;
  /** Fills the rows that the unfinished draft leaves blank. */
  prefill?: BulkEntries;
  formatSummary: (rows: BulkRow[], ingredients: Ingredient[]) => string;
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
  const requestConfirmation = useConfirm();
  const { setToast } = useToast();
  const [initialEntries] = useState({ ...prefill, ...storedEntries });
  const { entries, updateEntry, clearEntries, flushEntries } = useBulkEntries(
    kind,
    initialEntries,
  );
  const sortedIngredients = useMemo(
    () => sortForEntry(ingredients, kind, initialEntries),
    [ingredients, kind, initialEntries],
  );
  const { query, setQuery, matches } = useNameSearch(sortedIngredients);
  const isSaving = useRef(false);

  const deferredEntries = useDeferredValue(entries);
  const summary = useMemo(
    () =>
      formatSummary(listValidRows(deferredEntries, ingredients), ingredients),
    [formatSummary, deferredEntries, ingredients],
  );

  const renderRow = useCallback(
    ({ item }: { item: Ingredient }) => (
      <BulkEntryRow
        kind={kind}
        ingredient={item}
        entry={entries[item.id]}
        onChange={updateEntry}
      />
    ),
    [kind, entries, updateEntry],
  );

  async function saveEntries(): Promise<void> {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    const result = await onSave(flushEntries());
    if (result.ok) {
      return;
    }
    isSaving.current = false;
    const invalidIngredient = ingredients.find(
      ({ id }) => id in result.fieldErrors,
    );
    if (invalidIngredient) {
      setQuery(invalidIngredient.name);
      setToast({ message: `Not saved. Check ${invalidIngredient.name}` });
    }
  }

  async function confirmClear(): Promise<void> {
    if (
      await requestConfirmation({
        title: `Clear this ${kind}?`,
        message: 'Everything typed here goes. Stock stays as it is.',
        confirmLabel: 'Clear all',
      })
    ) {
      clearEntries();
    }
  }

  return (
    <Screen
      title={title}
      actions={
        Object.keys(entries).length > 0 && (
          <ActionButton label="Clear" variant="text" onPress={confirmClear} />
        )
      }
      footer={
        <>
          <Typography variant="caption" className="text-center">
            {summary}
          </Typography>
          <ActionButton label="Save" onPress={saveEntries} />
        </>
      }
    >
      <View className="px-5 pb-1">
        <SearchField
          label="Search ingredients"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {matches.length === 0 ? (
        <NoMatchesMessage onClear={() => setQuery('')} />
      ) : (
        <VirtualList
          data={matches}
          resetKey={query}
          keyExtractor={getId}
          renderItem={renderRow}
          ItemSeparatorComponent={Separator}
        />
      )}
    </Screen>
  );
}
