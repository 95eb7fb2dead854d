import { useMemo } from 'react';
import type { CostTotal, Price } from '../domain/ingredients/pricing';
import { formatMoney, formatUnitPrice } from '../domain/money';
import { useSettings } from './useServices';

interface MoneyFormatters {
  formatMoney: (value: number) => string;
  formatPrice: (price: Price) => string;
  /** A cost of which no part is known reads "no price" rather than 0. */
  formatCost: (total: CostTotal) => string;
  /** For running text, where no badge can mark an incomplete cost. */
  formatTotal: (total: CostTotal) => string;
}

const NO_PRICE = 'no price';

/** Formatters bound to the user's currency symbol. */
export function useMoney(): MoneyFormatters {
  const { currencySymbol } = useSettings();
  return useMemo(
    () => ({
      formatMoney: value => formatMoney(value, currencySymbol),
      formatPrice: ({ unitPrice, priceUnit }) =>
        unitPrice === null || priceUnit === null
          ? NO_PRICE
          : formatUnitPrice(unitPrice, priceUnit, currencySymbol),
      formatTotal: ({ cost, isIncomplete }) =>
        formatMoney(cost, currencySymbol) +
        (isIncomplete ? ' (incomplete)' : ''),
      formatCost: ({ cost, isIncomplete }) =>
        isIncomplete && cost === 0
          ? NO_PRICE
          : formatMoney(cost, currencySymbol),
    }),
    [currencySymbol],
  );
}
