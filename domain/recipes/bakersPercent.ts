import { sumBy } from '../collections';
import type { IngredientRole } from '../ingredients/records';
import { joinNames } from '../names';
import { fail, succeed, type Result } from '../result';
import { convertQty, getUnitFamily, isMassUnit } from '../units';
import { expandRecipes, type Expansion } from './expandRecipes';
import { getFormula, sumGrams, type RecipeGraph } from './graph';
import type { RecipeLine } from './records';

export interface BakersPercent {
  /** Grams of flour that the lines' percents refer to, at factor 1. */
  basisGrams: Result<number>;
  hasOwnFlour: boolean;
  /** Grams of flour at factor 1, including the flour inside sub-recipes. */
  totalFlourGrams: Result<number>;
  hydrationPct: Result<number>;
  /** Null when no sub-recipe preferments a part of the flour. */
  prefermentedPct: Result<number> | null;
  /** Each weighed ingredient against the total flour. Empty without sub-recipes. */
  overallFormula: { id: string; name: string; percent: number }[];
}

export function isFlourLine(graph: RecipeGraph, line: RecipeLine): boolean {
  return (
    line.ingredientId !== null &&
    graph.ingredients.get(line.ingredientId)?.role === 'flour'
  );
}

export function sumOwnFlour(graph: RecipeGraph, lines: RecipeLine[]): number {
  return sumGrams(lines.filter(line => isFlourLine(graph, line)));
}

function sumRole(
  { ingredients }: Expansion,
  role: IngredientRole,
): Result<number> {
  const requirements = ingredients.filter(
    ({ ingredient }) => ingredient.role === role,
  );
  if (requirements.length === 0) {
    return fail(`No ingredient here is marked as ${role}.`);
  }
  const unweighed = requirements
    .map(({ ingredient }) => ingredient)
    .filter(({ unit }) => !isMassUnit(unit));
  return unweighed.length > 0
    ? fail(`Not measured by weight: ${joinNames(unweighed)}.`)
    : succeed(
        sumBy(requirements, ({ ingredient, qty }) =>
          convertQty(qty, ingredient.unit, 'g'),
        ),
      );
}

/** An unmarked ingredient measured by volume is probably a liquid, and has no known weight. */
function sumLiquid(expansion: Expansion): Result<number> {
  const unmarked = expansion.ingredients
    .map(({ ingredient }) => ingredient)
    .filter(
      ({ role, unit }) => role === null && getUnitFamily(unit) === 'volume',
    );
  return unmarked.length > 0
    ? fail(
        `Not measured by weight, and not marked as Neither: ${joinNames(unmarked)}.`,
      )
    : sumRole(expansion, 'liquid');
}

function toPercent(
  part: Result<number>,
  whole: Result<number>,
): Result<number> {
  if (!whole.ok) {
    return whole;
  }
  return part.ok ? succeed((part.value / whole.value) * 100) : part;
}

function listOverallFormula(
  expansion: Expansion,
  flourGrams: Result<number>,
): BakersPercent['overallFormula'] {
  if (!flourGrams.ok || expansion.subRecipes.length === 0) {
    return [];
  }
  return expansion.ingredients
    .filter(({ ingredient }) => isMassUnit(ingredient.unit))
    .map(({ ingredient: { id, name, unit }, qty }) => ({
      id,
      name,
      percent: (convertQty(qty, unit, 'g') / flourGrams.value) * 100,
    }))
    .sort((a, b) => b.percent - a.percent);
}

/**
 * Returns null for a recipe without flour. A figure that could be wrong is a
 * failure whose message gives the reason. The lines' basis is the recipe's own
 * flour, or the total flour if all of it is inside sub-recipes.
 */
export function calculateBakersPercent(
  graph: RecipeGraph,
  recipeId: string,
): BakersPercent | null {
  const expansion = expandRecipes(graph, [{ recipeId, factor: 1 }]);
  if (
    !expansion.ingredients.some(({ ingredient }) => ingredient.role === 'flour')
  ) {
    return null;
  }
  const knownFlour = sumRole(expansion, 'flour');
  const totalFlourGrams =
    expansion.freeTextNames.length > 0
      ? fail(
          `Free text may hold flour or liquid: ${expansion.freeTextNames.join(', ')}.`,
        )
      : knownFlour;
  const ownFlour = sumOwnFlour(graph, getFormula(graph, recipeId).lines);
  const prefermentedFlour = sumBy(
    expansion.subRecipes.filter(({ formula }) => !formula.recipe.isUnfermented),
    ({ formula, factor }) => sumOwnFlour(graph, formula.lines) * factor,
  );
  return {
    basisGrams: knownFlour.ok && ownFlour > 0 ? succeed(ownFlour) : knownFlour,
    hasOwnFlour: ownFlour > 0,
    totalFlourGrams,
    hydrationPct: toPercent(sumLiquid(expansion), totalFlourGrams),
    prefermentedPct:
      prefermentedFlour > 0
        ? toPercent(succeed(prefermentedFlour), totalFlourGrams)
        : null,
    overallFormula: listOverallFormula(expansion, totalFlourGrams),
  };
}

export function calculateLinePercent(
  line: RecipeLine,
  basisGrams: number | null,
): number | null {
  return basisGrams !== null && isMassUnit(line.unit)
    ? (convertQty(line.qty, line.unit, 'g') / basisGrams) * 100
    : null;
}
