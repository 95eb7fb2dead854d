import { toSearchKey } from '../../names';
import { toCellText } from '../table/table';
import { assignColumn, type SheetColumn } from './columns';
import type { ImportField } from './fields';
import { parseMoneyCell, parseQuantityCell } from './parseCells';
import { isPlainPriceHeader } from './recognizeHeader';
import type { SheetRow } from './splitTable';

/** "Quantity, Price" heads stock and a unit price, or a pack and its price. */
type QuantityField = Extract<ImportField, 'stockQty' | 'packQty'>;

interface AmbiguousQuantity {
  field: QuantityField;
  quantityIndex: number;
  priceIndex: number;
}

const PRICE_FIELDS = { stockQty: 'unitPrice', packQty: 'packPrice' } as const;
const PLAIN_QUANTITY_HEADER =
  /^(?:qty|quantity|amount|weight|volume|menge|qte|quantite|cantidad|quantita)\.?(?: ?\(.*)?$/;
const AMOUNT_FIELDS = [
  'stockQty',
  'minQty',
  'packQty',
  'unitPrice',
  'priceUnit',
  'packPrice',
];
/** No bakery holds this many grams of something that costs this much for each gram. */
const IMPLAUSIBLE_GRAM_COUNT = 100;
const IMPLAUSIBLE_GRAM_PRICE = 0.75;

/** Returns null unless a plain quantity and a plain price are the sheet's only figures. */
export function findAmbiguousQuantity(
  columns: readonly SheetColumn[],
): AmbiguousQuantity | null {
  const quantityIndex = columns.findIndex(({ label }) =>
    PLAIN_QUANTITY_HEADER.test(toSearchKey(label)),
  );
  const field = columns[quantityIndex]?.field;
  if (field !== 'stockQty' && field !== 'packQty') {
    return null;
  }
  const priceIndex = columns.findIndex(
    column =>
      column.field === PRICE_FIELDS[field] && isPlainPriceHeader(column.label),
  );
  const amountColumns = columns.filter(column =>
    AMOUNT_FIELDS.includes(column.field ?? ''),
  );
  return priceIndex >= 0 && amountColumns.length === 2
    ? { field, quantityIndex, priceIndex }
    : null;
}

export function assignQuantityColumn(
  columns: readonly SheetColumn[],
  { field, quantityIndex, priceIndex }: AmbiguousQuantity,
): SheetColumn[] {
  return assignColumn(
    assignColumn(columns, quantityIndex, field),
    priceIndex,
    PRICE_FIELDS[field],
  );
}

/** Reads the quantity as a pack when a row such as "250 g, 1.90" rules out a price per gram. */
export function resolveQuantityColumn(
  columns: SheetColumn[],
  rows: readonly SheetRow[],
): SheetColumn[] {
  const quantity = findAmbiguousQuantity(columns);
  if (!quantity) {
    return columns;
  }
  const { quantityIndex, priceIndex } = quantity;
  const unitIndex = columns.findIndex(({ field }) => field === 'unit');
  const hasPackPrice = rows.some(({ cells }) => {
    const amount = parseQuantityCell(
      toCellText(cells[quantityIndex]),
      columns[quantityIndex]?.unitText || toCellText(cells[unitIndex]),
    );
    const price = parseMoneyCell(toCellText(cells[priceIndex]));
    return (
      amount.ok &&
      price.ok &&
      (amount.value.unit === 'g' || amount.value.unit === 'ml') &&
      amount.value.qty >= IMPLAUSIBLE_GRAM_COUNT &&
      price.value >= IMPLAUSIBLE_GRAM_PRICE
    );
  });
  return hasPackPrice
    ? assignQuantityColumn(columns, { ...quantity, field: 'packQty' })
    : columns;
}
