import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import ActionButton from '../../components/ActionButton';
import type { BulkEntryKind } from '../../domain/stock/bulkEntry';
import { useConfirm } from '../../hooks/useServices';
import { selectHasEntries, type BulkEntryStore } from './useBulkEntries';

interface ClearEntriesButtonProps {
  kind: BulkEntryKind;
  store: BulkEntryStore;
}

export default function ClearEntriesButton({
  kind,
  store,
}: ClearEntriesButtonProps): ReactElement | null {
  const requestConfirmation = useConfirm();
  const hasEntries = useStore(store, selectHasEntries);

  async function confirmClear(): Promise<void> {
    if (
      await requestConfirmation({
        title: `Clear this ${kind}?`,
        message: 'Everything typed here goes. Stock stays as it is.',
        confirmLabel: 'Clear all',
      })
    ) {
      store.getState().clearEntries();
    }
  }

  return hasEntries ? (
    <ActionButton label="Clear" variant="text" onPress={confirmClear} />
  ) : null;
}
