import fc from 'fast-check';
import { createBakery } from '../../../test/support/createBakery';
import { createWorkbook } from '../../../test/support/createWorkbook';
import { importSource } from '../../../test/support/importSource';
import { findInconsistency } from '../../backup/findInconsistency';
import { FIELD_LABELS } from './fields';

let bakery;
let flour;
beforeEach(async () => {
  bakery = await createBakery();
  flour = await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '50',
    minQty: '10',
    unitPrice: '0.8',
  });
});

test('adds new names, updates known ones and leaves problems out', async () => {
  const result = await importSource(
    bakery,
    'Name,Unit,Stock\nflour,kg,42\nRye,kg,5\nOats,lb,5',
  );
  expect(result.value).toMatchObject({ addedCount: 1, updatedCount: 1 });
  expect(await bakery.repository.list('ingredients')).toMatchObject([
    { name: 'Flour', stockQty: 42, minQty: 10, unitPrice: 0.8 },
    { name: 'Rye', stockQty: 5 },
  ]);
});

test('records a new stock figure in the history', async () => {
  await importSource(bakery, 'Name,Stock\nFlour,42');
  expect((await bakery.readLedger(flour)).at(-1)).toMatchObject({
    reason: 'correction',
    delta: -8,
    balance: 42,
  });
});

test('a price list leaves the stock history alone', async () => {
  const ledger = await bakery.readLedger(flour);
  await importSource(bakery, 'Product,Unit,Price\nFlour,g,0.001');
  expect(await bakery.readLedger(flour)).toEqual(ledger);
});

test('reports the replaced prices that affect a recipe', async () => {
  await bakery.saveIngredient({ name: 'Rye', unitPrice: '1' });
  await bakery.saveRecipe({ name: 'Loaf', lines: [['Flour', 500]] });
  const result = await importSource(bakery, 'Name,Price\nFlour,1\nRye,2');
  expect(result.value.repricedIds).toEqual([flour.id]);
});

test('importing the same text twice changes nothing more', async () => {
  const text = 'Name,Stock,Pack size,Pack price\nEggs,90,30 pcs,7.49';
  await importSource(bakery, text);
  const snapshot = await bakery.readSnapshot();
  await importSource(bakery, text);
  expect(await bakery.readSnapshot()).toEqual(snapshot);
});

test('a failed write saves no row', async () => {
  const snapshot = await bakery.readSnapshot();
  bakery.failNextWrite();
  await expect(
    importSource(bakery, 'Name,Stock\nFlour,1\nRye,5 kg'),
  ).rejects.toThrow('Injected write failure');
  expect(await bakery.readSnapshot()).toEqual(snapshot);
});

describe('random input leaves the books consistent', () => {
  const cell = fc.oneof(
    { weight: 6, arbitrary: fc.constant('') },
    {
      weight: 5,
      arbitrary: fc.constantFrom(
        '0',
        '2',
        '1,500',
        '1/3',
        '999999999',
        '0.0000001',
        '25 kg',
        '3 l',
        '0 x 1 g',
        '€2/100g',
        'kg',
        'g',
        'each',
      ),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 5 }) },
  );
  const row = fc.tuple(
    fc.constantFrom('Flour', 'Rye', 'Milk'),
    cell,
    cell,
    cell,
  );
  const table = fc
    .tuple(
      fc.shuffledSubarray(Object.values(FIELD_LABELS), {
        minLength: 3,
        maxLength: 3,
      }),
      fc.array(row),
    )
    .map(([headers, rows]) =>
      [['Name', ...headers], ...rows].map(cells => cells.join('\t')).join('\n'),
    );
  const workbook = createWorkbook([
    ['Name', 'Stock'],
    ['Flour', 2],
  ]);
  const damagedWorkbook = fc
    .tuple(fc.nat(workbook.length - 1), fc.nat(255))
    .map(([index, byte]) => workbook.with(index, byte));

  test.each([
    ['bytes', fc.uint8Array({ size: 'medium' })],
    ['text', fc.string({ unit: 'binary', size: 'medium' })],
    ['tables', table],
    ['damaged workbooks', damagedWorkbook],
  ])('%s', (_, arbitrary) =>
    fc.assert(
      fc.asyncProperty(arbitrary, async source => {
        await importSource(bakery, source);
        expect(findInconsistency(await bakery.readSnapshot())).toBeNull();
      }),
    ),
  );
});
