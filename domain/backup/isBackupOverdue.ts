import { shiftDay, toDay, toLocalDate, type Day } from '../days';
import { readSettings } from '../settings/settings';
import type { Reader } from '../storage/reader';

const REMINDER_DAY_COUNT = 30;

/** True if work that no backup holds is at least a month old. */
export async function isBackupOverdue(
  reader: Reader,
  today: Day,
): Promise<boolean> {
  const lastBackupAt = (await readSettings(reader)).lastBackupAt ?? undefined;
  const cutoffDay = shiftDay(today, -REMINDER_DAY_COUNT);
  const times = {
    gt: lastBackupAt,
    lt: toLocalDate(shiftDay(cutoffDay, 1)).toISOString(),
  };
  if (lastBackupAt && lastBackupAt >= times.lt) {
    return false;
  }
  // The day range repeats the time range on an indexed column.
  const days = {
    gte: lastBackupAt && toDay(new Date(lastBackupAt)),
    lte: cutoffDay,
  };
  const unsavedRows = await Promise.all([
    reader.list('productionLogs', {
      where: { producedOn: days, createdAt: times },
      limit: 1,
    }),
    reader.list('stockAdjustments', {
      where: { day: days, at: times },
      limit: 1,
    }),
    reader.list('checklistTicks', {
      where: { day: days, doneAt: times },
      limit: 1,
    }),
    reader.list('recipes', { where: { updatedAt: times }, limit: 1 }),
    reader.list('ingredients', { where: { updatedAt: times }, limit: 1 }),
    reader.list('costEstimates', { where: { savedAt: times }, limit: 1 }),
  ]);
  return unsavedRows.some(rows => rows.length > 0);
}
