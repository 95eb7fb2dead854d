import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../theme/layout';
import ScrollViewport from './ScrollViewport';

const styles = StyleSheet.create({
  // The bottom padding clears a floating action button.
  content: { paddingHorizontal: GUTTER, paddingBottom: 104 },
});
const NO_POSITION_ANCHORING = { disabled: true };

interface VirtualListProps<T> extends FlashListProps<T> {
  /** The list scrolls to the top when this changes, for example with the search text. */
  resetKey?: string;
}

export default function VirtualList<T>({
  resetKey,
  ...listProps
}: VirtualListProps<T>): ReactElement {
  const listRef = useRef<FlashListRef<T>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  const scrollBy = useCallback((distance: number) => {
    const list = listRef.current;
    list?.scrollToOffset({
      offset: list.getAbsoluteLastScrollOffset() + distance,
      animated: false,
    });
  }, []);

  return (
    <ScrollViewport scrollBy={scrollBy}>
      <FlashList
        ref={listRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_POSITION_ANCHORING}
        {...listProps}
      />
    </ScrollViewport>
  );
}
