import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import ActionButton from '../../components/ActionButton';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Typography from '../../components/Typography';
import SearchableList from '../../components/SearchableList';
import type { Ingredient } from '../../domain/ingredients/records';
import type { Result } from '../../domain/result';
import {
  listValidRows,
  sortForEntry,
  type BulkEntries,
  type BulkEntryKind,
  type BulkRow,
} from '../../domain/stock/bulkEntry';
import { formatCount } from '../../domain/text';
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
  const search = useNameSearch(sortedIngredients);
  const draftOnlyIngredients = prefill
    ? ingredients.filter(
        ({ id }) => id in storedEntries && id in entries && !(id in prefill),
      )
    : [];
  const isSaving = useRef(false);

  const summary = useMemo(
    () => formatSummary(listValidRows(entries, ingredients), ingredients),
    [formatSummary, entries, ingredients],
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
      search.setQuery(invalidIngredient.name);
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
      <SearchableList
        searchLabel="Search ingredients"
        search={search}
        renderItem={renderRow}
        toolbar={
          draftOnlyIngredients.length > 0 && (
            <>
              <Notice
                tone="warning"
                message={`${formatCount(draftOnlyIngredients.length, 'item')} from an unfinished delivery will be saved with this order.`}
              />
              <ActionButton
                label="Keep only this order"
                variant="text"
                onPress={() =>
                  draftOnlyIngredients.forEach(ingredient =>
                    updateEntry(ingredient, {
                      packs: '',
                      loose: '',
                      price: '',
                    }),
                  )
                }
              />
            </>
          )
        }
      />
    </Screen>
  );
}
