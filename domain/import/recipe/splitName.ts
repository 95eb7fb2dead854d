import { CONTAINER } from '../unitWords';
import { NUMBER, UNIT } from './amountPatterns';

export interface NameAndRemark {
  name: string;
  remark: string;
}

const BRACKETED = /\(([^()]*)(?:\)|$)/g;
const LEADING_FILLER = /^(?:of |de |di |d['’])/i;
const LEADING_PACKAGING = new RegExp(
  `^(?:${CONTAINER}|(?:piece|chunk|slab|slice|sheet|ball|head|knob|handful|strip)s?|bunch) (?:or (?:${CONTAINER}) )?(?!(?:barley|choy|gourd)\\b)`,
  'i',
);
const REMARK_START = new RegExp(
  [
    ',(?!\\d)|[;:]| - |(?<=[a-z]{5})\\. ',
    ' (?=\\+|(?:plus|for|such as|preferably|ideally|at room|as needed|as required|if|optional)\\b)',
    ' (?=to (?:taste|serve|garnish|decorate|finish|dust|glaze|grease|coat|cover)\\b)',
    ' (?=(?:mixed|dissolved|soaked|blended|beaten|made|cut|diluted|seasoned) (?:with|in|into|from)\\b)',
    ` (?=or (?!0+ )${NUMBER}(?: |-\\d|${UNIT})|or,)`,
  ].join('|'),
  'gi',
);
/** A comma after these words continues the name, as in "boneless, skinless chicken". */
const ADJECTIVE =
  /^(?:[a-z]+-)?(?:[a-z]+(?:less|[^e]ed|[^l]ly|-fat)|leftover|red|fresh|raw|ripe|firm|soft|hard|cold|hot|warm|large|medium|small|whole|live|lean|plain|thick|thin|fine|dark|light|white|strong|dry|stale|sweet|frozen|organic|good|fruity|creamy|mild|mature|smooth|crunchy|crusty|floury|waxy|coarse|young|rich|very|best|quality|free|range|full|low)$/i;

/** A list of alternatives, as in "chicken, beef or lamb stock". */
const ALTERNATIVES =
  /^(?:, [^\s,]+(?: [^\s,]+){0,2}){1,4},? (?:and\/)?or |^, and\/or /i;
/** A mixture, as in "raisins, currants and sultanas". */
const MIXTURE = /^(?:, [a-z]+){1,4},? and [a-z]+(?<!ed)(?:,|$)/i;
/** Alternatives that start with an adjective: ", dark or white chocolate", ", clarified butter or oil". */
const QUALIFIED_ALTERNATIVES =
  /^, (?:(?:dark|light) or [a-z]+ [a-z]+|[a-z]+ed(?: (?!(?:and|or|in|into|to|with|on|off|out|up|well|fine|small|overnight|[a-z]+(?:ed|ly|wise|ways))\b)[a-z]+){1,2},? or )/i;
/** Names a different product, not a preparation: "butter, unsalted". */
const PRODUCT_VARIETY =
  /^, (?:(?:un)?(?:salted|sweetened)|(?:full|low|half|reduced)[ -]fat|smooth|crunchy)(?:,|$)/i;
const PREPARATION =
  /^, (?:[a-z-]+(?:[^e]ed|ly)|such|like|either|for|plus|to|at|in|from|about|cut|torn|more|room|skin|home\S*|fresh|frozen|hot|warm|cold|whole|ground|light|dark|smooth)\b/i;

/** "fresh or 7 g dried yeast", where the first choice shares the noun of the second. */
const SHARED_NOUN = new RegExp(
  `^(fresh|dried|frozen)( or ${NUMBER}[^,;]{0,24}?${UNIT}\\.?\\)? (?:fresh|dried|frozen|instant|tinned|canned) ([^,;]+))`,
  'i',
);

function isInsideName(text: string, commaIndex: number): boolean {
  const rest = text.slice(commaIndex);
  const words = text.slice(0, commaIndex).split(/[ ,]+/);
  return (
    words.every(word => ADJECTIVE.test(word)) ||
    PRODUCT_VARIETY.test(rest) ||
    QUALIFIED_ALTERNATIVES.test(rest) ||
    ((ALTERNATIVES.test(rest) || MIXTURE.test(rest)) && !PREPARATION.test(rest))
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
  const plain = trimPunctuation(text.replace(BRACKETED, ' ')).replace(
    SHARED_NOUN,
    '$1 $3$2',
  );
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
