import { sumBy } from '../collections';
import { INGREDIENT_DELETED_MESSAGE } from '../ingredients/records';
import { MAX_NUMBER, TOO_LARGE_MESSAGE } from '../numbers/parseNumber';
import {
  combineFields,
  fail,
  failField,
  succeed,
  type Result,
} from '../result';
import {
  isMassUnit,
  isSameFamily,
  listFamilyUnits,
  validateStockUnit,
  type Unit,
} from '../units';
import { isFlourLine, sumOwnFlour } from './bakersPercent';
import { getOutput, type RecipeGraph } from './graph';
import type { LineInput, LineSource } from './recipeForm';
import {
  RECIPE_DELETED_MESSAGE,
  type Recipe,
  type RecipeLine,
} from './records';

interface ResolveContext {
  recipe: Recipe;
  /** Holds every ingredient and sub-recipe that the lines link. */
  graph: RecipeGraph;
  /** Recipes that use `recipe` at any depth. */
  ancestorIds: string[];
  createId: () => string;
}

function validateSubRecipe(
  subRecipeId: string,
  unit: Unit,
  { recipe, graph, ancestorIds }: ResolveContext,
): Result<unknown> {
  const formula = graph.formulas.get(subRecipeId);
  if (!formula) {
    return failField('source', RECIPE_DELETED_MESSAGE);
  }
  const { name } = formula.recipe;
  if (subRecipeId === recipe.id) {
    return failField('source', `${name} can't go into itself`);
  }
  if (ancestorIds.includes(subRecipeId)) {
    return failField(
      'source',
      `${name} already uses ${recipe.name}, so it can't also go into it`,
    );
  }
  const output = getOutput(formula);
  if (!output) {
    return failField(
      'source',
      `${name} doesn't say how much it makes. Edit it and fill in Makes, under More`,
    );
  }
  return isSameFamily(unit, output.unit)
    ? succeed(null)
    : failField(
        'unit',
        `${name} is made in ${listFamilyUnits(output.unit).join(' or ')}`,
      );
}

function validateSource(
  source: LineSource,
  unit: Unit,
  context: ResolveContext,
): Result<unknown> {
  if (source.kind === 'recipe') {
    return validateSubRecipe(source.id, unit, context);
  }
  if (source.kind !== 'ingredient') {
    return succeed(null);
  }
  const ingredient = context.graph.ingredients.get(source.id);
  return ingredient
    ? combineFields({ unit: validateStockUnit(unit, ingredient.unit) })
    : failField('source', INGREDIENT_DELETED_MESSAGE);
}

/** For a percent line, `qty` is still the percent. */
function toLine(
  { source, qty, unit, heading }: LineInput,
  position: number,
  { recipe, createId }: ResolveContext,
): RecipeLine {
  return {
    id: createId(),
    recipeId: recipe.id,
    ingredientId: source.kind === 'ingredient' ? source.id : null,
    subRecipeId: source.kind === 'recipe' ? source.id : null,
    freeName: source.kind === 'freeText' ? source.name : null,
    qty,
    unit: unit === 'percent' ? 'g' : unit,
    flourPercent: unit === 'percent' ? qty : null,
    heading,
    position,
  };
}

/**
 * With 800 g of flour by weight and a second flour at 20%, the basis is 1000 g.
 * Flour in sub-recipes is excluded, so that editing one cannot make these lines stale.
 */
function calculateFlourBasis(
  lines: RecipeLine[],
  { graph }: ResolveContext,
): Result<number> {
  const weighedFlour = sumOwnFlour(
    graph,
    lines.filter(line => line.flourPercent === null),
  );
  const flourLines = lines.filter(line => isFlourLine(graph, line));
  const percentFlour = sumBy(flourLines, line => line.flourPercent ?? 0);
  if (flourLines.some(line => !isMassUnit(line.unit))) {
    return fail('To use a percent, every flour must be measured by weight');
  }
  if (weighedFlour === 0) {
    return fail('To use a percent, give at least one flour in g or kg');
  }
  if (percentFlour >= 100) {
    return fail('Flours given as a percent must add up to less than 100');
  }
  return succeed((weighedFlour * 100) / (100 - percentFlour));
}

function resolvePercent(
  line: RecipeLine,
  basisGrams: Result<number>,
): Result<RecipeLine> {
  if (line.flourPercent === null) {
    return succeed(line);
  }
  if (!basisGrams.ok) {
    return failField('qty', basisGrams.message);
  }
  const qty = (basisGrams.value * line.flourPercent) / 100;
  return qty > MAX_NUMBER
    ? failField('qty', TOO_LARGE_MESSAGE)
    : succeed({ ...line, qty });
}

/** `results` is parallel to `inputs`. Errors are keyed by the editor's row index. */
function combineLines(
  inputs: LineInput[],
  results: Result<RecipeLine>[],
): Result<RecipeLine[]> {
  const combined = combineFields<Record<string, RecipeLine>>(
    Object.fromEntries(
      results.map((result, index) => [
        `lines.${inputs[index]?.formIndex}`,
        result,
      ]),
    ),
  );
  return combined.ok ? succeed(Object.values(combined.value)) : combined;
}

/** Checks each line's link and unit, and converts percents of the flour to grams. */
export function resolveLines(
  inputs: LineInput[],
  context: ResolveContext,
): Result<RecipeLine[]> {
  const linked = combineLines(
    inputs,
    inputs.map((input, position) => {
      const line = toLine(input, position, context);
      const validation = validateSource(input.source, line.unit, context);
      return validation.ok ? succeed(line) : validation;
    }),
  );
  if (!linked.ok || inputs.every(input => input.unit !== 'percent')) {
    return linked;
  }
  const basisGrams = calculateFlourBasis(linked.value, context);
  return combineLines(
    inputs,
    linked.value.map(line => resolvePercent(line, basisGrams)),
  );
}
