import type { Ingredient } from '../ingredients/records';
import { roundDecimal } from '../numbers/formatNumber';

const STOCK_DECIMALS = 6;

/** Removes floating-point residue, so that 8.3 - 4.3 equals a minimum of 4. */
export function snapStock(qty: number): number {
  return roundDecimal(qty, STOCK_DECIMALS);
}

export function isLowStock({
  stockQty,
  minQty,
  isTracked,
}: Ingredient): boolean {
  return isTracked && minQty > 0 && stockQty <= minQty;
}

/** Returns the part of `requiredQty` that `stockQty` does not cover. */
export function calculateShortfall(
  stockQty: number,
  requiredQty: number,
): number {
  return Math.max(snapStock(requiredQty - stockQty), 0);
}
