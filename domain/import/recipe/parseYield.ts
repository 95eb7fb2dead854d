import { parsePositive } from '../../numbers/numberFields';
import { APPROXIMATELY, NUMBER, RANGE_SEPARATOR } from './amountPatterns';
import { replaceLeadingNumberWord } from './normalizeLine';

export interface RecipeYield {
  servings: number;
  label: string;
}

/** Regular expression source. */
export const YIELD_WORD =
  '(?:makes|serves|yields?|servings|portions|portionen|ergibt)\\b';
const YIELD_PREFIX = new RegExp(
  `^(?:(?:this (?:recipe )?)?${YIELD_WORD}|(?:ingrédients |zutaten )?(?:pour|für)(?= \\d))[ :=-]*${APPROXIMATELY}?`,
  'i',
);
const COUNT_OF_SERVINGS =
  /^(?:for )?(\d+) (servings?|portions?|people|personnes|portionen)$/i;
const COUNT_AND_LABEL = new RegExp(
  `^(${NUMBER})(${RANGE_SEPARATOR}${NUMBER})?( dozen)?(?: ?[x×](?![a-z]))?(.*)`,
  'i',
);
/** "Makes 23cm tart" states a size, not a count. */
const LENGTH_UNIT = /^[ -]?(?:cm|mm|in|inch)\b/i;

/** Reads "Makes 12 rolls" or "8 servings". Returns null for other text and for a range. */
export function parseYield(text: string): RecipeYield | null {
  const statement = YIELD_PREFIX.test(text)
    ? replaceLeadingNumberWord(text.replace(YIELD_PREFIX, ''))
    : (COUNT_OF_SERVINGS.exec(text)?.[1] ?? '');
  const [, countText = '', range, dozen, rest = ''] =
    COUNT_AND_LABEL.exec(statement) ?? [];
  const count = parsePositive(countText);
  if (!count.ok || range || LENGTH_UNIT.test(rest)) {
    return null;
  }
  return {
    servings: count.value * (dozen ? 12 : 1),
    label: rest.replace(/ ?[(;].*|, .*|[.:]$/, '').trim(),
  };
}
