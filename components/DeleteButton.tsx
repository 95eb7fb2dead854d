import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import ActionButton from './ActionButton';

interface DeleteButtonProps {
  label?: string;
  onPress: () => void;
}

export default function DeleteButton({
  label = 'Delete',
  onPress,
}: DeleteButtonProps): ReactElement {
  return (
    <ActionButton
      label={label}
      icon={Trash}
      variant="dangerText"
      onPress={onPress}
    />
  );
}
