import {
  createContext,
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
  const scale = parseScaleForm(form, formula);
  const state: ScaleState = {
    form,
    scale,
    updateForm: update => setForm({ ...form, ...update }),
    changeMode: (mode, lineId) =>
      setForm(
        toScaleForm(formula, mode, scale.ok ? scale.value : undefined, lineId),
      ),
  };
  return <ScaleContext value={state}>{children}</ScaleContext>;
}
