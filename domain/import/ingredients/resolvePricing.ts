import type { IngredientValues } from '../../ingredients/applyIngredientValues';
import {
  isSamePrice,
  toPackUnitPrice,
  type Price,
} from '../../ingredients/pricing';
import { formatExact, formatSignificant } from '../../numbers/formatNumber';
import { failField, succeed, type Result } from '../../result';
import { snapStock } from '../../stock/levels';
import { convertQty, getLargestUnit, type Amount } from '../../units';
import type { ParsedRow } from './parseRow';

type Pricing = Price &
  Pick<IngredientValues, 'packQty' | 'packUnit' | 'packPrice'>;

/** Keeps the stored pack when the row states the same size in another unit. */
function resolvePack(
  stated: Amount | undefined,
  { packQty, packUnit }: Pricing,
): Amount | null {
  if (packQty === null || packUnit === null) {
    return stated ?? null;
  }
  const isResized =
    stated &&
    snapStock(convertQty(stated.qty, stated.unit, packUnit) - packQty) !== 0;
  return isResized ? stated : { qty: packQty, unit: packUnit };
}

/** A price per 100 g is stored per kg, and a price per dozen per unit. */
function toUnitPrice(price: number, per: Amount): Price {
  const priceUnit = per.qty === 1 ? per.unit : getLargestUnit(per.unit);
  return {
    unitPrice: (price * convertQty(1, priceUnit, per.unit)) / per.qty,
    priceUnit,
  };
}

/** True when `printed` may be `exact` cut to the decimals that it shows, two at least. */
function isRoundedFrom(printed: number, exact: number): boolean {
  const decimalCount = formatExact(printed).split('.')[1]?.length ?? 0;
  return (
    Math.abs(printed - exact) < 10 ** -Math.min(Math.max(decimalCount, 2), 6)
  );
}

function resolvePackPrice(
  { unitPrice, priceUnit }: ParsedRow,
  packPrice: number,
  pack: Amount | null,
): Result<Pricing> {
  if (!pack) {
    return failField('packQty', 'Enter the size of the pack');
  }
  const price = toPackUnitPrice(packPrice, pack.qty, pack.unit);
  if (unitPrice !== undefined && priceUnit) {
    const expectedPrice =
      price.unitPrice * convertQty(priceUnit.qty, priceUnit.unit, pack.unit);
    if (!isRoundedFrom(unitPrice, expectedPrice)) {
      return failField(
        'unitPrice',
        `The pack price makes this ${formatSignificant(expectedPrice)}. Clear one of the two`,
      );
    }
  }
  return succeed({
    ...price,
    packQty: pack.qty,
    packUnit: pack.unit,
    packPrice,
  });
}

/** Merges the row's prices and pack into `current`. Their units are of one family. */
export function resolvePricing(
  row: ParsedRow,
  current: Pricing,
): Result<Pricing> {
  if (row.packQty?.qty === 0) {
    return failField('packQty', 'Must be more than 0');
  }
  const pack = resolvePack(row.packQty, current);
  if (row.packPrice !== undefined) {
    return resolvePackPrice(row, row.packPrice, pack);
  }
  const statedPrice =
    row.unitPrice !== undefined && row.priceUnit
      ? toUnitPrice(row.unitPrice, row.priceUnit)
      : current;
  const isRepriced = !isSamePrice(current, statedPrice);
  const { unitPrice, priceUnit } = isRepriced ? statedPrice : current;
  const isSamePack =
    pack?.qty === current.packQty && pack.unit === current.packUnit;
  return succeed({
    unitPrice,
    priceUnit,
    packQty: pack?.qty ?? null,
    packUnit: pack?.unit ?? null,
    // The stored pack price holds only for the stored pack and unit price.
    packPrice: isSamePack && !isRepriced ? current.packPrice : null,
  });
}
