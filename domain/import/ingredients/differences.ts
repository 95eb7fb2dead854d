import { ALLERGEN_LABELS, ALLERGENS, type Allergen } from '../../allergens';
import type { IngredientValues } from '../../ingredients/applyIngredientValues';
import { isSamePrice } from '../../ingredients/pricing';
import { formatMoney, formatUnitPrice } from '../../money';
import { formatExact } from '../../numbers/formatNumber';
import { snapStock } from '../../stock/levels';
import { joinDetails } from '../../text';
import { convertQty, type Unit } from '../../units';
import {
  FIELD_LABELS,
  IMPORT_FIELDS,
  NO_ALLERGENS_WORD,
  type ImportField,
} from './fields';

interface Difference {
  label: string;
  before: string;
  after: string;
}

export function formatAllergensCell(allergens: Allergen[] | null): string {
  if (allergens === null) {
    return '';
  }
  const labels = ALLERGENS.filter(key => allergens.includes(key)).map(
    key => ALLERGEN_LABELS[key],
  );
  return labels.join(', ') || NO_ALLERGENS_WORD;
}

export function formatBooleanCell(value: boolean): string {
  return value ? 'yes' : 'no';
}

function isChanged(
  field: ImportField,
  before: IngredientValues,
  after: IngredientValues,
): boolean {
  switch (field) {
    case 'stockQty':
    case 'minQty':
      return (
        snapStock(convertQty(before[field], before.unit, after.unit)) !==
        after[field]
      );
    case 'unitPrice':
      return !isSamePrice(before, after);
    case 'packQty':
      return (
        before.packQty !== after.packQty || before.packUnit !== after.packUnit
      );
    case 'priceUnit':
    case 'packUnit':
      // Compared with their numbers above.
      return false;
    case 'allergens':
      return (
        formatAllergensCell(before.allergens) !==
        formatAllergensCell(after.allergens)
      );
    default:
      return before[field] !== after[field];
  }
}

export function listChangedFields(
  before: IngredientValues,
  after: IngredientValues,
): ImportField[] {
  return IMPORT_FIELDS.filter(field => isChanged(field, before, after));
}

/** Unrounded, so that a small change never reads as "1.13 kg → 1.13 kg". */
function formatExactAmount(qty: number, unit: Unit): string {
  return `${formatExact(qty)} ${unit === 'unit' && qty !== 1 ? 'units' : unit}`;
}

/** Returns an empty string for a value that is not set. */
function formatField(
  field: ImportField,
  values: IngredientValues,
  currencySymbol: string,
): string {
  const { unit, unitPrice, priceUnit, packQty, packUnit, packPrice } = values;
  switch (field) {
    case 'stockQty':
    case 'minQty':
      return formatExactAmount(values[field], unit);
    case 'unitPrice':
      return unitPrice === null || priceUnit === null
        ? ''
        : formatUnitPrice(unitPrice, priceUnit, currencySymbol);
    case 'packQty':
      return packQty === null || packUnit === null
        ? ''
        : formatExactAmount(packQty, packUnit);
    case 'packPrice':
      return packPrice === null ? '' : formatMoney(packPrice, currencySymbol);
    case 'allergens':
      return formatAllergensCell(values.allergens);
    case 'isTracked':
      return formatBooleanCell(values.isTracked);
    default:
      return values[field] ?? '';
  }
}

export function describeDifferences(
  before: IngredientValues,
  after: IngredientValues,
  currencySymbol: string,
): Difference[] {
  return listChangedFields(before, after).map(field => ({
    label: FIELD_LABELS[field],
    before: formatField(field, before, currencySymbol) || 'not set',
    after: formatField(field, after, currencySymbol) || 'not set',
  }));
}

export function describeNewIngredient(
  values: IngredientValues,
  currencySymbol: string,
): string {
  const format = (field: ImportField): string =>
    formatField(field, values, currencySymbol);
  const pack = [format('packQty'), format('packPrice')].filter(Boolean);
  return joinDetails(
    `${format('stockQty')} in stock`,
    values.minQty > 0 && `minimum ${format('minQty')}`,
    format('unitPrice'),
    pack.length > 0 && `${values.packName || 'pack'} of ${pack.join(' for ')}`,
    values.supplier,
    values.allergens && `allergens: ${format('allergens')}`,
  );
}
