import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, View } from 'react-native';
import { ScrollContext, type ScrollControls } from '../contexts/ScrollContext';
import { GUTTER } from '../theme/layout';

/** Lets error messages and the sections that they expand be laid out before measuring. */
const LAYOUT_DELAY_MS = 50;

interface ScrollContentProps extends PropsWithChildren {
  /** Each increment scrolls the first field with an error into view. */
  rejectionCount?: number;
}

function measureBounds(
  view: View,
  container: View | null,
): Promise<{ top: number; bottom: number }> {
  return new Promise(resolve => {
    if (container) {
      view.measureLayout(container, (_left, top, _width, height) =>
        resolve({ top, bottom: top + height }),
      );
    }
  });
}

export default function ScrollContent({
  rejectionCount = 0,
  children,
}: ScrollContentProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const [activeViews] = useState(() => new Set<View>());

  async function revealView(view: View): Promise<void> {
    const { top, bottom } = await measureBounds(view, contentRef.current);
    const { offset, height } = viewport.current;
    const y = Math.min(top, bottom + GUTTER - height);
    if (height > 0 && y > offset) {
      scrollRef.current?.scrollTo({ y });
    }
  }

  const [controls] = useState<ScrollControls>(() => ({
    invalidFields: new Set(),
    viewportListeners: new Set(),
    measureOffset: async view =>
      (await measureBounds(view, contentRef.current)).top -
      viewport.current.offset,
    keepViewVisible(view) {
      activeViews.add(view);
      revealView(view);
      return () => {
        activeViews.delete(view);
      };
    },
  }));

  useEffect(() => {
    if (rejectionCount === 0) {
      return;
    }
    const timer = setTimeout(async () => {
      const bounds = await Promise.all(
        [...controls.invalidFields].map(field =>
          measureBounds(field, contentRef.current),
        ),
      );
      if (bounds.length > 0) {
        scrollRef.current?.scrollTo({
          y: Math.max(Math.min(...bounds.map(({ top }) => top)) - GUTTER, 0),
        });
      }
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [rejectionCount, controls]);

  function notifyViewportListeners(): void {
    controls.viewportListeners.forEach(listener => listener());
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onContentSizeChange={notifyViewportListeners}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        notifyViewportListeners();
      }}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        activeViews.forEach(revealView);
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
  );
}
