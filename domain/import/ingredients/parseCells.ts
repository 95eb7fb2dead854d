import { ALLERGEN_LABELS, ALLERGENS, type Allergen } from '../../allergens';
import {
  ingredientSchema,
  type IngredientRole,
} from '../../ingredients/records';
import { toNameKey } from '../../names';
import { removeFloatNoise } from '../../numbers/formatNumber';
import { parseNonNegative } from '../../numbers/numberFields';
import type { DecimalMark } from '../../numbers/parseNumber';
import { fail, succeed, type Result } from '../../result';
import type { Amount, Unit } from '../../units';
import { CONTAINER, findUnitAmount, multiplyAmount } from '../unitWords';
import { NO_ALLERGENS_WORD } from './fields';

export const NO_UNIT_MESSAGE = 'Give a unit: g, kg, ml, l or unit';
export const CURRENCY =
  /(?:\b[a-z]{1,2})?\$|[£¥\u20a0-\u20c0]|(?<![a-z])(?:usd|eur|euros?|gbp|cad|aud|nzd|chf|sek|nok|dkk|pln|czk|inr|zar|mxn|brl|jpy|kr|rs|fr|zł|kč)(?![a-z])\.?/gi;

const MAX_CELL_LENGTH = 60;
const PER_PREFIX = /^\s*(?:per\b|\/)\s*/i;
/** Wholesalers write six bottles of 2 l as "6/2 l". Captures the count and the size. */
const SLASHED_CASE = /^(?!(?:1\/[248]|3\/4)(?![\d.,]))(\d+) ?\/ ?(\d.*)/;
/** Captures the count, the number and the unit of "6 x 1.5 l bottles". */
const QUANTITY = new RegExp(
  `^(?:(?:${CONTAINER})(?: (?:of|de|à))? (?=\\d))?(?:(\\d+) ?[x×*] ?)?(.*?) ?([a-zà-ÿ][a-zà-ÿ ().]*?)??(?: (?:${CONTAINER}))??(?: ?[x×*] ?(\\d+))?$`,
  'i',
);

/**
 * Parses "25", "25 kg", "25kg sack" or "12 x 1 l".
 * @param defaultUnitText Applies when `text` states no unit.
 */
export function parseQuantityCell(
  text: string,
  defaultUnitText: string,
  decimalMark?: DecimalMark,
): Result<Amount> {
  const [
    ,
    leadingCount,
    numberText = '',
    unitText = defaultUnitText,
    trailingCount,
  ] = QUANTITY.exec(text.slice(0, MAX_CELL_LENGTH).replace(/\s+/g, ' ')) ?? [];
  const unitAmount = findUnitAmount(unitText);
  const number = parseNonNegative(numberText, {
    unit: unitAmount?.unit,
    decimalMark,
  });
  if (!number.ok) {
    return number;
  }
  if (!unitAmount) {
    return failUnit(unitText);
  }
  const count = Number(leadingCount ?? 1) * Number(trailingCount ?? 1);
  return succeed(
    multiplyAmount(multiplyAmount(unitAmount, count), number.value),
  );
}

/** Fails for a pack size that may be a fraction or a case of several items. */
export function validatePackCell(text: string): Result<undefined> {
  const [, count, size] = SLASHED_CASE.exec(text) ?? [];
  return count === undefined
    ? succeed(undefined)
    : fail(`${text} can be read two ways. For a case, type ${count} x ${size}`);
}

function failUnit(unitText: string): Result<Amount> {
  return fail(
    unitText === ''
      ? NO_UNIT_MESSAGE
      : `“${unitText}” can't be converted. Use g, kg, ml, l or unit`,
  );
}

/** Parses "KG", "litres", "each" or "per kg". */
export function parseUnitCell(text: string): Result<Amount> {
  const unitAmount = findUnitAmount(text.replace(PER_PREFIX, ''));
  return unitAmount ? succeed(unitAmount) : failUnit(text);
}

/** Parses the amount that a price is quoted for: "kg", "per litre", "/100 g". */
export function parsePriceUnitCell(text: string): Result<Amount> {
  const unitText = text.replace(CURRENCY, '').replace(PER_PREFIX, '');
  if (!/\d/.test(unitText)) {
    return parseUnitCell(unitText);
  }
  const amount = parseQuantityCell(unitText, '');
  return amount.ok && amount.value.qty === 0 ? failUnit(text) : amount;
}

/** Returns the unit of the first of `cells` that states one. */
export function findStatedUnit(
  cells: readonly (string | undefined)[],
): Unit | undefined {
  const words = cells.join(' ').split(/[^a-zà-öø-ÿ]+/i);
  return words.map(findUnitAmount).find(Boolean)?.unit;
}

/** Splits "£1.20/kg" into the price and its unit, which is empty if there is none. */
export function splitPriceCell(text: string): [price: string, unit: string] {
  const index = text.search(/\/ ?[\d ]*[a-z]|\bper\b|\b(?:each|ea)\b/i);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index)];
}

/** Parses "1.20", "£1.20", "1,20 €", "12,-" or "85p". */
export function parseMoneyCell(
  text: string,
  decimalMark?: DecimalMark,
): Result<number> {
  if (/\d ?p\s*$/.test(text) && !text.includes('£')) {
    const pence = parseNonNegative(text.replace('p', ''), { decimalMark });
    return pence.ok ? succeed(removeFloatNoise(pence.value / 100)) : pence;
  }
  const numberText = text.replace(CURRENCY, '').replace(/[.,][-–]\s*$/, '');
  return parseNonNegative(numberText, { decimalMark });
}

export function parseBooleanCell(text: string): Result<boolean> {
  const word = text.toLowerCase();
  return word === 'yes' || word === 'no'
    ? succeed(word === 'yes')
    : fail('Use yes or no');
}

export function parseRoleCell(text: string): Result<IngredientRole> {
  const role = ingredientSchema.entries.role.wrapped.options.find(
    candidate => candidate === text.toLowerCase(),
  );
  return role ? succeed(role) : fail('Use flour, liquid or other');
}

const ALLERGENS_BY_KEY = new Map<string, Allergen>([
  ...ALLERGENS.map(key => [toNameKey(ALLERGEN_LABELS[key]), key] as const),
  ...['gluten', 'wheat', 'rye', 'barley', 'oats', 'spelt'].map(
    word => [word, 'gluten'] as const,
  ),
  ['egg', 'eggs'],
  ['dairy', 'milk'],
  ['peanut', 'peanuts'],
  ['soy', 'soya'],
  ['sulfites', 'sulphites'],
  ['nuts', 'treeNuts'],
]);

/** Parses "Milk, Eggs" or "None". An unknown word fails, so that no allergen is lost. */
export function parseAllergensCell(text: string): Result<Allergen[]> {
  if (toNameKey(text) === toNameKey(NO_ALLERGENS_WORD)) {
    return succeed([]);
  }
  const words = text.split(/[,;/&()]| and /).filter(word => word.trim() !== '');
  const found = words.map(word => ALLERGENS_BY_KEY.get(toNameKey(word)));
  const unknownWord = words.length > 0 ? words[found.indexOf(undefined)] : text;
  return unknownWord === undefined
    ? succeed(ALLERGENS.filter(allergen => found.includes(allergen)))
    : fail(`“${unknownWord.trim()}” is not one of the 14 allergens`);
}
