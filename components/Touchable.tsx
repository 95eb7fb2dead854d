import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { isDoubleTap } from './isDoubleTap';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** Set for a harmless control that is tapped in quick succession on purpose, such as Back. */
  isRepeatable?: boolean;
}

/** The base of every control: a `Pressable` that ignores the second half of a double tap. */
export default function Touchable({
  onPress,
  isRepeatable = false,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      onPress={event => {
        if (!isDoubleTap(event) || isRepeatable) {
          onPress();
        }
      }}
    />
  );
}
