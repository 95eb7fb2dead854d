import type { SampleRecipe } from '../../dev/sample/recipes';
import {
  saveSampleIngredient,
  saveSampleRecipe,
  unwrapResult,
} from '../../dev/sample/saveSampleRecords';
import { toDay } from '../../domain/days';
import type { IngredientForm } from '../../domain/ingredients/ingredientForm';
import type { Ingredient } from '../../domain/ingredients/records';
import { saveLog } from '../../domain/production/actions';
import {
  DEFAULT_STOCK_CHOICE,
  type LogValues,
  type StockChoice,
} from '../../domain/production/logForm';
import type { Recipe } from '../../domain/recipes/records';
import type { AdjustmentReason } from '../../domain/stock/records';
import type { Action } from '../../domain/storage/action';
import type { Reader } from '../../domain/storage/reader';
import { TABLE_NAMES, type Snapshot } from '../../domain/storage/tables';
import { createRepository } from '../../services/database/createRepository';
import type { Store } from '../../services/database/store';
import { createMemoryStore } from './createMemoryStore';

/** A Wednesday. Tests start at 04:00 local time. */
export const TODAY = '2027-03-10';

export async function readSnapshot(reader: Reader) {
  const entries = await Promise.all(
    TABLE_NAMES.map(async table => [
      table,
      await reader.list(table, { orderBy: ['id'] }),
    ]),
  );
  return Object.fromEntries(entries) as Snapshot;
}

/** A repository, in memory by default, with a settable clock, a write that can fail, and data builders. */
export async function createBakery(store: Store = createMemoryStore()) {
  let now = new Date(`${TODAY}T04:00`);
  let shouldFailWrite = false;

  function injectFailure<T>(write: (argument: T) => Promise<void>) {
    return async (argument: T) => {
      if (shouldFailWrite) {
        shouldFailWrite = false;
        throw new Error('Injected write failure');
      }
      await write(argument);
    };
  }

  const getCurrentTime = () => now;
  const repository = await createRepository(
    {
      ...store,
      commit: injectFailure(store.commit),
      replaceAll: injectFailure(store.replaceAll),
    },
    getCurrentTime,
  );
  const runAction = async <T>(action: Action<T>) =>
    unwrapResult(await repository.execute(action));

  function logProduct(
    values: Partial<LogValues>,
    stockChoice?: Partial<StockChoice>,
  ) {
    const defaults = {
      recipeId: null,
      productName: 'Loaf',
      quantity: 1,
      yieldLabel: '',
      producedOn: toDay(now),
      bakerName: '',
      notes: '',
    };
    return runAction(
      saveLog(
        undefined,
        { ...defaults, ...values },
        { ...DEFAULT_STOCK_CHOICE, ...stockChoice },
      ),
    );
  }

  return {
    repository,
    getCurrentTime,
    runAction,
    logProduct,
    setTime(localTime: string | Date) {
      now = new Date(localTime);
    },
    failNextWrite(shouldFail = true) {
      shouldFailWrite = shouldFail;
    },
    saveIngredient: (form: Partial<IngredientForm>) =>
      saveSampleIngredient(repository, form),
    saveRecipe: (recipe: SampleRecipe) => saveSampleRecipe(repository, recipe),
    /** Takes the ingredients from stock unless `stockChoice` says otherwise. */
    logRecipe: (
      { id, name, yieldLabel }: Recipe,
      quantity: number,
      stockChoice?: Partial<StockChoice>,
    ) =>
      logProduct(
        { recipeId: id, productName: name, yieldLabel, quantity },
        { updateStock: true, ...stockChoice },
      ),
    adjustStock: async (
      { id, unit }: Ingredient,
      delta: number,
      reason: AdjustmentReason = 'usage',
    ) =>
      unwrapResult(
        await repository.adjustStock({ ingredientId: id, delta, unit, reason }),
      ),
    readStock: async ({ id }: Ingredient) =>
      (await repository.get('ingredients', id))?.stockQty,
    readLedger: ({ id }: Ingredient) =>
      repository.list('stockAdjustments', {
        where: { ingredientId: id },
        orderBy: ['sequence'],
      }),
    readSnapshot: () => readSnapshot(repository),
  };
}

export type Bakery = Awaited<ReturnType<typeof createBakery>>;
