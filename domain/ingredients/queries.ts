import { sortByName } from '../names';
import type { Reader } from '../storage/reader';
import { isLowStock } from '../stock/levels';
import type { Ingredient } from './records';

export async function readIngredients(reader: Reader): Promise<Ingredient[]> {
  return sortByName(await reader.list('ingredients'));
}

export async function readIngredient(
  reader: Reader,
  id: string | undefined,
): Promise<Ingredient | null> {
  return id === undefined ? null : reader.get('ingredients', id);
}

export async function readLowStock(reader: Reader): Promise<Ingredient[]> {
  return sortByName((await reader.list('ingredients')).filter(isLowStock));
}
