import { getDistinct } from '../collections';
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
