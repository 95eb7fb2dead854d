import { formatInputNumber } from '../numbers/formatNumber';
import { parseOptional, parsePositive } from '../numbers/numberFields';
import {
  combineFields,
  combineList,
  fail,
  failField,
  succeed,
  type Result,
} from '../result';
import {
  MAX_NAME_LENGTH,
  parseLabel,
  parseName,
  parseNotes,
  truncateText,
} from '../text';
import type { Unit } from '../units';
import { getFormula, getLineName, type RecipeGraph } from './graph';
import type { Recipe, RecipeLine } from './records';
import { getNewHeading } from './totals';

/** `newIngredient` adds `name` to the inventory when the recipe is saved. */
export type LineSource =
  | { kind: 'ingredient' | 'recipe'; id: string; name: string }
  | { kind: 'freeText' | 'newIngredient'; name: string };

export type LineUnit = Unit | 'percent';

/** One row of the editor: a line, or a heading for the lines that follow it. */
export interface RecipeLineForm {
  type: 'line' | 'heading';
  heading: string;
  source: LineSource | null;
  qty: string;
  /** The unrounded value from which `qty` was initialized. */
  storedQty: number | null;
  unit: LineUnit;
  /** A warning shown above a pasted line. */
  reviewNote: string;
}

export interface RecipeForm {
  name: string;
  yieldServings: string;
  yieldLabel: string;
  lines: RecipeLineForm[];
  notes: string;
  sellingPrice: string;
  outputQty: string;
  outputUnit: Unit;
  isUnfermented: boolean;
}

export interface LineInput {
  /** Index in `RecipeForm.lines`, for field errors. */
  formIndex: number;
  source: LineSource;
  qty: number;
  unit: LineUnit;
  heading: string;
}

export type RecipeInput = Omit<
  Recipe,
  'id' | 'lineCount' | 'createdAt' | 'updatedAt'
> & { lines: LineInput[] };

export const EMPTY_LINE_FORM: RecipeLineForm = {
  type: 'line',
  heading: '',
  source: null,
  qty: '',
  storedQty: null,
  unit: 'g',
  reviewNote: '',
};

export const EMPTY_RECIPE_FORM: RecipeForm = {
  name: '',
  yieldServings: '',
  yieldLabel: '',
  lines: [],
  notes: '',
  sellingPrice: '',
  outputQty: '',
  outputUnit: 'g',
  isUnfermented: false,
};

function toLineSource(graph: RecipeGraph, line: RecipeLine): LineSource {
  const name = getLineName(graph, line);
  if (line.ingredientId !== null) {
    return { kind: 'ingredient', id: line.ingredientId, name };
  }
  return line.subRecipeId === null
    ? { kind: 'freeText', name }
    : { kind: 'recipe', id: line.subRecipeId, name };
}

function toLineForm(graph: RecipeGraph, line: RecipeLine): RecipeLineForm {
  const storedQty = line.flourPercent ?? line.qty;
  return {
    ...EMPTY_LINE_FORM,
    source: toLineSource(graph, line),
    qty: formatInputNumber(storedQty),
    storedQty,
    unit: line.flourPercent === null ? line.unit : 'percent',
  };
}

export function toRecipeForm(graph: RecipeGraph, recipeId: string): RecipeForm {
  const { recipe, lines } = getFormula(graph, recipeId);
  return {
    name: recipe.name,
    yieldServings: formatInputNumber(recipe.yieldServings),
    yieldLabel: recipe.yieldLabel,
    lines: lines.flatMap((line, index): RecipeLineForm[] => {
      const heading = getNewHeading(lines, index);
      const lineForm = toLineForm(graph, line);
      return heading
        ? [{ ...EMPTY_LINE_FORM, type: 'heading', heading }, lineForm]
        : [lineForm];
    }),
    notes: recipe.notes,
    sellingPrice: formatInputNumber(recipe.sellingPrice),
    outputQty: formatInputNumber(recipe.outputQty),
    outputUnit: recipe.outputUnit ?? 'g',
    isUnfermented: recipe.isUnfermented,
  };
}

export function toDuplicateForm(
  graph: RecipeGraph,
  recipeId: string,
): RecipeForm {
  const form = toRecipeForm(graph, recipeId);
  const suffix = ' (copy)';
  return {
    ...form,
    name: truncateText(form.name, MAX_NAME_LENGTH - suffix.length) + suffix,
  };
}

export function parseRecipeChoice(recipeId: string | null): Result<string> {
  return recipeId === null ? fail('Choose a recipe') : succeed(recipeId);
}

function parseSource(source: LineSource | null): Result<LineSource> {
  const blankMessage = 'Choose an ingredient or type a name';
  if (!source) {
    return fail(blankMessage);
  }
  const name = parseName(source.name, blankMessage);
  return name.ok ? succeed({ ...source, name: name.value }) : name;
}

function parseLine(
  { source, qty, storedQty, unit }: RecipeLineForm,
  formIndex: number,
  heading: string,
): Result<LineInput> {
  const fields = combineFields({
    source: parseSource(source),
    qty: parsePositive(qty, {
      unit: unit === 'percent' ? undefined : unit,
      storedValue: storedQty,
    }),
  });
  return fields.ok
    ? succeed({ ...fields.value, formIndex, unit, heading })
    : fields;
}

function parseLines(rows: RecipeLineForm[]): Result<LineInput[]> {
  const results: Result<LineInput | null>[] = [];
  let currentHeading = '';
  for (const [index, row] of rows.entries()) {
    if (row.type === 'line') {
      results.push(parseLine(row, index, currentHeading));
      continue;
    }
    const heading =
      rows[index + 1]?.type === 'line'
        ? parseName(row.heading, 'Enter a heading')
        : fail('Put a line under this heading, or remove it');
    currentHeading = heading.ok ? heading.value : '';
    results.push(
      heading.ok ? succeed(null) : failField('heading', heading.message),
    );
  }
  const lines = combineList(results);
  return lines.ok ? succeed(lines.value.filter(line => line !== null)) : lines;
}

/** Checks the typed values. `saveRecipe` checks the links against the stored data. */
export function parseRecipeForm(
  form: RecipeForm,
  stored?: Recipe,
): Result<RecipeInput> {
  return combineFields<RecipeInput>({
    name: parseName(form.name),
    yieldServings: parsePositive(form.yieldServings, {
      storedValue: stored?.yieldServings,
    }),
    yieldLabel: parseLabel(form.yieldLabel),
    lines: parseLines(form.lines),
    notes: parseNotes(form.notes),
    sellingPrice: parseOptional(parsePositive, form.sellingPrice, {
      storedValue: stored?.sellingPrice,
      isMoney: true,
    }),
    outputQty: parseOptional(parsePositive, form.outputQty, {
      unit: form.outputUnit,
      storedValue: stored?.outputQty,
    }),
    outputUnit: succeed(form.outputQty.trim() === '' ? null : form.outputUnit),
    isUnfermented: succeed(form.isUnfermented),
  });
}
