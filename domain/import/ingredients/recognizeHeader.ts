import { toSearchKey } from '../../names';
import { findBest } from '../table/table';
import { CONTAINER, SUPPORTED_UNIT, UNSUPPORTED_UNIT } from '../unitWords';
import { CURRENCY } from './parseCells';
import type { ImportField } from './fields';

export interface HeaderMatch {
  field: ImportField | null;
  /** The unit that the header states, as in "Stock (kg)" or "Price per 100 g"; else empty. */
  unitText: string;
}

/** `price` is a unit price or a pack price, depending on the other columns. */
type HeaderKind = ImportField | 'price';

const PACK = '(pack|package|case|bag|sack|box|carton|container)';
const PRICE = '(price|cost|preis|prix|precio|prezzo|preco|prijs|pris|rate)';
const QTY = '(qty|quantity|level|amount|count)';

/** When two columns match one kind, the column that matches the earlier pattern gets it. */
const HEADER_SOURCES: [HeaderKind, string][] = [
  [
    'name',
    'ingredients?( name)?|name|zutat(en)?|ingrediente?s?|ingredienti|nom|nombre|nome|naam',
  ],
  [
    'name',
    '(item|product|material|article|stock) (name|description)|stock item|raw materials?',
  ],
  [
    'name',
    'items?|products?|materials?|articles?|artikel|produit|produkt|producto|prodotto|rohstoff',
  ],
  [
    'name',
    'description|desc|(artikel)?bezeichnung|libelle|designation|descripcion|descrizione|omschrijving',
  ],
  ['unit', '(stock|base|inventory|count) (unit|uom)'],
  [
    'unit',
    'units?|uom|u m|units? of measure(ment)?|measure|(mengen)?einheit|me|unite( de mesure)?|unidade?|unita|eenheid|enhet',
  ],
  [
    'stockQty',
    `(${QTY} |units |current |closing |actual |available |stock )?((in )?stock|(on|in) hand|inventory)( (${QTY}|available|remaining|left|actuel))?|soh|(quantite|qte) en stock|(lager|ist )?bestand|existencias|giacenza|voorraad|estoque`,
  ],
  [
    'stockQty',
    `(current |available )?${QTY}( (available|remaining|left))?|current|available|remaining|counted|balance|opening stock|menge|qte|quantite|cantidad|quantita|aantal`,
  ],
  [
    'minQty',
    `(?!re ?order (qty|quantity|amount))(min|minimum|par|re ?order|safety|low)( safety)?( stock)?( (${QTY}|point|at|threshold|alert|warning|required|on hand))?`,
  ],
  [
    'minQty',
    'threshold|stock min(imum|imo|i)?|(mindest|melde)(bestand|menge)|minimo|seuil|scorta minima',
  ],
  [
    'priceUnit',
    `${PRICE} (unit|uom|per)|priced per|per|pricing unit|preiseinheit`,
  ],
  [
    'unitPrice',
    `(unit|each) ${PRICE}|${PRICE} (per unit|each|unitaire|unitario)|einzelpreis|stuckpreis|p u`,
  ],
  ['packPrice', `${PACK} ${PRICE}|${PRICE} (per )?${PACK}|gebindepreis`],
  ['packUnit', `(${PACK}|purchase)( size)? (unit|uom)`],
  ['packName', `${PACK} (name|type)|packaging`],
  [
    'packQty',
    `(${PACK}|purchase) (size|weight|${QTY})|(${QTY}|units) per ${PACK}|gebinde(grosse)?|conditionnement`,
  ],
  ['packQty', 'pack|size|unit size|inhalt|formato'],
  [
    'packQty',
    '(net |unit |item )?weight|volume|contents?|gewicht|poids( net)?',
  ],
  ['price', `new ${PRICE}`],
  [
    'price',
    `(net |list |current |trade |wholesale |buy |buying |purchase |supplier |last |latest |avg |average |your |cost |ek |einkaufs)?${PRICE}s?( (new|paid|d achat))?|ek`,
  ],
  [
    'supplier',
    '(supplier|vendor)( name)?|lieferant|fournisseur|proveedor|fornitore|leverancier',
  ],
  ['role', 'counts as'],
  ['isTracked', 'track stock'],
  ['allergens', 'allergene?s?'],
];
const HEADER_PATTERNS = HEADER_SOURCES.map(
  ([kind, source]) =>
    [kind, new RegExp(`^(?:${source.replace(/ (?!\?)/g, ' ?')})$`)] as const,
);

const MAX_HEADER_LENGTH = 60;
const TAX_REMARK =
  /\b(?:ex|exc|excl|inc|incl)\.? (?:vat|gst|tax)\b|\b(?:ht|ttc|netto)\b/g;
