import type { Reader } from '../storage/reader';
import type { Snapshot } from '../storage/tables';
import { formatCount } from '../text';

const SUMMARY_TABLES = [
  ['ingredients', 'ingredient', 'ingredients'],
  ['recipes', 'recipe', 'recipes'],
  ['productionLogs', 'logged batch', 'logged batches'],
  ['costEstimates', 'estimate', 'estimates'],
  ['checklistTasks', 'checklist task', 'checklist tasks'],
] as const;

/** `rowCounts` is parallel to `SUMMARY_TABLES`. */
function formatContents(rowCounts: number[]): string {
  const parts = SUMMARY_TABLES.flatMap(([, singular, plural], index) =>
    rowCounts[index] ? formatCount(rowCounts[index], singular, plural) : [],
  );
  return parts.join(', ') || 'No records';
}

export function describeSnapshot(snapshot: Snapshot): string {
  return formatContents(
    SUMMARY_TABLES.map(([table]) => snapshot[table].length),
  );
}

export async function describeDatabase(reader: Reader): Promise<string> {
  return formatContents(
    await Promise.all(SUMMARY_TABLES.map(([table]) => reader.count(table))),
  );
}
