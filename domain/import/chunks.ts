import type { ReportProgress } from '../backup/format';

const CHUNK_SIZE = 250;

export function splitIntoChunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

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
