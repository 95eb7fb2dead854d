import type { DecimalMark } from '../../numbers/parseNumber';
import { fail } from '../../result';
import { inferDecimalMark } from '../decimalMark';
import {
  applyColumnUnits,
  isBakersFormula,
  movePercentToRemark,
  parseColumnUnits,
} from './formulaTable';
import { capitalize, removeMarkup } from './normalizeLine';
import { isMetric, listMeasures } from './parseAmount';
import {
  NO_AMOUNT_MESSAGE,
  parseIngredientLine,
  type IngredientLine,
} from './parseIngredientLine';
import { parseYield, YIELD_WORD, type RecipeYield } from './parseYield';

type LineContent =
  | ({ kind: 'ingredient' } & IngredientLine)
  | { kind: 'title'; title: string; recipeYield: RecipeYield | null }
  | { kind: 'yield'; recipeYield: RecipeYield }
  | { kind: 'heading'; heading: string }
  | { kind: 'methodHeading' }
  | { kind: 'note' };

/** `text` is the line as pasted. */
export type RecipeTextLine = LineContent & { text: string };

interface LineContext {
  /** No title, heading or ingredient has been read yet. */
  isAtTop: boolean;
  isInMethod: boolean;
  /** The line follows a blank line and has text directly beneath it. */
  startsParagraph: boolean;
  /** The next non-blank line without markup, or an empty string. */
  nextLine: string;
  decimalMark: DecimalMark | undefined;
  /** The units in the header of the table that the line is a row of. */
  columnUnits: string[];
  isFormula: boolean;
}

