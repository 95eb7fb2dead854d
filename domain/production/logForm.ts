import { shiftDay, type Day } from '../days';
import { formatInputNumber } from '../numbers/formatNumber';
import { parsePositive } from '../numbers/numberFields';
import type { Recipe } from '../recipes/records';
import type { Scale } from '../recipes/scale';
import { combineFields, fail, succeed, type Result } from '../result';
import { parseLabel, parseName, parseNotes } from '../text';
import type { ProductionLog } from './records';

export type LogValues = Pick<
  ProductionLog,
  | 'recipeId'
  | 'productName'
  | 'quantity'
  | 'yieldLabel'
  | 'producedOn'
  | 'bakerName'
  | 'notes'
>;

export interface StockChoice {
  /** The state of the stock switch, or null while the user has not changed it. */
  updateStock: boolean | null;
  excludedIngredientIds: string[];
  /** The scale from which the entry was started. */
  scale?: Scale;
}

export interface LogForm extends Omit<LogValues, 'quantity'> {
  quantity: string;
  /** The unrounded value from which `quantity` was initialized. */
  storedQuantity: number | null;
  /** True if `storedQuantity` came from a recipe rather than from a saved entry. */
  isQuantityPrefilled: boolean;
  stockChoice: StockChoice;
}

export const DEFAULT_STOCK_CHOICE: StockChoice = {
  updateStock: null,
  excludedIngredientIds: [],
};

export function toLogForm({
  recipeId,
  productName,
  quantity,
  yieldLabel,
  producedOn,
  bakerName,
  notes,
}: ProductionLog): LogForm {
  return {
    recipeId,
    productName,
    quantity: formatInputNumber(quantity),
    storedQuantity: quantity,
    isQuantityPrefilled: false,
    yieldLabel,
    producedOn,
    bakerName,
    notes,
    stockChoice: DEFAULT_STOCK_CHOICE,
  };
}

export function createLogForm(
  producedOn: Day,
  recipe?: Recipe,
  scale?: Scale,
): LogForm {
  const storedQuantity = scale?.quantity ?? recipe?.yieldServings ?? null;
  return {
    recipeId: recipe?.id ?? null,
    productName: recipe?.name ?? '',
    quantity: formatInputNumber(storedQuantity),
    storedQuantity,
    isQuantityPrefilled: true,
    yieldLabel: recipe?.yieldLabel ?? '',
    producedOn,
    bakerName: '',
    notes: '',
    stockChoice: { ...DEFAULT_STOCK_CHOICE, scale },
  };
}

/** Takes the name and label from `recipe`, and its yield unless a quantity has been entered. */
export function changeFormRecipe(
  form: LogForm,
  recipe: Recipe | null,
): LogForm {
  if (!recipe) {
    return { ...form, recipeId: null, stockChoice: DEFAULT_STOCK_CHOICE };
  }
  if (recipe.id === form.recipeId) {
    return form;
  }
  const { quantity, storedQuantity, bakerName, notes } = form;
  const isUntouchedPrefill =
    form.isQuantityPrefilled && quantity === formatInputNumber(storedQuantity);
  const enteredQuantity =
    isUntouchedPrefill || quantity.trim() === ''
      ? null
      : { quantity, storedQuantity, isQuantityPrefilled: false };
  return {
    ...createLogForm(form.producedOn, recipe),
    ...enteredQuantity,
    bakerName,
    notes,
  };
}

export function getLatestProductionDay(today: Day): Day {
  return shiftDay(today, 1);
}

export function parseLogQuantity({
  quantity,
  storedQuantity,
}: Pick<LogForm, 'quantity' | 'storedQuantity'>): Result<number> {
  return parsePositive(quantity, { storedValue: storedQuantity });
}

export function parseLogForm(
  form: LogForm,
  today: Day,
): Result<{ values: LogValues; stockChoice: StockChoice }> {
  const values = combineFields<LogValues>({
    recipeId: succeed(form.recipeId),
    productName: parseName(form.productName, 'Enter a product name'),
    quantity: parseLogQuantity(form),
    yieldLabel: parseLabel(form.yieldLabel),
    producedOn:
      form.producedOn > getLatestProductionDay(today)
        ? fail("Can't be later than tomorrow")
        : succeed(form.producedOn),
    bakerName: parseLabel(form.bakerName),
    notes: parseNotes(form.notes),
  });
  return values.ok
    ? succeed({ values: values.value, stockChoice: form.stockChoice })
    : values;
}
