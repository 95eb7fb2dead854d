import { joinNames, toNameKey } from '../names';
import { readRecipesUsing } from '../recipes/usage';
import { fail, failField, succeed, type Result } from '../result';
import { commitChanges, deleteRow, type Action } from '../storage/action';
import type { Reader } from '../storage/reader';
import {
  applyIngredientValues,
  type IngredientUpdate,
  type IngredientValues,
} from './applyIngredientValues';
import { deleteHistory } from './changeStockUnit';
import { INGREDIENT_DELETED_MESSAGE } from './records';

/** Creates an ingredient when `id` is undefined, and updates it otherwise. */
export function saveIngredient(
  id: string | undefined,
  values: Partial<IngredientValues>,
): Action<Omit<IngredientUpdate, 'changes'>> {
  return async context => {
    const stored =
      id === undefined ? null : await context.reader.get('ingredients', id);
    if (id !== undefined && !stored) {
      return fail(INGREDIENT_DELETED_MESSAGE);
    }
    if (values.name !== undefined && values.name !== stored?.name) {
      const nameKey = toNameKey(values.name);
      const ingredients = await context.reader.list('ingredients');
      const duplicate = ingredients.find(
        other => other.id !== id && toNameKey(other.name) === nameKey,
      );
      if (duplicate) {
        return failField(
          'name',
          `You already have an ingredient called ${duplicate.name}`,
        );
      }
    }
    const update = await applyIngredientValues(stored, values, context);
    if (!update.ok) {
      return update;
    }
    const { changes, ...outcome } = update.value;
    return commitChanges(changes, outcome);
  };
}

export async function validateIngredientDeletion(
  reader: Reader,
  ingredientId: string,
): Promise<Result<null>> {
  const recipes = await readRecipesUsing(reader, { ingredientId });
  return recipes.length > 0
    ? fail(`Remove it from these recipes first: ${joinNames(recipes)}`)
    : succeed(null);
}

export function deleteIngredient(id: string): Action {
  return async ({ reader }) => {
    const validation = await validateIngredientDeletion(reader, id);
    return validation.ok
      ? commitChanges([
          deleteRow('ingredients', id),
          ...(await deleteHistory(reader, id)),
        ])
      : validation;
  };
}
