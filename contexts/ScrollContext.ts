import { createContext } from 'react';
import type { View } from 'react-native';

export interface ScrollControls {
  /** The fields inside the scroll view that currently show an error. */
  invalidFields: Set<View>;
  /** Scrolls down just enough to show the bottom of `view`. */
  revealView: (view: View) => void;
}

export const ScrollContext = createContext<ScrollControls | null>(null);
