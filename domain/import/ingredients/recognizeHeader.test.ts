import { FIELD_LABELS, IMPORT_FIELDS } from './fields';
import { recognizeHeader } from './recognizeHeader';

function recognizeFields(headers) {
  return recognizeHeader(headers).map(match => match.field);
}

test('recognizes the headers of an exported inventory', () => {
  expect(recognizeFields(Object.values(FIELD_LABELS))).toEqual(IMPORT_FIELDS);
});

test.each([
  ['INGREDIENT', 'name', ''],
  ['Désignation', 'name', ''],
  ['UoM', 'unit', ''],
  ['stockQty', 'stockQty', ''],
  ['Qty on hand', 'stockQty', ''],
  ['Stock (kg)', 'stockQty', 'kg'],
  ['Stock (lb)', 'stockQty', 'lb'],
  ['stock_kg', 'stockQty', 'kg'],
  ['min_qty', 'minQty', ''],
  ['Min. stock', 'minQty', ''],
  ['Re-order level', 'minQty', ''],
  ['Price (€)', 'unitPrice', ''],
  ['Cost ex VAT', 'unitPrice', ''],
  ['Price per unit', 'unitPrice', ''],
  ['Cost/unit ($)', 'unitPrice', ''],
  ['Price (per unit)', 'unitPrice', ''],
  ['Price per kg (GBP)', 'unitPrice', 'kg'],
  ['Price (€/kg)', 'unitPrice', 'kg'],
  ['£/kg', 'unitPrice', 'kg'],
  ['Price per 100g', 'unitPrice', '100g'],
  ['priceUnit', 'priceUnit', ''],
  ['Price per case', 'packPrice', ''],
  ['Units in stock', 'stockQty', ''],
  ['Qty available', 'stockQty', ''],
  ['Qté', 'stockQty', ''],
  ['Minimum safety threshold', 'minQty', ''],
  ['Purchase price', 'unitPrice', ''],
  ['EK-Preis', 'unitPrice', ''],
  ['PU HT', 'unitPrice', ''],
  ['Reorder quantity', null, ''],
  ['Price (pence)', null, ''],
  ['Item #', null, ''],
  ['Item code', null, ''],
  ['Stock value', null, ''],
  ['Total cost', null, ''],
])('reads the header %j', (header, field, unitText) => {
  expect(recognizeHeader([header])).toEqual([{ field, unitText }]);
});

test.each([
  ['Pack size,Price', ['packQty', 'packPrice']],
  ['Pack size,Price per kg', ['packQty', 'unitPrice']],
  ['Pack size,Price,Price per kg', ['packQty', 'packPrice', 'unitPrice']],
  ['Pack size,Price,Unit price', ['packQty', 'packPrice', 'unitPrice']],
  ['Current price,New price', [null, 'unitPrice']],
  ['Price (old),Price (new)', [null, 'unitPrice']],
  ['Price 2026,Price 2027', [null, 'unitPrice']],
  ['Price inc VAT,Price ex VAT', [null, 'unitPrice']],
  ['Opening stock,Closing stock', [null, 'stockQty']],
  ['Net weight,Unit,Price', ['packQty', 'unit', 'packPrice']],
  ['Description,Ingredient', [null, 'name']],
])('reads %j as a whole', (headers, fields) => {
  expect(recognizeFields(headers.split(','))).toEqual(fields);
});
