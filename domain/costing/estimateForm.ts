import { formatInputNumber } from '../numbers/formatNumber';
import {
  parseNonNegative,
  parsePercent,
  parsePositive,
} from '../numbers/numberFields';
import { MAX_MULTIPLIER, parseMultiplier, type Scale } from '../recipes/scale';
import { parseRecipeChoice } from '../recipes/recipeForm';
import { combineFields, combineList, succeed, type Result } from '../result';
import { parseLabel } from '../text';
import type {
  EstimateInput,
  OverheadInput,
  ProductInput,
} from './calculateEstimate';
import type { SavedEstimate } from './queries';

/** Each `stored…` field is the unrounded value from which its text field was initialized. */
export interface ProductForm {
  recipeId: string | null;
  scaleBy: ProductInput['scaleBy'];
  amount: string;
  storedAmount: number | null;
}

export interface OverheadForm {
  label: string;
  kind: OverheadInput['kind'];
  amount: string;
  storedAmount: number | null;
  hours: string;
  storedHours: number | null;
}

export interface EstimateForm {
  products: ProductForm[];
  overheads: OverheadForm[];
  marginPct: string;
  storedMarginPct: number;
}

export const EMPTY_OVERHEAD_FORM: OverheadForm = {
  label: '',
  kind: 'flat',
  amount: '',
  storedAmount: null,
  hours: '',
  storedHours: null,
};

export function toProductForm(
  recipeId: string | null,
  scaleBy: ProductForm['scaleBy'],
  amount: number | null,
): ProductForm {
  return {
    recipeId,
    scaleBy,
    amount: formatInputNumber(amount),
    storedAmount: amount,
  };
}

export function createEstimateForm(
  marginPct: number,
  recipeId: string | null = null,
  scale?: Scale,
): EstimateForm {
  const product =
    scale && scale.factor > MAX_MULTIPLIER
      ? toProductForm(recipeId, 'quantity', scale.quantity)
      : toProductForm(recipeId, 'multiplier', scale?.factor ?? 1);
  return {
    products: [product],
    overheads: [],
    marginPct: formatInputNumber(marginPct),
    storedMarginPct: marginPct,
  };
}

export function toEstimateForm({
  estimate,
  items,
  overheads,
}: SavedEstimate): EstimateForm {
  return {
    ...createEstimateForm(estimate.marginPct),
    products: items.map(item =>
      toProductForm(item.recipeId, item.scaleBy, item[item.scaleBy]),
    ),
    overheads: overheads.map(({ label, kind, amount, hours }) => ({
      label,
      kind,
      amount: formatInputNumber(amount),
      storedAmount: amount,
      hours: formatInputNumber(hours),
      storedHours: hours,
    })),
  };
}

function parseProductAmount({
  scaleBy,
  amount,
  storedAmount,
}: ProductForm): Result<number> {
  const parse = scaleBy === 'multiplier' ? parseMultiplier : parsePositive;
  return parse(amount, { storedValue: storedAmount });
}

/** Switches between multiplier and quantity, keeping the scale. */
export function changeScaleBy(
  form: ProductForm,
  scaleBy: ProductForm['scaleBy'],
  yieldServings: number | undefined,
): ProductForm {
  if (scaleBy === form.scaleBy) {
    return form;
  }
  const amount = parseProductAmount(form);
  if (!amount.ok || yieldServings === undefined) {
    return { ...form, scaleBy };
  }
  return toProductForm(
    form.recipeId,
    scaleBy,
    scaleBy === 'quantity'
      ? amount.value * yieldServings
      : amount.value / yieldServings,
  );
}

function parseProduct(form: ProductForm): Result<ProductInput> {
  return combineFields<ProductInput>({
    recipeId: parseRecipeChoice(form.recipeId),
    scaleBy: succeed(form.scaleBy),
    amount: parseProductAmount(form),
  });
}

/** Returns null for a row in which nothing has been typed. */
function parseOverhead(form: OverheadForm): Result<OverheadInput | null> {
  const isHourly = form.kind === 'hourly';
  if (
    [form.label, form.amount, isHourly ? form.hours : ''].every(
      text => text.trim() === '',
    )
  ) {
    return succeed(null);
  }
  return combineFields<OverheadInput>({
    label: parseLabel(form.label),
    kind: succeed(form.kind),
    hours: isHourly
      ? parseNonNegative(form.hours, { storedValue: form.storedHours })
      : succeed(null),
    amount: parseNonNegative(form.amount, { storedValue: form.storedAmount }),
  });
}

export type EstimateSections = {
  [K in keyof EstimateInput]: Result<EstimateInput[K]>;
};

/** Parses each section separately, so that costs stay visible while the margin is invalid. */
export function parseEstimateSections(form: EstimateForm): EstimateSections {
  const overheads = combineList(form.overheads.map(parseOverhead));
  return {
    products: combineList(form.products.map(parseProduct)),
    overheads: overheads.ok
      ? succeed(overheads.value.filter(overhead => overhead !== null))
      : overheads,
    marginPct: parsePercent(form.marginPct, {
      storedValue: form.storedMarginPct,
    }),
  };
}

export function parseEstimateForm(form: EstimateForm): Result<EstimateInput> {
  return combineFields(parseEstimateSections(form));
}
