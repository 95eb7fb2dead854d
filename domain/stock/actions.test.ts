import { createBakery, TODAY } from '../../test/support/createBakery';
import { undoAdjustment } from './actions';
import { exceedsStock } from './adjustmentForm';
import { readStockTrend } from './history';
import { isLowStock } from './levels';

let bakery;
beforeEach(async () => {
  bakery = await createBakery();
});

function saveFlour(stockQty, minQty = '') {
  return bakery.saveIngredient({ name: 'Flour', stockQty, minQty });
}

async function undoLedgerRow(ingredient, index) {
  return bakery.runAction(
    undoAdjustment((await bakery.readLedger(ingredient))[index].id),
  );
}

test('uses exactly what is left without a warning', async () => {
  const flour = await bakery.adjustStock(await saveFlour('0.3'), -0.1);
  expect(exceedsStock({ delta: -0.2, unit: 'kg' }, flour)).toBe(false);
  expect((await bakery.adjustStock(flour, -0.2)).stockQty).toBe(0);
});

test('is low when 8.3 - 4.3 reaches a minimum of 4', async () => {
  expect(
    isLowStock(await bakery.adjustStock(await saveFlour('8.3', '4'), -4.3)),
  ).toBe(true);
});

test('is low with stock 0 and a positive minimum', async () => {
  expect(isLowStock(await saveFlour('0', '2'))).toBe(true);
});

test('accepts an adjustment in the other unit of the family', async () => {
  const flour = await saveFlour('5');
  await bakery.repository.adjustStock({
    ingredientId: flour.id,
    delta: -250,
    unit: 'g',
    reason: 'waste',
  });
  expect(await bakery.readStock(flour)).toBe(4.75);
});

test('clamps at 0 and stores the delta really applied', async () => {
  const flour = await bakery.adjustStock(await saveFlour('1'), -3);
  expect((await bakery.readLedger(flour))[1]).toMatchObject({
    delta: -1,
    balance: 0,
    shortfall: 2,
  });
});

test('refuses stock above the limit', async () => {
  await expect(
    bakery.adjustStock(await saveFlour('999999999'), 1, 'delivery'),
  ).rejects.toThrow('999,999,999');
});

describe('undo', () => {
  test('returns only what a clamped adjustment took', async () => {
    const flour = await bakery.adjustStock(await saveFlour('0.45'), -0.5);
    await undoLedgerRow(flour, 1);
    expect(await bakery.readStock(flour)).toBe(0.45);
  });

  test('applies once', async () => {
    const flour = await bakery.adjustStock(await saveFlour('5'), -1);
    await undoLedgerRow(flour, 1);
    await expect(undoLedgerRow(flour, 1)).rejects.toThrow(
      'can no longer be undone',
    );
  });

  test('is refused for an adjustment that a count has superseded', async () => {
    const flour = await bakery.adjustStock(await saveFlour('5'), -1);
    await saveFlour('3');
    await expect(undoLedgerRow(flour, 1)).rejects.toThrow(
      'can no longer be undone',
    );
  });

  test('is allowed again once that count has been undone', async () => {
    const flour = await bakery.adjustStock(await saveFlour('5'), -1);
    await saveFlour('3');
    await undoLedgerRow(flour, 2);
    await undoLedgerRow(flour, 1);
    expect(await bakery.readStock(flour)).toBe(5);
  });
});

describe('stock trend', () => {
  async function readTrendAfterUsage(days) {
    bakery.setTime('2027-03-07T03:00');
    const flour = await saveFlour('20');
    for (const day of days) {
      bakery.setTime(`${day}T05:00`);
      await bakery.adjustStock(flour, -3);
    }
    return readStockTrend(bakery.repository, flour.id, TODAY);
  }

  test('estimates the days left from recent use', async () => {
    expect(await readTrendAfterUsage(['2027-03-08', TODAY])).toMatchObject({
      dailyUsage: 2,
      daysLeft: 7,
    });
  });

  test('gives no estimate after a single day of use', async () => {
    expect((await readTrendAfterUsage([TODAY])).daysLeft).toBeNull();
  });

  test('carries the balance over days without adjustments', async () => {
    const { balances } = await readTrendAfterUsage(['2027-03-08', TODAY]);
    expect(balances.map(({ qty }) => qty)).toEqual([20, 17, 17, 14]);
  });
});
