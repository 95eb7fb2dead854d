import { readIngredients } from '../ingredients/queries';
import type { Ingredient } from '../ingredients/records';
import { sortByName } from '../names';
import type { Reader } from '../storage/reader';
import { readRecipeGraph, type Formula, type RecipeGraph } from './graph';
import type { Recipe } from './records';

export interface RecipeDetail {
  formula: Formula;
  graph: RecipeGraph;
}

export interface LineCatalog {
  ingredients: Ingredient[];
  recipes: Recipe[];
}

export async function readRecipes(reader: Reader): Promise<Recipe[]> {
  return sortByName(await reader.list('recipes'));
}

export async function readRecipeDetail(
  reader: Reader,
  recipeId: string | undefined,
): Promise<RecipeDetail | null> {
  if (recipeId === undefined) {
    return null;
  }
  const graph = await readRecipeGraph(reader, [recipeId]);
  const formula = graph.formulas.get(recipeId);
  return formula ? { formula, graph } : null;
}

/** Everything that a recipe line can link. */
export async function readLineCatalog(reader: Reader): Promise<LineCatalog> {
  return {
    ingredients: await readIngredients(reader),
    recipes: await readRecipes(reader),
  };
}
