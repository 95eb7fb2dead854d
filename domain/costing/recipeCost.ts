import { getRequired } from '../collections';
import {
  calculateCost,
  sumCosts,
  type CostTotal,
} from '../ingredients/pricing';
import {
  calculateSubRecipeFactor,
  expandRecipes,
} from '../recipes/expandRecipes';
import { getFormula, type RecipeGraph } from '../recipes/graph';
import type { RecipeLine } from '../recipes/records';

/** A free-text line or an unpriced ingredient at any depth makes the cost incomplete. */
export function calculateRecipeCost(
  graph: RecipeGraph,
  recipeId: string,
  factor: number,
): CostTotal {
  const { ingredients, freeTextNames } = expandRecipes(graph, [
    { recipeId, factor },
  ]);
  return sumCosts([
    ...ingredients.map(({ ingredient, qty }) =>
      calculateCost(ingredient, qty, ingredient.unit),
    ),
    ...freeTextNames.map(() => null),
  ]);
}

export function calculateLineCost(
  graph: RecipeGraph,
  line: RecipeLine,
  factor: number,
): CostTotal {
  if (line.subRecipeId !== null) {
    const subRecipeFactor = calculateSubRecipeFactor(
      getFormula(graph, line.subRecipeId),
      line,
    );
    return calculateRecipeCost(
      graph,
      line.subRecipeId,
      factor * subRecipeFactor,
    );
  }
  const ingredient =
    line.ingredientId === null
      ? null
      : getRequired(graph.ingredients, line.ingredientId);
  return sumCosts([
    ingredient && calculateCost(ingredient, line.qty * factor, line.unit),
  ]);
}
