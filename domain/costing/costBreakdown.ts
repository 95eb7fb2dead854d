import { sumBy } from '../collections';
import { calculateCost } from '../ingredients/pricing';
import { expandRecipes } from '../recipes/expandRecipes';
import type { RecipeGraph } from '../recipes/graph';
import type { EstimateCosts } from './calculateEstimate';

const MAX_COST_SHARES = 5;

interface CostShare {
  label: string;
  cost: number;
}

/** Returns the largest ingredient and overhead costs, with the remainder as a last share. */
export function calculateCostBreakdown(
  graph: RecipeGraph,
  { products, overheads }: EstimateCosts,
): CostShare[] {
  const { ingredients } = expandRecipes(
    graph,
    products.map(({ formula, factor }) => ({
      recipeId: formula.recipe.id,
      factor,
    })),
  );
  const shares = [
    ...ingredients.map(({ ingredient, qty }) => ({
      label: ingredient.name,
      cost: calculateCost(ingredient, qty, ingredient.unit) ?? 0,
    })),
    ...overheads.map(({ label, cost }) => ({
      label: label || 'Overhead',
      cost,
    })),
  ]
    .filter(share => share.cost > 0)
    .sort((a, b) => b.cost - a.cost);
  if (shares.length <= MAX_COST_SHARES) {
    return shares;
  }
  const remainder = sumBy(
    shares.slice(MAX_COST_SHARES - 1),
    share => share.cost,
  );
  return [
    ...shares.slice(0, MAX_COST_SHARES - 1),
    { label: 'Everything else', cost: remainder },
  ];
}
