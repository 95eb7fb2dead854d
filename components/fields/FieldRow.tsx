import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 88;

/** Gives its fields equal widths, and stacks them when large text needs more room. */
export default function FieldRow({
  children,
}: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        child =>
          child && (
            <View
              className="grow"
              style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}
            >
              {child}
            </View>
          ),
      )}
    </View>
  );
}
