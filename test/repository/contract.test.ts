import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { createLokiStore } from '../../dev/createLokiStore';
import { fail } from '../../domain/result';
import { createInitialSnapshot } from '../../domain/settings/settings';
import { commitChanges, saveRows } from '../../domain/storage/action';
import { createDatabase } from '../../services/database/createWatermelonStore';
import { schema } from '../../services/database/schema';
import { createBakery } from '../support/createBakery';
import { createMemoryStore } from '../support/createMemoryStore';
import { openSqliteStore } from '../support/sqlite';

function openLokiStore() {
  return createLokiStore(
    createDatabase(
      new LokiJSAdapter({
        schema,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosave: false },
      }),
    ),
  );
}

function flushObservers() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

describe.each([
  ['memory', createMemoryStore],
  ['SQLite', openSqliteStore],
  ['Loki', openLokiStore],
])('the repository on %s', (_name, openStore) => {
  let bakery, repository;
  beforeEach(async () => {
    bakery = await createBakery(await openStore());
    repository = bakery.repository;
  });

  async function saveLogs(count) {
    const log = await bakery.logProduct({});
    await repository.delete('productionLogs', log.id);
    const logs = Array.from({ length: count }, (_, index) => ({
      ...log,
      id: `log-${String(index).padStart(4, '0')}`,
      quantity: index + 1,
      producedOn: `2027-03-0${(index % 3) + 1}`,
    }));
    await repository.execute(async () =>
      commitChanges(saveRows('productionLogs', logs)),
    );
    return logs;
  }

  function observeStock(ingredient) {
    const values = [];
    const unsubscribe = repository.observe(
      reader => reader.get('ingredients', ingredient.id),
      {
        onValue: row => values.push(row?.stockQty),
        onError: error => values.push(error),
      },
    );
    return { values, unsubscribe };
  }

  test('starts with only the default settings', async () => {
    expect(await bakery.readSnapshot()).toEqual(createInitialSnapshot());
  });

  test('returns a saved row unchanged', async () => {
    const flour = await bakery.saveIngredient({
      name: `Flour '"; drop table recipes; -- % 🥐`,
      packQty: '3',
      packPrice: '1',
      allergens: ['gluten'],
    });
    expect(
      await repository.list('ingredients', { where: { name: flour.name } }),
    ).toEqual([flour]);
  });

  test('gives rows UUIDs', async () => {
    expect((await bakery.logProduct({})).id).toMatch(
      /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
    );
  });

  test('returns null for a deleted row', async () => {
    const log = await bakery.logProduct({});
    await repository.delete('productionLogs', log.id);
    expect(await repository.get('productionLogs', log.id)).toBeNull();
  });

  test.each([
    [{ quantity: { gt: 2, lte: 4 } }, [3, 4]],
    [{ quantity: { oneOf: [1, 5] } }, [1, 5]],
    [{ quantity: { oneOf: [] } }, []],
    [
      { producedOn: { gte: '2027-03-02', lt: '2027-03-03' }, recipeId: null },
      [2, 5],
    ],
    [{ recipeId: { gte: '' } }, []],
  ])('filters by %j', async (where, expectedQuantities) => {
    await saveLogs(5);
    const rows = await repository.list('productionLogs', {
      where,
      orderBy: ['quantity'],
    });
    expect(rows.map(row => row.quantity)).toEqual(expectedQuantities);
  });

  test.each([true, false])(
    'pages through tied rows once each, descending: %s',
    async descending => {
      await saveLogs(10);
      const query = { orderBy: ['producedOn', 'createdAt', 'id'], descending };
      const rows = [];
      for (let pageIndex = 0; pageIndex < 4; pageIndex++) {
        rows.push(
          ...(await repository.list('productionLogs', {
            ...query,
            limit: 3,
            after: rows.at(-1),
          })),
        );
      }
      expect(rows).toEqual(await repository.list('productionLogs', query));
    },
  );

  test('commits a batch of more than 1,000 rows', async () => {
    await saveLogs(1200);
    expect(await repository.count('productionLogs')).toBe(1200);
  });

  test('returns a refusal as a result', async () => {
    expect(await repository.execute(async () => fail('No'))).toMatchObject({
      ok: false,
      message: 'No',
    });
  });

  test.each([
    ['minQty', NaN],
    ['minQty', Infinity],
    ['minQty', null],
    ['name', 'Rye\0'],
    ['name', 'Rye\ud83e'],
  ])(
    'rejects %s = %p instead of storing another value',
    async (column, value) => {
      const flour = await bakery.saveIngredient({ name: 'Flour' });
      await expect(
        repository.save('ingredients', { ...flour, [column]: value }),
      ).rejects.toThrow(`ingredients.${column}`);
    },
  );

  test('serializes concurrent adjustments', async () => {
    const flour = await bakery.saveIngredient({
      name: 'Flour',
      stockQty: '10',
    });
    await Promise.all([1, 2, 3].map(qty => bakery.adjustStock(flour, -qty)));
    expect(await bakery.readStock(flour)).toBe(4);
  });

  test('emits an observed read again after a column changes', async () => {
    const flour = await bakery.saveIngredient({ name: 'Flour', stockQty: '5' });
    const { values } = observeStock(flour);
    await flushObservers();
    await bakery.adjustStock(flour, -1.5);
    await flushObservers();
    expect(values).toEqual([5, 3.5]);
  });

  test('does not emit for another table or after unsubscribing', async () => {
    const flour = await bakery.saveIngredient({ name: 'Flour', stockQty: '5' });
    const { values, unsubscribe } = observeStock(flour);
    await bakery.logProduct({});
    await flushObservers();
    unsubscribe();
    await bakery.adjustStock(flour, -1);
    await flushObservers();
    expect(values).toEqual([5]);
  });

  test('resolves a write even if an observer throws', async () => {
    const flour = await bakery.saveIngredient({ name: 'Flour', stockQty: '5' });
    repository.observe(reader => reader.list('ingredients'), {
      onValue() {
        throw new Error('Observer failure');
      },
      onError: jest.fn(),
    });
    await expect(bakery.adjustStock(flour, -1)).resolves.toMatchObject({
      stockQty: 4,
    });
  });
});
