import { formatInputNumber } from '../numbers/formatNumber';
import {
  parseNonNegative,
  parsePercent,
  parsePositive,
} from '../numbers/numberFields';
import type { Recipe } from '../recipes/records';
import {
  getServingsPerPiece,
  MAX_MULTIPLIER,
  parseMultiplier,
  type Scale,
} from '../recipes/scale';
import { parseRecipeChoice } from '../recipes/recipeForm';
import { combineFields, combineList, succeed, type Result } from '../result';
import { parseLabel } from '../text';
import {
  getProductScale,
  type EstimateInput,
  type OverheadInput,
  type ProductInput,
} from './calculateEstimate';
import type { SavedEstimate } from './queries';

/** Each `stored…` field is the unrounded value from which its text field was initialized. */
export interface ProductForm {
  recipeId: string | null;
  scaleBy: ProductInput['scaleBy'];
  servingsPerPiece: number;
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

export const EMPTY_PRODUCT_FORM: ProductForm = {
  recipeId: null,
  scaleBy: 'multiplier',
  servingsPerPiece: 1,
  amount: '1',
  storedAmount: 1,
};

/** Without `scaleBy`, uses the multiplier if it can express `scale`, and the quantity otherwise. */
function toProductForm(
  recipe: Recipe,
  scale: Scale,
  scaleBy?: ProductForm['scaleBy'],
): ProductForm {
  const servingsPerPiece = getServingsPerPiece(recipe, scale);
  const isByMultiplier = scaleBy
    ? scaleBy === 'multiplier'
    : servingsPerPiece === 1 && scale.factor <= MAX_MULTIPLIER;
  const storedAmount = isByMultiplier ? scale.factor : scale.quantity;
  return {
    recipeId: recipe.id,
    scaleBy: isByMultiplier ? 'multiplier' : 'quantity',
    servingsPerPiece,
    amount: formatInputNumber(storedAmount),
    storedAmount,
  };
}

export function createEstimateForm(
  marginPct: number,
  recipe?: Recipe,
  scale?: Scale,
): EstimateForm {
  const product =
    recipe && scale ? toProductForm(recipe, scale) : EMPTY_PRODUCT_FORM;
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
  currentCosts,
}: SavedEstimate): EstimateForm {
  return {
    ...createEstimateForm(estimate.marginPct),
    products: currentCosts.products.map((product, index) =>
      toProductForm(product.formula.recipe, product, items[index]?.scaleBy),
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
  recipe: Recipe | undefined,
): ProductForm {
  const product = parseProduct(form);
  return product.ok && recipe
    ? toProductForm(recipe, getProductScale(recipe, product.value), scaleBy)
    : { ...form, scaleBy };
}

function parseProduct(form: ProductForm): Result<ProductInput> {
  return combineFields<ProductInput>({
    recipeId: parseRecipeChoice(form.recipeId),
    scaleBy: succeed(form.scaleBy),
    servingsPerPiece: succeed(form.servingsPerPiece),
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
    amount: parseNonNegative(form.amount, {
      storedValue: form.storedAmount,
      isMoney: true,
    }),
  });
}

type EstimateSections = {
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
