import { formatDecimal, roundDecimal } from './numbers/formatNumber';
import {
  convertQty,
  getLargestUnit,
  getSmallestUnit,
  type Amount,
  type Unit,
} from './units';

/** Rounds before choosing the unit, so that 999.996 g is shown as 1 kg. */
function toDisplayAmount(qty: number, unit: Unit): Amount {
  const smallestUnit = getSmallestUnit(unit);
  const isLarge = roundDecimal(convertQty(qty, unit, smallestUnit), 2) >= 1000;
  const displayUnit = isLarge ? getLargestUnit(unit) : smallestUnit;
  return { qty: convertQty(qty, unit, displayUnit), unit: displayUnit };
}

function formatInUnit({ qty, unit }: Amount): string {
  const text = formatDecimal(qty);
  return `${text} ${unit === 'unit' && text !== '1' ? 'units' : unit}`;
}

/** Formats in the unit that reads best: 1500 g is "1.5 kg", 0.25 l is "250 ml". */
export function formatAmount(qty: number, unit: Unit): string {
  return formatInUnit(toDisplayAmount(qty, unit));
}

export function formatSignedAmount(delta: number, unit: Unit): string {
  const magnitude = formatAmount(Math.abs(delta), unit);
  if (delta === 0) {
    return magnitude;
  }
  return `${delta > 0 ? '+' : '−'}${magnitude}`;
}

/** Formats in grams, millilitres or units, as a kitchen scale does: without decimals from 1000 up. */
export function formatWeighedAmount(qty: number, unit: Unit): string {
  const smallestUnit = getSmallestUnit(unit);
  const exactQty = convertQty(qty, unit, smallestUnit);
  return formatInUnit({
    qty: exactQty < 1000 ? exactQty : roundDecimal(exactQty, 0),
    unit: smallestUnit,
  });
}

/** True when `formatAmount` rounds away whole grams or millilitres: 1125 g is "1.13 kg". */
export function isDisplayLossy(qty: number, unit: Unit): boolean {
  const smallestUnit = getSmallestUnit(unit);
  const display = toDisplayAmount(qty, unit);
  if (display.unit === smallestUnit) {
    return false;
  }
  const displayedQty = convertQty(
    roundDecimal(display.qty, 2),
    display.unit,
    smallestUnit,
  );
  return (
    roundDecimal(displayedQty, 0) !==
    roundDecimal(convertQty(qty, unit, smallestUnit), 0)
  );
}

/** Formats a count of servings with its label: "12 loaves". */
export function formatServings(quantity: number, yieldLabel: string): string {
  const text = formatDecimal(quantity);
  return `${text} ${yieldLabel || (text === '1' ? 'serving' : 'servings')}`;
}
