import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Dimensions, ScrollView, View, type HostInstance } from 'react-native';
import {
  ScrollContext,
  type ScrollControls,
  type Viewport,
} from '../contexts/ScrollContext';
import ScrollViewport from './ScrollViewport';

/** After a rejection, messages appear, sections expand and windowed rows mount for about this long. */
const RELAYOUT_DURATION_MS = 1500;
/** A view this close to the viewport counts as inside it: the same update may move it there. */
const VIEWPORT_MARGIN = 48;

interface ScrollContentProps extends PropsWithChildren {
  /** Each increment scrolls the first field with an error into view. */
  rejectionCount?: number;
}

function measureTop(view: HostInstance, container: View | null): number {
  const containerTop = container?.getBoundingClientRect().top ?? 0;
  return view.getBoundingClientRect().top - containerTop;
}

export default function ScrollContent({
  rejectionCount = 0,
  children,
}: ScrollContentProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(Dimensions.get('window').height);
  const [controls] = useState((): ScrollControls => {
    function measureViewport(view: HostInstance): Viewport {
      const top = scrollOffset.current - measureTop(view, contentRef.current);
      return { top, bottom: top + viewportHeight.current };
    }

    function isInViewport(view: HostInstance): boolean {
      const { top, bottom } = measureViewport(view);
      const isBelow = bottom < -VIEWPORT_MARGIN;
      // The height is measured only for a view that starts above the viewport.
      const isAbove =
        top > 0 && top > view.getBoundingClientRect().height + VIEWPORT_MARGIN;
      return !isBelow && !isAbove;
    }

    return {
      invalidFields: new Set(),
      viewportListeners: new Set(),
      measureViewport,
      isInViewport,
    };
  });
  const scrollBy = useCallback(
    (distance: number) =>
      scrollRef.current?.scrollTo({
        y: scrollOffset.current + distance,
        animated: false,
      }),
    [],
  );

  const isFollowingError = useRef(false);

  const scrollToFirstError = useCallback(() => {
    const tops = [...controls.invalidFields].map(field =>
      measureTop(field, contentRef.current),
    );
    if (tops.length > 0) {
      scrollRef.current?.scrollTo({
        // The space above the field shows what it belongs to, such as a line's ingredient.
        y: Math.max(Math.min(...tops) - viewportHeight.current / 4, 0),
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
        testID="scroll-content"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={event => {
          viewportHeight.current = event.nativeEvent.layout.height;
          notifyViewportListeners();
        }}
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
