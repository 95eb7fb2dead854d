/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
};
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Upper-casing first maps "ß" to "ss". */
function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase();
}

/** Names with the same key are the same name: case and spacing are ignored. */
export function toNameKey(name: string): string {
  return foldCase(name.replace(/İ/g, 'I')).normalize('NFC').replace(/\s+/g, '');
}

/** Ignores case and accents. */
export function toSearchKey(text: string): string {
  if (PRINTABLE_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .replace(/[æœøłđς]/g, letter => BASE_LETTERS[letter] ?? letter);
}

/** Indexes `items` once. The returned function keeps those that contain every word of `query`. */
export function createSearch<T>(
  items: readonly T[],
  getText: (item: T) => string,
): (query: string) => T[] {
  const entries = items.map(item => ({
    item,
    key: toSearchKey(getText(item)),
  }));
  return query => {
    const words = toSearchKey(query).split(/\s+/);
    return entries
      .filter(({ key }) => words.every(word => key.includes(word)))
      .map(({ item }) => item);
  };
}

/** Pads numbers, so that they compare by value. */
function toSortKey(text: string): string {
  return toSearchKey(text).replace(/\d+/g, digits => digits.padStart(10, '0'));
}

/** Sorts ignoring case and accents, with "Type 55" before "Type 110". */
export function sortByText<T>(
  items: readonly T[],
  getText: (item: T) => string,
): T[] {
  // Precomputed keys avoid Intl.Collator, which costs a native call per comparison on Hermes.
  return items
    .map(item => ({
      item,
      key: toSortKey(getText(item)),
    }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}

export function sortByName<T extends { name: string }>(
  items: readonly T[],
): T[] {
  return sortByText(items, item => item.name);
}

export function joinNames(items: readonly { name: string }[]): string {
  return sortByName(items)
    .map(item => item.name)
    .join(', ');
}
