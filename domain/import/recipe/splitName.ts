import { CONTAINER } from '../unitWords';
import { NUMBER, UNIT } from './amountPatterns';

export interface NameAndRemark {
  name: string;
  remark: string;
}

const BRACKETED = /\(([^()]*)(?:\)|$)/g;
const LEADING_FILLER = /^(?:of |de |di |d['’])/i;
const LEADING_PACKAGING = new RegExp(
  `^(?:${CONTAINER}|(?:piece|chunk|slab|slice|sheet|ball|head|knob)s?|bunch) (?:or (?:${CONTAINER}) )?(?!(?:barley|choy|gourd)\\b)`,
  'i',
);
const REMARK_START = new RegExp(
  [
    ',(?!\\d)|[;:]| - |(?<=[a-z]{5})\\. ',
    ' (?=\\+|(?:plus|for|such as|preferably|ideally|at room|as needed|as required|if|optional)\\b)',
    ' (?=to (?:taste|serve|garnish|decorate|finish|dust|glaze|grease|coat|cover)\\b)',
    ' (?=(?:mixed|dissolved|soaked|blended|beaten|made|cut|diluted) (?:with|in|into|from)\\b)',
    ` (?=or (?!0+ )${NUMBER}(?: |${UNIT}))`,
  ].join('|'),
  'gi',
);
/** A comma after these words continues the name, as in "boneless, skinless chicken". */
const ADJECTIVE =
  /^(?:[a-z]+-)?(?:[a-z]+(?:less|[^e]ed|[^l]ly|-fat)|leftover|red|fresh|raw|ripe|firm|soft|hard|cold|hot|warm|large|medium|small|whole|live|lean|plain|thick|thin|fine|dark|light|white|strong|dry|stale|sweet|frozen|organic|good|fruity|very|best|quality|free|range|full|low)$/i;

/** A list of alternatives, as in "chicken, beef or lamb stock". */
const ALTERNATIVES =
  /^(?:, [^\s,]+(?: [^\s,]+){0,2}){1,4},? (?:and\/)?or |^, and\/or /i;
const PREPARATION =
  /^, (?:[a-z-]+(?:[^e]ed|ly)|such|like|either|for|plus|to|at|in|from|about|cut|torn|more|room|skin|home\S*|fresh|frozen|hot|warm|cold|whole|ground|light|dark|smooth)\b/i;

function isInsideName(text: string, commaIndex: number): boolean {
  const rest = text.slice(commaIndex);
  const words = text.slice(0, commaIndex).split(/[ ,]+/);
  return (
    words.every(word => ADJECTIVE.test(word)) ||
    (ALTERNATIVES.test(rest) && !PREPARATION.test(rest))
  );
}

function trimPunctuation(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/^[ ,;:.=/)*…-]+|[ ,;:.=/(*…-]+$/g, '');
}

/** Splits what is left of a line without its amount: "of butter, softened (see tip)". */
export function splitName(text: string): NameAndRemark {
  const bracketed = [...text.matchAll(BRACKETED)].map(match => match[1] ?? '');
  const plain = trimPunctuation(text.replace(BRACKETED, ' '));
  const remarkIndex =
    [...plain.matchAll(REMARK_START)].find(
      match => match[0] !== ',' || !isInsideName(plain, match.index),
    )?.index ?? plain.length;
  return {
    name: trimPunctuation(plain.slice(0, remarkIndex))
      .replace(LEADING_PACKAGING, '')
      .replace(LEADING_FILLER, ''),
    remark: [plain.slice(remarkIndex), ...bracketed]
      .map(trimPunctuation)
      .filter(Boolean)
      .join(', '),
  };
}
