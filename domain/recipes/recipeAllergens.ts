import { ALLERGENS, type Allergen } from '../allergens';
import type { Ingredient } from '../ingredients/records';
import { expandRecipes } from './expandRecipes';
import type { RecipeGraph } from './graph';

interface RecipeAllergens {
  found: { allergen: Allergen; sources: Ingredient[] }[];
  /** Unchecked ingredients and free-text lines. If there are any, `found` is incomplete. */
  uncheckedNames: string[];
  hasCheckedIngredient: boolean;
}

export function collectAllergens(
  graph: RecipeGraph,
  recipeId: string,
): RecipeAllergens {
  const expansion = expandRecipes(graph, [{ recipeId, factor: 1 }]);
  const ingredients = expansion.ingredients.map(({ ingredient }) => ingredient);
  const unchecked = ingredients.filter(({ allergens }) => allergens === null);
  return {
    found: ALLERGENS.map(allergen => ({
      allergen,
      sources: ingredients.filter(({ allergens }) =>
        allergens?.includes(allergen),
      ),
    })).filter(({ sources }) => sources.length > 0),
    uncheckedNames: [
      ...unchecked.map(({ name }) => name),
      ...expansion.freeTextNames,
    ],
    hasCheckedIngredient: unchecked.length < ingredients.length,
  };
}
