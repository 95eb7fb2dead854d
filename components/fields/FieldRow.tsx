import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 88;

interface FieldRowProps extends PropsWithChildren {
  /** One for each field. By default, the fields have equal widths. */
  minWidths?: number[];
}

/** Puts its fields side by side, and stacks them when large text needs more room. */
export default function FieldRow({
  minWidths,
  children,
}: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (child, index) =>
          child && (
            <View
              className="grow"
              style={{
                flexBasis: (minWidths?.[index] ?? MIN_FIELD_WIDTH) * fontScale,
              }}
            >
              {child}
            </View>
          ),
      )}
    </View>
  );
}
