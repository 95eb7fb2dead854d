export function sumBy<T>(
  items: readonly T[],
  getValue: (item: T) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

type NonEmptyArray<T> = [T, ...T[]];

/** Groups keep the order in which their keys first appear. */
export function groupBy<T, K>(
  items: readonly T[],
  getKey: (item: T) => K,
): Map<K, NonEmptyArray<T>> {
  const groups = new Map<K, NonEmptyArray<T>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Removes `item` if it is present, and appends it otherwise. */
export function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

export function splitIntoChunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function getId(item: { id: string }): string {
  return item.id;
}

export function indexById<T extends { id: string }>(
  items: readonly T[],
): Map<string, T> {
  return new Map(items.map(item => [item.id, item]));
}

/** Returns the distinct non-null values in order of first appearance. */
export function getDistinct<T>(values: readonly (T | null)[]): T[] {
  return [...new Set(values)].filter(value => value !== null);
}

export function getRequired<T>(map: ReadonlyMap<string, T>, key: string): T {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`Map has no entry for key "${key}"`);
  }
  return value;
}

export function sortByPosition<T extends { position: number }>(
  items: readonly T[],
): T[] {
  return [...items].sort((a, b) => a.position - b.position);
}

export function getNextPosition(
  items: readonly { position: number }[],
): number {
  return items.reduce((next, item) => Math.max(next, item.position + 1), 0);
}
