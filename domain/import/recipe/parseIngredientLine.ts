import type { DecimalMark } from '../../numbers/parseNumber';
import { fail, succeed, type Result } from '../../result';
import type { Amount } from '../../units';
import {
  AMOUNT,
  APPROXIMATELY,
  BRACKETED_MEASURE,
  MEASURE,
  NUMBER,
  RANGE_SEPARATOR,
  TIMES,
} from './amountPatterns';
import { normalizeLine } from './normalizeLine';
import {
  isMetric,
  listMeasures,
  parseAmount,
  RANGE_MESSAGE,
  scaleAmount,
  UNCLEAR_MESSAGE,
} from './parseAmount';
import { splitName, type NameAndRemark } from './splitName';

export const NO_AMOUNT_MESSAGE = 'No amount given. Enter one';
export const EXTRA_AMOUNT_MESSAGE =
  'Only the first amount was read. Add the rest if you need it';
const NO_UNIT_MESSAGE = 'No unit given. Enter the amount and its unit';
const NO_NAME_MESSAGE = 'No ingredient named. Enter it and its amount';

export interface IngredientLine extends NameAndRemark {
  /** A failure flags the line; no amount is guessed. */
  amount: Result<Amount>;
  /** True when the remark adds to the amount, as in "plus 20 g for the tin". */
  hasExtraAmount: boolean;
}

/** An amount and the rest of its line. */
interface Reading {
  amount: Result<Amount>;
  rest: string;
}
type LineReader = (line: string, decimalMark?: DecimalMark) => Reading | null;

const ONE_UNIT: Amount = { qty: 1, unit: 'unit' };
const COUNT = `${APPROXIMATELY}?(${NUMBER})(${RANGE_SEPARATOR}${NUMBER})?`;
const LINE_END = `(?=\\.?$| ?[,;:(+]| - | (?:plus|for) | ${NUMBER} ?%)`;

const AMOUNT_FIRST = new RegExp(
  `^\\(?(${AMOUNT})(?:${TIMES}(\\d+)(?= ))?(.*)`,
  'i',
);
const GROUPED_AMOUNT_FIRST = new RegExp(
  `^([1-9]\\d?) (?=\\d{3} )(${AMOUNT})(.*)`,
  'i',
);
const COUNT_FIRST = new RegExp(`^(?!0+ )${COUNT}(?: ?[x×])?:? (?!%)(.*)`, 'i');
const AMOUNT_LAST = new RegExp(
  `^(.*?[ :;=(-])(${AMOUNT})(?:${TIMES}(\\d+))?\\)?${LINE_END}(.*)`,
  'i',
);
const COUNT_LAST = new RegExp(
  `^(\\D*?[ :;=(])([x×] ?)?${COUNT}\\)?${LINE_END}(.*)`,
  'i',
);

/** Captures the name, its conversion and the remark of "butter (25 g), soft". */
const CONVERSION_AFTER_NAME = new RegExp(
  `^((?:[^\\d¼-¾⅐-⅞]|\\d+ ?[%°])*?)(\\(${AMOUNT}(?:, ${MEASURE})?(?: each| total)?\\))(.*)`,
  'i',
);
/** The same captures for "salt 5 ml" and "stock (page 19) 250 ml". */
const CONVERSION_AT_END = new RegExp(
  `^((?:[^\\d¼-¾⅐-⅞(]|\\d+ ?[%°]|${NUMBER}-inch|\\([^()]*\\))*?)(${MEASURE})()$`,
  'i',
);
/** Introduces the amount of something else: "1 tsp yeast dissolved in 50 ml". */
const CONJUNCTION = /\b(?:plus|from)\b|\b(?:in|with|per|or|and|to|for) $|\+/i;
const ANY_MEASURE = new RegExp(`(?:^|[^a-z\\d])${MEASURE}`, 'i');
const BRACKETED_MEASURES = new RegExp(BRACKETED_MEASURE, 'gi');
const EXTRA_AMOUNT = new RegExp(
  [
    `(?:\\+ ?|\\b(?:plus|minus) [a-z ]{0,16}|\\band )${NUMBER}`,
    `(?:[,;]|\\bwith) ${MEASURE} ?[a-z/(]`,
    `[,;] (?!${APPROXIMATELY}|or |each |weigh)[a-z]+(?: [a-z]+)?:? ${NUMBER} ?(?:k?g|m?l)\\b`,
    '[,;] \\d+ [a-z ]*(?:egg|yolk)',
  ].join('|'),
  'i',
);
/** Numbers left in a name that would change the amount: "x 2", "and 1 yolk", "and a half". */
const AMOUNT_IN_NAME =
  /(?:^| )(?:[x×] ?\d|(?:and|&|or) [1-9¼-¾]\d? )|^(?:\+|plus|minus|and|to|thirds?|quarters?|half|hundred|thousand|each) /i;
