import { roundDecimal } from '../numbers/formatNumber';

const PERCENT_DECIMALS = 12;

/** Returns cost ÷ (1 − margin). */
export function calculatePrice(cost: number, marginPct: number): number {
  // 100 - 99.9 is 0.09999999999999432 in binary, an error that the division would amplify.
  return (cost * 100) / roundDecimal(100 - marginPct, PERCENT_DECIMALS);
}

/** Returns the gross margin that a positive `price` earns. Negative for a loss. */
export function calculateMarginPct(cost: number, price: number): number {
  return ((price - cost) / price) * 100;
}

/** Ignores floating-point residue, so that a margin exactly on target is not below it. */
export function isBelowTarget(marginPct: number, targetPct: number): boolean {
  return roundDecimal(marginPct - targetPct, 9) < 0;
}
