import { indexById } from '../collections';
import type { Ingredient } from '../ingredients/records';
import {
  expandRecipes,
  type IngredientRequirement,
} from '../recipes/expandRecipes';
import { scaleToQuantity, type Scale } from '../recipes/scale';
import { isSupersededByCount } from '../stock/ledger';
import { calculateShortfall, snapStock } from '../stock/levels';
import type { StockAdjustment } from '../stock/records';
import type { Deduction, StockBasis } from './stockBasis';

export interface StockReviewLine {
  ingredient: Ingredient;
  /** The requested change: negative takes stock, positive returns it. */
  delta: number;
  /** The part of `delta` that is not in stock. */
  shortfall: number;
  /** The fall in use that does not change stock: an earlier shortfall, or use that a count covers. */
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
    return deductions.map(({ ingredient, requiredQty, latestAdjustment }) => {
      const batchQuantity = latestAdjustment?.batchQuantity;
      return {
        ingredient,
        qty: batchQuantity ? (requiredQty * quantity) / batchQuantity : 0,
      };
    });
  }
  if (!recipe || recipeId === null) {
    return [];
  }
  const factor = scale
    ? (scale.factor * quantity) / scale.quantity
    : scaleToQuantity(recipe.formula.recipe, quantity).factor;
  return expandRecipes(recipe.graph, [{ recipeId, factor }]).ingredients;
}

function calculateDelta(
  deduction: Deduction | undefined,
  requiredQty: number,
): number {
  if (!deduction || deduction.latestAdjustment?.isCoveredByCount) {
    return (deduction?.takenQty ?? 0) - requiredQty;
  }
  // A reduction returns only what was really taken beyond the new requirement.
  return requiredQty < deduction.requiredQty
    ? Math.max(deduction.takenQty - requiredQty, 0)
    : deduction.requiredQty - requiredQty;
}

/** The count stands. Only stock taken after it, by an entry that is now dated before it, is returned. */
function calculateCountedDelta(deduction: Deduction | undefined): number {
  return deduction &&
    !isSupersededByCount(deduction.firstAdjustment, deduction.ingredient)
    ? deduction.takenQty
    : 0;
}

function indexByIngredientId<T extends { ingredient: Ingredient }>(
  items: readonly T[],
): Map<string, T> {
  return new Map(items.map(item => [item.ingredient.id, item]));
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
  const deductionsById = indexByIngredientId(basis.deductions);
  const requirementsById = indexByIngredientId(requirements);
  return [...ingredients.values()]
    .filter(ingredient => ingredient.isTracked)
    .map(ingredient => {
      const deduction = deductionsById.get(ingredient.id);
      const isCounted = basis.countedIngredientIds.includes(ingredient.id);
      const requiredQty = requirementsById.get(ingredient.id)?.qty ?? 0;
      const reduction = (deduction?.requiredQty ?? 0) - requiredQty;
      const delta = snapStock(
        isCounted
          ? calculateCountedDelta(deduction)
          : calculateDelta(deduction, requiredQty),
      );
      return {
        ingredient,
        delta,
        shortfall: calculateShortfall(ingredient.stockQty, -delta),
        withdrawnShortfall: snapStock(snapStock(reduction) - delta),
        firstAdjustment: deduction?.firstAdjustment,
        isCounted,
      };
    })
    .filter(line => line.delta !== 0 || line.withdrawnShortfall !== 0);
}

/** A line that only withdraws a shortfall has nothing to tell the user. */
export function isVisibleLine({ delta, isCounted }: StockReviewLine): boolean {
  return delta !== 0 || isCounted;
}

/** Returns the initial state of the stock switch. */
export function shouldUpdateStock(
  { log, isSubRecipe }: StockBasis,
  takeFromStock: boolean,
): boolean {
  return log ? log.tookStock : takeFromStock && !isSubRecipe;
}
