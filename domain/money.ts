import { sumBy } from './collections';
import {
  formatFixed,
  formatSignificant,
  roundDecimal,
} from './numbers/formatNumber';
import type { Unit } from './units';

function addCurrencySymbol(text: string, symbol: string): string {
  const prefix =
    /[a-z]$/i.test(symbol) && symbol.length > 1 ? `${symbol}\u00a0` : symbol;
  return text.startsWith('-') ? `−${prefix}${text.slice(1)}` : prefix + text;
}

export function formatMoney(value: number, symbol: string): string {
  return addCurrencySymbol(formatFixed(value, 2), symbol);
}

/** Shows at least 2 decimals, and more where the price needs them: "0.0014". */
export function formatPriceNumber(price: number): string {
  const precise = formatSignificant(price);
  return /\.\d{2,}/.test(precise) ? precise : formatFixed(price, 2);
}

export function formatUnitPrice(
  price: number,
  unit: Unit,
  symbol: string,
): string {
  return `${addCurrencySymbol(formatPriceNumber(price), symbol)} per ${unit}`;
}

/**
 * Rounds each of `amounts` to cents so that the results sum to the rounded
 * `total` (largest remainder method).
 */
export function apportionCents(amounts: number[], total: number): number[] {
  const shares = amounts.map(amount => {
    const exactCents = roundDecimal(amount * 100, 6);
    return { cents: Math.floor(exactCents), remainder: exactCents % 1 };
  });
  const totalCents = roundDecimal(total * 100, 0);
  const missingCents = totalCents - sumBy(shares, share => share.cents);
  const roundedUp = [...shares]
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, Math.max(missingCents, 0));
  return shares.map(
    share => (share.cents + (roundedUp.includes(share) ? 1 : 0)) / 100,
  );
}
