import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import IconButton from './IconButton';

interface MoveButtonsProps {
  itemName: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

export default function MoveButtons({
  itemName,
  isFirst,
  isLast,
  onMove,
}: MoveButtonsProps): ReactElement {
  return (
    <View className="flex-row">
      <IconButton
        label={`Move ${itemName} up`}
        icon={ArrowUp}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        label={`Move ${itemName} down`}
        icon={ArrowDown}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
