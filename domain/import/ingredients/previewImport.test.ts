import { DEFAULT_INGREDIENT_VALUES } from '../../ingredients/applyIngredientValues';
import { describeDifferences } from './differences';
import {
  createImportRequest,
  describeProblem,
  previewImport,
} from './previewImport';
import { readIngredientSheet } from './sheet';

const FLOUR = {
  ...DEFAULT_INGREDIENT_VALUES,
  id: 'flour',
  name: 'Bread flour',
  unit: 'kg',
  stockQty: 50,
  minQty: 10,
  unitPrice: 0.8,
  priceUnit: 'kg',
  packQty: 25,
  packUnit: 'kg',
  packPrice: 20,
};

async function previewText(text, overrides, reportProgress) {
  const request = createImportRequest((await readIngredientSheet(text)).value);
  return previewImport({ ...request, ...overrides }, [FLOUR], reportProgress);
}

describe('a new ingredient', () => {
  test.each([
    ['Name,Unit,Stock\nRye,KG,25', { unit: 'kg', stockQty: 25 }],
    ['Name,Unit,Stock\nMilk,litres,1½', { unit: 'l', stockQty: 1.5 }],
    [
      'Name,Stock,Price\n,(g),€/kg\nRye,500,2',
      { unit: 'g', stockQty: 500, priceUnit: 'kg' },
    ],
    ['Product,Unit,Price\nRye,25 kg,30', { packQty: 25, unitPrice: 1.2 }],
    [
      'Product,Unit,Size,Price\nRye,sack,25 kg,30',
      { packName: 'sack', unitPrice: 1.2 },
    ],
    [
      'Name,Pack,Size,Unit,Case price\nButter,40,250,g,72',
      { packQty: 10000, packUnit: 'g', packPrice: 72 },
    ],
    ['Name,Packaging,Price\nRye,25 kg,30', { packQty: 25, unitPrice: 1.2 }],
    ['Nom;Conditionnement;Prix\nSeigle;Sac de 25 kg;30', { unitPrice: 1.2 }],
    ['Name,Unit,Price\nSalt,per kg,85p', { unitPrice: 0.85, priceUnit: 'kg' }],
    [
      'Name,Quantity,Price\nButter,250 g,1.90',
      { stockQty: 0, packQty: 250, packPrice: 1.9 },
    ],
    ['Name,Quantity,Price\nRye,25 kg,1.20', { stockQty: 25, unitPrice: 1.2 }],
    ['Name,Pack size,Stock\nRye,25 kg,4 x 25 kg', { stockQty: 100 }],
    [
      'Name,Weight (kg),Minimum,Price\nRye,25,5,1.20',
      { stockQty: 25, unitPrice: 1.2 },
    ],
    ['Name,Unit,Stock\nEggs,pcs,30', { unit: 'unit', stockQty: 30 }],
    [
      'Name,Unit,Stock,Price\nEggs,dozen,2,3',
      { unit: 'unit', stockQty: 24, unitPrice: 0.25 },
    ],
    [
      'Name,Stock,Min\nRye,25 kg,500g',
      { unit: 'kg', stockQty: 25, minQty: 0.5 },
    ],
    [
      'Name,Stock (g),Min\nYeast,500,100',
      { unit: 'g', stockQty: 500, minQty: 100 },
    ],
    ['Name,Unit,Stock,Price\nRye,kg,n/a,-', { stockQty: 0, unitPrice: null }],
    ['Name,Unit,Price\nWater,l,0', { unitPrice: 0, priceUnit: 'l' }],
    ['Name,Unit,Price\nVanilla,kg,"$1,250.00"', { unitPrice: 1250 }],
    ['Name;Unit;Price\nRye;kg;1,20 €', { unitPrice: 1.2, priceUnit: 'kg' }],
    [
      'Name,Unit,Price\nRye,g,£1.20/kg',
      { unit: 'g', unitPrice: 1.2, priceUnit: 'kg' },
    ],
    ['Name,Price\nLemons,0.30 each', { unit: 'unit', unitPrice: 0.3 }],
    ['Name,Price per 100 g\nCocoa,1.5', { unitPrice: 15, priceUnit: 'kg' }],
    [
      'Name,Pack size,Pack price\nRye,25kg sack,30',
      { packQty: 25, packPrice: 30, unitPrice: 1.2, priceUnit: 'kg' },
    ],
    [
      'Name,Pack size,Price\nMilk,12 x 1 l,15',
      { unit: 'l', packQty: 12, unitPrice: 1.25 },
    ],
    [
      'Name,Unit,Pack size,Pack price,Unit price\nEggs,each,30,7.49,0.25',
      { unitPrice: 7.49 / 30 },
    ],
    ['Name;Unit;Stock;Price\nRye;g;1.500;0,02', { stockQty: 1500 }],
    ['Name;Unit;Stock;Price\nRye;kg;1,500;1,20', { stockQty: 1.5 }],
    ['Name,Unit,Stock,Price\nRye,kg,"1,500",1.20', { stockQty: 1500 }],
    [
      'Name,Unit,Allergens\nBrioche,kg,"Milk, egg, wheat"',
      { allergens: ['gluten', 'eggs', 'milk'] },
    ],
  ])('reads %j', async (text, values) => {
    expect(await previewText(text)).toMatchObject([{ status: 'new', values }]);
  });

  test('takes the default unit when its row has none', async () => {
    const [row] = await previewText('Name,Stock\nRye,5', { defaultUnit: 'kg' });
    expect(row.values).toMatchObject({ unit: 'kg', stockQty: 5 });
  });
});

