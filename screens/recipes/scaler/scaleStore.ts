import { createStore, type StoreApi } from 'zustand';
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

interface ScaleValues {
  formula: Formula;
  form: ScaleForm;
  scale: Result<Scale>;
}

export interface ScaleState extends ScaleValues {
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
