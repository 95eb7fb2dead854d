import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_DELAY_MS = 450;
export const DOUBLE_TAP_RADIUS = 20;

/** Shared by all controls, because a second tap lands on whatever the first one revealed. */
let previousTap = { time: -Infinity, x: 0, y: 0 };

/** Records a press, and returns true if it repeats the previous one at the same point. */
export function isDoubleTap(event?: GestureResponderEvent): boolean {
  // A press from a keyboard or a screen reader has no position.
  if (!event?.nativeEvent.pageX) {
    return false;
  }
  const tap = {
    time: event.timeStamp,
    x: event.nativeEvent.pageX,
    y: event.nativeEvent.pageY,
  };
  const distance = Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y);
  if (
    tap.time - previousTap.time < DOUBLE_TAP_DELAY_MS &&
    distance < DOUBLE_TAP_RADIUS
  ) {
    return true;
  }
  previousTap = tap;
  return false;
}
