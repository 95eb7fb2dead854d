import { toSearchKey } from '../names';
import { removeFloatNoise } from '../numbers/formatNumber';
import type { Amount, Unit } from '../units';

/** Each entry is an amount in a supported unit, and the spellings that stand for it. */
const SPELLINGS: [qty: number, unit: Unit, words: string][] = [
  [0.001, 'g', 'mg milligram milligrams'],
  [1, 'g', 'g gr grs gm gms grm gram grams gramme grammes gramm grammi gramos'],
  [10, 'g', 'dag dkg'],
  [1, 'kg', 'kg kgs kilo kilos kilogram kilograms kilogramme kilogrammes'],
  [1, 'ml', 'ml mls cc millilitre millilitres milliliter milliliters'],
  [10, 'ml', 'cl centilitre centilitres centiliter centiliters'],
  [100, 'ml', 'dl decilitre decilitres deciliter deciliters'],
  [1, 'l', 'l lt ltr ltrs litre litres liter liters litro litros litri'],
  [1, 'unit', 'unit units each ea pc pcs pce piece pieces item items count ct'],
  [
    1,
    'unit',
    'stk stuck stück stuks pièce pièces unite unites unidad unidades pz',
  ],
  [12, 'unit', 'dozen doz dz'],
];

const AMOUNTS_BY_WORD = new Map<string, Amount>(
  SPELLINGS.flatMap(([qty, unit, words]) =>
    words.split(' ').map(word => [word, { qty, unit }] as const),
  ),
);

/** Returns what one `word` amounts to ("cl" is 10 ml), or null for an unsupported unit. */
export function findUnitAmount(word: string): Amount | null {
  const key = toSearchKey(word.normalize('NFKC')).replace(/\.$|\(s\)$/, '');
  return AMOUNTS_BY_WORD.get(key) ?? null;
}

/** Multiplies without binary noise: 1.1 dl is 110 ml, not 110.00000000000001. */
export function multiplyAmount({ qty, unit }: Amount, factor: number): Amount {
  return {
    qty: qty === 1 ? factor : removeFloatNoise(qty * factor),
    unit,
  };
}

// The constants below are regular expression sources.

export const SUPPORTED_UNIT = [...AMOUNTS_BY_WORD.keys()].join('|');

export const CONTAINER =
  '(?:can|tin|jar|pack|packet|package|pkg|pkt|pck|päckchen|sachet|envelope|bag|sack|bottle|carton|tub|pot|punnet|block|bar|tube|tray|case|container|bucket|drum|btl|ctn|sac|paquet|boîte|bouteille|beutel|packung|karton)s?|(?:box|glass|pouch)(?:es)?';

/** Measures that are recognized in order to be flagged; they are never converted. */
export const UNSUPPORTED_UNIT = [
  '(?:fl(?:uid)?[.; ]{0,2})?(?:ozs?|ounces?)|fl|lbs?|pounds?',
  '(?:pint|pt|quart|qt|gallon|gal|cup|mug|stick|shot|scoop|ladle)(?:ful)?s?',
  '(?:tea|table|dessert)? ?spoon(?:ful)?s?|(?:tsp|tbsp|tbl|tblsp|tb|dsp|dstsp)s?|c|t',
  '(?:pinch|dash|splash|bunch|inch)(?:es)?|(?:handful|knob|drop|part)s?|cm|mm',
  'el|tl|msp|prisen?|tassen?|becher|cs|càs|càc|cuill[a-zèé]*|pincées?|cucharad[a-z]*|tazas?|cucchia[a-z]*|msk|tsk|krm|spsk|ss|ts',
  '(?:ess|eß|tee)löffel|messerspitzen?|dosen?|bund|glas|schuss|spritzer|tropfen|handvoll|verres?|poignées?|gouttes?|(?:noix|noisette)(?= de beurre)',
  'würfel|(?:eet|thee)lepels?|colher(?:es)?|xícaras?|łyż[a-z]*|szklan[a-z]*',
].join('|');
