import { createContext, useContext, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { Scale } from '../../../domain/recipes/scale';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import { useViewportFirstState } from '../../../hooks/useViewportFirstState';
import { selectScale, type ScaleState } from './scaleStore';

export const ScaleContext = createContext<StoreApi<ScaleState> | null>(null);
ScaleContext.displayName = 'ScaleContext';

export const IsScaleValidContext = createContext(false);

/** Re-renders the caller only when the selected value changes. */
export function useScaleState<T>(selector: (state: ScaleState) => T): T {
  return useStore(useRequiredContext(ScaleContext), selector);
}

/** For the amounts in `viewRef`: those out of sight are updated after those in sight. */
export function useDisplayedScale<T>(
  selector: (state: ScaleState) => T,
  viewRef: RefObject<HostInstance | null>,
): T {
  return useViewportFirstState(
    useRequiredContext(ScaleContext),
    selector,
    viewRef,
  );
}

/** Returns the props of a button that needs a valid scale. It reads the scale when pressed, not on each keystroke. */
export function useScaleButton(onPress: (scale: Scale) => void): {
  disabled: boolean;
  onPress: () => void;
} {
  const store = useRequiredContext(ScaleContext);
  return {
    disabled: !useContext(IsScaleValidContext),
    onPress() {
      const scale = selectScale(store.getState());
      if (scale) {
        onPress(scale);
      }
    },
  };
}
