import { createBakery, TODAY } from '../../test/support/createBakery';
import { repeatPlan, savePlanItem } from './actions';
import {
  calculateOrderCost,
  calculateOrderLine,
  formatOrderText,
  readOrderList,
} from './orderList';
import { readPlan } from './queries';

let bakery, loaves;
beforeEach(async () => {
  bakery = await createBakery();
  await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '10',
    minQty: '5',
    packName: 'sack',
    packQty: '25',
    packPrice: '18.50',
    supplier: 'Mill',
  });
  await bakery.saveRecipe({
    name: 'Levain',
    lines: [
      ['Flour', 500],
      ['Water', 500],
    ],
  });
  loaves = [];
  for (const name of ['White', 'Brown', 'Seeded']) {
    const recipe = await bakery.saveRecipe({
      name,
      lines: [
        ['Flour', 400],
        ['Levain', 200],
      ],
    });
    await bakery.runAction(savePlanItem(TODAY, recipe.id, 10));
    loaves.push(recipe);
  }
});

describe('day plan', () => {
  test('sums one levain over three breads', async () => {
    expect((await readPlan(bakery.repository, TODAY)).subRecipes).toMatchObject(
      [{ formula: { recipe: { name: 'Levain' } }, factor: 6 }],
    );
  });

  test.each([
    [5, false],
    [6, true],
  ])(
    'marks the levain as logged after %d batches: %s',
    async (quantity, isLogged) => {
      const [levain] = await bakery.repository.list('recipes', {
        where: { name: 'Levain' },
      });
      await bakery.logRecipe(levain, quantity, { updateStock: false });
      expect(
        (await readPlan(bakery.repository, TODAY)).subRecipes,
      ).toMatchObject([{ isLogged }]);
    },
  );

  test('sets the ingredients against stock', async () => {
    expect(
      (await readPlan(bakery.repository, TODAY)).ingredients,
    ).toMatchObject([{ qty: 15, shortfall: 5 }]);
  });

  test('no longer requires what has been logged', async () => {
    await bakery.logRecipe(loaves[0], 6);
    expect(
      (await readPlan(bakery.repository, TODAY)).ingredients,
    ).toMatchObject([{ qty: 12, shortfall: 5 }]);
  });

  test('repeats a day without changing what is already planned', async () => {
    await bakery.runAction(savePlanItem('2027-03-11', loaves[1].id, 99));
    await bakery.runAction(repeatPlan(TODAY, '2027-03-11'));
    const { products } = await readPlan(bakery.repository, '2027-03-11');
    expect(
      products.map(({ recipe, item }) => `${recipe.name} ${item.quantity}`),
    ).toEqual(['Brown 99', 'White 10', 'Seeded 10']);
  });
});

describe('order list', () => {
  test('orders 7 packs of 0.3 kg for a shortage of 2.1 kg', async () => {
    expect(
      calculateOrderLine(
        await bakery.saveIngredient({ name: 'Yeast', packQty: '0.3' }),
        2.1,
      ).packCount,
    ).toBe(7);
  });

  test('orders enough packs to rise above the minimum', async () => {
    expect(
      calculateOrderLine(
        await bakery.saveIngredient({
          name: 'Rye',
          minQty: '25',
          packQty: '25',
        }),
        0,
      ).packCount,
    ).toBe(2);
  });

  test('orders loose goods in round amounts', async () => {
    expect(
      calculateOrderLine(
        await bakery.saveIngredient({
          name: 'Malt',
          unit: 'g',
          stockQty: '120',
          minQty: '500',
        }),
        0,
      ).qty,
    ).toBe(400);
  });

  test('omits an empty item with no minimum and no planned use', async () => {
    expect(
      calculateOrderLine(await bakery.saveIngredient({ name: 'Saffron' }), 0),
    ).toBeNull();
  });

  test('omits an ingredient whose stock is not tracked', async () => {
    expect(
      calculateOrderLine(
        await bakery.saveIngredient({ name: 'Water', isTracked: false }),
        8,
      ),
    ).toBeNull();
  });

  test('costs what will be low after the plan', async () => {
    expect(
      calculateOrderCost(await readOrderList(bakery.repository, TODAY)),
    ).toEqual({ cost: 18.5, isIncomplete: false });
  });

  test('ignores plans for past days', async () => {
    expect(await readOrderList(bakery.repository, '2027-03-11')).toEqual([]);
  });

  test('formats the text by supplier', async () => {
    await bakery.saveIngredient({ name: 'Rye', minQty: '2', supplier: 'mill' });
    await bakery.saveIngredient({ name: 'Eggs', unit: 'unit', minQty: '12' });
    expect(
      formatOrderText(await readOrderList(bakery.repository, TODAY), TODAY),
    ).toBe(
      'Order for Mill, 10 Mar 2027\nFlour: 1 × 25 kg sack\nRye: 3 kg\n\nOrder, 10 Mar 2027\nEggs: 13 units',
    );
  });
});
