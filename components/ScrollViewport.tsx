import {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import {
  KeepVisibleContext,
  type KeepViewVisible,
} from '../contexts/KeepVisibleContext';

/** Leaves room under the active field for a line of text, such as its error. */
const BOTTOM_MARGIN = 44;

interface ScrollViewportProps extends PropsWithChildren {
  /** Scrolls the child down by `distance`. Must be a stable reference. */
  scrollBy: (distance: number) => void;
}

/** Wraps a scrolling child and keeps its active field in view. */
export default function ScrollViewport({
  scrollBy,
  children,
}: ScrollViewportProps): ReactElement {
  const viewportRef = useRef<View>(null);
  const [activeViews] = useState(() => new Set<View>());

  const revealView = useCallback(
    (view: View) => {
      viewportRef.current?.measureInWindow(
        (_x, viewportTop, _width, viewportHeight) => {
          view.measureInWindow((_viewX, top, _viewWidth, height) => {
            const offset = top - viewportTop;
            const distance = Math.min(
              offset,
              offset + height + BOTTOM_MARGIN - viewportHeight,
            );
            if (distance > 0) {
              scrollBy(distance);
            }
          });
        },
      );
    },
    [scrollBy],
  );

  const keepViewVisible = useCallback<KeepViewVisible>(
    view => {
      activeViews.add(view);
      revealView(view);
      return () => {
        activeViews.delete(view);
      };
    },
    [activeViews, revealView],
  );

  return (
    <View
      ref={viewportRef}
      className="flex-1"
      onLayout={() => activeViews.forEach(revealView)}
    >
      <KeepVisibleContext value={keepViewVisible}>
        {children}
      </KeepVisibleContext>
    </View>
  );
}
