import { getNextPosition } from '../collections';
import { toDay, type Day } from '../days';
import { fail } from '../result';
import {
  commitChanges,
  deleteRow,
  saveRow,
  type Action,
} from '../storage/action';
import { readActiveTasks } from './queries';
import type { ChecklistSection, ChecklistTask } from './records';

const TASK_DELETED_MESSAGE = 'This task has been deleted';
const NEW_DAY_MESSAGE = 'A new day has started. Past days are read-only';

export function getTickId(taskId: string, day: Day): string {
  return `${taskId}:${day}`;
}

/** Ticking twice keeps the first time. Pass `doneAt` to restore a tick that was removed. */
export function tickTask(taskId: string, day: Day, doneAt?: string): Action {
  return async ({ reader, now }) => {
    if (day !== toDay(now)) {
      return fail(NEW_DAY_MESSAGE);
    }
    if (!(await reader.get('checklistTasks', taskId))?.active) {
      return fail(TASK_DELETED_MESSAGE);
    }
    const id = getTickId(taskId, day);
    const stored = await reader.get('checklistTicks', id);
    return commitChanges(
      stored
        ? []
        : [
            saveRow('checklistTicks', {
              id,
              taskId,
              day,
              doneAt: doneAt ?? now.toISOString(),
            }),
          ],
    );
  };
}

export function untickTask(taskId: string, day: Day): Action {
  return async ({ now }) =>
    day === toDay(now)
      ? commitChanges([deleteRow('checklistTicks', getTickId(taskId, day))])
      : fail(NEW_DAY_MESSAGE);
}

export function addTask(
  section: ChecklistSection,
  title: string,
): Action<ChecklistTask> {
  return async ({ reader, now, createId }) => {
    const task: ChecklistTask = {
      id: createId(),
      section,
      title,
      position: getNextPosition(
        await reader.list('checklistTasks', { where: { section } }),
      ),
      active: true,
      addedOn: toDay(now),
      removedOn: null,
      formerTitles: [],
    };
    return commitChanges([saveRow('checklistTasks', task)], task);
  };
}

function updateTask(
  taskId: string,
  update: (task: ChecklistTask, today: Day) => ChecklistTask,
): Action {
  return async ({ reader, now }) => {
    const task = await reader.get('checklistTasks', taskId);
    return task
      ? commitChanges([saveRow('checklistTasks', update(task, toDay(now)))])
      : fail(TASK_DELETED_MESSAGE);
  };
}

/** Past days keep the title that they had. */
export function renameTask(taskId: string, title: string): Action {
  return updateTask(taskId, (task, today) => {
    const titledOn = task.formerTitles.at(-1)?.replacedOn ?? task.addedOn;
    const appliedToPastDays = titledOn < today && title !== task.title;
    const formerTitles = appliedToPastDays
      ? [...task.formerTitles, { title: task.title, replacedOn: today }]
      : task.formerTitles;
    return { ...task, title, formerTitles };
  });
}

/** Deleting a task deactivates it, so that past days still show it. */
export function setTaskActive(taskId: string, active: boolean): Action {
  return updateTask(taskId, (task, today) => ({
    ...task,
    active,
    removedOn: active ? null : today,
  }));
}

/** Swaps the task with its neighbour in the section: `offset` is -1 for up and 1 for down. */
export function moveTask(
  taskId: string,
  section: ChecklistSection,
  offset: -1 | 1,
): Action {
  return async ({ reader }) => {
    const tasks = await readActiveTasks(reader, section);
    const index = tasks.findIndex(({ id }) => id === taskId);
    const task = tasks[index];
    const neighbour = tasks[index + offset];
    if (!task || !neighbour) {
      return commitChanges([]);
    }
    return commitChanges([
      saveRow('checklistTasks', { ...task, position: neighbour.position }),
      saveRow('checklistTasks', { ...neighbour, position: task.position }),
    ]);
  };
}
