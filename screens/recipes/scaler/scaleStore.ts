import { createContext, useContext, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import {
  findReplacementLine,
  type Formula,
} from '../../../domain/recipes/graph';
import {
  createScaleForm,
  parseScaleForm,
  toScaleForm,
  type Scale,
  type ScaleForm,
  type ScaleMode,
} from '../../../domain/recipes/scale';
import type { Result } from '../../../domain/result';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import { useViewportFirstState } from '../../../hooks/useViewportFirstState';

interface ScaleValues {
  formula: Formula;
  form: ScaleForm;
  scale: Result<Scale>;
}

interface ScaleState extends ScaleValues {
  setFormula: (formula: Formula) => void;
  updateForm: (update: Partial<ScaleForm>) => void;
  changeMode: (mode: ScaleMode, lineId?: string) => void;
}

function toScaleValues(formula: Formula, form: ScaleForm): ScaleValues {
  return { formula, form, scale: parseScaleForm(form, formula) };
}

/** Returns undefined while the input is invalid. */
export function selectScale({ scale }: ScaleState): Scale | undefined {
  return scale.ok ? scale.value : undefined;
}

export function selectFactor(state: ScaleState): number | undefined {
  return selectScale(state)?.factor;
}

export function createScaleStore(
  initialFormula: Formula,
  initialScale: Scale | undefined,
): StoreApi<ScaleState> {
  /** The last valid scale that the user entered. A new mode starts from it, even after an invalid one. */
  let enteredScale = initialScale;

  return createStore((set, get) => {
    function enterForm(formula: Formula, form: ScaleForm): void {
      set(toScaleValues(formula, form));
      enteredScale = selectScale(get()) ?? enteredScale;
    }

    return {
      ...toScaleValues(
        initialFormula,
        createScaleForm(initialFormula, initialScale),
      ),
      setFormula(newFormula) {
        const { formula, form } = get();
        if (newFormula !== formula) {
          const line = findReplacementLine(formula, newFormula, form.lineId);
          enterForm(newFormula, { ...form, lineId: line?.id ?? form.lineId });
        }
      },
      updateForm(update) {
        const { formula, form } = get();
        enterForm(formula, { ...form, ...update });
      },
      changeMode(mode, lineId) {
        const { formula } = get();
        set(
          toScaleValues(
            formula,
            toScaleForm(formula, mode, enteredScale, lineId),
          ),
        );
      },
    };
  });
}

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
