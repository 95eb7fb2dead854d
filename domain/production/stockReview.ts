import { indexById } from '../collections';
import type { Ingredient } from '../ingredients/records';
import {
  expandRecipes,
  type IngredientRequirement,
} from '../recipes/expandRecipes';
import { scaleToQuantity, type Scale } from '../recipes/scale';
import { calculateShortfall, snapStock } from '../stock/levels';
import type { StockAdjustment } from '../stock/records';
import type { StockBasis } from './stockBasis';

export interface StockReviewLine {
  ingredient: Ingredient;
  /** The requested change: negative takes stock, positive returns it. */
  delta: number;
  /** The part of `delta` that is not in stock. */
  shortfall: number;
  /** An earlier shortfall that a smaller quantity no longer needs. */
  withdrawnShortfall: number;
  /** The adjustment by which the entry first took the ingredient, if it has. */
  firstAdjustment?: StockAdjustment;
  isCounted: boolean;
}

interface BatchSize {
  quantity: number;
  /** The scale carried from the scaler, whose pieces may differ in weight from the recipe's servings. */
  scale?: Scale;
}

/** An entry that took stock for the same recipe scales what it needed then, not today's formula. */
function listRequirements(
  { log, recipe, deductions }: StockBasis,
  { quantity, scale }: BatchSize,
): IngredientRequirement[] {
  const recipeId = recipe?.formula.recipe.id ?? null;
  if (log?.tookStock && log.deductedRecipeId === recipeId) {
    return deductions.map(({ ingredient, requiredQty, batchQuantity }) => ({
      ingredient,
      qty: batchQuantity ? (requiredQty * quantity) / batchQuantity : 0,
    }));
  }
  if (!recipe || recipeId === null) {
    return [];
  }
  const factor = scale
    ? (scale.factor * quantity) / scale.quantity
    : scaleToQuantity(recipe.formula.recipe, quantity).factor;
  return expandRecipes(recipe.graph, [{ recipeId, factor }]).ingredients;
}

/** Returns the stock changes that bring an entry to `size`. A quantity of 0 returns all that it took. */
export function reviewStock(
  basis: StockBasis,
  size: BatchSize,
): StockReviewLine[] {
  const requirements = listRequirements(basis, size);
  const ingredients = indexById(
    [...requirements, ...basis.deductions].map(({ ingredient }) => ingredient),
  );
  return [...ingredients.values()]
    .filter(ingredient => ingredient.isTracked)
    .map(ingredient => {
      const deduction = basis.deductions.find(
        candidate => candidate.ingredient.id === ingredient.id,
      );
      const {
        takenQty = 0,
        requiredQty: previousQty = 0,
        firstAdjustment,
      } = deduction ?? {};
      const requiredQty =
        requirements.find(
          candidate => candidate.ingredient.id === ingredient.id,
        )?.qty ?? 0;
      const reduction = snapStock(previousQty - requiredQty);
      // A reduction returns only what was really taken beyond the new requirement.
      const delta =
        reduction > 0
          ? Math.max(snapStock(takenQty - requiredQty), 0)
          : reduction;
      return {
        ingredient,
        delta,
        shortfall: calculateShortfall(ingredient.stockQty, -delta),
        withdrawnShortfall: snapStock(reduction - delta),
        firstAdjustment,
        isCounted: basis.countedIngredientIds.includes(ingredient.id),
      };
    })
    .filter(line => line.delta !== 0 || line.withdrawnShortfall !== 0);
}

/** Returns the initial state of the stock switch. */
export function shouldUpdateStock(
  { log, isSubRecipe }: StockBasis,
  takeFromStock: boolean,
): boolean {
  return log ? log.tookStock : takeFromStock && !isSubRecipe;
}