/** A number that is part of a flour's name: "Type 55", "00". */
const FLOUR_GRADE = /(?:\b(?:type?|tipo|t|no\.?) ?\d+|\b0+|\d{3})$/i;
/** A bare number beside one of these is a weight without its unit, not a count. */
const UNCOUNTABLE =
  /\b(?:flour|water|salt|sugar|yeast|butter|milk|oil|cream|honey|starter|levain|powder|soda|extract|syrup|farine|sucre|beurre|lait|eau|sel|[a-z]*(?:mehl|zucker|milch|wasser|salz))$/i;
/** Shows that a leading number is no count: "1 tightly packed cup", "½ in piece". */
const MEASURE_WORD =
  /^in |\b(?:cup|(?:tea|table)?spoon|tb?sp|ounce|oz|lb|pint|pinch|handful)s?\b/i;
const EGGS = /\b(?:eggs?|yolks?|eier|uova)\b/i;
const PLURAL = /[^s]s$/i;
const MAX_PLAUSIBLE_COUNT = 48;
/** "Walnuts 40" is more often a weight than "40 walnuts" is. */
const MAX_TRAILING_COUNT = 12;
/** "1kg500", where the digits after the unit continue the amount. */
const DIGITS_AFTER_UNIT = /^\d/;
/** The next cell of a table row, when it holds only a number. */
const NUMBER_CELL = new RegExp(`^: ${NUMBER}(?::|$)`);

function parseCount(
  [countText, range]: [string, string | undefined],
  name: string,
  decimalMark?: DecimalMark,
): Result<Amount> {
  if (range) {
    return fail(RANGE_MESSAGE);
  }
  const count = scaleAmount(ONE_UNIT, countText, decimalMark);
  const isLikelyWeight =
    UNCOUNTABLE.test(name) ||
    (count.ok && count.value.qty > MAX_PLAUSIBLE_COUNT && !EGGS.test(name));
  return isLikelyWeight ? fail(NO_UNIT_MESSAGE) : count;
}

/** Parses an amount that may be followed by a count, as in "400 ml x 2". */
function parseRepeatedAmount(
  amountText: string,
  countText: string | undefined,
  decimalMark?: DecimalMark,
): Result<Amount> {
  const amount = parseAmount(amountText, decimalMark);
  return amount.ok && countText ? scaleAmount(amount.value, countText) : amount;
}

/** "500 g flour", "2 tbsp butter (25 g)". */
const readAmountFirst: LineReader = (line, decimalMark) => {
  const [, amountText, countText, rest = ''] = AMOUNT_FIRST.exec(line) ?? [];
  if (amountText === undefined) {
    return null;
  }
  if (DIGITS_AFTER_UNIT.test(rest)) {
    return { amount: fail(UNCLEAR_MESSAGE), rest: rest.replace(/^\d+/, '') };
  }
  const [, name = '', conversion = '', remark] =
    CONVERSION_AT_END.exec(rest) ?? CONVERSION_AFTER_NAME.exec(rest) ?? [];
  const isConverted =
    listMeasures(conversion).some(isMetric) &&
    listMeasures(amountText).length === 0 &&
    !CONJUNCTION.test(name);
  return {
    amount: parseRepeatedAmount(
      isConverted ? `${amountText}/${conversion}` : amountText,
      countText,
      decimalMark,
    ),
    rest: isConverted ? name + remark : rest,
  };
};

/** "1 500 g flour". In "4 150 g fillets", the first number may be a count. */
const readGroupedAmountFirst: LineReader = (line, decimalMark) => {
  const [, thousands, amountText, rest = ''] =
    GROUPED_AMOUNT_FIRST.exec(line) ?? [];
  if (thousands === undefined) {
    return null;
  }
  const amount = PLURAL.test(splitName(rest).name)
    ? fail(UNCLEAR_MESSAGE)
    : parseAmount(thousands + amountText, decimalMark);
  return { amount, rest };
};

