import { formatInputNumber, removeFloatNoise } from '../numbers/formatNumber';
import {
  parseOptional,
  parsePercent,
  parsePositive,
  type NumberFieldOptions,
} from '../numbers/numberFields';
import {
  combineFields,
  fail,
  failField,
  succeed,
  type Result,
} from '../result';
import { convertQty, isMassUnit, type Amount, type Unit } from '../units';
import { sumGrams, type Formula } from './graph';
import type { Recipe } from './records';

export const MAX_MULTIPLIER = 1000;

export type ScaleMode =
  'multiplier' | 'servings' | 'totalWeight' | 'pieces' | 'line';

export interface Scale {
  factor: number;
  /** Servings made: yield × factor, or the number of pieces when scaling by pieces. */
  quantity: number;
  /** The share of the batch that does not end up in the pieces. */
  lossPct?: number;
}

export interface ScaleForm {
  mode: ScaleMode;
  /** The multiplier, target servings, total weight, piece weight or line amount. */
  amount: string;
  /** The unrounded value from which `amount` was initialized. */
  storedAmount: number | null;
  unit: Unit;
  pieces: string;
  /** The unrounded value from which `pieces` was initialized. */
  storedPieces: number;
  lossPct: string;
  lineId: string | null;
}

export function getRetainedFraction(lossPct = 0): number {
  return 1 - lossPct / 100;
}

/** Returns how many of the recipe's servings go into one piece: 1 unless scaling by pieces. */
export function getServingsPerPiece(
  recipe: Recipe,
  { factor, quantity }: Scale,
): number {
  return scaleByFactor(recipe, factor).quantity / removeFloatNoise(quantity);
}

export function parseMultiplier(
  text: string,
  options?: NumberFieldOptions,
): Result<number> {
  const result = parsePositive(text, options);
  return result.ok && result.value > MAX_MULTIPLIER
    ? fail(`Must be ${MAX_MULTIPLIER} or less`)
    : result;
}

/** Returns the value of the mode's `amount` at factor 1. Its unit is unused for plain numbers. */
function getBaseAmount(
  { recipe, lines }: Formula,
  mode: ScaleMode,
  lineId: string | null,
): Result<Amount> {
  if (mode === 'multiplier' || mode === 'servings') {
    return succeed({
      qty: mode === 'multiplier' ? 1 : recipe.yieldServings,
      unit: 'unit',
    });
  }
  if (lines.length === 0) {
    return fail('This recipe has no lines to scale yet.');
  }
  if (mode === 'line') {
    const line = lines.find(({ id }) => id === lineId);
    return line ? succeed(line) : failField('lineId', 'Choose a line');
  }
  return lines.every(line => isMassUnit(line.unit))
    ? succeed({ qty: sumGrams(lines), unit: 'g' })
    : fail(
        'Some lines are in ml or units, so the weight is partial. Give every line in g or kg to scale by weight.',
      );
}

/** Returns the form that expresses `scale` in `mode`, so that changing mode keeps the factor. */
export function toScaleForm(
  formula: Formula,
  mode: ScaleMode,
  scale = scaleByFactor(formula.recipe, 1),
  lineId = formula.lines[0]?.id ?? null,
): ScaleForm {
  const base = getBaseAmount(formula, mode, lineId);
  const pieceCount = mode === 'pieces' ? scale.quantity : 1;
  const lossPct = mode === 'pieces' ? scale.lossPct : undefined;
  const storedAmount = base.ok
    ? (base.value.qty * scale.factor * getRetainedFraction(lossPct)) /
      pieceCount
    : null;
  return {
    mode,
    amount: formatInputNumber(storedAmount),
    storedAmount,
    unit: base.ok ? base.value.unit : 'g',
    pieces: formatInputNumber(pieceCount),
    storedPieces: pieceCount,
    lossPct: formatInputNumber(lossPct ?? null),
    lineId,
  };
}

/** Starts in the mode that can express `scale`: only pieces can differ from yield × factor. */
export function createScaleForm(formula: Formula, scale?: Scale): ScaleForm {
  const isByPieces = scale && getServingsPerPiece(formula.recipe, scale) !== 1;
  return toScaleForm(formula, isByPieces ? 'pieces' : 'multiplier', scale);
}

/** A failure without field errors means that the mode does not apply to the recipe. */
export function parseScaleForm(
  form: ScaleForm,
  formula: Formula,
): Result<Scale> {
  const base = getBaseAmount(formula, form.mode, form.lineId);
  if (!base.ok) {
    return base;
  }
  const parseAmount =
    form.mode === 'multiplier' ? parseMultiplier : parsePositive;
  const fields = combineFields({
    pieces: parsePositive(form.pieces, { storedValue: form.storedPieces }),
    amount: parseAmount(form.amount, {
      unit: form.unit,
      storedValue: form.storedAmount,
    }),
    lossPct: parseOptional(parsePercent, form.lossPct),
  });
  if (!fields.ok) {
    return fields;
  }
  const { pieces, amount } = fields.value;
  const lossPct = fields.value.lossPct ?? undefined;
  const targetQty =
    (convertQty(amount, form.unit, base.value.unit) * pieces) /
    getRetainedFraction(lossPct);
  const factor = targetQty / base.value.qty;
  return succeed(
    form.mode === 'pieces'
      ? { factor, quantity: pieces, lossPct }
      : scaleByFactor(formula.recipe, factor),
  );
}

/** Rounds off floating-point residue, so that a target of 29 from a yield of 7 is exactly 29. */
export function scaleByFactor(
  recipe: Recipe,
  factor: number,
  servingsPerPiece = 1,
): Scale {
  return {
    factor,
    quantity: removeFloatNoise(
      (recipe.yieldServings * factor) / servingsPerPiece,
    ),
  };
}

export function scaleToQuantity(
  recipe: Recipe,
  quantity: number,
  servingsPerPiece = 1,
): Scale {
  return {
    factor: (quantity * servingsPerPiece) / recipe.yieldServings,
    quantity,
  };
}
