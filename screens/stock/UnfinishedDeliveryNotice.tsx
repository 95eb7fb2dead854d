import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import ActionButton from '../../components/ActionButton';
import Notice from '../../components/Notice';
import type { Ingredient } from '../../domain/ingredients/records';
import { formatCount } from '../../domain/text';
import type { BulkEntryStore } from './useBulkEntries';

interface UnfinishedDeliveryNoticeProps {
  store: BulkEntryStore;
  /** The ingredients that came from the stored draft and are not in the order. */
  draftIngredients: Ingredient[];
}

export default function UnfinishedDeliveryNotice({
  store,
  draftIngredients,
}: UnfinishedDeliveryNoticeProps): ReactElement | null {
  const updateEntry = useStore(store, state => state.updateEntry);
  const enteredIngredients = useStore(
    store,
    useShallow(({ entries }) =>
      draftIngredients.filter(({ id }) => id in entries),
    ),
  );
  if (enteredIngredients.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        message={`${formatCount(enteredIngredients.length, 'item')} from an unfinished delivery will be saved with this order.`}
      />
      <ActionButton
        label="Keep only this order"
        variant="text"
        onPress={() =>
          enteredIngredients.forEach(ingredient =>
            updateEntry(ingredient, { packs: '', loose: '', price: '' }),
          )
        }
      />
    </>
  );
}
