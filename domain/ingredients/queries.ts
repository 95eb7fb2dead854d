import { sortByName } from '../names';
import type { Page, Reader } from '../storage/reader';
import { isLowStock } from '../stock/levels';
import type { Ingredient, PriceChange } from './records';

/** Returns an ingredient's prices, newest first. */
export function readPriceHistory(
  reader: Reader,
  ingredientId: string,
  page: Page<PriceChange>,
): Promise<PriceChange[]> {
  return reader.list('priceChanges', {
    where: { ingredientId },
    orderBy: ['at', 'id'],
    descending: true,
    ...page,
  });
}

export async function readIngredients(reader: Reader): Promise<Ingredient[]> {
  return sortByName(await reader.list('ingredients'));
}

export async function readTrackedIngredients(
  reader: Reader,
): Promise<Ingredient[]> {
  return sortByName(
    await reader.list('ingredients', { where: { isTracked: true } }),
  );
}

export async function readIngredient(
  reader: Reader,
  id: string | undefined,
): Promise<Ingredient | null> {
  return id === undefined ? null : reader.get('ingredients', id);
}

export async function readLowStock(
  reader: Reader,
): Promise<{ ingredients: Ingredient[]; isInventoryEmpty: boolean }> {
  const inventory = await reader.list('ingredients');
  return {
    ingredients: sortByName(inventory.filter(isLowStock)),
    isInventoryEmpty: inventory.length === 0,
  };
}
