import {
  startTransition,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollContext } from '../contexts/ScrollContext';

/** A list up to this length is mounted whole, right after its first screenful. */
const MAX_UNWINDOWED_ROW_COUNT = 15;

interface WindowedRowsProps<T> {
  items: readonly T[];
  estimatedRowHeight: number;
  renderRow: (item: T, index: number) => ReactElement;
  /** Keeps a row mounted outside the viewport, for example to scroll to its error. */
  isPinned?: (index: number) => boolean;
}

/**
 * Mounts only the rows near the viewport of the enclosing `ScrollContent`, and
 * spacers for the others. Unlike `VirtualList`, it does not recycle rows, and a
 * row that was added or touched stays mounted, so fields keep their focus and state.
 */
export default function WindowedRows<T extends { id: string }>({
  items,
  estimatedRowHeight,
  renderRow,
  isPinned,
}: WindowedRowsProps<T>): ReactElement {
  const scroll = useContext(ScrollContext);
  const { height: windowHeight } = useWindowDimensions();
  const containerRef = useRef<View>(null);
  const [rowHeights] = useState(() => new Map<string, number>());
  const [initialIds] = useState(() => new Set(items.map(({ id }) => id)));
  const [touchedIds] = useState(() => new Set<string>());
  const [startIndex, setStartIndex] = useState(0);
  const [endIndex, setEndIndex] = useState(
    Math.floor(windowHeight / estimatedRowHeight),
  );

  useEffect(() => {
    if (!scroll || items.length <= MAX_UNWINDOWED_ROW_COUNT) {
      startTransition(() => {
        setStartIndex(0);
        setEndIndex(Infinity);
      });
      return;
    }

    function findIndexAt(y: number): number {
      let bottom = 0;
      const index = items.findIndex(({ id }) => {
        bottom += rowHeights.get(id) ?? estimatedRowHeight;
        return bottom > y;
      });
      return index < 0 ? Infinity : index;
    }

    const updateWindow = async (): Promise<void> => {
      if (containerRef.current) {
        const viewportTop = -(await scroll.measureOffset(containerRef.current));
        setStartIndex(findIndexAt(viewportTop - windowHeight / 2));
        setEndIndex(findIndexAt(viewportTop + windowHeight * 1.5));
      }
    };
    updateWindow();
    scroll.viewportListeners.add(updateWindow);
    return () => {
      scroll.viewportListeners.delete(updateWindow);
    };
  }, [scroll, items, rowHeights, estimatedRowHeight, windowHeight]);

  function renderSlot(item: T, index: number): ReactElement {
    const { id } = item;
    const isMounted =
      (index >= startIndex && index < endIndex) ||
      touchedIds.has(id) ||
      !initialIds.has(id) ||
      isPinned?.(index);
    if (!isMounted) {
      return (
        <View
          key={`spacer:${id}`}
          style={{ height: rowHeights.get(id) ?? estimatedRowHeight }}
        />
      );
    }
    return (
      <View
        key={id}

        onLayout={({ nativeEvent: { layout } }) =>
          rowHeights.set(id, layout.height)
        }
        onStartShouldSetResponderCapture={() => {
          touchedIds.add(id);
          return false;
        }}
      >
        {renderRow(item, index)}
      </View>
    );
  }

  return (
    <View ref={containerRef} collapsable={false}>
      {items.map(renderSlot)}
    </View>
  );
}
