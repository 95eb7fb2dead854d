import type { CostTotal } from '../ingredients/pricing';
import { formatPercent } from '../numbers/formatNumber';
import {
  getFormula,
  readRecipeGraph,
  type RecipeGraph,
} from '../recipes/graph';
import type { Recipe } from '../recipes/records';
import type { Reader } from '../storage/reader';
import { calculateMarginPct, isBelowTarget } from './margin';
import { calculateRecipeCost } from './recipeCost';

export interface Margin {
  /** An upper bound when `isIncomplete` is true. */
  marginPct: number;
  isIncomplete: boolean;
  status: 'belowTarget' | 'incomplete' | 'healthy';
}

export interface ProductMargin extends Margin {
  recipe: Recipe;
  sellingPrice: number;
  servingCost: number;
}

const STATUS_RANKS: Record<Margin['status'], number> = {
  belowTarget: 0,
  incomplete: 1,
  healthy: 2,
};

export function formatMargin({ marginPct, isIncomplete }: Margin): string {
  return (isIncomplete ? 'at most ' : '') + formatPercent(marginPct);
}

export function assessMargin(
  { cost, isIncomplete }: CostTotal,
  price: number,
  targetPct: number,
): Margin {
  const marginPct = calculateMarginPct(cost, price);
  if (isBelowTarget(marginPct, targetPct)) {
    return { marginPct, isIncomplete, status: 'belowTarget' };
  }
  return {
    marginPct,
    isIncomplete,
    status: isIncomplete ? 'incomplete' : 'healthy',
  };
}

/** Returns the margin on ingredients, or null for a recipe without a selling price. */
export function calculateProductMargin(
  graph: RecipeGraph,
  recipeId: string,
  targetPct: number,
): ProductMargin | null {
  const { recipe } = getFormula(graph, recipeId);
  const { sellingPrice } = recipe;
  if (sellingPrice === null) {
    return null;
  }
  const servingCost = calculateRecipeCost(
    graph,
    recipeId,
    1 / recipe.yieldServings,
  );
  return {
    ...assessMargin(servingCost, sellingPrice, targetPct),
    recipe,
    sellingPrice,
    servingCost: servingCost.cost,
  };
}

/** Returns every recipe that has a selling price, worst first. */
export async function readProductMargins(
  reader: Reader,
  targetPct: number,
): Promise<ProductMargin[]> {
  const products = await reader.list('recipes', {
    where: { sellingPrice: { gt: 0 } },
  });
  const graph = await readRecipeGraph(
    reader,
    products.map(({ id }) => id),
  );
  return products
    .flatMap(({ id }) => calculateProductMargin(graph, id, targetPct) ?? [])
    .sort(
      (a, b) =>
        STATUS_RANKS[a.status] - STATUS_RANKS[b.status] ||
        a.marginPct - b.marginPct,
    );
}
