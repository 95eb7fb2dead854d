import type { ReactElement } from 'react';
import Screen from '../../components/Screen';
import { readIngredients } from '../../domain/ingredients/queries';
import { readBulkEntries } from '../../domain/stock/bulkEntry';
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
  const ingredients = useLiveQuery(readIngredients);
  const storedEntries = useInitialQuery(readBulkEntries, editorProps.kind);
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
