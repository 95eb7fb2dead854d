import { getRequired, groupBy, indexById, sumBy } from '../collections';
import type { Ingredient } from '../ingredients/records';
import {
  expandRecipes,
  type IngredientRequirement,
} from '../recipes/expandRecipes';
import { readRecipeDetail, type RecipeDetail } from '../recipes/queries';
import type { Scale } from '../recipes/scale';
import { isSupersededByCount } from '../stock/ledger';
import { calculateShortfall, snapStock } from '../stock/levels';
import type { Reader } from '../storage/reader';
import type { ProductionLog } from './records';

/** The net effect of a log entry's adjustments on one ingredient. */
interface Deduction {
  ingredient: Ingredient;
  takenQty: number;
  /** `takenQty` plus what was not in stock. */
  requiredQty: number;
  unitCost: number | null;
}

/** The stored data from which `reviewStock` works out an entry's effect on stock. */
export interface StockBasis {
  log: ProductionLog | null;
  recipe: RecipeDetail | null;
  /** True if other recipes use the recipe, and so take its ingredients when they are logged. */
  isSubRecipe: boolean;
  deductions: Deduction[];
  /** Ingredients counted after the entry was logged. */
  countedIngredientIds: string[];
}

export interface StockReviewLine {
  ingredient: Ingredient;
  /** The requested change: negative takes stock, positive returns it. */
  delta: number;
  /** The part of `delta` that is not in stock. */
  shortfall: number;
  /** An earlier shortfall that a smaller quantity no longer needs. */
  withdrawnShortfall: number;
  /** The cost at which the entry first took the ingredient; undefined if it has not. */
  unitCost?: number | null;
  isCounted: boolean;
}

export interface BatchSize {
  quantity: number;
  /** The scale carried from the scaler, whose pieces may differ in weight from the recipe's servings. */
  scale?: Scale;
}

async function readDeductions(
  reader: Reader,
  logId: string,
): Promise<Pick<StockBasis, 'deductions' | 'countedIngredientIds'>> {
  const adjustments = await reader.list('stockAdjustments', {
    where: { logId },
    orderBy: ['sequence'],
  });
  const adjustmentsByIngredientId = groupBy(
    adjustments,
    row => row.ingredientId,
  );
  const ingredients = await reader.list('ingredients', {
    where: { id: { oneOf: [...adjustmentsByIngredientId.keys()] } },
  });
  const deductions: Deduction[] = [];
  const countedIngredientIds: string[] = [];
  for (const ingredient of ingredients) {
    const rows = getRequired(adjustmentsByIngredientId, ingredient.id);
    const takenQty = snapStock(-sumBy(rows, row => row.delta));
    const requiredQty = Math.max(
      snapStock(takenQty + sumBy(rows, row => row.shortfall)),
      0,
    );
    deductions.push({
      ingredient,
      takenQty,
      requiredQty,
      unitCost: rows[0].unitCost,
    });
    if (isSupersededByCount(rows[0], ingredient)) {
      countedIngredientIds.push(ingredient.id);
    }
  }
  return { deductions, countedIngredientIds };
}

async function isCountedAfter(
  reader: Reader,
  ingredient: Ingredient,
  timestamp: string,
): Promise<boolean> {
  // With `countedSequence` 0, only an opening count can exist; the rest of the ledger is not searched.
  const sequence =
    ingredient.countedSequence === 0 ? 1 : { gt: ingredient.countedSequence };
  const [latestCount] = await reader.list('stockAdjustments', {
    where: {
      ingredientId: ingredient.id,
      sequence,
      priorCountedSequence: { gte: 0 },
      status: 'applied',
    },
    orderBy: ['sequence'],
    limit: 1,
  });
  return latestCount !== undefined && latestCount.at > timestamp;
}

export async function readStockBasis(
  reader: Reader,
  logId: string | undefined,
  recipeId: string | null,
): Promise<StockBasis> {
  const log =
    logId === undefined ? null : await reader.get('productionLogs', logId);
  const recipe = await readRecipeDetail(reader, recipeId ?? undefined);
  const parentLines = recipe
    ? await reader.list('recipeLines', {
        where: { subRecipeId: recipeId },
        limit: 1,
      })
    : [];
  const basis = { log, recipe, isSubRecipe: parentLines.length > 0 };
  if (!log) {
    return { ...basis, deductions: [], countedIngredientIds: [] };
  }
  const { deductions, countedIngredientIds } = await readDeductions(
    reader,
    log.id,
  );
  for (const ingredient of recipe?.graph.ingredients.values() ?? []) {
    const isDeducted = deductions.some(
      deduction => deduction.ingredient.id === ingredient.id,
    );
    if (
      !isDeducted &&
      (await isCountedAfter(reader, ingredient, log.createdAt))
    ) {
      countedIngredientIds.push(ingredient.id);
    }
  }
  return { ...basis, deductions, countedIngredientIds };
}

/** An entry that took stock for the same recipe scales what it needed then, not today's formula. */
function listRequirements(
  { log, recipe, deductions }: StockBasis,
  { quantity, scale }: BatchSize,
): IngredientRequirement[] {
  const recipeId = recipe?.formula.recipe.id ?? null;
  if (log?.deductedQuantity && log.deductedRecipeId === recipeId) {
    const ratio = quantity / log.deductedQuantity;
    return deductions.map(({ ingredient, requiredQty }) => ({
      ingredient,
      qty: requiredQty * ratio,
    }));
  }
  if (!recipe) {
    return [];
  }
  const { id, yieldServings } = recipe.formula.recipe;
  const factor = scale
    ? (scale.factor * quantity) / scale.quantity
    : quantity / yieldServings;
  return expandRecipes(recipe.graph, [{ recipeId: id, factor }]).ingredients;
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
    .map(ingredient => {
      const deduction = basis.deductions.find(
        candidate => candidate.ingredient.id === ingredient.id,
      );
      const {
        takenQty = 0,
        requiredQty: previousQty = 0,
        unitCost,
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
        unitCost,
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
  return log ? log.deductedQuantity !== null : takeFromStock && !isSubRecipe;
}
