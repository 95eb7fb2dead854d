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
import { updateRowWindow } from './rowWindow';

/** A list up to this length is mounted whole, right after its first screenful. */
const MAX_UNWINDOWED_ROW_COUNT = 15;
const ALL_ROWS = { start: 0, end: Infinity };

interface WindowedRowsProps<T> {
  items: readonly T[];
  estimatedRowHeight: number;
  renderRow: (item: T, index: number) => ReactElement;
  /** Keeps added and touched rows mounted, so that their fields keep their focus and state. */
  isEditable?: boolean;
  /** Keeps a row mounted outside the viewport, for example to scroll to its error. */
  isPinned?: (index: number) => boolean;
}

/**
 * Mounts only the rows near the viewport of the enclosing `ScrollContent`, and
 * leaves space for the others. Unlike `VirtualList`, it does not recycle rows.
 */
export default function WindowedRows<T extends { id: string }>({
  items,
  estimatedRowHeight,
  renderRow,
  isEditable = false,
  isPinned,
}: WindowedRowsProps<T>): ReactElement {
  const scroll = useContext(ScrollContext);
  const { height: windowHeight } = useWindowDimensions();
  const containerRef = useRef<View>(null);
  const [rowHeights] = useState(() => new Map<string, number>());
  const [initialIds] = useState(() => new Set(items.map(({ id }) => id)));
  const [touchedIds] = useState(() => new Set<string>());
  const [rowWindow, setRowWindow] = useState({
    start: 0,
    end: Math.floor(windowHeight / estimatedRowHeight),
  });

  useEffect(() => {
    if (!scroll || items.length <= MAX_UNWINDOWED_ROW_COUNT) {
      startTransition(() => setRowWindow(ALL_ROWS));
      return;
    }
    const followViewport = (): void => {
      if (containerRef.current) {
        const viewport = scroll.measureViewport(containerRef.current);
        const heights = items.map(
          ({ id }) => rowHeights.get(id) ?? estimatedRowHeight,
        );
        setRowWindow(current => updateRowWindow(current, heights, viewport));
      }
    };
    followViewport();
    scroll.viewportListeners.add(followViewport);
    return () => {
      scroll.viewportListeners.delete(followViewport);
    };
  }, [scroll, items, rowHeights, estimatedRowHeight]);

  function isMounted(id: string, index: number): boolean {
    return (
      (index >= rowWindow.start && index < rowWindow.end) ||
      (isEditable && (touchedIds.has(id) || !initialIds.has(id))) ||
      Boolean(isPinned?.(index))
    );
  }

  const rows: ReactElement[] = [];
  let skippedHeight = 0;
  for (const [index, item] of items.entries()) {
    const { id } = item;
    if (!isMounted(id, index)) {
      skippedHeight += rowHeights.get(id) ?? estimatedRowHeight;
      continue;
    }
    rows.push(
      <View
        key={id}
        style={{ marginTop: skippedHeight }}
        onLayout={({ nativeEvent: { layout } }) =>
          rowHeights.set(id, layout.height)
        }
        onStartShouldSetResponderCapture={() => {
          touchedIds.add(id);
          return false;
        }}
      >
        {renderRow(item, index)}
      </View>,
    );
    skippedHeight = 0;
  }

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={{ paddingBottom: skippedHeight }}
    >
      {rows}
    </View>
  );
}
