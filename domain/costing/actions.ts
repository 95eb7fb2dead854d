import { readRecipeGraph } from '../recipes/graph';
import { RECIPE_DELETED_MESSAGE } from '../recipes/records';
import { fail } from '../result';
import {
  commitChanges,
  deleteRow,
  deleteRows,
  saveRow,
  saveRows,
  type Action,
  type Change,
} from '../storage/action';
import type { Reader } from '../storage/reader';
import {
  calculateEstimateCosts,
  type EstimateInput,
} from './calculateEstimate';
import { calculatePrice } from './margin';
import type { CostEstimate, EstimateItem } from './records';

export async function toEstimateDeletions(
  reader: Reader,
  estimateIds: string[],
): Promise<Change[]> {
  const query = { where: { estimateId: { oneOf: estimateIds } } };
  return [
    ...estimateIds.map(id => deleteRow('costEstimates', id)),
    ...deleteRows('estimateItems', await reader.list('estimateItems', query)),
    ...deleteRows('overheadLines', await reader.list('overheadLines', query)),
  ];
}

export function deleteEstimate(id: string): Action {
  return async ({ reader }) =>
    commitChanges(await toEstimateDeletions(reader, [id]));
}

/** Stores `input` with its figures at today's prices, replacing the estimate `id` if it is given. */
export function saveEstimate(
  id: string | undefined,
  name: string,
  input: EstimateInput,
): Action<CostEstimate> {
  return async ({ reader, now, createId }) => {
    const recipeIds = input.products.map(product => product.recipeId);
    const graph = await readRecipeGraph(reader, recipeIds);
    if (!recipeIds.every(recipeId => graph.formulas.has(recipeId))) {
      return fail(RECIPE_DELETED_MESSAGE);
    }
    const { marginPct } = input;
    const estimateId = id ?? createId();
    const { products, totalCost, isIncomplete } = calculateEstimateCosts(
      graph,
      input.products,
      input.overheads,
    );
    const items = products.map(
      (
        {
          formula: { recipe },
          scaleBy,
          factor,
          quantity,
          servingsPerPiece,
          allocatedCost,
        },
        position,
      ): EstimateItem => ({
        id: createId(),
        estimateId,
        recipeId: recipe.id,
        scaleBy,
        multiplier: factor,
        quantity,
        servingsPerPiece,
        productName: recipe.name,
        yieldLabel: recipe.yieldLabel,
        price: calculatePrice(allocatedCost, marginPct),
        position,
      }),
    );
    const [firstItem] = items;
    if (!firstItem) {
      return fail('Choose a recipe');
    }
    const savedAt = now.toISOString();
    const estimate: CostEstimate = {
      id: estimateId,
      name,
      recipeId: firstItem.recipeId,
      multiplier: firstItem.multiplier,
      marginPct,
      totalCost,
      price: calculatePrice(totalCost, marginPct),
      isIncomplete,
      createdAt:
        (await reader.get('costEstimates', estimateId))?.createdAt ?? savedAt,
      savedAt,
    };
    return commitChanges(
      [
        ...(id === undefined ? [] : await toEstimateDeletions(reader, [id])),
        saveRow('costEstimates', estimate),
        ...saveRows('estimateItems', items),
        ...input.overheads.map((overhead, position) =>
          saveRow('overheadLines', {
            ...overhead,
            id: createId(),
            estimateId,
            position,
          }),
        ),
      ],
      estimate,
    );
  };
}
