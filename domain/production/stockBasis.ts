import { getRequired, groupBy, sumBy } from '../collections';
import { toDay, type Day } from '../days';
import type { Ingredient } from '../ingredients/records';
import { readRecipeDetail, type RecipeDetail } from '../recipes/queries';
import { isSupersededByCount } from '../stock/ledger';
import { snapStock } from '../stock/levels';
import type { StockAdjustment } from '../stock/records';
import type { Reader } from '../storage/reader';
import { readLog } from './queries';
import type { ProductionLog } from './records';

/** The net effect of a log entry's adjustments on one ingredient. */
export interface Deduction {
  ingredient: Ingredient;
  firstAdjustment: StockAdjustment;
  takenQty: number;
  /** `takenQty` plus what was not in stock. */
  requiredQty: number;
  /** The last adjustment that has not been undone. */
  latestAdjustment: StockAdjustment | undefined;
}

/** The stored data from which `reviewStock` works out an entry's effect on stock. */
export interface StockBasis {
  log: ProductionLog | null;
  recipe: RecipeDetail | null;
  /** True if other recipes use the recipe, and so take its ingredients when they are logged. */
  isSubRecipe: boolean;
  deductions: Deduction[];
  /** Ingredients whose latest count already reflects the batch. */
  countedIngredientIds: string[];
}

async function readDeductions(
  reader: Reader,
  logId: string,
): Promise<Deduction[]> {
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
  return ingredients.map(ingredient => {
    const rows = getRequired(adjustmentsByIngredientId, ingredient.id);
    const takenQty = snapStock(-sumBy(rows, row => row.delta));
    return {
      ingredient,
      firstAdjustment: rows[0],
      takenQty,
      requiredQty: Math.max(
        snapStock(takenQty + sumBy(rows, row => row.shortfall)),
        0,
      ),
      latestAdjustment: rows.filter(row => row.status === 'applied').at(-1),
    };
  });
}

async function readLatestCount(
  reader: Reader,
  { id: ingredientId, countedSequence }: Ingredient,
): Promise<StockAdjustment | undefined> {
  // With `countedSequence` 0, only an opening count can exist; the rest of the ledger is not searched.
  const sequence = countedSequence === 0 ? 1 : { gt: countedSequence };
  const [count] = await reader.list('stockAdjustments', {
    where: {
      ingredientId,
      sequence,
      priorCountedSequence: { gte: 0 },
      status: 'applied',
    },
    orderBy: ['sequence'],
    limit: 1,
  });
  return count;
}

export async function readStockBasis(
  reader: Reader,
  logId: string | undefined,
  recipeId: string | null,
  producedOn?: Day,
): Promise<StockBasis> {
  const log = await readLog(reader, logId);
  const recipe = await readRecipeDetail(reader, recipeId ?? undefined);
  const parentLines = recipe
    ? await reader.list('recipeLines', {
        where: { subRecipeId: recipeId },
        limit: 1,
      })
    : [];
  const deductions = log ? await readDeductions(reader, log.id) : [];

  function isAfterBatch(timestamp: string): boolean {
    return (
      (log !== null && timestamp > log.createdAt) ||
      (producedOn !== undefined && toDay(new Date(timestamp)) > producedOn)
    );
  }

  const countedIngredientIds = deductions
    .filter(({ firstAdjustment, ingredient }) =>
      isSupersededByCount(firstAdjustment, ingredient),
    )
    .map(({ ingredient }) => ingredient.id);
  for (const ingredient of recipe?.graph.ingredients.values() ?? []) {
    const count =
      isAfterBatch(ingredient.updatedAt) &&
      (await readLatestCount(reader, ingredient));
    // A count saved after the deduction may have been typed before it; `isSupersededByCount` decides those.
    const deductedSequence =
      deductions.find(deduction => deduction.ingredient.id === ingredient.id)
        ?.firstAdjustment.sequence ?? Infinity;
    if (count && count.sequence < deductedSequence && isAfterBatch(count.at)) {
      countedIngredientIds.push(ingredient.id);
    }
  }
  return {
    log,
    recipe,
    isSubRecipe: parentLines.length > 0,
    deductions,
    countedIngredientIds,
  };
}
