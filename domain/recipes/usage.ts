import { getDistinct } from '../collections';
import { joinNames } from '../names';
import { fail, succeed, type Result } from '../result';
import type { Query, Reader } from '../storage/reader';
import type { Recipe, RecipeLine } from './records';

type LineFilter = Query<RecipeLine>['where'];

async function readParentIds(
  reader: Reader,
  where: LineFilter,
): Promise<string[]> {
  const lines = await reader.list('recipeLines', { where });
  return getDistinct(lines.map(line => line.recipeId));
}

/** Returns the recipes that have a line matching `where`. */
export async function readRecipesUsing(
  reader: Reader,
  where: LineFilter,
): Promise<Recipe[]> {
  return reader.list('recipes', {
    where: { id: { oneOf: await readParentIds(reader, where) } },
  });
}

/** Fails, naming the recipes, if any line matches `where`. */
export async function validateUnused(
  reader: Reader,
  where: LineFilter,
): Promise<Result<null>> {
  const recipes = await readRecipesUsing(reader, where);
  return recipes.length > 0
    ? fail(`Remove it from these recipes first: ${joinNames(recipes)}`)
    : succeed(null);
}

/** Returns those of `ingredientIds` that a recipe line links. */
export async function filterUsedIngredientIds(
  reader: Reader,
  ingredientIds: string[],
): Promise<string[]> {
  const lines = await reader.list('recipeLines', {
    where: { ingredientId: { oneOf: ingredientIds } },
  });
  return getDistinct(lines.map(line => line.ingredientId));
}

/** Returns the ids of the recipes that contain a line matching `where`, at any depth. */
export async function readAncestorIds(
  reader: Reader,
  where: LineFilter,
): Promise<string[]> {
  const ancestorIds = new Set<string>();
  let frontier = await readParentIds(reader, where);
  while (frontier.length > 0) {
    frontier.forEach(id => ancestorIds.add(id));
    const parentIds = await readParentIds(reader, {
      subRecipeId: { oneOf: frontier },
    });
    frontier = parentIds.filter(id => !ancestorIds.has(id));
  }
  return [...ancestorIds];
}
