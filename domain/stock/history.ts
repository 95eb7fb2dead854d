import { getDistinct, groupBy, sumBy } from '../collections';
import {
  countDays,
  listDays,
  shiftDay,
  toDay,
  toLocalDate,
  type Day,
  type DayRange,
} from '../days';
import { removeFloatNoise } from '../numbers/formatNumber';
import type { Ingredient } from '../ingredients/records';
import type { Page, Reader } from '../storage/reader';
import { getPhysicalDelta } from './ledger';
import { snapStock } from './levels';
import type { StockAdjustment } from './records';

const TREND_DAY_COUNT = 28;
const TREND_PAGE_SIZE = 30;
/** One day of use says too little about the daily rate. */
const MIN_USAGE_DAY_COUNT = 2;

export interface StockTrend {
  ingredient: Ingredient;
  /** Stock at the end of each day, oldest first, up to today. */
  balances: { day: Day; qty: number }[];
  /** Average use and waste per day, or null if recent use is unknown. */
  dailyUsage: number | null;
  daysLeft: number | null;
}

/** Returns an ingredient's adjustments, newest first. */
export function readAdjustments(
  reader: Reader,
  ingredientId: string,
  page: Page<StockAdjustment>,
): Promise<StockAdjustment[]> {
  return reader.list('stockAdjustments', {
    where: { ingredientId },
    orderBy: ['sequence'],
    descending: true,
    ...page,
  });
}

/** Reads pages, newest first, until one reaches an adjustment made before `since`. */
async function readAdjustmentsSince(
  reader: Reader,
  ingredientId: string,
  since: string,
): Promise<StockAdjustment[]> {
  const adjustments: StockAdjustment[] = [];
  while (true) {
    const page = await readAdjustments(reader, ingredientId, {
      limit: TREND_PAGE_SIZE,
      after: adjustments.at(-1),
    });
    const recent = page.filter(row => row.at >= since);
    adjustments.push(...recent);
    if (recent.length < TREND_PAGE_SIZE) {
      return adjustments;
    }
  }
}

function calculateDailyUsage(
  adjustments: StockAdjustment[],
  range: DayRange,
): number | null {
  const usage = adjustments.filter(
    ({ reason, day }) =>
      (reason === 'usage' || reason === 'waste') && day >= range.from,
  );
  const usedQty = snapStock(-sumBy(usage, getPhysicalDelta));
  const usageDays = getDistinct(
    usage.filter(row => row.status === 'applied').map(row => row.day),
  ).sort();
  const [firstDay] = usageDays;
  if (!firstDay || usageDays.length < MIN_USAGE_DAY_COUNT || usedQty <= 0) {
    return null;
  }
  return (
    usedQty /
    Math.max(countDays({ from: firstDay, to: range.to }), usageDays.length)
  );
}

/** `adjustments` is newest first. The series starts no earlier than the ingredient's history. */
function listBalances(
  ingredient: Ingredient,
  adjustments: StockAdjustment[],
  range: DayRange,
): StockTrend['balances'] {
  const adjustmentsByDay = groupBy(adjustments, row => toDay(new Date(row.at)));
  const createdOn = toDay(new Date(ingredient.createdAt));
  let qty = snapStock(
    ingredient.stockQty - sumBy(adjustments, row => row.delta),
  );
  return listDays(range)
    .map(day => {
      qty = adjustmentsByDay.get(day)?.[0].balance ?? qty;
      return { day, qty };
    })
    .filter(({ day }) => day >= createdOn || day === range.to);
}

export async function readStockTrend(
  reader: Reader,
  ingredientId: string,
  today: Day,
): Promise<StockTrend | null> {
  const ingredient = await reader.get('ingredients', ingredientId);
  if (!ingredient) {
    return null;
  }
  const range = { from: shiftDay(today, 1 - TREND_DAY_COUNT), to: today };
  const adjustments = await readAdjustmentsSince(
    reader,
    ingredientId,
    toLocalDate(range.from).toISOString(),
  );
  const dailyUsage = calculateDailyUsage(adjustments, range);
  return {
    ingredient,
    balances: listBalances(ingredient, adjustments, range),
    dailyUsage,
    daysLeft:
      dailyUsage === null
        ? null
        : Math.floor(removeFloatNoise(ingredient.stockQty / dailyUsage)),
  };
}