/** "3 eggs". */
const readCountFirst: LineReader = (line, decimalMark) => {
  const [, countText, range, rest = ''] = COUNT_FIRST.exec(line) ?? [];
  if (countText === undefined) {
    return null;
  }
  // In "7 grain mix: 50 g", the number may belong to the name.
  const [beforeRemark = ''] = rest.split(/(?!^)[,(]| (?:or|plus|with|in) /i);
  const amount =
    ANY_MEASURE.test(beforeRemark) ||
    MEASURE_WORD.test(beforeRemark) ||
    /^[1-9¼-¾⅐-⅞]/.test(rest)
      ? fail(UNCLEAR_MESSAGE)
      : parseCount([countText, range], splitName(rest).name, decimalMark);
  return { amount, rest };
};

/** "Salt: 10 g", "00 flour 500 g". */
const readAmountLast: LineReader = (line, decimalMark) => {
  const [, name, amountText = '', countText, remark] =
    AMOUNT_LAST.exec(line) ?? [];
  if (name === undefined) {
    return null;
  }
  // In "Flour 1 500 g" and "Eggs 2 (50 g)", the first number may belong to the amount.
  const beforeAmount = name.replace(/[ (]+$/, '');
  const isUnclear =
    /(?:^| )[\d.,/¼-¾]*[\d¼-¾]$/.test(beforeAmount) &&
    !FLOUR_GRADE.test(beforeAmount);
  return {
    amount: isUnclear
      ? fail(UNCLEAR_MESSAGE)
      : parseRepeatedAmount(amountText, countText, decimalMark),
    rest: `${beforeAmount};${remark}`,
  };
};

/** "Eggs: 3", "Vanilla pod x 2". */
const readCountLast: LineReader = (line, decimalMark) => {
  const [, nameText, times, countText = '', range, remark] =
    COUNT_LAST.exec(line) ?? [];
  if (
    nameText === undefined ||
    /\b(?:type?|tipo|t|no\.?) $/i.test(nameText) ||
    /^0+$/.test(countText)
  ) {
    return null;
  }
  const { name } = splitName(nameText);
  // Formulas list eggs by weight too, and "Eggs | 10 | 100" has two candidates.
  const isLikelyWeight =
    Number.parseFloat(countText) >
      (EGGS.test(name) ? MAX_PLAUSIBLE_COUNT : MAX_TRAILING_COUNT) ||
    NUMBER_CELL.test(remark ?? '');
  const isCounted =
    times !== undefined ||
    (!isLikelyWeight &&
      (countText === '1' || PLURAL.test(name) || EGGS.test(name)));
  return {
    amount: isCounted
      ? parseCount([countText, range], name, decimalMark)
      : fail(NO_UNIT_MESSAGE),
    rest: `${nameText.replace(/\($/, '')};${remark}`,
  };
};

function flagLine(line: string): Reading {
  const message = ANY_MEASURE.test(line) ? UNCLEAR_MESSAGE : NO_AMOUNT_MESSAGE;
  return { amount: fail(message), rest: line };
}

function checkAgainstName(amount: Amount, name: string): Result<Amount> {
  if (name === '') {
    return fail(NO_NAME_MESSAGE);
  }
  return listMeasures(name).some(isMetric) || AMOUNT_IN_NAME.test(name)
    ? fail(UNCLEAR_MESSAGE)
    : succeed(amount);
}

/** Reads the amount and the name of one line of an ingredient list. */
export function parseIngredientLine(
  text: string,
  decimalMark?: DecimalMark,
): IngredientLine {
  const line = normalizeLine(text);
  const { amount, rest } =
    readAmountFirst(line, decimalMark) ??
    readGroupedAmountFirst(line, decimalMark) ??
    readCountFirst(line, decimalMark) ??
    readAmountLast(line, decimalMark) ??
    readCountLast(line, decimalMark) ??
    flagLine(line);
  const { name, remark } = splitName(rest);
  return {
    name,
    remark,
    amount: amount.ok ? checkAgainstName(amount.value, name) : amount,
    hasExtraAmount: EXTRA_AMOUNT.test(rest.replace(BRACKETED_MEASURES, '')),
  };
}
