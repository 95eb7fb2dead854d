import {
  buildChecklist,
  readAllTasks,
  sortBySection,
  type ChecklistItem,
} from '../checklist/queries';
import type { ChecklistSection } from '../checklist/records';
import { groupBy } from '../collections';
import { listDays, shiftDay, type Day, type DayRange } from '../days';
import type { Reader } from '../storage/reader';
import { getPeriod } from './period';

export interface ChecklistGridRow {
  key: string;
  section: ChecklistSection;
  title: string;
  /** One per day of the week. Null where the task, in this wording, was not due, is still open, or is out of range. */
  cells: (ChecklistItem | null)[];
}

export interface ChecklistWeek {
  week: DayRange;
  days: Day[];
  rows: ChecklistGridRow[];
  /** The items of all non-null cells. */
  items: ChecklistItem[];
}

/** A task that was renamed during the week has one row per wording. */
function buildWeek(
  week: DayRange,
  items: ChecklistItem[],
  today: Day,
): ChecklistWeek {
  // A task that is still open today has not been missed.
  const isPastOrDone = (item: ChecklistItem): boolean =>
    item.day < today || item.doneAt !== null;
  const days = listDays(week);
  const rows = [...groupBy(items, item => `${item.taskId}/${item.title}`)].map(
    ([key, group]) => ({
      key,
      section: group[0].section,
      title: group[0].title,
      cells: days.map(
        day =>
          group.find(item => item.day === day && isPastOrDone(item)) ?? null,
      ),
    }),
  );
  return {
    week,
    days,
    rows: sortBySection(rows),
    items: items.filter(isPastOrDone),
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
  const lastDay = range.to < today ? range.to : today;
  const weeks: ChecklistWeek[] = [];
  for (
    let week = getPeriod('week', range.from);
    week.from <= lastDay;
    week = getPeriod('week', shiftDay(week.to, 1))
  ) {
    const items = listDays(week)
      .filter(day => day >= range.from && day <= lastDay)
      .flatMap(day =>
        buildChecklist(tasks, ticksByDay.get(day) ?? [], day, today),
      );
    weeks.push(buildWeek(week, items, today));
  }
  return weeks.filter(week => week.rows.length > 0);
}
