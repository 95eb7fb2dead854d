import { roundDecimal } from '../numbers/formatNumber';
import { convertQty, isSameFamily, type Unit } from '../units';
import type { Ingredient } from './records';

export type Price = Pick<Ingredient, 'unitPrice' | 'priceUnit'>;

/** Returns the unrounded cost, or null without a price. A price of 0 is a price. */
export function calculateCost(
  { unitPrice, priceUnit }: Price,
  qty: number,
  unit: Unit,
): number | null {
  if (unitPrice === null || priceUnit === null) {
    return null;
  }
  return convertQty(qty, unit, priceUnit) * unitPrice;
}

/** Compares by value: 2 per kg is the same price as 0.002 per g. */
export function isSamePrice(a: Price, b: Price): boolean {
  if (
    a.unitPrice === null ||
    a.priceUnit === null ||
    b.unitPrice === null ||
    b.priceUnit === null
  ) {
    return a.unitPrice === b.unitPrice;
  }
  return (
    isSameFamily(a.priceUnit, b.priceUnit) &&
    roundDecimal(
      a.unitPrice - convertQty(1, a.priceUnit, b.priceUnit) * b.unitPrice,
      12,
    ) === 0
  );
}

/** Derives the unit price from a pack, unrounded. */
export function toPackUnitPrice(
  packPrice: number,
  packQty: number,
  packUnit: Unit | null,
): Price & { unitPrice: number } {
  return { unitPrice: packPrice / packQty, priceUnit: packUnit };
}

/** Returns the size of one pack in the stock unit, or null without a pack. */
export function getPackSize({
  packQty,
  packUnit,
  unit,
}: Ingredient): number | null {
  return packQty === null || packUnit === null
    ? null
    : convertQty(packQty, packUnit, unit);
}

/** A sum of costs in which a missing price counts as 0 and marks the sum incomplete. */
export interface CostTotal {
  cost: number;
  isIncomplete: boolean;
}

export function sumCosts(costs: readonly (number | null)[]): CostTotal {
  return {
    cost: costs.reduce<number>((sum, cost) => sum + (cost ?? 0), 0),
    isIncomplete: costs.includes(null),
  };
}

export function calculateStockValue(
  ingredients: readonly Ingredient[],
  getQty = (ingredient: Ingredient): number => ingredient.stockQty,
): CostTotal {
  return sumCosts(
    ingredients
      .filter(ingredient => ingredient.isTracked && getQty(ingredient) > 0)
      .map(ingredient =>
        calculateCost(ingredient, getQty(ingredient), ingredient.unit),
      ),
  );
}
