import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Stretches its buttons across the width, wrapping when large text no longer fits. */
export default function ButtonRow({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        child =>
          child && (
            <View className="max-w-full grow justify-center">{child}</View>
          ),
      )}
    </View>
  );
}
