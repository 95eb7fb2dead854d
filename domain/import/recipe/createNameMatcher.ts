import { groupBy } from '../../collections';
import { toNameKey, toSearchKey } from '../../names';
import type { NameAndRemark } from './splitName';

/** Words that describe an ingredient's state or size and never make it another product. */
const DESCRIPTIVE_WORDS =
  /\b(?:softened|melted|sifted|beaten|chopped|grated|sliced|diced|finely|roughly|lightly|freshly|cold|chilled|warm|lukewarm|tepid|boiling|room temperature|large|medium|small|ripe|organic|free[ -]range|good[ -]quality)\b/gi;
const BAKERS_PERCENT = /^[\d.,]+ ?% | [\d.,]+ ?%$/;

function toSingular(word: string): string {
  return word.replace(/ies$|ie$/, 'y').replace(/(o|ch|sh)es$|([^s])s$/, '$1$2');
}

/** Ignores accents, punctuation, plurals and word order: "Butter, unsalted" is "unsalted butter". */
function toLooseKey(name: string): string {
  return toSearchKey(name)
    .replace(/'/g, '')
    .split(/[\s,.()"“”‘-]+/)
    .filter(Boolean)
    .map(toSingular)
    .sort()
    .join(' ');
}

/**
 * Returns a function that finds the item that a line names. A partial or
 * ambiguous match gives null, since "flour" linked to the wrong flour would
 * falsify costs and stock.
 */
export function createNameMatcher<T extends { name: string }>(
  items: readonly T[],
): (line: NameAndRemark) => T | null {
  const byNameKey = groupBy(items, item => toNameKey(item.name));
  const byLooseKey = groupBy(items, item => toLooseKey(item.name));

  function findItem(name: string): T | undefined {
    const looseMatches = byLooseKey.get(toLooseKey(name));
    return (
      byNameKey.get(toNameKey(name))?.[0] ??
      (looseMatches?.length === 1 ? looseMatches[0] : undefined)
    );
  }

  return ({ name, remark }) => {
    const plainName = name.replace(DESCRIPTIVE_WORDS, '');
    const mostSpecificFirst = [
      ...remark.split(', ').map(detail => `${name} ${detail}`),
      name,
      plainName,
      plainName.replace(BAKERS_PERCENT, ''),
    ];
    return mostSpecificFirst.map(findItem).find(Boolean) ?? null;
  };
}
