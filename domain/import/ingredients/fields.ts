/** The labels are also the headers of an exported inventory. */
export const FIELD_LABELS = {
  name: 'Name',
  unit: 'Stock unit',
  stockQty: 'Current stock',
  minQty: 'Minimum',
  unitPrice: 'Unit price',
  priceUnit: 'Price per',
  packName: 'Pack name',
  packQty: 'Pack size',
  packUnit: 'Pack unit',
  packPrice: 'Pack price',
  supplier: 'Supplier',
  role: 'Counts as',
  allergens: 'Allergens',
  isTracked: 'Track stock',
};

export type ImportField = keyof typeof FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(FIELD_LABELS) as ImportField[];

export const NUMERIC_FIELDS = [
  'stockQty',
  'minQty',
  'packQty',
  'packPrice',
  'unitPrice',
] as const;

/** The text of one row. A field is absent when no column is assigned to it. */
export type RowFields = Partial<Record<ImportField, string>>;

/** Stands for an ingredient that was checked and has no allergens. */
export const NO_ALLERGENS_WORD = 'None';
