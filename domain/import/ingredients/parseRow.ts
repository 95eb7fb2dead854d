import type { Allergen } from '../../allergens';
import type { Ingredient, IngredientRole } from '../../ingredients/records';
import { formatUnambiguous } from '../../numbers/formatNumber';
import type { DecimalMark } from '../../numbers/parseNumber';
import { combineFields, failField, succeed, type Result } from '../../result';
import { parseLabel, parseName } from '../../text';
import type { Amount, Unit } from '../../units';
import type { RowFields } from './fields';
import {
  findStatedUnit,
  parseAllergensCell,
  parseMoneyCell,
  parsePriceUnitCell,
  parseQuantityCell,
  parseBooleanCell,
  parseRoleCell,
  parseUnitCell,
  splitPriceCell,
  validatePackCell,
} from './parseCells';

/** What applies to every row of a sheet. */
export interface SheetFormat {
  /** The unit that each field's header states. */
  headerUnits: RowFields;
  decimalMark: DecimalMark | undefined;
  /** For new ingredients whose row states no unit. */
  defaultUnit: Unit | null;
}

/** What a row states. Undefined stands for an empty cell. */
export interface ParsedRow {
  name: string;
  /** The row's own unit, or else the stored or the default one. */
  unit: Unit;
  stockQty: Amount | undefined;
  minQty: Amount | undefined;
  unitPrice: number | undefined;
  /** The amount that `unitPrice` buys. */
  priceUnit: Amount | undefined;
  packName: string | undefined;
  packQty: Amount | undefined;
  packPrice: number | undefined;
  supplier: string | undefined;
  role: IngredientRole | undefined;
  isTracked: boolean | undefined;
  allergens: Allergen[] | undefined;
}

function parseIfFilled<T>(
  text: string | undefined,
  parse: (text: string) => Result<T>,
): Result<T | undefined> {
  return text ? parse(text) : succeed(undefined);
}

/** Returns the unit of the row's bare numbers, as text. */
function findRowUnitText(
  fields: RowFields,
  stored: Ingredient | null,
  { headerUnits, defaultUnit }: SheetFormat,
): string {
  const cellsWithUnits = [
    fields.stockQty,
    fields.stockQty && headerUnits.stockQty,
    fields.minQty,
    fields.minQty && headerUnits.minQty,
    fields.packQty,
    fields.packUnit,
    fields.packQty && headerUnits.packQty,
    splitPriceCell(fields.unitPrice ?? '')[1],
    fields.priceUnit,
    fields.unitPrice && headerUnits.unitPrice,
  ];
  return (
    fields.unit ||
    (stored?.unit ?? findStatedUnit(cellsWithUnits) ?? defaultUnit ?? '')
  );
}

/** Fails for a stock of "4" beside a pack of "25 kg" when no cell or header gives the stock's unit. */
function validateStockUnit(
  fields: RowFields,
  { stockQty, packQty }: Pick<ParsedRow, 'stockQty' | 'packQty'>,
  { headerUnits }: SheetFormat,
): Result<undefined> {
  const text = fields.stockQty;
  const statesUnit =
    fields.unit || findStatedUnit([text, headerUnits.stockQty]);
  const isPackOfOne = packQty?.qty === 1 && packQty.unit === stockQty?.unit;
  if (!stockQty?.qty || !packQty || statesUnit || isPackOfOne) {
    return succeed(undefined);
  }
  return failField(
    'stockQty',
    `${text} may count packs. Type ${text} x ${formatUnambiguous(packQty.qty)} ${packQty.unit} or ${text} ${stockQty.unit}`,
  );
}

/** Parses each cell of a row. `stored` supplies the units that the row leaves out. */
export function parseRow(
  fields: RowFields,
  stored: Ingredient | null,
  format: SheetFormat,
): Result<ParsedRow> {
  const { headerUnits, decimalMark } = format;
  const unitText = findRowUnitText(fields, stored, format);
  const unitAmount = parseUnitCell(unitText);
  const [priceText, priceSuffix] = splitPriceCell(fields.unitPrice ?? '');
  // A price is per the row's unit, unless an empty "Price per" cell keeps the stored one.
  const priceUnitText =
    priceSuffix ||
    fields.priceUnit ||
    headerUnits.unitPrice ||
    (fields.priceUnit === undefined && fields.unit) ||
    stored?.priceUnit ||
    unitText;
  const packUnitText =
    fields.packUnit || headerUnits.packQty || fields.unit || stored?.packUnit;

  // Without a valid row unit, every bare number would repeat that unit's error.
  const omitUnitError = (result: Result<Amount>): Result<Amount | undefined> =>
    !result.ok && !unitAmount.ok && result.message === unitAmount.message
      ? succeed(undefined)
      : result;
  const parseQuantity = (
    cell?: string,
    cellUnitText?: string | null,
  ): Result<Amount | undefined> =>
    parseIfFilled(cell, text =>
      omitUnitError(
        parseQuantityCell(text, cellUnitText || unitText, decimalMark),
      ),
    );
  const parseMoney = (text: string): Result<number> =>
    parseMoneyCell(text, decimalMark);
  const packValidation = validatePackCell(fields.packQty ?? '');

  const cells = combineFields<Omit<ParsedRow, 'unit'>>({
    name: parseName(fields.name ?? ''),
    stockQty: parseQuantity(fields.stockQty, headerUnits.stockQty),
    minQty: parseQuantity(
      fields.minQty,
      headerUnits.minQty ||
        fields.unit ||
        findStatedUnit([fields.stockQty, headerUnits.stockQty]),
    ),
    unitPrice: parseIfFilled(fields.unitPrice, () => parseMoney(priceText)),
    priceUnit: parseIfFilled(priceText, () =>
      omitUnitError(parsePriceUnitCell(priceUnitText)),
    ),
    packName: parseIfFilled(fields.packName, parseLabel),
    packQty: packValidation.ok
      ? parseQuantity(fields.packQty, packUnitText)
      : packValidation,
    packPrice: parseIfFilled(fields.packPrice, parseMoney),
    supplier: parseIfFilled(fields.supplier, parseLabel),
    role: parseIfFilled(fields.role, parseRoleCell),
    isTracked: parseIfFilled(fields.isTracked, parseBooleanCell),
    allergens: parseIfFilled(fields.allergens, parseAllergensCell),
  });
  // A cell such as "5 lb" names the cause better than the missing row unit does.
  if (!cells.ok) {
    return cells;
  }
  const stockValidation = validateStockUnit(fields, cells.value, format);
  if (!stockValidation.ok) {
    return stockValidation;
  }
  return unitAmount.ok
    ? succeed({ ...cells.value, unit: unitAmount.value.unit })
    : failField('unit', unitAmount.message);
}
