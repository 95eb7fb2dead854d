import { createContext } from 'react';
import type { HostInstance, View } from 'react-native';

export interface Viewport {
  top: number;
  bottom: number;
}

export interface ScrollControls {
  /** The fields inside the scroll view that currently show an error. */
  invalidFields: Set<View>;
  /** Called after each scroll and each change of the viewport's or the content's size. */
  viewportListeners: Set<() => void>;
  /** Returns the edges of the viewport, as distances below the top of `view`. */
  measureViewport: (view: HostInstance) => Viewport;
  isInViewport: (view: HostInstance) => boolean;
}

export const ScrollContext = createContext<ScrollControls | null>(null);
