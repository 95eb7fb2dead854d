import { splitIntoChunks } from '../collections';
import type { ReportProgress } from '../progress';

const CHUNK_SIZE = 250;

/** Maps `items` in order, awaiting `reportProgress` between chunks. */
export async function mapInChunks<T, U>(
  items: readonly T[],
  mapItem: (item: T) => U | Promise<U>,
  reportProgress?: ReportProgress,
): Promise<U[]> {
  const results: U[] = [];
  for (const chunk of splitIntoChunks(items, CHUNK_SIZE)) {
    if (results.length > 0) {
      await reportProgress?.(results.length / items.length);
    }
    results.push(...(await Promise.all(chunk.map(mapItem))));
  }
  return results;
}
