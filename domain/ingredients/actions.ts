import { toNameKey } from '../names';
import { filterUsedIngredientIds, validateUnused } from '../recipes/usage';
import { fail, failField, type Result } from '../result';
import {
  commitChanges,
  deleteRow,
  deleteRows,
  saveRow,
  type Action,
} from '../storage/action';
import type { Reader } from '../storage/reader';
import {
  applyIngredientValues,
  type IngredientValues,
} from './applyIngredientValues';

import { INGREDIENT_DELETED_MESSAGE, type Ingredient } from './records';

export interface SavedIngredient {
  ingredient: Ingredient;
  /** True when a replaced price changed the cost of at least one recipe. */
  hasPriceImpact: boolean;
}

/** Creates an ingredient when `id` is undefined, and updates it otherwise. */
export function saveIngredient(
  id: string | undefined,
  values: Partial<IngredientValues>,
): Action<SavedIngredient> {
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
    const { changes, ingredient, isRepriced } = update.value;
    const usedIds = await filterUsedIngredientIds(
      context.reader,
      isRepriced ? [ingredient.id] : [],
    );
    return commitChanges(changes, {
      ingredient,
      hasPriceImpact: usedIds.length > 0,
    });
  };
}

export function validateIngredientDeletion(
  reader: Reader,
  ingredientId: string,
): Promise<Result<null>> {
  return validateUnused(reader, { ingredientId });
}

/** The ledger is kept, so that past reports do not change. */
export function deleteIngredient(id: string): Action {
  return async ({ reader }) => {
    const validation = await validateIngredientDeletion(reader, id);
    if (!validation.ok) {
      return validation;
    }
    const ingredient = await reader.get('ingredients', id);
    const prices = await reader.list('priceChanges', {
      where: { ingredientId: id },
    });
    const changes = [
      deleteRow('ingredients', id),
      ...deleteRows('priceChanges', prices),
    ];
    if (ingredient && ingredient.lastSequence > 0) {
      changes.push(
        saveRow('deletedIngredients', {
          id,
          name: ingredient.name,
          unit: ingredient.unit,
        }),
      );
    }
    return commitChanges(changes);
  };
}
