import { sortByPosition } from '../collections';
import type { Day } from '../days';
import type { Reader } from '../storage/reader';
import {
  SECTIONS,
  type ChecklistSection,
  type ChecklistTask,
  type ChecklistTick,
} from './records';

export interface ChecklistItem {
  taskId: string;
  day: Day;
  section: ChecklistSection;
  /** The wording that applied on the day. */
  title: string;
  doneAt: string | null;
}

/** A past day also shows a task that was ticked and then deleted on that day. */
function isTaskShown(
  task: ChecklistTask,
  isTicked: boolean,
  day: Day,
  today: Day,
): boolean {
  if (day >= today) {
    return task.active;
  }
  return (
    isTicked ||
    (task.addedOn <= day && (task.removedOn === null || day < task.removedOn))
  );
}

function getTitleOnDay(task: ChecklistTask, day: Day): string {
  return (
    task.formerTitles.find(({ replacedOn }) => day < replacedOn)?.title ??
    task.title
  );
}

/** Returns every task, deleted ones included, in section and position order. */
export async function readAllTasks(reader: Reader): Promise<ChecklistTask[]> {
  return sortBySection(sortByPosition(await reader.list('checklistTasks')));
}

export function sortBySection<T extends { section: ChecklistSection }>(
  items: readonly T[],
): T[] {
  return SECTIONS.flatMap(section =>
    items.filter(item => item.section === section),
  );
}

/** `tasks` come from `readAllTasks`, and `ticks` are the ticks of `day`. */
export function buildChecklist(
  tasks: ChecklistTask[],
  ticks: ChecklistTick[],
  day: Day,
  today: Day,
): ChecklistItem[] {
  const doneAtByTaskId = new Map(ticks.map(tick => [tick.taskId, tick.doneAt]));
  return tasks
    .filter(task => isTaskShown(task, doneAtByTaskId.has(task.id), day, today))
    .map(task => ({
      taskId: task.id,
      day,
      section: task.section,
      title: getTitleOnDay(task, day),
      doneAt: doneAtByTaskId.get(task.id) ?? null,
    }));
}

export async function readChecklist(
  reader: Reader,
  day: Day,
  today: Day,
): Promise<ChecklistItem[]> {
  return buildChecklist(
    await readAllTasks(reader),
    await reader.list('checklistTicks', { where: { day } }),
    day,
    today,
  );
}

export async function readActiveTasks(
  reader: Reader,
  section?: ChecklistSection,
): Promise<ChecklistTask[]> {
  return sortByPosition(
    await reader.list('checklistTasks', { where: { active: true, section } }),
  );
}

export function formatProgress(items: readonly ChecklistItem[]): string {
  return `${countDone(items)}/${items.length} done`;
}

export function countDone(items: readonly ChecklistItem[]): number {
  return items.filter(item => item.doneAt !== null).length;
}
