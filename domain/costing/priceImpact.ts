import { readPriceHistory } from '../ingredients/queries';
import type { CostTotal, Price } from '../ingredients/pricing';
import type { Ingredient } from '../ingredients/records';
import { sortByName } from '../names';
import { getFormula, readRecipeGraph } from '../recipes/graph';
import type { Recipe } from '../recipes/records';
import { readAncestorIds } from '../recipes/usage';
import type { Reader } from '../storage/reader';
import { calculateProductMargin, type Margin } from './productMargins';
import { calculateRecipeCost } from './recipeCost';

export interface RepricedIngredient {
  ingredient: Ingredient;
  previousPrice: Price;
}

/** Costs are per base batch. */
export interface RecipeImpact {
  recipe: Recipe;
  before: CostTotal;
  after: CostTotal;
  margin: Margin | null;
}

export interface PriceImpact {
  ingredients: RepricedIngredient[];
  /** Largest change first. */
  recipes: RecipeImpact[];
}

/** Compares recipe costs before and after the latest price change of each of `ingredientIds`. */
export async function readPriceImpact(
  reader: Reader,
  ingredientIds: readonly string[],
  targetPct: number,
): Promise<PriceImpact> {
  const recipeIds = await readAncestorIds(reader, {
    ingredientId: { oneOf: ingredientIds },
  });
  const graph = await readRecipeGraph(reader, recipeIds);
  const previousGraph = { ...graph, ingredients: new Map(graph.ingredients) };

  const ingredients: RepricedIngredient[] = [];
  for (const ingredient of sortByName(
    await reader.list('ingredients', {
      where: { id: { oneOf: ingredientIds } },
    }),
  )) {
    const [, previous] = await readPriceHistory(reader, ingredient.id, {
      limit: 2,
    });
    const previousPrice = {
      unitPrice: previous?.unitPrice ?? null,
      priceUnit: previous?.priceUnit ?? null,
    };
    ingredients.push({ ingredient, previousPrice });
    previousGraph.ingredients.set(ingredient.id, {
      ...ingredient,
      ...previousPrice,
    });
  }

  const getChange = ({ before, after }: RecipeImpact): number =>
    Math.abs(after.cost - before.cost);
  const recipes = recipeIds.map(id => ({
    recipe: getFormula(graph, id).recipe,
    before: calculateRecipeCost(previousGraph, id, 1),
    after: calculateRecipeCost(graph, id, 1),
    margin: calculateProductMargin(graph, id, targetPct),
  }));
  return {
    ingredients,
    recipes: recipes.sort((a, b) => getChange(b) - getChange(a)),
  };
}
