import { createBakery, TODAY } from '../../test/support/createBakery';
import { addTask, renameTask, tickTask } from '../checklist/actions';
import { deleteIngredient } from '../ingredients/actions';
import { undoAdjustment } from '../stock/actions';
import { readChecklistReport } from './checklistReport';
import { readIngredientReport } from './ingredientReport';
import { getPeriod, validateReportRange } from './period';
import { readProductionReport } from './productionReport';

const WEEK = { from: '2027-03-08', to: '2027-03-14' };

let bakery;
beforeEach(async () => {
  bakery = await createBakery();
});

test.each([
  ['week', WEEK],
  ['month', { from: '2027-03-01', to: '2027-03-31' }],
])('finds the %s around a day', (kind, expected) => {
  expect(getPeriod(kind, TODAY)).toEqual(expected);
});

test.each([
  { from: TODAY, to: '2027-03-09' },
  { from: '2020-01-01', to: TODAY },
])('refuses the range %j', range => {
  expect(validateReportRange(range).ok).toBe(false);
});

test('never adds unlike quantities', async () => {
  await bakery.logProduct({
    productName: 'Focaccia',
    quantity: 2,
    yieldLabel: 'trays',
    bakerName: 'Sam',
  });
  await bakery.logProduct({
    productName: 'White',
    quantity: 10,
    yieldLabel: 'loaves',
    bakerName: 'sam',
  });
  await bakery.logProduct({
    productName: 'Rye',
    quantity: 5,
    yieldLabel: 'Loaves',
    bakerName: 'Sam',
  });
  expect((await readProductionReport(bakery.repository, WEEK)).byBaker).toEqual(
    [
      {
        name: 'Sam',
        batchCount: 3,
        quantities: [
          { quantity: 2, yieldLabel: 'trays' },
          { quantity: 15, yieldLabel: 'loaves' },
        ],
      },
    ],
  );
});

test('values use at the price of the time', async () => {
  const butter = await bakery.saveIngredient({
    name: 'Butter',
    stockQty: '10',
    unitPrice: '8',
  });
  await bakery.adjustStock(butter, -1);
  await bakery.saveIngredient({ name: 'Butter', unitPrice: '10' });
  await bakery.adjustStock(butter, -2);
  expect(
    (await readIngredientReport(bakery.repository, WEEK)).used,
  ).toMatchObject({ cost: 28, lines: [{ qty: 3 }] });
});

test('still counts an ingredient that has been deleted', async () => {
  const fruit = await bakery.adjustStock(
    await bakery.saveIngredient({
      name: 'Fruit',
      stockQty: '10',
      unitPrice: '20',
    }),
    -10,
  );
  await bakery.runAction(deleteIngredient(fruit.id));
  expect(
    (await readIngredientReport(bakery.repository, WEEK)).used,
  ).toMatchObject({ cost: 200, lines: [{ ingredient: { name: 'Fruit' } }] });
});

test('counts what a batch used beyond the recorded stock', async () => {
  await bakery.saveIngredient({ name: 'Flour', stockQty: '1', unitPrice: '2' });
  await bakery.logRecipe(
    await bakery.saveRecipe({ name: 'Loaf', lines: [['Flour', 1000]] }),
    3,
  );
  expect((await readIngredientReport(bakery.repository, WEEK)).used.cost).toBe(
    6,
  );
});

test('counts a backdated batch that a later count covers', async () => {
  await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '10',
    unitPrice: '2',
  });
  const { id } = await bakery.saveRecipe({
    name: 'Loaf',
    lines: [['Flour', 1000]],
  });
  await bakery.logProduct(
    { recipeId: id, quantity: 3, producedOn: '2027-03-09' },
    { updateStock: true },
  );
  expect(await readIngredientReport(bakery.repository, WEEK)).toMatchObject({
    used: { cost: 6 },
    stockValue: { cost: 20 },
  });
});

test('does not value untracked stock', async () => {
  await bakery.saveIngredient({
    name: 'Water',
    stockQty: '10',
    unitPrice: '1',
    isTracked: false,
  });
  expect(
    (await readIngredientReport(bakery.repository, WEEK)).stockValue.cost,
  ).toBe(0);
});

test("does not count today's open tasks as missed", async () => {
  await bakery.runAction(addTask('closing', 'Mop'));
  expect(
    await readChecklistReport(bakery.repository, WEEK, TODAY),
  ).toMatchObject([{ items: [] }]);
});

test('omits waste that was undone in a later period', async () => {
  const butter = await bakery.adjustStock(
    await bakery.saveIngredient({
      name: 'Butter',
      stockQty: '10',
      unitPrice: '8',
    }),
    -1,
    'waste',
  );
  bakery.setTime('2027-04-01T04:00');
  await bakery.runAction(
    undoAdjustment((await bakery.readLedger(butter))[1].id),
  );
  expect(
    (await readIngredientReport(bakery.repository, WEEK)).wasted.lines,
  ).toEqual([]);
});

test('shows each checklist day in its own wording, up to today', async () => {
  bakery.setTime('2027-03-09T04:30');
  const doneAt = bakery.getCurrentTime().toISOString();
  const task = await bakery.runAction(addTask('morning', 'Mop'));
  await bakery.runAction(tickTask(task.id, '2027-03-09'));
  bakery.setTime(`${TODAY}T04:00`);
  await bakery.runAction(renameTask(task.id, 'Scrub'));
  const [{ rows }] = await readChecklistReport(
    bakery.repository,
    WEEK,
    '2027-03-11',
  );
  expect(rows).toMatchObject([
    { title: 'Mop', cells: [null, { doneAt }, null, null, null, null, null] },
    {
      title: 'Scrub',
      cells: [null, null, { doneAt: null }, null, null, null, null],
    },
  ]);
});
