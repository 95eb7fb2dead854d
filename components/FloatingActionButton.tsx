import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sharedStyles } from '../theme/layout';
import ActionButton from './ActionButton';

interface FloatingActionButtonProps {
  label: string;
  onPress: () => void;
}

export default function FloatingActionButton({
  label,
  onPress,
}: FloatingActionButtonProps): ReactElement {
  return (
    <View
      className="absolute bottom-5 right-5 max-w-[88%] rounded-full"
      style={sharedStyles.raisedShadow}
    >
      <ActionButton
        label={label}
        icon={Plus}
        onPress={onPress}
        className="pr-5"
      />
    </View>
  );
}
