import { getRequired } from '../collections';
import type { Ingredient } from '../ingredients/records';
import { convertQty, type Amount } from '../units';
import {
  getFormula,
  getOutput,
  sortTopologically,
  type Formula,
  type RecipeGraph,
} from './graph';

interface ScaledRecipe {
  recipeId: string;
  factor: number;
}

export interface IngredientRequirement {
  ingredient: Ingredient;
  /** In the ingredient's stock unit. */
  qty: number;
}

export interface SubRecipeRequirement {
  formula: Formula;
  factor: number;
}

export interface Expansion {
  ingredients: IngredientRequirement[];
  /** In preparation order: each before the sub-recipes that use it. */
  subRecipes: SubRecipeRequirement[];
  freeTextNames: string[];
}

/** @throws If `formula` has no output; saving a recipe guarantees one for every sub-recipe. */
export function getSubRecipeOutput(formula: Formula): Amount {
  const output = getOutput(formula);
  if (!output) {
    throw new Error(`Sub-recipe "${formula.recipe.id}" has no output amount`);
  }
  return output;
}

/** Returns the number of batches of `formula` that make `amount`. */
export function calculateSubRecipeFactor(
  formula: Formula,
  amount: Amount,
): number {
  const output = getSubRecipeOutput(formula);
  return convertQty(amount.qty, amount.unit, output.unit) / output.qty;
}

function addTo(totals: Map<string, number>, key: string, value: number): void {
  totals.set(key, (totals.get(key) ?? 0) + value);
}

/**
 * Resolves `roots` through their sub-recipes and sums the results. Scaling,
 * cost, allergens and stock all use it. Each recipe is visited once, however
 * many recipes share it.
 */
export function expandRecipes(
  graph: RecipeGraph,
  roots: readonly ScaledRecipe[],
): Expansion {
  const rootFactors = new Map<string, number>();
  roots.forEach(({ recipeId, factor }) => addTo(rootFactors, recipeId, factor));
  const formulas = sortTopologically(graph, [...rootFactors.keys()]);

  const subRecipeFactors = new Map<string, number>();
  const ingredientQtys = new Map<string, number>();
  const freeTextNames = new Set<string>();
  for (const { recipe, lines } of formulas) {
    const factor =
      (rootFactors.get(recipe.id) ?? 0) +
      (subRecipeFactors.get(recipe.id) ?? 0);
    for (const line of lines) {
      if (line.ingredientId !== null) {
        const { unit } = getRequired(graph.ingredients, line.ingredientId);
        addTo(
          ingredientQtys,
          line.ingredientId,
          convertQty(line.qty * factor, line.unit, unit),
        );
      } else if (line.subRecipeId !== null) {
        addTo(
          subRecipeFactors,
          line.subRecipeId,
          factor *
            calculateSubRecipeFactor(getFormula(graph, line.subRecipeId), line),
        );
      } else if (line.freeName !== null) {
        freeTextNames.add(line.freeName);
      }
    }
  }

  return {
    ingredients: [...ingredientQtys].map(([id, qty]) => ({
      ingredient: getRequired(graph.ingredients, id),
      qty,
    })),
    subRecipes: formulas
      .filter(({ recipe }) => subRecipeFactors.has(recipe.id))
      .map(formula => ({
        formula,
        factor: getRequired(subRecipeFactors, formula.recipe.id),
      }))
      .reverse(),
    freeTextNames: [...freeTextNames],
  };
}
