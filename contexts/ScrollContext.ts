import { createContext } from 'react';
import type { View } from 'react-native';

export interface ScrollControls {
  /** The fields inside the scroll view that currently show an error. */
  invalidFields: Set<View>;
  /** Called after each scroll and each change of the content's size. */
  viewportListeners: Set<() => void>;
  /** Resolves to the distance from the top of the viewport down to the top of `view`. */
  measureOffset: (view: View) => Promise<number>;
}

export const ScrollContext = createContext<ScrollControls | null>(null);
