import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ConfirmRequest } from '../contexts/ConfirmContext';
import { useConfirm } from './useServices';

export const DISCARD_REQUEST: ConfirmRequest = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before Back, the swipe gesture or Android's back button closes a screen
 * with unsaved input. `isClosed` is read at that moment, so it can reflect a save
 * that has not rendered yet.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  isClosed?: () => boolean,
): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isClosed?.() || (await requestConfirmation(DISCARD_REQUEST))) {
      navigation.dispatch(data.action);
    }
  });
}