/** A price in these would be read as a hundred times too high. */
const MINOR_CURRENCY = /\((?:p|pence|cents?)\b/i;
const LESS_PREFERRED = /\b(?:old|previous|was|inc|incl|ttc)\b/i;
const UNIT_SUFFIX = new RegExp(
  `(?:^|[ _(/[])\\s*(?:(?:per|in|pro|par|au|por)[ _])?((?:\\d+ ?)?(?:${SUPPORTED_UNIT}|${UNSUPPORTED_UNIT}|${CONTAINER}))[\\s()[\\]]*$`,
);

function toWords(text: string): string {
  return text
    .replace(/[([].*|[^a-z]+?/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

function findRank(text: string): number {
  const words = toWords(text);
  return HEADER_PATTERNS.findIndex(([, pattern]) => pattern.test(words));
}

/** `rank` is the index of the pattern that `header` matches, or -1. */
function matchHeader(header: string): { rank: number; unitText: string } {
  // "Item #" is an article number.
  if (
    header.length > MAX_HEADER_LENGTH ||
    header.endsWith('#') ||
    MINOR_CURRENCY.test(header)
  ) {
    return { rank: -1, unitText: '' };
  }
  const text = toSearchKey(header.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(/^[$£€]/, 'price ')
    .replace(CURRENCY, ' ')
    .replace(TAX_REMARK, ' ')
    .replace(/\//g, ' per ');
  const suffix = UNIT_SUFFIX.exec(text);
  const rank = findRank(text);
  // The last word of "Price per unit" and "Stock unit" is no unit; that of "Stock (units)" is.
  if (!suffix || (rank >= 0 && !/[([]/.test(text.slice(0, suffix.index + 2)))) {
    return { rank, unitText: '' };
  }
  const label = text.slice(0, suffix.index);
  const unitText = suffix[1] ?? '';
  if (HEADER_PATTERNS[findRank(label)]?.[0] !== 'price') {
    return { rank: findRank(label), unitText };
  }
  // "Price (per unit)" and "Price (per case)" are headers in their own right.
  const ownRank = findRank(`price per ${unitText}`);
  return ownRank >= 0
    ? { rank: ownRank, unitText: '' }
    : { rank: findRank('unit price'), unitText };
}

/** True for "Price" or "Cost", which do not say what they buy. */
export function isPlainPriceHeader(header: string): boolean {
  return HEADER_PATTERNS[matchHeader(header).rank]?.[0] === 'price';
}

/** Of headers that match one pattern, the highest wins: the later year, and the price before tax. */
function getPreference(header: string): number {
  return LESS_PREFERRED.test(header)
    ? -1
    : Number(/\b20\d\d\b/.exec(header)?.[0] ?? 0);
}

/** On a supplier's list, a price beside a pack size is the price of that pack. */
function choosePriceField(
  kinds: ReadonlySet<HeaderKind>,
  statesUnit: boolean,
): ImportField | null {
  const canBePackPrice =
    kinds.has('packQty') && !kinds.has('packPrice') && !statesUnit;
  if (kinds.has('price') && kinds.has('unitPrice')) {
    return canBePackPrice ? 'packPrice' : null;
  }
  const isPerUnit =
    kinds.has('priceUnit') || (kinds.has('unitPrice') && kinds.has('unit'));
  return canBePackPrice && !isPerUnit ? 'packPrice' : 'unitPrice';
}

/** Assigns each field to at most one of `headers`. */
export function recognizeHeader(headers: readonly string[]): HeaderMatch[] {
  const matches = headers.map(matchHeader);
  const columnIndexes = new Map<HeaderKind, number>();
  HEADER_PATTERNS.forEach(([kind], rank) => {
    const index = findBest(
      [...matches.keys()].filter(
        candidate => matches[candidate]?.rank === rank,
      ),
      candidate => getPreference(headers[candidate] ?? ''),
    );
    if (index !== undefined && !columnIndexes.has(kind)) {
      columnIndexes.set(kind, index);
    }
  });

  const fields = new Map<number, ImportField>();
  columnIndexes.forEach((index, kind) => {
    if (kind !== 'price') {
      fields.set(index, kind);
    }
  });
  const priceIndex =
    columnIndexes.get('price') ?? columnIndexes.get('unitPrice');
  if (priceIndex !== undefined) {
    const statesUnit = matches[priceIndex]?.unitText !== '';
    const field = choosePriceField(new Set(columnIndexes.keys()), statesUnit);
    if (field) {
      fields.set(priceIndex, field);
    }
  }
  return matches.map(({ unitText }, index) => ({
    field: fields.get(index) ?? null,
    unitText,
  }));
}
