import { getNextPosition, sortByPosition } from '../collections';
import { formatDay, type Day } from '../days';
import { RECIPE_DELETED_MESSAGE } from '../recipes/records';
import { fail } from '../result';
import {
  commitChanges,
  deleteRow,
  saveRow,
  type Action,
} from '../storage/action';
import type { PlanItem } from './records';

export function getPlanItemId(recipeId: string, day: Day): string {
  return `${recipeId}:${day}`;
}

function createPlanItem(
  day: Day,
  recipeId: string,
  quantity: number,
  position: number,
): PlanItem {
  return {
    id: getPlanItemId(recipeId, day),
    day,
    recipeId,
    quantity,
    position,
  };
}

/** Adds the recipe to the day's plan, or replaces its quantity. */
export function savePlanItem(
  day: Day,
  recipeId: string,
  quantity: number,
): Action {
  return async ({ reader }) => {
    if (!(await reader.get('recipes', recipeId))) {
      return fail(RECIPE_DELETED_MESSAGE);
    }
    const items = await reader.list('planItems', { where: { day } });
    const position =
      items.find(item => item.recipeId === recipeId)?.position ??
      getNextPosition(items);
    return commitChanges([
      saveRow('planItems', createPlanItem(day, recipeId, quantity, position)),
    ]);
  };
}

export function deletePlanItem(id: string): Action {
  return async () => commitChanges([deleteRow('planItems', id)]);
}

/** Copies the plan of `sourceDay`. A recipe that is already planned for `day` keeps its quantity. */
export function repeatPlan(sourceDay: Day, day: Day): Action {
  return async ({ reader }) => {
    const sourceItems = await reader.list('planItems', {
      where: { day: sourceDay },
    });
    if (sourceItems.length === 0) {
      return fail(`Nothing was planned for ${formatDay(sourceDay)}`);
    }
    const items = await reader.list('planItems', { where: { day } });
    const firstPosition = getNextPosition(items);
    return commitChanges(
      sortByPosition(sourceItems)
        .filter(
          ({ recipeId }) => !items.some(item => item.recipeId === recipeId),
        )
        .map(({ recipeId, quantity }, index) =>
          saveRow(
            'planItems',
            createPlanItem(day, recipeId, quantity, firstPosition + index),
          ),
        ),
    );
  };
}
