import type { Ingredient } from '../../ingredients/records';
import { formatInputNumber } from '../../numbers/formatNumber';
import {
  EMPTY_LINE_FORM,
  EMPTY_RECIPE_FORM,
  type LineSource,
  type RecipeForm,
  type RecipeLineForm,
} from '../../recipes/recipeForm';
import { fail, succeed, type Result } from '../../result';
import { getSmallestUnit, isSameFamily, type Amount } from '../../units';
import { MAX_RECIPE_LENGTH, MAX_RECIPE_LINE_COUNT } from '../limits';
import { createNameMatcher } from './createNameMatcher';
import { capitalize, removeMarkup } from './normalizeLine';
import {
  EXTRA_AMOUNT_MESSAGE,
  type IngredientLine,
} from './parseIngredientLine';
import { parseRecipeText } from './parseRecipeText';

/** What a name that is not in the inventory becomes. */
type UnmatchedKind = Extract<LineSource['kind'], 'freeText' | 'newIngredient'>;

const TOO_LONG_MESSAGE = `That is too long for one recipe. The limit is ${MAX_RECIPE_LENGTH} characters and ${MAX_RECIPE_LINE_COUNT} lines of ingredients.`;

function checkStockUnit(
  amount: Result<Amount>,
  ingredient: Ingredient | null,
): Result<Amount> {
  return amount.ok &&
    ingredient &&
    !isSameFamily(amount.value.unit, ingredient.unit)
    ? fail(
        `${ingredient.name} is stocked in ${ingredient.unit === 'unit' ? 'units' : ingredient.unit}. Enter the amount that way`,
      )
    : amount;
}

function toLineForm(
  line: IngredientLine & { text: string },
  ingredient: Ingredient | null,
  unmatchedKind: UnmatchedKind,
): RecipeLineForm {
  const name = capitalize(line.name);
  const unmatchedSource = name === '' ? null : { kind: unmatchedKind, name };
  const source: LineSource | null = ingredient
    ? { kind: 'ingredient', id: ingredient.id, name: ingredient.name }
    : unmatchedSource;
  const toReviewNote = (message: string): string =>
    `“${removeMarkup(line.text)}”. ${message}.`;

  const amount = checkStockUnit(line.amount, ingredient);
  if (!amount.ok) {
    return {
      ...EMPTY_LINE_FORM,
      source,
      unit: getSmallestUnit(ingredient?.unit ?? 'g'),
      reviewNote: toReviewNote(amount.message),
    };
  }
  return {
    ...EMPTY_LINE_FORM,
    source,
    qty: formatInputNumber(amount.value.qty),
    storedQty: amount.value.qty,
    unit: amount.value.unit,
    reviewNote: line.hasExtraAmount ? toReviewNote(EXTRA_AMOUNT_MESSAGE) : '',
  };
}

/** Turns pasted text into the editor's form. Remarks and the method go to the notes. */
export function toRecipeDraft(
  text: string,
  ingredients: readonly Ingredient[],
  unmatchedKind: UnmatchedKind = 'freeText',
): Result<RecipeForm> {
  if (text.length > MAX_RECIPE_LENGTH) {
    return fail(TOO_LONG_MESSAGE);
  }
  const findIngredient = createNameMatcher(ingredients);
  const form: RecipeForm = { ...EMPTY_RECIPE_FORM, lines: [] };
  const notes: string[] = [];

  for (const line of parseRecipeText(text)) {
    const recipeYield = 'recipeYield' in line ? line.recipeYield : null;
    const isFirstYield = recipeYield !== null && form.yieldServings === '';
    if (isFirstYield) {
      form.yieldServings = formatInputNumber(recipeYield.servings);
      form.yieldLabel = recipeYield.label;
    }
    if (line.kind === 'title') {
      form.name = line.title;
    } else if (line.kind === 'heading' && line.heading !== '') {
      form.lines.push({
        ...EMPTY_LINE_FORM,
        type: 'heading',
        heading: line.heading,
      });
    } else if (line.kind === 'ingredient') {
      form.lines.push(toLineForm(line, findIngredient(line), unmatchedKind));
      if (line.remark !== '') {
        notes.push(`${capitalize(line.name)}: ${line.remark}`);
      }
    } else if (
      line.kind === 'note' ||
      (line.kind === 'yield' && !isFirstYield)
    ) {
      notes.push(line.text);
    }
  }

  if (!form.lines.some(row => row.type === 'line')) {
    return fail(
      'No ingredients found. Put each one on its own line, like “500 g flour”.',
    );
  }
  return form.lines.length > MAX_RECIPE_LINE_COUNT
    ? fail(TOO_LONG_MESSAGE)
    : succeed({ ...form, notes: notes.join('\n') });
}
