import {
  useDeferredValue,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import type { Formula } from '../../../domain/recipes/graph';
import type { Scale } from '../../../domain/recipes/scale';
import { IsScaleValidContext, ScaleContext } from './scaleContext';
import { createScaleStore } from './scaleStore';

interface ScaleProviderProps extends PropsWithChildren {
  formula: Formula;
  initialScale: Scale | undefined;
}

export default function ScaleProvider({
  formula,
  initialScale,
  children,
}: ScaleProviderProps): ReactElement {
  const [store] = useState(() => createScaleStore(formula, initialScale));
  // A layout effect, so that an edited recipe is never painted at its old factor.
  useLayoutEffect(() => store.getState().setFormula(formula), [store, formula]);
  // Deferred, so that dimming the buttons does not delay the amounts.
  const isValid = useDeferredValue(useStore(store, ({ scale }) => scale.ok));
  return (
    <ScaleContext value={store}>
      <IsScaleValidContext value={isValid}>{children}</IsScaleValidContext>
    </ScaleContext>
  );
}
