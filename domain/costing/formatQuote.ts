import { formatServings } from '../amounts';
import { formatTimestampDate } from '../days';
import { apportionCents, formatMoney } from '../money';
import type { SavedEstimate } from './queries';

/** Returns the customer's copy of the saved figures: prices only, with lines that sum to the total. */
export function formatQuote(
  { estimate, items }: SavedEstimate,
  currencySymbol: string,
): string {
  const prices = apportionCents(
    items.map(item => item.price),
    estimate.price,
  );
  return [
    `Quote: ${estimate.name}`,
    formatTimestampDate(estimate.savedAt),
    '',
    ...items.map(
      (item, index) =>
        `${item.productName}, ${formatServings(item.quantity, item.yieldLabel)}: ${formatMoney(prices[index] ?? 0, currencySymbol)}`,
    ),
    '',
    `Total: ${formatMoney(estimate.price, currencySymbol)}`,
  ].join('\n');
}
