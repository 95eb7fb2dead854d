import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { isWeekend } from 'date-fns/isWeekend';
import { startOfDay } from 'date-fns/startOfDay';
import { addTask, tickTask } from '../../domain/checklist/actions';
import { getRequired } from '../../domain/collections';
import { saveEstimate } from '../../domain/costing/actions';
import { toDay } from '../../domain/days';
import { savePlanItem } from '../../domain/plan/actions';
import { calculateOrderLine } from '../../domain/plan/orderList';
import { saveLog } from '../../domain/production/actions';
import { DEFAULT_STOCK_CHOICE } from '../../domain/production/logForm';
import type { Recipe } from '../../domain/recipes/records';
import { toDeliveryEntries } from '../../domain/stock/bulkEntry';
import { saveDelivery } from '../../domain/stock/delivery';
import type { Action } from '../../domain/storage/action';
import type { Repository } from '../../services/repository';
import { SAMPLE_INGREDIENTS } from './ingredients';
import { SAMPLE_RECIPES } from './recipes';
import {
  saveSampleIngredient,
  saveSampleRecipe,
  unwrapResult,
} from './saveSampleRecords';
import { SAMPLE_BAKES, SAMPLE_TASKS } from './schedule';

const HISTORY_DAY_COUNT = 21;
const DELIVERY_INTERVAL = 4;
const LAST_DELIVERY_DAY = 16;
const QUOTE_DAY = 9;
const PRICE_RISE_DAY = 15;

/**
 * Replays three weeks of a bakery, up to `now`, through the app's own actions.
 * `setTime` sets the clock of `repository`.
 */
export async function seedSampleBakery(
  repository: Repository,
  setTime: (time: Date) => void,
  now: Date,
): Promise<void> {
  const recipes = new Map<string, Recipe>();
  const taskIds = new Map<string, string>();
  const getDate = (dayIndex: number): Date =>
    addDays(startOfDay(now), dayIndex - HISTORY_DAY_COUNT);
  const runAction = async <T>(action: Action<T>): Promise<T> =>
    unwrapResult(await repository.execute(action));

  /** Returns false if the time has not come yet. */
  function advanceClock(dayIndex: number, hour: number): boolean {
    const time = addMinutes(
      getDate(dayIndex),
      hour * 60 + ((dayIndex * 7) % 17),
    );
    setTime(time);
    return time <= now;
  }

  async function createCatalog(): Promise<void> {
    advanceClock(0, 3);
    for (const ingredient of SAMPLE_INGREDIENTS) {
      await saveSampleIngredient(repository, ingredient);
    }
    for (const recipe of SAMPLE_RECIPES) {
      recipes.set(recipe.name, await saveSampleRecipe(repository, recipe));
    }
    for (const { section, title } of SAMPLE_TASKS) {
      taskIds.set(title, (await runAction(addTask(section, title))).id);
    }
  }

  async function recordDay(dayIndex: number): Promise<void> {
    const day = toDay(getDate(dayIndex));
    for (const { name, bakerName, hour, ...bake } of SAMPLE_BAKES.filter(
      ({ interval }) => (dayIndex + 1) % interval === 0,
    )) {
      const { id: recipeId, yieldLabel } = getRequired(recipes, name);
      const quantity =
        bake.quantity *
        (bake.interval === 1 && isWeekend(getDate(dayIndex)) ? 1.5 : 1);
      await runAction(savePlanItem(day, recipeId, quantity));
      if (dayIndex < HISTORY_DAY_COUNT && advanceClock(dayIndex, hour)) {
        const notes =
          dayIndex % 6 === 2 && name === 'Baguette'
            ? 'Poolish ran warm. Use colder water.'
            : '';
        const values = {
          recipeId,
          productName: name,
          quantity,
          yieldLabel,
          producedOn: day,
          bakerName,
          notes,
        };
        await runAction(
          saveLog(undefined, values, {
            ...DEFAULT_STOCK_CHOICE,
            updateStock: true,
          }),
        );
      }
    }
    for (const [taskIndex, { title, hour }] of SAMPLE_TASKS.entries()) {
      const isSkipped = (dayIndex * 5 + taskIndex) % 23 === 0;
      if (!isSkipped && advanceClock(dayIndex, hour)) {
        await runAction(tickTask(getRequired(taskIds, title), day));
      }
    }
  }

  async function receiveDelivery(): Promise<void> {
    const ingredients = await repository.list('ingredients');
    for (const { id, name, unit } of ingredients) {
      if (name === 'Whole milk' || name === 'Double cream') {
        unwrapResult(
          await repository.adjustStock({
            ingredientId: id,
            delta: -0.6,
            unit,
            reason: 'waste',
          }),
        );
      }
    }
    const lines = ingredients.flatMap(
      ingredient =>
        calculateOrderLine(ingredient, ingredient.minQty * 0.8) ?? [],
    );
    await runAction(saveDelivery(toDeliveryEntries(lines)));
  }

  async function quoteWedding(): Promise<void> {
    const quantities = { Croissant: 120, Baguette: 30, 'Chocolate tart': 96 };
    await runAction(
      saveEstimate(undefined, 'Okafor wedding brunch', {
        products: Object.entries(quantities).map(([name, amount]) => ({
          recipeId: getRequired(recipes, name).id,
          scaleBy: 'quantity',
          servingsPerPiece: 1,
          amount,
        })),
        overheads: [
          { label: 'Labour', kind: 'hourly', hours: 9, amount: 16 },
          { label: 'Boxes', kind: 'perPiece', hours: null, amount: 0.08 },
        ],
        marginPct: 45,
      }),
    );
  }

  await createCatalog();
  for (let dayIndex = 0; dayIndex <= HISTORY_DAY_COUNT; dayIndex++) {
    await recordDay(dayIndex);
    if (dayIndex === QUOTE_DAY) {
      await quoteWedding();
    }
    if (dayIndex === PRICE_RISE_DAY) {
      await saveSampleIngredient(repository, {
        name: 'Butter',
        packPrice: '98.40',
      });
    }
    if (
      dayIndex > 0 &&
      dayIndex <= LAST_DELIVERY_DAY &&
      dayIndex % DELIVERY_INTERVAL === 0
    ) {
      await receiveDelivery();
    }
  }
}
