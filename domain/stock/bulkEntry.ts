import * as v from 'valibot';
import { readDraft } from '../drafts/drafts';
import { getPackSize } from '../ingredients/pricing';
import type { Ingredient } from '../ingredients/records';
import { formatUnambiguous } from '../numbers/formatNumber';
import { parseNonNegative, parseOptional } from '../numbers/numberFields';
import { MAX_NUMBER, TOO_LARGE_MESSAGE } from '../numbers/parseNumber';
import type { OrderLine } from '../plan/orderList';
import {
  combineFields,
  fail,
  failField,
  succeed,
  type Result,
} from '../result';
import * as column from '../storage/columns';
import type { Reader } from '../storage/reader';
import { convertQty, isSameFamily } from '../units';
import { readLaterMovements, type LaterMovements } from './laterMovements';
import { isLowStock, snapStock } from './levels';

/** Also the id of the draft that holds the unfinished entries. */
export type BulkEntryKind = 'delivery' | 'stocktake';

const bulkEntrySchema = v.object({
  packs: v.string(),
  loose: v.string(),
  /** Delivery only: the new pack price, or the new unit price without a pack. */
  price: v.string(),
  /** The ingredient's unit and `lastSequence` when the row was started. */
  unit: column.unit,
  sequence: column.index,
  /** The `LaterMovements` since `sequence`, as of when the draft was last resumed. */
  movedQty: v.number(),
  isCountedSince: v.boolean(),
});

/** One row of a delivery or stocktake, as typed. */
export type BulkEntry = v.InferOutput<typeof bulkEntrySchema>;
export type BulkEntryText = Pick<BulkEntry, 'packs' | 'loose' | 'price'>;
/** Non-blank rows, keyed by ingredient id. */
export type BulkEntries = Record<string, BulkEntry>;

interface ParsedBulkEntry {
  /** Packs plus loose, in the stock unit. Null if only a price was typed. */
  qty: number | null;
  price: number | null;
}

export async function readBulkEntries(
  reader: Reader,
  kind: BulkEntryKind,
): Promise<BulkEntries> {
  return (
    (await readDraft(reader, kind, v.record(v.string(), bulkEntrySchema))) ?? {}
  );
}

/** Returns the unfinished rows of existing ingredients, with what has happened to each since. */
export async function resumeBulkEntries(
  reader: Reader,
  kind: BulkEntryKind,
): Promise<BulkEntries> {
  const stored = await readBulkEntries(reader, kind);
  const entries: BulkEntries = {};
  for (const ingredient of await readEnteredIngredients(reader, stored)) {
    const entry = stored[ingredient.id];
    if (entry) {
      entries[ingredient.id] = {
        ...entry,
        ...(await readLaterMovements(reader, ingredient, entry.sequence)),
      };
    }
  }
  return entries;
}

function readEnteredIngredients(
  reader: Reader,
  entries: BulkEntries,
): Promise<Ingredient[]> {
  return reader.list('ingredients', {
    where: { id: { oneOf: Object.keys(entries) }, isTracked: true },
  });
}

/** Returns `entries` with `text` applied to the ingredient's row, which is removed once blank. */
export function updateBulkEntry(
  entries: BulkEntries,
  ingredient: Ingredient,
  text: Partial<BulkEntryText>,
): BulkEntries {
  const { [ingredient.id]: previous, ...others } = entries;
  const { packs = '', loose = '', price = '' } = { ...previous, ...text };
  if ((packs + loose + price).trim() === '') {
    return others;
  }
  const origin = previous ?? {
    unit: ingredient.unit,
    sequence: ingredient.lastSequence,
    movedQty: 0,
    isCountedSince: false,
  };
  return { ...others, [ingredient.id]: { ...origin, packs, loose, price } };
}

/** A delivery lists the likely items first: those already entered, then those that are low. */
export function sortForEntry(
  ingredients: Ingredient[],
  kind: BulkEntryKind,
  entries: BulkEntries,
): Ingredient[] {
  const getPriority = (ingredient: Ingredient): number =>
    ingredient.id in entries ? 2 : Number(isLowStock(ingredient));
  return kind === 'delivery'
    ? [...ingredients].sort((a, b) => getPriority(b) - getPriority(a))
    : ingredients;
}

