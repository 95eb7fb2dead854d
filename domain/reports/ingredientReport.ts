import { getRequired, groupBy, indexById, sumBy } from '../collections';
import type { DayRange } from '../days';
import { calculateStockValue, type CostTotal } from '../ingredients/pricing';
import type { Ingredient } from '../ingredients/records';
import { getPhysicalDelta } from '../stock/ledger';
import { snapStock } from '../stock/levels';
import type { StockAdjustment } from '../stock/records';
import type { Reader } from '../storage/reader';

type ReportedIngredient = Pick<Ingredient, 'id' | 'name' | 'unit'>;

interface ConsumptionLine extends CostTotal {
  ingredient: ReportedIngredient;
  qty: number;
}

export interface Consumption extends CostTotal {
  /** Most costly first. */
  lines: ConsumptionLine[];
}

export interface IngredientReport {
  used: Consumption;
  wasted: Consumption;
  /** Current stock at current prices. */
  stockValue: CostTotal;
}

/** Values each adjustment at the price recorded with it. */
function sumConsumption(
  adjustments: StockAdjustment[],
  ingredients: Map<string, ReportedIngredient>,
): Consumption {
  const lines = [...groupBy(adjustments, row => row.ingredientId)]
    .map(([ingredientId, rows]) => ({
      ingredient: getRequired(ingredients, ingredientId),
      qty: snapStock(-sumBy(rows, getPhysicalDelta)),
      cost: sumBy(rows, row => -getPhysicalDelta(row) * (row.unitCost ?? 0)),
      isIncomplete:
        snapStock(
          sumBy(rows, row =>
            row.unitCost === null ? getPhysicalDelta(row) : 0,
          ),
        ) !== 0,
    }))
    .filter(line => line.qty !== 0)
    .sort((a, b) => b.cost - a.cost);
  return {
    lines,
    cost: sumBy(lines, line => line.cost),
    isIncomplete: lines.some(line => line.isIncomplete),
  };
}

export async function readIngredientReport(
  reader: Reader,
  range: DayRange,
): Promise<IngredientReport> {
  const ingredients = await reader.list('ingredients');
  const adjustments = await reader.list('stockAdjustments', {
    where: {
      day: { gte: range.from, lte: range.to },
      reason: { oneOf: ['usage', 'waste'] },
    },
  });
  const ingredientsById = indexById([
    ...ingredients,
    ...(await reader.list('deletedIngredients')),
  ]);
  const adjustmentsByReason = groupBy(adjustments, row => row.reason);
  return {
    used: sumConsumption(
      adjustmentsByReason.get('usage') ?? [],
      ingredientsById,
    ),
    wasted: sumConsumption(
      adjustmentsByReason.get('waste') ?? [],
      ingredientsById,
    ),
    stockValue: calculateStockValue(ingredients),
  };
}
