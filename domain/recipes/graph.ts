import {
  getDistinct,
  getRequired,
  groupBy,
  indexById,
  sortByPosition,
  sumBy,
} from '../collections';
import type { Ingredient } from '../ingredients/records';
import type { Reader } from '../storage/reader';
import { convertQty, isMassUnit, isSameFamily, type Amount } from '../units';
import type { Recipe, RecipeLine } from './records';

export interface Formula {
  recipe: Recipe;
  /** In `position` order. */
  lines: RecipeLine[];
}

/** Recipes together with every sub-recipe and ingredient that they reference. */
export interface RecipeGraph {
  formulas: Map<string, Formula>;
  ingredients: Map<string, Ingredient>;
}

export function toFormulas(
  recipes: Recipe[],
  lines: RecipeLine[],
): Map<string, Formula> {
  const linesByRecipeId = groupBy(lines, line => line.recipeId);
  return new Map(
    recipes.map(recipe => [
      recipe.id,
      { recipe, lines: sortByPosition(linesByRecipeId.get(recipe.id) ?? []) },
    ]),
  );
}

/** Reads `recipeIds` and their dependencies, one nesting level per query. Unknown ids are omitted. */
export async function readRecipeGraph(
  reader: Reader,
  recipeIds: readonly string[],
): Promise<RecipeGraph> {
  const formulas = new Map<string, Formula>();
  const ingredientIds: (string | null)[] = [];
  let frontier = recipeIds;
  while (frontier.length > 0) {
    const recipes = await reader.list('recipes', {
      where: { id: { oneOf: frontier } },
    });
    const lines = await reader.list('recipeLines', {
      where: { recipeId: { oneOf: frontier } },
    });
    toFormulas(recipes, lines).forEach((formula, id) =>
      formulas.set(id, formula),
    );
    lines.forEach(line => ingredientIds.push(line.ingredientId));
    frontier = getDistinct(listSubRecipeIds(lines)).filter(
      id => !formulas.has(id),
    );
  }
  const ingredients = await reader.list('ingredients', {
    where: { id: { oneOf: getDistinct(ingredientIds) } },
  });
  return { formulas, ingredients: indexById(ingredients) };
}

function listSubRecipeIds(lines: readonly RecipeLine[]): string[] {
  return lines.map(line => line.subRecipeId).filter(id => id !== null);
}

export function getFormula(graph: RecipeGraph, recipeId: string): Formula {
  return getRequired(graph.formulas, recipeId);
}

export function getLineName(graph: RecipeGraph, line: RecipeLine): string {
  if (line.ingredientId !== null) {
    return getRequired(graph.ingredients, line.ingredientId).name;
  }
  if (line.subRecipeId !== null) {
    return getFormula(graph, line.subRecipeId).recipe.name;
  }
  return line.freeName ?? '';
}

/** Identifies the ingredient, sub-recipe or free text of `line`. */
export function getLineSourceKey(line: RecipeLine): string | null {
  return line.ingredientId ?? line.subRecipeId ?? line.freeName;
}

/** Saving gives a changed line a new id. Returns the line of `after` that replaced `lineId`, if only one can have. */
export function findReplacementLine(
  before: Formula,
  after: Formula,
  lineId: string | null,
): RecipeLine | undefined {
  const oldLines = indexById(before.lines);
  const oldLine = before.lines.find(({ id }) => id === lineId);
  if (!oldLine || after.lines.some(({ id }) => id === lineId)) {
    return undefined;
  }
  const candidates = after.lines.filter(
    line =>
      !oldLines.has(line.id) &&
      getLineSourceKey(line) === getLineSourceKey(oldLine) &&
      isSameFamily(line.unit, oldLine.unit),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Sums the mass amounts in grams, ignoring volumes and counts. */
export function sumGrams(amounts: readonly Amount[]): number {
  return sumBy(amounts, ({ qty, unit }) =>
    isMassUnit(unit) ? convertQty(qty, unit, 'g') : 0,
  );
}

/** Returns what one batch makes: as stated, or the sum of the lines if all are mass; otherwise null. */
export function getOutput({ recipe, lines }: Formula): Amount | null {
  if (recipe.outputQty !== null && recipe.outputUnit !== null) {
    return { qty: recipe.outputQty, unit: recipe.outputUnit };
  }
  const isAllMass =
    lines.length > 0 && lines.every(line => isMassUnit(line.unit));
  return isAllMass ? { qty: sumGrams(lines), unit: 'g' } : null;
}

/**
 * Returns the formulas reachable from `rootIds`, each before the sub-recipes
 * that it uses (Kahn's algorithm). Formulas in or below a cycle are omitted.
 */
export function sortTopologically(
  graph: RecipeGraph,
  rootIds: readonly string[],
): Formula[] {
  const parentCounts = new Map(rootIds.map(id => [id, 0]));
  // Map and array iterators also visit the entries added during the loop.
  for (const id of parentCounts.keys()) {
    for (const childId of listSubRecipeIds(getFormula(graph, id).lines)) {
      parentCounts.set(childId, (parentCounts.get(childId) ?? 0) + 1);
    }
  }
  const sorted = [...parentCounts]
    .filter(([, count]) => count === 0)
    .map(([id]) => getFormula(graph, id));
  for (const { lines } of sorted) {
    for (const childId of listSubRecipeIds(lines)) {
      const remainingCount = getRequired(parentCounts, childId) - 1;
      parentCounts.set(childId, remainingCount);
      if (remainingCount === 0) {
        sorted.push(getFormula(graph, childId));
      }
    }
  }
  return sorted;
}
