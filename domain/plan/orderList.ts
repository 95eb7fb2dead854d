import { formatAmount } from '../amounts';
import { groupBy } from '../collections';
import { formatDay, type Day } from '../days';
import { formatPack } from '../ingredients/packs';
import {
  calculateCost,
  getPackSize,
  sumCosts,
  type CostTotal,
} from '../ingredients/pricing';
import type { Ingredient } from '../ingredients/records';
import { sortByText, toNameKey } from '../names';
import { removeFloatNoise } from '../numbers/formatNumber';
import { isLowStock, snapStock } from '../stock/levels';
import type { Reader } from '../storage/reader';
import { convertQty, getSmallestUnit } from '../units';
import { readPlan } from './queries';

export interface OrderLine {
  ingredient: Ingredient;
  /** Quantities are in the stock unit. */
  plannedQty: number;
  qty: number;
  /** Null for an ingredient that is not bought in packs. */
  packCount: number | null;
  cost: number | null;
}

export interface SupplierOrder {
  /** Empty for ingredients without a supplier. */
  supplier: string;
  lines: OrderLine[];
}

/** Loose goods are ordered in round steps: 100 g for a minimum of 500 g, 1 kg for 4 kg or 40 kg. */
function getLooseStep({ minQty, unit }: Ingredient, deficit: number): number {
  const smallestUnit = getSmallestUnit(unit);
  const magnitude =
    10 **
    Math.floor(Math.log10(convertQty(minQty || deficit, unit, smallestUnit)));
  const step = unit === 'unit' ? 1 : Math.min(Math.max(magnitude, 1), 1000);
  return convertQty(step, smallestUnit, unit);
}

/** Returns null unless the ingredient is low or short once `plannedQty` has been used. */
export function calculateOrderLine(
  ingredient: Ingredient,
  plannedQty: number,
): OrderLine | null {
  const { minQty } = ingredient;
  const projectedQty = snapStock(ingredient.stockQty - plannedQty);
  const isShort = ingredient.isTracked && projectedQty < 0;
  if (!isShort && !isLowStock({ ...ingredient, stockQty: projectedQty })) {
    return null;
  }
  const deficit = snapStock(minQty - projectedQty);
  const packSize = getPackSize(ingredient);
  const step = packSize ?? getLooseStep(ingredient, deficit);
  const exactStepCount = removeFloatNoise(deficit / step);
  // Stock equal to a positive minimum is still low, so the order must exceed the deficit.
  const stepCount =
    minQty > 0 ? Math.floor(exactStepCount) + 1 : Math.ceil(exactStepCount);
  const qty = snapStock(stepCount * step);
  return {
    ingredient,
    plannedQty,
    qty,
    packCount: packSize === null ? null : stepCount,
    cost: calculateCost(ingredient, qty, ingredient.unit),
  };
}

/** Covers every plan from `today` on. Suppliers are sorted by name, with the unnamed one last. */
export async function readOrderList(
  reader: Reader,
  today: Day,
): Promise<SupplierOrder[]> {
  const plan = await readPlan(reader, { gte: today });
  const plannedQtys = new Map(
    plan.ingredients.map(({ ingredient, qty }) => [ingredient.id, qty]),
  );
  const ingredients = await reader.list('ingredients');
  const lines = sortByText(
    ingredients.flatMap(
      ingredient =>
        calculateOrderLine(ingredient, plannedQtys.get(ingredient.id) ?? 0) ??
        [],
    ),
    line => line.ingredient.name,
  );
  const orders = [
    ...groupBy(lines, line => toNameKey(line.ingredient.supplier)).values(),
  ].map(group => ({
    supplier: group[0].ingredient.supplier,
    lines: group,
  }));
  return sortByText(orders, order => order.supplier).sort(
    (a, b) => Number(a.supplier === '') - Number(b.supplier === ''),
  );
}

export function calculateOrderCost(orders: SupplierOrder[]): CostTotal {
  return sumCosts(orders.flatMap(order => order.lines.map(line => line.cost)));
}

export function formatOrderAmount({
  ingredient,
  qty,
  packCount,
}: OrderLine): string {
  return packCount === null
    ? formatAmount(qty, ingredient.unit)
    : `${packCount} × ${formatPack(ingredient)}`;
}

/** Returns the text for the supplier: what to bring, without our prices. */
export function formatOrderText(orders: SupplierOrder[], today: Day): string {
  return orders
    .map(({ supplier, lines }) =>
      [
        `${supplier ? `Order for ${supplier}` : 'Order'}, ${formatDay(today, 'date')}`,
        ...lines.map(
          line => `${line.ingredient.name}: ${formatOrderAmount(line)}`,
        ),
      ].join('\n'),
    )
    .join('\n\n');
}
