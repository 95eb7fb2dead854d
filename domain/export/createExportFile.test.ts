import fc from 'fast-check';
import { createBakery, TODAY } from '../../test/support/createBakery';
import { importSource } from '../../test/support/importSource';
import { openSqliteStore } from '../../test/support/sqlite';
import { ALLERGENS } from '../allergens';
import { addTask, renameTask, tickTask } from '../checklist/actions';
import { IMPORT_FIELDS } from '../import/ingredients/fields';
import { readIngredients } from '../ingredients/queries';
import { formatUnambiguous } from '../numbers/formatNumber';
import { parseName } from '../text';
import { getLargestUnit, UNITS } from '../units';
import { createExportFile } from './createExportFile';
import { PAGE_SIZE } from './exporters';

let bakery;
beforeEach(async () => {
  bakery = await createBakery(await openSqliteStore());
});

function exportFile(kind, decimalMark = '.', { repository } = bakery) {
  return createExportFile(repository, kind, { today: TODAY, decimalMark });
}

/** Returns the lines beneath the header. */
async function exportLines(kind, decimalMark) {
  const { bytes } = await exportFile(kind, decimalMark);
  return Buffer.from(bytes).toString().split('\r\n').slice(1, -1);
}

test('a file is dated and starts with a byte order mark', async () => {
  const { name, bytes } = await exportFile('inventory');
  expect(name).toBe('tarebook-inventory-2027-03-10.csv');
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('decimal commas come with semicolons', async () => {
  await bakery.saveIngredient({ name: 'Épeautre', stockQty: '2.5' });
  expect(await exportLines('inventory', ',')).toEqual([
    'Épeautre;kg;2,5;0;;;;;;;;;;yes',
  ]);
});

test.each(['=1+1', '+A1', '-2+3', '@SUM(A1)'])('%s stays text', async notes => {
  await bakery.logProduct({ notes });
  expect(await exportLines('production-log')).toEqual([
    `2027-03-10,Loaf,1,,,"'${notes}"`,
  ]);
});

test('recipes have a row per line, or one row if they have none', async () => {
  await bakery.saveIngredient({ name: 'Flour' });
  await bakery.saveRecipe({ name: 'Poolish', lines: [['Flour', 100]] });
  await bakery.saveRecipe({ name: 'Idea', lines: [] });
  await bakery.saveRecipe({
    name: 'Baguette',
    notes: 'Steam',
    lines: ['Dough', ['Poolish', 50], ['Water', 0.3, 'l']],
  });
  expect(await exportLines('recipes')).toEqual([
    'Baguette,1,,,Dough,Poolish,50,g,Steam',
    'Baguette,1,,,Dough,Water,0.3,l,',
    'Idea,1,,,,,,,',
    'Poolish,1,,,,Flour,100,g,',
  ]);
});

test('stock history keeps a negative change as a number', async () => {
  const flour = await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '5',
    unitPrice: '2',
  });
  await bakery.adjustStock(flour, -1.5, 'waste');
  expect(await exportLines('stock-history')).toEqual([
    'Flour,2027-03-10,04:00,Count,5,5,kg,2,,',
    'Flour,2027-03-10,04:00,Waste,-1.5,3.5,kg,2,,',
  ]);
});

test('a log of several pages is exported once, in order', async () => {
  const quantities = Array.from(
    { length: PAGE_SIZE + 1 },
    (_, index) => index + 1,
  );
  for (const quantity of quantities) {
    await bakery.logProduct({ quantity });
  }
  const lines = await exportLines('production-log');
  expect(lines.map(line => Number(line.split(',')[2]))).toEqual(quantities);
});

test("checklist records show missed tasks, in each day's wording", async () => {
  bakery.setTime('2027-03-09T05:30');
  const task = await bakery.runAction(addTask('morning', 'Light oven'));
  await bakery.runAction(tickTask(task.id, '2027-03-09'));
  bakery.setTime(`${TODAY}T04:00`);
  await bakery.runAction(renameTask(task.id, 'Light ovens'));
  expect(await exportLines('checklist')).toEqual([
    '2027-03-09,Morning prep,Light oven,Yes,05:30',
    '2027-03-10,Morning prep,Light ovens,No,',
  ]);
});

describe('an exported inventory', () => {
  const text = fc
    .oneof(
      fc.string({ unit: 'grapheme', maxLength: 6 }),
      fc.string({ unit: fc.constantFrom(...'=+-@\'",;|1é ') }),
      fc.constantFrom('Total', 'Name', 'n/a', '00', 'kg'),
    )
    .filter(candidate => parseName(candidate).ok);
  const number = fc
    .integer({ min: 1, max: 9_999_999 })
    .map(thousandths => formatUnambiguous(thousandths / 1000));
  const optionalNumber = fc.oneof(number, fc.constantFrom('', '0'));
  const form = fc
    .record({
      name: text,
      unit: fc.constantFrom(...UNITS),
      stockQty: optionalNumber,
      minQty: optionalNumber,
      unitPrice: optionalNumber,
      packName: text,
      packQty: number,
      packPrice: optionalNumber,
      supplier: text,
      role: fc.constantFrom(null, 'other', 'flour', 'liquid'),
      isTracked: fc.boolean(),
      allergens: fc.option(fc.subarray(ALLERGENS)),
    })
    .map(values => ({
      ...values,
      priceUnit: getLargestUnit(values.unit),
      packUnit: values.unit,
    }));

  function assertForEachExport(checkExport) {
    return fc.assert(
      fc.asyncProperty(
        form,
        fc.constantFrom('.', ','),
        async (values, decimalMark) => {
          const source = await createBakery();
          await source.saveIngredient(values);
          const { bytes } = await exportFile('inventory', decimalMark, source);
          await checkExport(source, bytes);
        },
      ),
    );
  }

  async function readValues({ repository }) {
    const ingredients = await readIngredients(repository);
    return ingredients.map(ingredient =>
      IMPORT_FIELDS.map(field => ingredient[field]),
    );
  }

  test('imports back as unchanged', () =>
    assertForEachExport(async (source, bytes) => {
      const result = await importSource(source, bytes);
      expect(result.value).toMatchObject({ addedCount: 0, updatedCount: 0 });
    }));

  test('rebuilds the same ingredients in empty books', () =>
    assertForEachExport(async (source, bytes) => {
      const target = await createBakery();
      await importSource(target, bytes);
      expect(await readValues(target)).toEqual(await readValues(source));
    }));
});
