import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, View } from 'react-native';
import { ScrollContext, type ScrollControls } from '../contexts/ScrollContext';
import { GUTTER } from '../theme/layout';
import ScrollViewport from './ScrollViewport';

/** After a rejection, messages appear, sections expand and windowed rows mount for about this long. */
const RELAYOUT_DURATION_MS = 1500;

interface ScrollContentProps extends PropsWithChildren {
  /** Each increment scrolls the first field with an error into view. */
  rejectionCount?: number;
}

function measureTop(view: View, container: View | null): Promise<number> {
  return new Promise(resolve => {
    if (container) {
      view.measureLayout(container, (_left, top) => resolve(top));
    }
  });
}

export default function ScrollContent({
  rejectionCount = 0,
  children,
}: ScrollContentProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [controls] = useState<ScrollControls>(() => ({
    invalidFields: new Set(),
    viewportListeners: new Set(),
    measureOffset: async view =>
      (await measureTop(view, contentRef.current)) - scrollOffset.current,
  }));
  const scrollBy = useCallback(
    (distance: number) =>
      scrollRef.current?.scrollTo({
        y: scrollOffset.current + distance,
        animated: false,
      }),
    [],
  );

  const isFollowingError = useRef(false);

  const scrollToFirstError = useCallback(async () => {
    const tops = await Promise.all(
      [...controls.invalidFields].map(field =>
        measureTop(field, contentRef.current),
      ),
    );
    if (tops.length > 0) {
      scrollRef.current?.scrollTo({
        y: Math.max(Math.min(...tops) - GUTTER, 0),
        animated: false,
      });
    }
  }, [controls]);

  useEffect(() => {
    if (rejectionCount === 0) {
      return;
    }
    isFollowingError.current = true;
    scrollToFirstError();
    const timer = setTimeout(() => {
      isFollowingError.current = false;
    }, RELAYOUT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [rejectionCount, scrollToFirstError]);

  function notifyViewportListeners(): void {
    controls.viewportListeners.forEach(listener => listener());
  }

  return (
    <ScrollViewport scrollBy={scrollBy}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onContentSizeChange={() => {
          notifyViewportListeners();
          if (isFollowingError.current) {
            scrollToFirstError();
          }
        }}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
          notifyViewportListeners();
        }}
        className="flex-1"
      >
        <View
          ref={contentRef}
          collapsable={false}
          className="gap-6 px-5 pb-20 pt-2"
        >
          <ScrollContext value={controls}>{children}</ScrollContext>
        </View>
      </ScrollView>
    </ScrollViewport>
  );
}
