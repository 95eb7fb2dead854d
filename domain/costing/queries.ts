import { sortByPosition } from '../collections';
import { readRecipeGraph } from '../recipes/graph';
import type { Reader } from '../storage/reader';
import {
  calculateEstimateCosts,
  type EstimateCosts,
  type ProductInput,
} from './calculateEstimate';
import type { CostEstimate, EstimateItem, OverheadLine } from './records';

export interface SavedEstimate {
  estimate: CostEstimate;
  items: EstimateItem[];
  overheads: OverheadLine[];
  /** The quoted quantities, costed with today's recipes and prices. */
  currentCosts: EstimateCosts;
}

export function readEstimates(
  reader: Reader,
  limit: number,
): Promise<CostEstimate[]> {
  return reader.list('costEstimates', {
    orderBy: ['savedAt', 'id'],
    descending: true,
    limit,
  });
}

export async function readSavedEstimate(
  reader: Reader,
  estimateId: string | null,
): Promise<SavedEstimate | null> {
  const estimate =
    estimateId === null ? null : await reader.get('costEstimates', estimateId);
  if (!estimate) {
    return null;
  }
  const query = { where: { estimateId: estimate.id } };
  const items = sortByPosition(await reader.list('estimateItems', query));
  const overheads = sortByPosition(await reader.list('overheadLines', query));
  const graph = await readRecipeGraph(
    reader,
    items.map(item => item.recipeId),
  );
  // By quantity, because the stored multiplier is stale once a recipe's base yield changes.
  const products = items.map(
    ({ recipeId, quantity, servingsPerPiece }): ProductInput => ({
      recipeId,
      scaleBy: 'quantity',
      amount: quantity,
      servingsPerPiece,
    }),
  );
  return {
    estimate,
    items,
    overheads,
    currentCosts: calculateEstimateCosts(graph, products, overheads),
  };
}
