import type { Viewport } from '../contexts/ScrollContext';

/** The window stays as it is while its edges are within this many points of the requested overscan. */
const OVERSCAN_TOLERANCE = 60;

/** The indexes of the mounted rows; `end` is exclusive. */
export interface RowWindow {
  start: number;
  end: number;
}

export function findRowsWithin(
  rowHeights: readonly number[],
  { top, bottom }: Viewport,
  margin = 0,
): RowWindow {
  const rows = { start: 0, end: 0 };
  let rowTop = 0;
  for (const height of rowHeights) {
    if (rowTop + height <= top - margin) {
      rows.start++;
    }
    if (rowTop < bottom + margin) {
      rows.end++;
    }
    rowTop += height;
  }
  return rows;
}

function containsWindow(outer: RowWindow, inner: RowWindow): boolean {
  return outer.start <= inner.start && outer.end >= inner.end;
}

/**
 * Returns the rows within `overscan` points of `viewport`. After a small shift,
 * such as an error message appearing above the list, it returns `current` itself.
 */
export function updateRowWindow(
  current: RowWindow,
  rowHeights: readonly number[],
  viewport: Viewport,
  overscan: number,
): RowWindow {
  const findRows = (margin: number): RowWindow =>
    findRowsWithin(rowHeights, viewport, margin);
  const isCloseEnough =
    containsWindow(current, findRows(overscan - OVERSCAN_TOLERANCE)) &&
    containsWindow(findRows(overscan + OVERSCAN_TOLERANCE), current);
  return isCloseEnough ? current : findRows(overscan);
}
