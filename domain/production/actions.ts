import { toNameKey } from '../names';
import { RECIPE_DELETED_MESSAGE } from '../recipes/records';
import type { Scale } from '../recipes/scale';
import {
  canResumeWeighOut,
  getWeighOutId,
  readWeighOut,
} from '../recipes/weighOut';
import { fail, succeed, type Result } from '../result';
import { readSettings } from '../settings/settings';
import { recordMovement, toLedgerChanges } from '../stock/ledger';
import {
  commitChanges,
  deleteRow,
  saveRow,
  type Action,
  type ActionContext,
  type Change,
} from '../storage/action';
import type { Reader } from '../storage/reader';
import type { LogValues, StockChoice } from './logForm';
import type { ProductionLog } from './records';
import { readStockBasis } from './stockBasis';
import {
  reviewStock,
  shouldUpdateStock,
  type StockReviewLine,
} from './stockReview';

function applyReview(
  log: ProductionLog,
  lines: StockReviewLine[],
  context: ActionContext,
): Result<Change[]> {
  const changes: Change[] = [];
  for (const {
    ingredient,
    delta,
    withdrawnShortfall,
    firstAdjustment,
    isCounted,
  } of lines) {
    const entry = recordMovement(
      ingredient,
      {
        delta,
        shortfall: -withdrawnShortfall,
        isCoveredByCount: isCounted,
        reason: 'usage',
        day: log.producedOn,
        logId: log.id,
        productName: log.productName,
        batchQuantity: log.quantity,
        ...(firstAdjustment && {
          unitCost: firstAdjustment.unitCost,
          originSequence: firstAdjustment.sequence,
        }),
      },
      context,
    );
    if (!entry.ok) {
      return entry;
    }
    changes.push(...toLedgerChanges(entry.value));
  }
  return succeed(changes);
}

/** Keeps an entry's adjustments under its production date and product name. */
async function relabelAdjustments(
  reader: Reader,
  { id: logId, producedOn: day, productName }: ProductionLog,
): Promise<Change[]> {
  const adjustments = await reader.list('stockAdjustments', {
    where: { logId },
  });
  return adjustments
    .filter(row => row.day !== day || row.productName !== productName)
    .map(row => saveRow('stockAdjustments', { ...row, day, productName }));
}

/** Logging a recipe at the scale of its unfinished weigh-out ends that weigh-out. */
async function endWeighOut(
  reader: Reader,
  recipeId: string | null,
  scale: Scale | undefined,
): Promise<Change[]> {
  if (recipeId === null || !scale) {
    return [];
  }
  const weighOut = await readWeighOut(reader, recipeId);
  return weighOut && canResumeWeighOut(weighOut, scale)
    ? [deleteRow('drafts', getWeighOutId(recipeId))]
    : [];
}

/** Creates an entry when `id` is undefined, and updates it otherwise, with its stock changes. */
export function saveLog(
  id: string | undefined,
  values: LogValues,
  choice: StockChoice,
): Action<ProductionLog> {
  return async context => {
    const basis = await readStockBasis(
      context.reader,
      id,
      values.recipeId,
      values.producedOn,
    );
    const stored = basis.log;
    if (id !== undefined && !stored) {
      return fail('This entry has been deleted');
    }
    if (values.recipeId !== null && !basis.recipe) {
      return fail(RECIPE_DELETED_MESSAGE);
    }
    const settings = await readSettings(context.reader);
    const updateStock =
      choice.updateStock ?? shouldUpdateStock(basis, settings.takeFromStock);
    const review = updateStock
      ? reviewStock(basis, { quantity: values.quantity, scale: choice.scale })
      : [];
    const lines = review.filter(
      ({ ingredient }) => !choice.excludedIngredientIds.includes(ingredient.id),
    );
    const log: ProductionLog = {
      ...values,
      id: id ?? context.createId(),
      bakerKey: toNameKey(values.bakerName),
      tookStock: lines.length > 0 || (stored?.tookStock ?? false),
      deductedRecipeId:
        lines.length > 0 ? values.recipeId : (stored?.deductedRecipeId ?? null),
      createdAt: stored?.createdAt ?? context.now.toISOString(),
    };
    const stockChanges = applyReview(log, lines, context);
    if (!stockChanges.ok) {
      return stockChanges;
    }
    const changes = [
      saveRow('productionLogs', log),
      ...stockChanges.value,
      ...(await endWeighOut(context.reader, log.recipeId, choice.scale)),
    ];
    if (stored) {
      changes.push(...(await relabelAdjustments(context.reader, log)));
    } else if (
      basis.recipe &&
      !basis.isSubRecipe &&
      updateStock !== settings.takeFromStock
    ) {
      changes.push(
        saveRow('settings', { ...settings, takeFromStock: updateStock }),
      );
    }
    return commitChanges(changes, log);
  };
}

/** Returns what deleting the entry would put back into stock. */
export async function readStockReturn(
  reader: Reader,
  logId: string,
): Promise<StockReviewLine[]> {
  return reviewStock(await readStockBasis(reader, logId, null), {
    quantity: 0,
  });
}

export function deleteLog(id: string, returnStock: boolean): Action {
  return async context => {
    const log = await context.reader.get('productionLogs', id);
    const stockChanges =
      log && returnStock
        ? applyReview(
            { ...log, quantity: 0 },
            await readStockReturn(context.reader, id),
            context,
          )
        : succeed([]);
    return stockChanges.ok
      ? commitChanges([deleteRow('productionLogs', id), ...stockChanges.value])
      : stockChanges;
  };
}
