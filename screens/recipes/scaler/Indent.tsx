import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** Deeper levels would leave no room for a name and its amount. */
const MAX_DEPTH = 4;

interface IndentProps extends PropsWithChildren {
  depth: number;
}

/** Draws one vertical rule per nesting level to the left of its children. */
export default function Indent({ depth, children }: IndentProps): ReactNode {
  if (depth === 0) {
    return children;
  }
  return (
    <View className="border-l-2 border-divider pl-3">
      <Indent depth={Math.min(depth, MAX_DEPTH) - 1}>{children}</Indent>
    </View>
  );
}
