import type { ReactElement } from 'react';
import Screen from '../../components/Screen';
import { readTrackedIngredients } from '../../domain/ingredients/queries';
import { resumeBulkEntries } from '../../domain/stock/bulkEntry';
import { useInitialQuery } from '../../hooks/useInitialQuery';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import NoIngredientsMessage from '../inventory/NoIngredientsMessage';
import BulkEntryEditor, { type BulkEntryEditorProps } from './BulkEntryEditor';

type BulkEntryLoaderProps = Omit<
  BulkEntryEditorProps,
  'ingredients' | 'storedEntries'
>;

export default function BulkEntryLoader(
  editorProps: BulkEntryLoaderProps,
): ReactElement {
  const ingredients = useLiveQuery(readTrackedIngredients);
  const storedEntries = useInitialQuery(resumeBulkEntries, editorProps.kind);
  if (!ingredients?.length || !storedEntries) {
    return (
      <Screen title={editorProps.title}>
        {ingredients?.length === 0 && <NoIngredientsMessage />}
      </Screen>
    );
  }
  return (
    <BulkEntryEditor
      {...editorProps}
      ingredients={ingredients}
      storedEntries={storedEntries}
    />
  );
}
