import { sumBy } from '../collections';
import type { CostTotal } from '../ingredients/pricing';
import { getFormula, type Formula, type RecipeGraph } from '../recipes/graph';
import type { Recipe } from '../recipes/records';
import { scaleByFactor, scaleToQuantity, type Scale } from '../recipes/scale';
import { calculateRecipeCost } from './recipeCost';
import type { EstimateItem, OverheadLine } from './records';

export interface ProductInput {
  recipeId: string;
  scaleBy: EstimateItem['scaleBy'];
  /** The multiplier or the quantity. */
  amount: number;
  servingsPerPiece: number;
}

export type OverheadInput = Pick<
  OverheadLine,
  'label' | 'kind' | 'amount' | 'hours'
>;

export interface EstimateInput {
  products: ProductInput[];
  overheads: OverheadInput[];
  marginPct: number;
}

export interface ProductCost extends ProductInput, Scale {
  formula: Formula;
  ingredientCost: CostTotal;
}

export interface EstimateCosts {
  /** `allocatedCost` includes the product's share of the overheads; the shares sum to `totalCost`. */
  products: (ProductCost & { allocatedCost: number })[];
  overheads: { label: string; cost: number }[];
  subtotal: number;
  overheadTotal: number;
  totalCost: number;
  isIncomplete: boolean;
}

export function getProductScale(
  recipe: Recipe,
  { scaleBy, amount, servingsPerPiece }: ProductInput,
): Scale {
  const scaleRecipe = scaleBy === 'quantity' ? scaleToQuantity : scaleByFactor;
  return scaleRecipe(recipe, amount, servingsPerPiece);
}

function calculateProductCost(
  graph: RecipeGraph,
  input: ProductInput,
): ProductCost {
  const { recipeId } = input;
  const formula = getFormula(graph, recipeId);
  const scale = getProductScale(formula.recipe, input);
  return {
    ...input,
    ...scale,
    formula,
    ingredientCost: calculateRecipeCost(graph, recipeId, scale.factor),
  };
}

function calculateOverheadCost(
  { kind, amount, hours }: OverheadInput,
  pieceCount: number,
): number {
  const multipliers = { flat: 1, hourly: hours ?? 0, perPiece: pieceCount };
  return amount * multipliers[kind];
}

/**
 * Per-piece overheads are allocated by quantity. The others are allocated by
 * ingredient cost, or by quantity if a product has no known ingredient cost.
 */
export function calculateEstimateCosts(
  graph: RecipeGraph,
  productInputs: ProductInput[],
  overheadInputs: OverheadInput[],
): EstimateCosts {
  const products = productInputs.map(input =>
    calculateProductCost(graph, input),
  );
  const pieceCount = sumBy(products, product => product.quantity);
  const subtotal = sumBy(products, product => product.ingredientCost.cost);
  const overheads = overheadInputs.map(input => ({
    label: input.label,
    cost: calculateOverheadCost(input, pieceCount),
  }));
  const overheadTotal = sumBy(overheads, overhead => overhead.cost);

  const overheadPerPiece = sumBy(overheadInputs, ({ kind, amount }) =>
    kind === 'perPiece' ? amount : 0,
  );
  const sharedOverhead = sumBy(overheadInputs, input =>
    calculateOverheadCost(input, 0),
  );
  const allocateByCost = products.every(
    product => product.ingredientCost.cost > 0,
  );
  return {
    products: products.map(product => {
      const { quantity, ingredientCost } = product;
      const share = allocateByCost
        ? ingredientCost.cost / subtotal
        : quantity / pieceCount;
      return {
        ...product,
        allocatedCost:
          ingredientCost.cost +
          overheadPerPiece * quantity +
          sharedOverhead * share,
      };
    }),
    overheads,
    subtotal,
    overheadTotal,
    totalCost: subtotal + overheadTotal,
    isIncomplete: products.some(product => product.ingredientCost.isIncomplete),
  };
}
