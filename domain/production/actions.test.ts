import { createBakery, TODAY } from '../../test/support/createBakery';
import { readSettings } from '../settings/settings';
import { deleteLog, saveLog } from './actions';
import {
  changeFormRecipe,
  createLogForm,
  DEFAULT_STOCK_CHOICE,
  parseLogForm,
} from './logForm';
import { readBakers, readLogs } from './queries';
import { readStockBasis } from './stockBasis';
import { reviewStock } from './stockReview';

let bakery, flour, butter, levain, loaf;
beforeEach(async () => {
  bakery = await createBakery();
  flour = await bakery.saveIngredient({ name: 'Flour', stockQty: '10' });
  butter = await bakery.saveIngredient({
    name: 'Butter',
    unit: 'g',
    stockQty: '450',
  });
  levain = await bakery.saveRecipe({
    name: 'Levain',
    lines: [
      ['Flour', 100],
      ['Water', 100],
    ],
  });
  loaf = await bakery.saveRecipe({
    name: 'Loaf',
    yieldServings: '10',
    lines: [
      ['Flour', 900],
      ['Levain', 200],
      ['Butter', 100],
    ],
  });
});

function editLog(log, values, stockChoice) {
  return bakery.runAction(
    saveLog(
      log.id,
      { ...log, ...values },
      { ...DEFAULT_STOCK_CHOICE, ...stockChoice },
    ),
  );
}

async function readStocks() {
  return [await bakery.readStock(flour), await bakery.readStock(butter)];
}

describe('logging a recipe', () => {
  test('takes its ingredients through sub-recipes', async () => {
    await bakery.logRecipe(loaf, 20);
    expect(await readStocks()).toEqual([8, 250]);
  });

  test('takes nothing until the switch is first chosen', async () => {
    await bakery.logRecipe(loaf, 10, { updateStock: null });
    expect(await readStocks()).toEqual([10, 450]);
  });

  test('remembers the switch', async () => {
    await bakery.logRecipe(loaf, 10);
    await bakery.logRecipe(loaf, 10, { updateStock: null });
    expect(await readStocks()).toEqual([8, 250]);
  });

  test('starts with the switch off for a sub-recipe, without forgetting the choice', async () => {
    await bakery.logRecipe(loaf, 10);
    await bakery.logRecipe(levain, 5, { updateStock: null });
    expect(await bakery.readStock(flour)).toBe(9);
    expect((await readSettings(bakery.repository)).takeFromStock).toBe(true);
  });

  test('takes nothing for a day before the latest count', async () => {
    await bakery.logProduct(
      { recipeId: loaf.id, quantity: 10, producedOn: '2027-03-09' },
      { updateStock: true },
    );
    expect(await readStocks()).toEqual([10, 450]);
  });

  test('skips an ingredient whose stock is not tracked', async () => {
    await bakery.saveIngredient({ name: 'Butter', isTracked: false });
    await bakery.logRecipe(loaf, 10);
    expect(await readStocks()).toEqual([9, 450]);
  });

  test('leaves out an excluded line', async () => {
    await bakery.logRecipe(loaf, 10, { excludedIngredientIds: [butter.id] });
    expect(await readStocks()).toEqual([9, 450]);
  });

  test('takes by the carried factor when pieces differ from servings', async () => {
    await bakery.logRecipe(loaf, 48, { scale: { factor: 2, quantity: 48 } });
    expect(await readStocks()).toEqual([8, 250]);
  });

  test('sums a repeated ingredient before comparing it with stock', async () => {
    await bakery.saveIngredient({ name: 'Flour', stockQty: '1' });
    const recipe = await bakery.saveRecipe({
      name: 'Twice',
      lines: [
        ['Flour', 300],
        ['Flour', 0.8, 'kg'],
      ],
    });
    expect(
      reviewStock(
        await readStockBasis(bakery.repository, undefined, recipe.id),
        { quantity: 1 },
      ),
    ).toMatchObject([{ delta: -1.1, shortfall: 0.1 }]);
  });
});

describe('a batch that needs 500 g of butter with 450 g in stock', () => {
  let log;
  beforeEach(async () => {
    log = await bakery.logRecipe(loaf, 50);
  });

  test('is logged and leaves 0', async () => {
    expect(await readStocks()).toEqual([5, 0]);
  });

  test('returns 450 g when deleted', async () => {
    await bakery.runAction(deleteLog(log.id, true));
    expect(await readStocks()).toEqual([10, 450]);
  });

  test.each([
    [48, 0],
    [30, 150],
  ])(
    'leaves, when edited to %d loaves, %d g',
    async (quantity, expectedStock) => {
      await editLog(log, { quantity });
      expect(await bakery.readStock(butter)).toBe(expectedStock);
    },
  );

  test('gives the same stock after two edits as after one', async () => {
    await editLog(await editLog(log, { quantity: 48 }), { quantity: 30 });
    expect(await readStocks()).toEqual([7, 150]);
  });
});