/** A longer line is prose. The limit also bounds regular expression backtracking. */
const MAX_LINE_LENGTH = 300;
const STEP_MESSAGE = 'This may be a step. Enter its amount, or remove the line';
const INGREDIENTS_HEADING =
  /^(?:ingr[eé]dient(?:s|es|i)?|zutaten|(?:what )?you(?:['’]ll| will)? need|formula)(?: ?:[^\d]*)?$/i;
const METHOD_HEADING =
  /^(?:method|instructions|directions|pr[eé]paration|procedure|steps|[eé]tapes|notes?|zubereitung|anleitung) ?[:.]?$/i;
const SECTION_WORD =
  /^(?:(?:the|final|main|dry|wet) )?(?:dough|filling|topping|glaze|icing|frosting|pastry|batter|base|crust|poolish|biga|sponge|levain|soaker|pre-?ferment|streusel|crumble|ganache|garnish|decoration|ingredients)s?$/i;
const SECTION_PHRASE =
  /^(?:for (?!\d)|pour l(?:a |es? |['’])|für d(?:en|ie|as) |to (?:serve|finish|decorate|glaze|garnish)$)/i;
const METADATA = new RegExp(
  `^(?:${YIELD_WORD}|https?:|(?:total|prep|hydration|ddt|autolyse|oven(?!-)|step|source|calories|by|notes?|tips?)\\b|[a-z ]*\\b(?:time|(?:dough|piece|scaling|loaf) (?:weight|temp\\w*))\\b)`,
  'i',
);
const TIME_OR_TEMPERATURE =
  /^[\d.,½ -]+(?:°|(?:min(?:ute)?s|min|minuten|hours?|hrs?|heures?|stunden?|degrees|grad)\b)/i;
const INSTRUCTION =
  /^(?:add|bake|beat|bring|bulk|chill|combine|cook|cover|divide|fold|heat|knead|leave|let|melt|mix|place|pour|preheat|proof|prove|put|rest|roll|rub|scale|serve|shape|sift|stir|weigh|whisk)[ :]/i;
const BULLET = /^(?:[-*] |[•·‣⁃\u2190-\u2bff])/;
const SHORT_LINE = /^\S+(?: \S+){0,6}$/;
const SENTENCE = /^\D\S*(?: \S+){5,}[.!]$/;
/** Listed without an amount so often that such a line is never a title or a heading. */
const SEASONING =
  /^(?:sea )?(?:salt|pepper|water|flour|egg wash|(?:olive )?oil)(?:$| and .*pepper)|\b(?:to taste|for \w+ing|as needed)\b/i;
const TITLE_WITH_YIELD = new RegExp(
  `^(.+?)[ ,:(-]+(${YIELD_WORD}[^)]*)\\)?$`,
  'i',
);

function toTitle(line: string): LineContent {
  const [, title = line, yieldText = ''] = TITLE_WITH_YIELD.exec(line) ?? [];
  const recipeYield = parseYield(yieldText);
  if (recipeYield && INGREDIENTS_HEADING.test(title)) {
    return { kind: 'yield', recipeYield };
  }
  return {
    kind: 'title',
    title: (recipeYield ? title : line).replace(/^(?:recipe|title): |:$/gi, ''),
    recipeYield,
  };
}

function toHeading(line: string): LineContent {
  const heading = line.replace(
    /^(?:for the |pour l(?:a |es? |['’])|für d(?:en|ie|as) )| ?:$/gi,
    '',
  );
  return {
    kind: 'heading',
    heading: capitalize(heading),
  };
}

function isStyledAsHeading(text: string, line: string): boolean {
  return /^(?:#|\*\*|__)/.test(text) || line.endsWith(':');
}

function isUpperCase(line: string): boolean {
  return line === line.toUpperCase() && line !== line.toLowerCase();
}

/** Decides whether a line without an amount is a title, a heading or an ingredient. */
function classifyBareLine(
  text: string,
  ingredient: IngredientLine,
  { isAtTop, startsParagraph, nextLine }: LineContext,
): LineContent {
  const line = removeMarkup(text);
  const hasLinesBeneath = nextLine !== '' && !METHOD_HEADING.test(nextLine);
  if (SECTION_PHRASE.test(line) && !/: ./.test(line) && hasLinesBeneath) {
    return toHeading(line);
  }
  const isStyled = isStyledAsHeading(text, line);
  const isListItem = BULLET.test(text) || SEASONING.test(line);
  if (!hasLinesBeneath || (isListItem && !isStyled)) {
    return { kind: 'ingredient', ...ingredient };
  }
  if (isAtTop && !(SECTION_WORD.test(line) && line.endsWith(':'))) {
    return toTitle(line);
  }
  const isHeading =
    isStyled ||
    SECTION_WORD.test(line) ||
    (isUpperCase(line) && !isUpperCase(nextLine)) ||
    (startsParagraph && ingredient.remark === '' && /\d/.test(nextLine));
  return isHeading ? toHeading(line) : { kind: 'ingredient', ...ingredient };
}

function classifyLine(text: string, context: LineContext): LineContent {
  if (text.length > MAX_LINE_LENGTH) {
    return { kind: 'note' };
  }
  const line = removeMarkup(text);
  const recipeYield = parseYield(line.replace(/^\((.*)\)$/, '$1'));
  if (recipeYield) {
    return { kind: 'yield', recipeYield };
  }
  if (INGREDIENTS_HEADING.test(line) || parseColumnUnits(line)) {
    return { kind: 'heading', heading: '' };
  }
  if (METHOD_HEADING.test(line)) {
    return { kind: 'methodHeading' };
  }
  if (
    METADATA.test(line) ||
    (TIME_OR_TEMPERATURE.test(line) && !context.isAtTop)
  ) {
    return { kind: 'note' };
  }

  const row = applyColumnUnits(line, context.columnUnits);
  const ingredient = parseIngredientLine(
    context.isFormula ? movePercentToRemark(row) : row,
    context.decimalMark,
  );
  const { amount } = ingredient;
  const isWeighed = listMeasures(line).some(isMetric);
  const isListed = !context.isInMethod && (amount.ok || BULLET.test(text));
  if (SENTENCE.test(line) && !isListed) {
    return { kind: 'note' };
  }
  if (INSTRUCTION.test(line) && !SECTION_PHRASE.test(line)) {
    // "Roll mix 500 g" is an ingredient, and "Scale at 900 g" is not.
    return isWeighed && !context.isInMethod && !line.endsWith('.')
      ? { kind: 'ingredient', ...ingredient, amount: fail(STEP_MESSAGE) }
      : { kind: 'note' };
  }
  // Recipes with several parts may list more ingredients after a method.
  if (
    context.isInMethod &&
    !(amount.ok && isWeighed && SHORT_LINE.test(line))
  ) {
    const startsList =
      SECTION_PHRASE.test(line) && /^\d/.test(context.nextLine);
    return startsList ? toHeading(line) : { kind: 'note' };
  }
  if (!amount.ok && amount.message === NO_AMOUNT_MESSAGE) {
    return classifyBareLine(text, ingredient, context);
  }
  // A title may hold a number, as in "7 grain loaf".
  const isAboveList =
    INGREDIENTS_HEADING.test(context.nextLine) ||
    parseYield(context.nextLine) !== null;
  return context.isAtTop && (isAboveList || TITLE_WITH_YIELD.test(line))
    ? toTitle(line)
    : { kind: 'ingredient', ...ingredient };
}

/** Classifies every line of a pasted recipe that holds more than markup. */
export function parseRecipeText(recipeText: string): RecipeTextLine[] {
  const entries = recipeText
    .split(/\r\n|[\n\r\v\u2028\u2029]/)
    .map((text, index) => ({
      index,
      text: text.trim(),
      line: removeMarkup(text.trim().slice(0, MAX_LINE_LENGTH)),
    }))
    .filter(({ line }) => /[^\s:=_.-]/.test(line));
  const decimalMark = inferDecimalMark(
    entries.flatMap(({ line }) =>
      listMeasures(line).map(measure => measure.numberText),
    ),
  );

  const isFormula = isBakersFormula(entries.map(({ line }) => line));

  let columnUnits: string[] = [];
  let isAtTop = true;
  let isInMethod = false;
  return entries.map(({ index, text, line }, position) => {
    columnUnits = parseColumnUnits(line) ?? columnUnits;
    const next = entries[position + 1];
    const content = classifyLine(text, {
      isAtTop,
      isInMethod,
      startsParagraph:
        entries[position - 1]?.index !== index - 1 && next?.index === index + 1,
      nextLine: next?.line ?? '',
      decimalMark,
      columnUnits,
      isFormula,
    });
    if (content.kind !== 'note' && content.kind !== 'yield') {
      isAtTop = false;
      isInMethod = content.kind === 'methodHeading';
    }
    return { ...content, text };
  });
}