describe('a known ingredient', () => {
  test.each([
    'Name,Unit,Stock,Min,Price\n BREAD  FLOUR ,,,,',
    'Name,Stock\nBread flour,50000 g',
    'Name,Unit,Price\nBread flour,g,0.0008',
    'Name,Pack size,Pack price\nBread flour,25000 g,20',
  ])('is unchanged by %j', async text => {
    expect(await previewText(text)).toMatchObject([{ status: 'unchanged' }]);
  });

  test.each([
    ['Name,Stock\nBread flour,42', ['Current stock: 50 kg > 42 kg']],
    ['Name,Unit,Stock\nBread flour,g,50000', ['Stock unit: kg > g']],
    [
      'Name,Pack price\nBread flour,25',
      [
        'Unit price: $0.80 per kg > $1.00 per kg',
        'Pack price: $20.00 > $25.00',
      ],
    ],
    [
      'Name,Unit price\nBread flour,0.9',
      [
        'Unit price: $0.80 per kg > $0.90 per kg',
        'Pack price: $20.00 > not set',
      ],
    ],
  ])('is changed by %j', async (text, expected) => {
    const [{ stored, values }] = await previewText(text);
    expect(
      describeDifferences(stored, values, '$').map(
        ({ label, before, after }) => `${label}: ${before} > ${after}`,
      ),
    ).toEqual(expected);
  });
});

describe('a problem row', () => {
  test.each([
    ['Name,Unit,Stock\n,kg,5', 'Name: Enter a name'],
    ['Name,Stock (kg)\nDAIRY,', 'Stock unit: Give a unit'],
    ['Name,Stock\nRye,5', 'Stock unit: Give a unit'],
    ['Name,Unit\nRye,lb', "Stock unit: “lb” can't be converted"],
    ['Name,Stock\nRye,5 lb', "Current stock: “lb” can't be converted"],
    [
      'Name,Stock (lb)\nBread flour,5',
      "Current stock: “lb” can't be converted",
    ],
    [
      'Name,Stock\nBread flour,2 sacks',
      "Current stock: “sacks” can't be converted",
    ],
    [
      'Name,Pack size,Qty\nRye,25 kg,4',
      'Current stock: 4 may count packs. Type 4 x 25 kg or 4 kg',
    ],
    ['Name,Pack size,Price\nOil,6/2 l,30', 'For a case, type 6 x 2 l'],
    ['Name,Unit,Stock\nRye,kg,-5', "Current stock: Can't be below 0"],
    ['Name,Unit,Stock\nRye,kg,lots', 'Current stock: Enter a number'],
    [
      'Name,Unit,Stock\nRye,kg,"1,500"',
      'Current stock: 1,500 can be read two ways',
    ],
    ['Name,Unit,Stock\nRye,g,999999999 kg', 'Current stock: The most allowed'],
    ['Name,Unit,Stock\nRye,kg,1,5', 'more cells than the headings'],
    ['Name,Unit,Price,Price per\nRye,kg,2,l', 'Price per: Stock is kept in kg'],
    ['Name,Unit,Stock\nBread flour,l,5', 'Stock unit: Stock is kept in kg'],
    ['Name,Unit,Pack price\nRye,kg,30', 'Pack size: Enter the size'],
    [
      'Name,Pack size,Pack price\nRye,0 kg,30',
      'Pack size: Must be more than 0',
    ],
    [
      'Name,Pack price,Unit price\nBread flour,20,0.9',
      'Unit price: The pack price makes this 0.8',
    ],
    ['Name,Unit,Allergens\nRye,kg,kiwi', 'Allergens: “kiwi”'],
    ['Name,Unit\nÉpeautre,kg\népeautre,kg', 'Name: Already on row 2'],
  ])('%j names its cause', async (text, message) => {
    const rows = await previewText(text);
    expect(describeProblem(rows.at(-1).problem)).toContain(message);
  });

  test('stays a problem under a default unit when it is a group heading', async () => {
    const rows = await previewText('Name,Stock\nBUTTER,\nButter,5', {
      defaultUnit: 'kg',
    });
    expect(rows.map(row => row.status)).toEqual(['problem', 'new']);
  });

  test('is read again after an edit', async () => {
    const edits = { 2: { fields: { unit: 'kg' }, isSkipped: false } };
    const [row] = await previewText('Name,Unit,Stock\nRye,bag,5', { edits });
    expect(row.values).toMatchObject({ unit: 'kg', stockQty: 5 });
  });
});

test('reports progress through a long sheet', async () => {
  const rows = Array.from({ length: 1000 }, (_, index) => `Flour ${index},kg`);
  const reportProgress = jest.fn();
  await previewText(`Name,Unit\n${rows.join('\n')}`, {}, reportProgress);
  expect(reportProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
});
