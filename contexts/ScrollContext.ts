import { createContext } from 'react';
import type { View } from 'react-native';

export interface ScrollControls {
  /** The fields inside the scroll view that currently show an error. */
  invalidFields: Set<View>;
  /** Called after each scroll and each change of the content's size. */
  viewportListeners: Set<() => void>;
  /** Resolves to the distance from the top of the viewport down to the top of `view`. */
  measureOffset: (view: View) => Promise<number>;
  /** Scrolls down to show `view`, and again when the keyboard opens, until the returned function is called. */
  keepViewVisible: (view: View) => () => void;
}

export const ScrollContext = createContext<ScrollControls | null>(null);
