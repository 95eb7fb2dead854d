import {
  createContext,
  useContext,
  useDeferredValue,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { Formula } from '../../../domain/recipes/graph';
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

interface ScaleState {
  form: ScaleForm;
  scale: Result<Scale>;
  updateForm: (update: Partial<ScaleForm>) => void;
  changeMode: (mode: ScaleMode, lineId?: string) => void;
}

const ScaleContext = createContext<ScaleState | null>(null);
ScaleContext.displayName = 'ScaleContext';

export function useScale(): ScaleState {
  return useRequiredContext(ScaleContext);
}

const DisplayedScaleContext = createContext<Scale | null>(null);

/** The scale for amounts on screen, or null while the input is invalid. It follows each keystroke in a deferred render. */
export function useDisplayedScale(): Scale | null {
  return useContext(DisplayedScaleContext);
}

interface ScaleProviderProps extends PropsWithChildren {
  formula: Formula;
  initialScale: Scale | undefined;
}

/** A context, so that a keystroke re-renders the scaled amounts and not the rows around them. */
export default function ScaleProvider({
  formula,
  initialScale,
  children,
}: ScaleProviderProps): ReactElement {
  const [form, setForm] = useState(() =>
    createScaleForm(formula, initialScale),
  );
  const state = useMemo((): ScaleState => {
    const scale = parseScaleForm(form, formula);
    return {
      form,
      scale,
      updateForm: update => setForm({ ...form, ...update }),
      changeMode: (mode, lineId) =>
        setForm(
          toScaleForm(
            formula,
            mode,
            scale.ok ? scale.value : undefined,
            lineId,
          ),
        ),
    };
  }, [form, formula]);
  const displayedScale = useDeferredValue(
    state.scale.ok ? state.scale.value : null,
  );
  return (
    <ScaleContext value={state}>
      <DisplayedScaleContext value={displayedScale}>
        {children}
      </DisplayedScaleContext>
    </ScaleContext>
  );
}
