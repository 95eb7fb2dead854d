import {
  startTransition,
  useContext,
  useLayoutEffect,
  useState,
  type RefObject,
} from 'react';
import type { HostInstance } from 'react-native';
import type { StoreApi } from 'zustand';
import { ScrollContext } from '../contexts/ScrollContext';

/**
 * Like Zustand's `useStore`, but while the view in `viewRef` is scrolled out of
 * sight, it re-renders in a transition, which never delays what is in sight.
 * `selector` must be a stable reference.
 */
export function useViewportFirstState<State, T>(
  store: StoreApi<State>,
  selector: (state: State) => T,
  viewRef: RefObject<HostInstance | null>,
): T {
  const scroll = useContext(ScrollContext);
  const [value, setValue] = useState(() => selector(store.getState()));

  useLayoutEffect(() => {
    const readValue = (): void => setValue(selector(store.getState()));
    // The store may have changed since the render.
    readValue();
    return store.subscribe(() => {
      const view = viewRef.current;
      if (scroll && view && !scroll.isInViewport(view)) {
        startTransition(readValue);
      } else {
        readValue();
      }
    });
  }, [store, selector, scroll, viewRef]);

  return value;
}
