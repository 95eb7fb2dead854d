import { fail, succeed, type Result } from './result';

export const UNITS = ['g', 'kg', 'ml', 'l', 'unit'] as const;
export type Unit = (typeof UNITS)[number];
type UnitFamily = 'mass' | 'volume' | 'count';

export interface Amount {
  qty: number;
  unit: Unit;
}

interface UnitDefinition {
  family: UnitFamily;
  /** Size in the family's smallest unit. */
  size: number;
  smallest: Unit;
  largest: Unit;
}

const DEFINITIONS: Record<Unit, UnitDefinition> = {
  g: { family: 'mass', size: 1, smallest: 'g', largest: 'kg' },
  kg: { family: 'mass', size: 1000, smallest: 'g', largest: 'kg' },
  ml: { family: 'volume', size: 1, smallest: 'ml', largest: 'l' },
  l: { family: 'volume', size: 1000, smallest: 'ml', largest: 'l' },
  unit: { family: 'count', size: 1, smallest: 'unit', largest: 'unit' },
};

export function getUnitFamily(unit: Unit): UnitFamily {
  return DEFINITIONS[unit].family;
}

export function getSmallestUnit(unit: Unit): Unit {
  return DEFINITIONS[unit].smallest;
}

export function getLargestUnit(unit: Unit): Unit {
  return DEFINITIONS[unit].largest;
}

export function isSameFamily(a: Unit, b: Unit): boolean {
  return getUnitFamily(a) === getUnitFamily(b);
}

export function isMassUnit(unit: Unit): boolean {
  return getUnitFamily(unit) === 'mass';
}

export function listFamilyUnits(unit: Unit): Unit[] {
  return UNITS.filter(candidate => isSameFamily(candidate, unit));
}

export function validateStockUnit(unit: Unit, stockUnit: Unit): Result<Unit> {
  return isSameFamily(unit, stockUnit)
    ? succeed(unit)
    : fail("Unit doesn't match stock unit");
}

/** @throws If `from` and `to` are in different families; there is no density. */
export function convertQty(qty: number, from: Unit, to: Unit): number {
  if (from === to) {
    return qty;
  }
  if (!isSameFamily(from, to)) {
    throw new Error(
      `Cannot convert from "${from}" to "${to}": unit families differ`,
    );
  }
  return (qty * DEFINITIONS[from].size) / DEFINITIONS[to].size;
}
