import { createBakery } from '../../test/support/createBakery';
import { saveIngredient } from '../ingredients/actions';
import { deleteLog, saveLog } from '../production/actions';
import { DEFAULT_STOCK_CHOICE } from '../production/logForm';
import { undoAdjustment } from './actions';
import { listValidRows, updateBulkEntry } from './bulkEntry';
import { saveDelivery } from './delivery';
import { saveStocktake, summarizeStocktake } from './stocktake';

let bakery, flour, salt, loaf;
beforeEach(async () => {
  bakery = await createBakery();
  flour = await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '10',
    packQty: '25',
    packPrice: '18.50',
  });
  salt = await bakery.saveIngredient({
    name: 'Salt',
    stockQty: '2',
    unitPrice: '1',
  });
  loaf = await bakery.saveRecipe({ name: 'Loaf', lines: [['Flour', 1, 'kg']] });
});

describe('delivery', () => {
  test('adds packs plus loose', async () => {
    await bakery.runAction(
      saveDelivery(updateBulkEntry({}, flour, { packs: '2', loose: '1,5' })),
    );
    expect(await bakery.readStock(flour)).toBe(61.5);
  });

  test('values the delivery at its new price', async () => {
    const repricedIds = await bakery.runAction(
      saveDelivery(updateBulkEntry({}, flour, { packs: '1', price: '20' })),
    );
    expect((await bakery.readLedger(flour))[1]).toMatchObject({
      reason: 'delivery',
      unitCost: 0.8,
    });
    expect(repricedIds).toEqual([flour.id]);
  });

  test('saves nothing if one row is invalid', async () => {
    const entries = updateBulkEntry(
      updateBulkEntry({}, flour, { packs: '1' }),
      salt,
      { loose: 'x' },
    );
    await expect(bakery.runAction(saveDelivery(entries))).rejects.toThrow(
      'Salt: Enter a number',
    );
    expect(await bakery.readStock(flour)).toBe(10);
  });

  test('keeps the unit in which a row was typed', async () => {
    const entries = updateBulkEntry({}, salt, { loose: '1' });
    await bakery.runAction(saveIngredient(salt.id, { unit: 'g' }));
    await bakery.runAction(saveDelivery(entries));
    expect(await bakery.readStock(salt)).toBe(3000);
  });
});

describe('stocktake', () => {
  test('treats 0 as a count and skips a blank row', async () => {
    await bakery.runAction(
      saveStocktake(
        updateBulkEntry(updateBulkEntry({}, flour, { loose: '0' }), salt, {
          loose: ' ',
        }),
      ),
    );
    expect([
      await bakery.readStock(flour),
      await bakery.readStock(salt),
    ]).toEqual([0, 2]);
  });

  test('values the variance and the stock', () => {
    const rows = listValidRows(updateBulkEntry({}, salt, { loose: '0.5' }), [
      flour,
      salt,
    ]);
    expect(summarizeStocktake(rows, [flour, salt])).toMatchObject({
      varianceValue: { cost: -1.5 },
      stockValue: { cost: 7.9 },
    });
  });

  test.each([
    [3, 22],
    [12, 13],
  ])(
    'keeps a batch of %d kg logged between the count and the save',
    async (batchSize, expectedStock) => {
      const entries = updateBulkEntry({}, flour, { packs: '1' });
      await bakery.logRecipe(loaf, batchSize);
      await bakery.runAction(saveStocktake(entries));
      expect(await bakery.readStock(flour)).toBe(expectedStock);
    },
  );

  test('lets a batch logged after the count return its stock', async () => {
    const entries = updateBulkEntry({}, flour, { packs: '1' });
    const log = await bakery.logRecipe(loaf, 3);
    await bakery.runAction(saveStocktake(entries));
    await bakery.runAction(deleteLog(log.id, true));
    expect(await bakery.readStock(flour)).toBe(25);
  });

  test('keeps a batch logged meanwhile when the row is edited again', async () => {
    const entries = updateBulkEntry({}, flour, { packs: '1' });
    await bakery.logRecipe(loaf, 3);
    await bakery.runAction(
      saveStocktake(
        updateBulkEntry(
          entries,
          await bakery.repository.get('ingredients', flour.id),
          { loose: '1' },
        ),
      ),
    );
    expect(await bakery.readStock(flour)).toBe(23);
  });

  test('is not changed by undoing a mistake from before the count', async () => {
    const entries = updateBulkEntry(
      {},
      await bakery.adjustStock(flour, 50, 'delivery'),
      { loose: '10' },
    );
    await bakery.runAction(
      undoAdjustment((await bakery.readLedger(flour))[1].id),
    );
    await bakery.runAction(saveStocktake(entries));
    expect(await bakery.readStock(flour)).toBe(10);
  });

  test('is not changed by deleting a batch from before the count', async () => {
    const log = await bakery.logRecipe(loaf, 3);
    const entries = updateBulkEntry(
      {},
      await bakery.repository.get('ingredients', flour.id),
      { loose: '9' },
    );
    await bakery.runAction(deleteLog(log.id, true));
    await bakery.runAction(saveStocktake(entries));
    expect(await bakery.readStock(flour)).toBe(9);
  });

  test('does not treat a batch logged after the count as counted when it is edited', async () => {
    const entries = updateBulkEntry({}, flour, { packs: '1' });
    const log = await bakery.logRecipe(loaf, 3);
    bakery.setTime('2027-03-11T04:00');
    await bakery.runAction(saveStocktake(entries));
    await bakery.runAction(
      saveLog(log.id, { ...log, quantity: 5 }, DEFAULT_STOCK_CHOICE),
    );
    expect(await bakery.readStock(flour)).toBe(20);
  });

  test('keeps a newer count made elsewhere', async () => {
    const entries = updateBulkEntry({}, flour, { packs: '1' });
    await bakery.saveIngredient({ name: 'Flour', stockQty: '7' });
    expect(await bakery.runAction(saveStocktake(entries))).toMatchObject([
      { name: 'Flour' },
    ]);
    expect(await bakery.readStock(flour)).toBe(7);
  });
});
