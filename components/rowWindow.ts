import type { Viewport } from '../contexts/ScrollContext';

/** How far beyond the viewport rows are mounted, in points. FlashList uses the same distance. */
const OVERSCAN = 250;
/** The window stays as it is while the overscan is within this many points of `OVERSCAN`. */
const OVERSCAN_TOLERANCE = 60;

/** The indexes of the mounted rows; `end` is exclusive. */
export interface RowWindow {
  start: number;
  end: number;
}

function findRowsWithin(
  rowHeights: readonly number[],
  { top, bottom }: Viewport,
  margin: number,
): RowWindow {
  const window = { start: 0, end: 0 };
  let rowTop = 0;
  for (const height of rowHeights) {
    if (rowTop + height <= top - margin) {
      window.start++;
    }
    if (rowTop < bottom + margin) {
      window.end++;
    }
    rowTop += height;
  }
  return window;
}

function containsWindow(outer: RowWindow, inner: RowWindow): boolean {
  return outer.start <= inner.start && outer.end >= inner.end;
}

/**
 * Returns the rows to mount for `viewport`. After a small shift, such as an
 * error message appearing above the list, it returns `current` itself.
 */
export function updateRowWindow(
  current: RowWindow,
  rowHeights: readonly number[],
  viewport: Viewport,
): RowWindow {
  const findRows = (margin: number): RowWindow =>
    findRowsWithin(rowHeights, viewport, margin);
  const isCloseEnough =
    containsWindow(current, findRows(OVERSCAN - OVERSCAN_TOLERANCE)) &&
    containsWindow(findRows(OVERSCAN + OVERSCAN_TOLERANCE), current);
  return isCloseEnough ? current : findRows(OVERSCAN);
}
