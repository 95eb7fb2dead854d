import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ActionButton from './ActionButton';
import ButtonRow from './ButtonRow';

interface SheetActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  extraAction?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

export default function SheetActions({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  extraAction,
  onConfirm,
  onCancel,
}: SheetActionsProps): ReactElement {
  return (
    <View className="gap-1 pt-1">
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <ButtonRow>
        {extraAction}
        <ActionButton label={cancelLabel} variant="text" onPress={onCancel} />
      </ButtonRow>
    </View>
  );
}
