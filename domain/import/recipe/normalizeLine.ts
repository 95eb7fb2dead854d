import { sanitizeText } from '../../text';
import { CONTAINER, SUPPORTED_UNIT, UNSUPPORTED_UNIT } from '../unitWords';
import {
  AMOUNT,
  BRACKETED_MEASURE,
  MEASURE,
  NUMBER,
  UNIT,
} from './amountPatterns';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const LEADING_NUMBER_WORD = new RegExp(
  `^(?:${NUMBER_WORDS.join('|')})(?=$| (?!spice|grain|seed))`,
  'i',
);
/** The "a" of "plus a pinch" and the "two" of "and two yolks". Captures what precedes it, and the word. */
const ADDED_NUMBER_WORD = new RegExp(
  `(\\+ ?|\\b(?:plus|minus|less|and) )(an?|${NUMBER_WORDS.join('|')})(?= (?:extra |more )?(?:${UNIT}|(?:egg|yolk)s?\\b))`,
  'gi',
);

type Rewrite = [pattern: RegExp, replacement: string];

const MARKUP_REWRITES: Rewrite[] = [
  // Typography. A non-breaking space inside a number groups thousands.
  [/[\u200b-\u200f\ufe0f\ufeff]|\*\*|__/g, ''],
  [/\b([1-9])[\u00a0\u2009\u202f](?=\d{3}\s)/g, '$1'],
  [/[‐-―−]/g, '-'],
  [/⁄/g, '/'],
  [/&frac(\d)(\d);?/g, ' $1/$2'],
  [/[^\S\t]+/g, ' '],
  // Bullets, checkboxes and list numbers.
  [/^(?:[\s*+>#|•·‣⁃\u2190-\u2bff\uf0a7\uf0b7-]|\[[ x]?\]|o\t)+/i, ''],
  [new RegExp(`^\\d{1,2}[.)]\\s+(?!${UNIT})`, 'i'), ''],
  // Markdown links and italics.
  [/\[([^\]]*)\]\(\S*\)/g, '$1'],
  [/\*(\S[^*]*)\*/g, '$1'],
  [/[[(] ?/g, '('],
  [/ ?[\])]/g, ')'],
  // Table cells, with the number and the unit in one cell or in two.
  [
    new RegExp(`(\\d) ?[\\t|,;] ?(${SUPPORTED_UNIT})(?= ?(?:[\\t|,;]|$))`, 'i'),
    '$1 $2',
  ],
  [/[\s|]+$/, ''],
  [/ ?[\t|][\s|]*/g, ': '],
  // "Salt,10 g" and "Salt10g".
  [/([a-zà-ž]{2}[.,]+|[a-zà-ž]{4})(?=\d)/gi, '$1 '],
];

const AMOUNT_REWRITES: Rewrite[] = [
  [/^\(?(optional)[:)] (.*)/i, '$2, $1'],
  // The size of an egg, not litres.
  [/^(\d+) L (?=[Ee]ggs?$|[Ee]ggs\b|Eier\b)/, '$1 large '],
  // French spoons: "c. à soupe", "c.à.c", and "cc de", which is not cubic centimetres.
  [
    /(?<=[\d¼-¾] ?)(?:(?:c|cuill[a-zèé]*)\.? ?[àa][. ]{0,2}(?:soupe|café|thé|[sc])\.?(?= )|cc(?= d[e'’]))/i,
    'spoon',
  ],
  // "Lightly packed ½ cup".
  [
    /^((?:(?:lightly|firmly|loosely) )?packed|heaped|heaping|level|rounded) ([\d¼-¾⅐-⅞].*)/i,
    '$2 ($1)',
  ],
  // "1 cup (packed)/217 g" and "1 lb (500 g fish".
  [
    new RegExp(
      `^(${NUMBER}(?:[^()]{0,20}\\d)? ?${UNIT}) ?(\\([^\\d()]*\\)) ?(/.*)`,
      'i',
    ),
    '$1$3 $2',
  ],
  [new RegExp(`^(${MEASURE} ?\\(${MEASURE})(?= [^)]*$)`, 'i'), '$1)'],
  // "1lb and 5oz" is one measure.
  [/(\d ?(?:lb|pt|pint)s?) and (?=[\d¼-¾ ]+(?:fl )?oz)/i, '$1 '],
  // "1 000 g".
  [/\b([1-9]\d?) (?=000\b|000[a-z])/gi, '$1'],
  // "1-1/2" and "1 and 1/2".
  [/(^|[^\d/])(\d+)(?:-| and | & )(?=\d\/\d|[¼-¾⅐-⅞])/i, '$1$2 '],
  // "Half a lemon", "a 400g tin" and "a pinch".
  [/^half an? /i, '½ '],
  [new RegExp(`^an? (?=${MEASURE})`, 'i'), ''],
  [
    new RegExp(
      `^(?:an? (?=${UNIT})|(?=(?:pinch|dash|handful|knob|splash) ))`,
      'i',
    ),
    '1 ',
  ],
  // "1 x tbsp" and "1½ (375 ml) cups".
  [new RegExp(`^1 ?x (?=(?:${UNSUPPORTED_UNIT}) )`, 'i'), '1 '],
  [
    new RegExp(`^(${NUMBER})(${BRACKETED_MEASURE}) (cups?|tb?sp) `, 'i'),
    '$1 $3$2 ',
  ],
  // "Eggs: 3 large" and "Milk 200 ml warm" end in a remark.
  [
    /^(\D+ [\d.,]+(?: ?[a-z]{1,2})?) (large|medium|small|warm|cold|hot|soft|softened|melted)$/i,
    '$1, $2',
  ],
  // "Zest of 2 lemons".
  [
    new RegExp(
      `^([a-z ]*(?:juice|zest|rind|peel|seeds)) (?:of|from) (${NUMBER} .*)`,
      'i',
    ),
    '$2, $1',
  ],
  // "2 400g tins", "2 (14 oz/397 g) cans" and "2 x tins 400g" become "2 x 400g tins".
  [
    new RegExp(
      `^(\\d+|[¼-¾]) (?:(?:small|large) )?(?![¼-¾⅐-⅞]|\\d/)\\(?(${AMOUNT})\\)? (?=(?:${CONTAINER}|balls|fillets|pieces)\\b)`,
      'i',
    ),
    '$1 x $2 ',
  ],
  [new RegExp(`^(\\d+) ?x (${CONTAINER}) (${AMOUNT})`, 'i'), '$1 x $3 $2'],
];

function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    (line, [pattern, replacement]) => line.replace(pattern, replacement),
    text,
  );
}

/** Removes bullets, emphasis and table rules, and unifies spaces and dashes. */
export function removeMarkup(text: string): string {
  const halfWidth = sanitizeText(text)
    .normalize('NFC')
    .replace(/[！-～]/g, character => character.normalize('NFKC'));
  return applyRewrites(halfWidth, MARKUP_REWRITES);
}

/** `word` is one of `NUMBER_WORDS`, or "a" or "an". */
function toDigits(word: string): string {
  return String(Math.max(NUMBER_WORDS.indexOf(word.toLowerCase()), 0) + 1);
}

export function replaceLeadingNumberWord(text: string): string {
  return text.replace(LEADING_NUMBER_WORD, toDigits);
}

function replaceAddedNumberWords(text: string): string {
  return text.replace(
    ADDED_NUMBER_WORD,
    (_match, conjunction: string, word: string) => conjunction + toDigits(word),
  );
}

/** Rewrites the spellings of an amount into those that `amountPatterns` matches. */
export function normalizeLine(text: string): string {
  return applyRewrites(
    replaceAddedNumberWords(replaceLeadingNumberWord(removeMarkup(text))),
    AMOUNT_REWRITES,
  );
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
