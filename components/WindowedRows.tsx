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
import { sumBy } from '../domain/collections';
import { ROW_HEIGHT } from '../theme/layout';
import { findRowsWithin, updateRowWindow } from './rowWindow';
import Separator from './Separator';

/** A list up to this length is mounted whole, right after its first screenful. */
const MAX_UNWINDOWED_ROW_COUNT = 15;
const ALL_ROWS = { start: 0, end: Infinity };
/** How far beyond the viewport rows are mounted, in points. */
const OVERSCAN = { readOnly: 300, editable: 600 };

function listRowHeights<T extends { id: string }>(
  items: readonly T[],
  measuredHeights: Map<string, number>,
  estimateRowHeight?: (item: T) => number,
): number[] {
  const meanHeight =
    measuredHeights.size === 0
      ? ROW_HEIGHT
      : sumBy([...measuredHeights.values()], height => height) /
        measuredHeights.size;
  return items.map(
    item =>
      measuredHeights.get(item.id) ?? estimateRowHeight?.(item) ?? meanHeight,
  );
}

interface WindowedRowsProps<T> {
  items: readonly T[];
  /** Defaults to the mean of the measured rows. Must be a stable reference. */
  estimateRowHeight?: (item: T) => number;
  renderRow: (item: T, index: number) => ReactElement;
  hasSeparators?: boolean;
  /** Set for rows of fields, which are slow to mount and must keep their focus and state once touched. */
  isEditable?: boolean;
  /** Keeps a row mounted outside the viewport, for example to scroll to its error. */
  isPinned?: (item: T, index: number) => boolean;
}

/**
 * Mounts only the rows near the viewport of the enclosing `ScrollContent`, and
 * leaves space for the others. Unlike `VirtualList`, it does not recycle rows.
 */
export default function WindowedRows<T extends { id: string }>({
  items,
  estimateRowHeight,
  renderRow,
  hasSeparators = false,
  isEditable = false,
  isPinned,
}: WindowedRowsProps<T>): ReactElement {
  const scroll = useContext(ScrollContext);
  const { height: windowHeight } = useWindowDimensions();
  const containerRef = useRef<View>(null);
  const [rowHeights] = useState(() => new Map<string, number>());
  const [touchedIds] = useState(() => new Set<string>());
  const [rowWindow, setRowWindow] = useState(() =>
    findRowsWithin(listRowHeights(items, rowHeights, estimateRowHeight), {
      top: 0,
      bottom: windowHeight,
    }),
  );

  const overscan = isEditable ? OVERSCAN.editable : OVERSCAN.readOnly;

  useEffect(() => {
    if (!scroll || items.length <= MAX_UNWINDOWED_ROW_COUNT) {
      startTransition(() => setRowWindow(ALL_ROWS));
      return;
    }
    const followViewport = (): void => {
      if (containerRef.current) {
        const viewport = scroll.measureViewport(containerRef.current);
        const heights = listRowHeights(items, rowHeights, estimateRowHeight);
        setRowWindow(current =>
          updateRowWindow(current, heights, viewport, overscan),
        );
      }
    };
    followViewport();
    scroll.viewportListeners.add(followViewport);
    return () => {
      scroll.viewportListeners.delete(followViewport);
    };
  }, [scroll, items, rowHeights, estimateRowHeight, overscan]);

  function isMounted(item: T, index: number): boolean {
    if (
      (index >= rowWindow.start && index < rowWindow.end) ||
      isPinned?.(item, index)
    ) {
      return true;
    }
    // A row that a fling skipped is measured now. Otherwise it would shift the list when scrolled back to.
    return isEditable
      ? touchedIds.has(item.id)
      : index < rowWindow.start && !rowHeights.has(item.id);
  }

  const heights = listRowHeights(items, rowHeights, estimateRowHeight);
  const rows: ReactElement[] = [];
  let skippedHeight = 0;
  for (const [index, item] of items.entries()) {
    const { id } = item;
    if (!isMounted(item, index)) {
      skippedHeight += heights[index] ?? 0;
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
        {hasSeparators && index > 0 && <Separator />}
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
