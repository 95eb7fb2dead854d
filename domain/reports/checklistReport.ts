import {
  buildChecklist,
  readAllTasks,
  sortBySection,
  type ChecklistItem,
} from '../checklist/queries';
import type { ChecklistSection } from '../checklist/records';
import { groupBy } from '../collections';
import { listDays, type Day, type DayRange } from '../days';
import type { Reader } from '../storage/reader';
import { getPeriod } from './period';

export interface ChecklistGridRow {
  key: string;
  section: ChecklistSection;
  title: string;
  /** One per day of the week. Null where the task, in this wording, was not due or the day is out of range. */
  cells: (ChecklistItem | null)[];
}

export interface ChecklistWeek {
  week: DayRange;
  days: Day[];
  rows: ChecklistGridRow[];
  /** Every task that was due, on every day of the week. */
  items: ChecklistItem[];
}

/** A task that was renamed during the week has one row per wording. */
function buildWeek(week: DayRange, items: ChecklistItem[]): ChecklistWeek {
  const days = listDays(week);
  const rows = [...groupBy(items, item => `${item.taskId}/${item.title}`)].map(
    ([key, group]) => ({
      key,
      section: group[0].section,
      title: group[0].title,
      cells: days.map(day => group.find(item => item.day === day) ?? null),
    }),
  );
  return {
    week,
    days,
    rows: sortBySection(rows),
    items,
  };
}

/** Returns a grid for each week of `range` in which a task was due, up to `today`. */
export async function readChecklistReport(
  reader: Reader,
  range: DayRange,
  today: Day,
): Promise<ChecklistWeek[]> {
  const tasks = await readAllTasks(reader);
  const ticks = await reader.list('checklistTicks', {
    where: { day: { gte: range.from, lte: range.to } },
  });
  const ticksByDay = groupBy(ticks, tick => tick.day);
  const daysByWeek = groupBy(
    listDays(range).filter(day => day <= today),
    day => getPeriod('week', day).from,
  );
  return [...daysByWeek]
    .map(([monday, days]) =>
      buildWeek(
        getPeriod('week', monday),
        days.flatMap(day =>
          buildChecklist(tasks, ticksByDay.get(day) ?? [], day, today),
        ),
      ),
    )
    .filter(week => week.items.length > 0);
}