describe('correcting an entry', () => {
  let log;
  beforeEach(async () => {
    log = await bakery.logRecipe(loaf, 10);
  });

  test('scales what was taken, not the formula as since edited', async () => {
    await bakery.saveRecipe({
      name: 'Loaf',
      yieldServings: '10',
      lines: [['Flour', 5000]],
    });
    await editLog(log, { quantity: 20 });
    expect(await readStocks()).toEqual([8, 250]);
  });

  test('adds no adjustment when only the notes change', async () => {
    await editLog(log, { notes: 'Dark crust' });
    expect(await bakery.readLedger(flour)).toHaveLength(2);
  });

  test('swaps the ingredients when the recipe changes', async () => {
    await editLog(log, { recipeId: levain.id, quantity: 2 });
    expect(await readStocks()).toEqual([9.8, 450]);
  });

  test('does not rescale a line that an earlier correction left out', async () => {
    await editLog(log, { quantity: 20 }, { excludedIngredientIds: [flour.id] });
    await editLog(log, { quantity: 10 });
    expect(await readStocks()).toEqual([9, 350]);
  });

  test('leaves stock alone when declined', async () => {
    await editLog(log, { quantity: 20 }, { updateStock: false });
    expect(await readStocks()).toEqual([9, 350]);
  });

  test('skips an item that has been counted since', async () => {
    await bakery.saveIngredient({ name: 'Flour', stockQty: '6' });
    await bakery.runAction(deleteLog(log.id, true));
    expect(await readStocks()).toEqual([6, 450]);
  });

  test('skips a counted item that only the new recipe uses', async () => {
    bakery.setTime(`${TODAY}T09:00`);
    const rye = await bakery.saveIngredient({ name: 'Rye', stockQty: '4' });
    await editLog(log, {
      recipeId: (
        await bakery.saveRecipe({ name: 'Rye loaf', lines: [['Rye', 100]] })
      ).id,
    });
    expect(await bakery.readStock(rye)).toBe(4);
  });

  test('returns its stock when it is dated before the latest count', async () => {
    await editLog(log, { producedOn: '2027-03-09' });
    expect(await readStocks()).toEqual([10, 450]);
  });

  test('takes its stock again when it is dated back', async () => {
    await editLog(await editLog(log, { producedOn: '2027-03-09' }), {
      producedOn: TODAY,
    });
    expect(await readStocks()).toEqual([9, 350]);
  });

  test('moves its adjustments to the new production date', async () => {
    await editLog(log, { producedOn: '2027-03-01' });
    expect((await bakery.readLedger(flour))[1].day).toBe('2027-03-01');
  });
});

test.each([
  ['2027-03-11', true],
  ['2027-03-12', false],
])('accepts production date %s: %s', (day, expected) => {
  expect(parseLogForm(createLogForm(day, loaf), TODAY).ok).toBe(expected);
});

test.each([
  ['10', '1'],
  ['7', '7'],
])(
  'changing the recipe turns the quantity %s into %s',
  (quantity, expected) => {
    expect(
      changeFormRecipe({ ...createLogForm(TODAY, loaf), quantity }, levain)
        .quantity,
    ).toBe(expected);
  },
);

describe('the archive', () => {
  beforeEach(async () => {
    await bakery.logProduct({
      productName: 'A',
      producedOn: '2027-03-09',
      bakerName: 'sam',
    });
    await bakery.logProduct({
      productName: 'B',
      producedOn: '2027-03-07',
      bakerName: 'Inès',
    });
    await bakery.logProduct({
      productName: 'C',
      producedOn: '2027-03-09',
      bakerName: 'Sam',
    });
    await bakery.logProduct({ productName: 'D', producedOn: '2027-03-08' });
  });

  test.each([
    [{}, 'CADB'],
    [{ from: '2027-03-07', to: '2027-03-08' }, 'DB'],
    [{ bakerKey: 'sam' }, 'CA'],
  ])('lists %j newest first', async (filter, expected) => {
    const logs = await readLogs(bakery.repository, filter, {});
    expect(logs.map(log => log.productName).join('')).toBe(expected);
  });

  test('treats sam and Sam as one baker', async () => {
    expect(
      (await readBakers(bakery.repository)).map(({ name }) => name),
    ).toEqual(['Sam', 'Inès']);
  });
});