export function toDeliveryEntries(lines: OrderLine[]): BulkEntries {
  const entries: BulkEntries = {};
  for (const { ingredient, packCount, qty } of lines) {
    const text =
      packCount === null
        ? { loose: formatUnambiguous(qty) }
        : { packs: String(packCount) };
    Object.assign(entries, updateBulkEntry({}, ingredient, text));
  }
  return entries;
}

export function parseBulkEntry(
  entry: BulkEntry,
  ingredient: Ingredient,
): Result<ParsedBulkEntry> {
  const fields = combineFields({
    packs: parseOptional(parseNonNegative, entry.packs),
    loose: parseOptional(parseNonNegative, entry.loose, { unit: entry.unit }),
    price: parseOptional(parseNonNegative, entry.price, { isMoney: true }),
  });
  if (!fields.ok) {
    return fields;
  }
  const { packs, loose, price } = fields.value;
  const packSize = getPackSize(ingredient);
  if (!isSameFamily(entry.unit, ingredient.unit)) {
    return failField(
      'loose',
      'The stock unit has changed. Clear this row and enter it again',
    );
  }
  if (packs !== null && packSize === null) {
    return failField(
      'packs',
      'This no longer has a pack size. Clear Packs and enter the amount',
    );
  }
  if (packs === null && loose === null) {
    return succeed({ qty: null, price });
  }
  const qty = snapStock(
    (packs ?? 0) * (packSize ?? 0) +
      convertQty(loose ?? 0, entry.unit, ingredient.unit),
  );
  return qty > MAX_NUMBER
    ? failField('loose', TOO_LARGE_MESSAGE)
    : succeed({ qty, price });
}

/** Returns the correction that the count makes, in the stock unit: none if a newer count replaces it. */
export function calculateVariance(
  { movedQty, isCountedSince }: LaterMovements,
  ingredient: Ingredient,
  countedQty: number,
): number {
  return isCountedSince
    ? 0
    : snapStock(Math.max(countedQty + movedQty, 0) - ingredient.stockQty);
}

export interface BulkRow extends ParsedBulkEntry {
  ingredient: Ingredient;
  entry: BulkEntry;
}

/** The summary lists every row on each keystroke, when only one entry has changed. */
const validRowCache = new WeakMap<BulkEntry, BulkRow>();

function parseBulkRow(
  entry: BulkEntry,
  ingredient: Ingredient,
): Result<BulkRow> {
  const cachedRow = validRowCache.get(entry);
  if (cachedRow?.ingredient === ingredient) {
    return succeed(cachedRow);
  }
  const parsed = parseBulkEntry(entry, ingredient);
  if (!parsed.ok) {
    return parsed;
  }
  const row = { ...parsed.value, ingredient, entry };
  validRowCache.set(entry, row);
  return succeed(row);
}

/** Parses the rows of `ingredients` that have an entry, keyed by ingredient id. */
function parseBulkRows(
  entries: BulkEntries,
  ingredients: readonly Ingredient[],
): Record<string, Result<BulkRow>> {
  const rows: Record<string, Result<BulkRow>> = {};
  for (const ingredient of ingredients) {
    const entry = entries[ingredient.id];
    if (entry) {
      rows[ingredient.id] = parseBulkRow(entry, ingredient);
    }
  }
  return rows;
}

export function listValidRows(
  entries: BulkEntries,
  ingredients: readonly Ingredient[],
): BulkRow[] {
  return Object.values(parseBulkRows(entries, ingredients)).flatMap(row =>
    row.ok ? [row.value] : [],
  );
}

/** Fails, naming the ingredient, if any row is invalid. Rows of deleted ingredients are skipped. */
export async function readBulkRows(
  reader: Reader,
  entries: BulkEntries,
): Promise<Result<BulkRow[]>> {
  const ingredients = await readEnteredIngredients(reader, entries);
  const results = parseBulkRows(entries, ingredients);
  const rows: BulkRow[] = [];
  for (const { id, name } of ingredients) {
    const result = results[id];
    if (!result?.ok) {
      return failField(id, `${name}: ${result?.message}`);
    }
    rows.push(result.value);
  }
  return rows.length > 0
    ? succeed(rows)
    : fail('Enter an amount for at least one item');
}
