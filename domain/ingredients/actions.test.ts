import { createBakery } from '../../test/support/createBakery';
import { formatMoney } from '../money';
import { deleteIngredient, saveIngredient } from './actions';
import {
  changeFormUnit,
  parseIngredientForm,
  toIngredientForm,
} from './ingredientForm';
import { calculateCost } from './pricing';
import { readPriceHistory } from './queries';

let bakery;
beforeEach(async () => {
  bakery = await createBakery();
});

function submitUnitChange(ingredient, unit) {
  const form = changeFormUnit(toIngredientForm(ingredient), unit, ingredient);
  return bakery.repository.execute(
    saveIngredient(ingredient.id, parseIngredientForm(form, ingredient).value),
  );
}

test('refuses a name that differs only by case and spacing', async () => {
  await bakery.saveIngredient({ name: 'Épeautre' });
  await expect(bakery.saveIngredient({ name: ' épeautre ' })).rejects.toThrow(
    'You already have an ingredient called Épeautre',
  );
});

test('records a typed stock figure as a correction', async () => {
  await bakery.saveIngredient({ name: 'Flour', stockQty: '5' });
  const flour = await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '2,75',
  });
  expect(await bakery.readLedger(flour)).toMatchObject([
    { delta: 5 },
    { delta: -2.25, balance: 2.75, reason: 'correction' },
  ]);
});

test('does not restore a stale stock when the field is untouched', async () => {
  const flour = await bakery.saveIngredient({ name: 'Flour', stockQty: '5' });
  await bakery.adjustStock(flour, -1.5);
  await bakery.runAction(
    saveIngredient(
      flour.id,
      parseIngredientForm({ ...toIngredientForm(flour), minQty: '4' }, flour)
        .value,
    ),
  );
  expect(await bakery.readStock(flour)).toBe(3.5);
});

test('derives the unit price from a pack', async () => {
  expect(
    await bakery.saveIngredient({
      name: 'Flour',
      packQty: '25',
      packPrice: '18.50',
    }),
  ).toMatchObject({ unitPrice: 0.74, priceUnit: 'kg' });
});

test('does not round a price derived from a pack', async () => {
  const eggs = await bakery.saveIngredient({
    name: 'Eggs',
    unit: 'unit',
    packUnit: 'unit',
    packQty: '30',
    packPrice: '7.49',
  });
  expect(formatMoney(calculateCost(eggs, 60, 'unit'), '')).toBe('14.98');
});

test('refuses a price unit from another family', async () => {
  await expect(
    bakery.saveIngredient({
      name: 'Milk',
      unit: 'l',
      unitPrice: '1',
      priceUnit: 'kg',
    }),
  ).rejects.toThrow("Unit doesn't match stock unit");
});

test('records each change of price, but not a restatement in another unit', async () => {
  await bakery.saveIngredient({ name: 'Butter', unitPrice: '8' });
  await bakery.saveIngredient({ name: 'Butter', unitPrice: '9.6' });
  const butter = await bakery.saveIngredient({
    name: 'Butter',
    unitPrice: '0.0096',
    priceUnit: 'g',
  });
  expect(
    await readPriceHistory(bakery.repository, butter.id, {}),
  ).toMatchObject([{ unitPrice: 9.6 }, { unitPrice: 8 }]);
});

test('converts stock, minimum and history within a unit family', async () => {
  const flour = await bakery.adjustStock(
    await bakery.saveIngredient({
      name: 'Flour',
      stockQty: '5',
      minQty: '4',
      unitPrice: '2',
    }),
    -1.125,
  );
  const result = await submitUnitChange(flour, 'g');
  expect(result.value.ingredient).toMatchObject({
    unit: 'g',
    stockQty: 3875,
    minQty: 4000,
    unitPrice: 2,
    priceUnit: 'kg',
  });
  expect(await bakery.readLedger(flour)).toMatchObject([
    { delta: 5000 },
    { delta: -1125, balance: 3875, unitCost: 0.002 },
  ]);
});

test('resets stock and history across unit families', async () => {
  const milk = await bakery.saveIngredient({
    name: 'Milk',
    stockQty: '5',
    unitPrice: '1',
  });
  const result = await submitUnitChange(milk, 'l');
  expect(result.value.ingredient).toMatchObject({
    unit: 'l',
    stockQty: 0,
    unitPrice: null,
  });
  expect(await bakery.readLedger(milk)).toEqual([]);
});

describe('an ingredient that recipes link', () => {
  let flour;
  beforeEach(async () => {
    flour = await bakery.saveIngredient({ name: 'Flour' });
    await bakery.saveRecipe({ name: 'Focaccia', lines: [['Flour', 1]] });
    await bakery.saveRecipe({
      name: 'Baguette',
      lines: [
        ['Flour', 1],
        ['Flour', 2],
      ],
    });
  });

  test('cannot change its unit family', async () => {
    expect((await submitUnitChange(flour, 'l')).fieldErrors.unit).toMatch(
      /used in: Baguette, Focaccia$/,
    );
  });

  test('cannot be deleted', async () => {
    await expect(bakery.runAction(deleteIngredient(flour.id))).rejects.toThrow(
      'Remove it from these recipes first: Baguette, Focaccia',
    );
  });
});

test('deletes the prices with the ingredient', async () => {
  const flour = await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '5',
    unitPrice: '1',
  });
  await bakery.runAction(deleteIngredient(flour.id));
  expect(await bakery.readSnapshot()).toMatchObject({
    ingredients: [],

    priceChanges: [],
  });
});
