import * as v from 'valibot';
import * as column from '../storage/columns';

export const SECTIONS = ['morning', 'midday', 'closing'] as const;
export type ChecklistSection = (typeof SECTIONS)[number];

export const SECTION_LABELS: Record<ChecklistSection, string> = {
  morning: 'Morning prep',
  midday: 'Midday',
  closing: 'Closing',
};

export const checklistTaskSchema = v.object({
  id: column.id,
  section: v.picklist(SECTIONS),
  title: column.name,
  position: column.index,
  active: v.boolean(),
  /** The first day that shows the task. */
  addedOn: column.day,
  /** The first day that no longer shows the task. */
  removedOn: v.nullable(column.day),
  /** Oldest first. Each title applied to the days before its `replacedOn`. */
  formerTitles: v.array(
    v.object({ title: column.name, replacedOn: column.day }),
  ),
});

export const checklistTickSchema = v.object({
  /** `taskId:day`, the composite primary key. */
  id: column.id,
  taskId: column.id,
  day: column.day,
  doneAt: column.timestamp,
});

export type ChecklistTask = v.InferOutput<typeof checklistTaskSchema>;
export type ChecklistTick = v.InferOutput<typeof checklistTickSchema>;
