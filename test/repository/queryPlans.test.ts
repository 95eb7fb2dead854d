import Sqlite from 'better-sqlite3';
import { isBackupOverdue } from '../../domain/backup/isBackupOverdue';
import { readChecklist } from '../../domain/checklist/queries';
import { readPriceHistory } from '../../domain/ingredients/queries';
import { readOrderList } from '../../domain/plan/orderList';
import { readEarlierPlans } from '../../domain/plan/queries';
import { readBakers, readLogs } from '../../domain/production/queries';
import { readStockBasis } from '../../domain/production/stockBasis';
import { readChecklistReport } from '../../domain/reports/checklistReport';
import { readIngredientReport } from '../../domain/reports/ingredientReport';
import { readProductionReport } from '../../domain/reports/productionReport';
import { readStockTrend } from '../../domain/stock/history';
import { TODAY } from '../support/createBakery';
import { createSampleBakery } from '../support/createSampleBakery';
import { createDatabasePath } from '../support/sqlite';

const HISTORY_TABLE =
  /productionLogs|stockAdjustments|checklistTicks|priceChanges|planItems/;
const RANGE = { from: '2027-03-01', to: TODAY };
const dbName = createDatabasePath();

let bakery, log, ingredient, recipe;
beforeAll(async () => {
  bakery = await createSampleBakery(dbName);
  const snapshot = await bakery.readSnapshot();
  [log, ingredient, recipe] = [
    snapshot.productionLogs[0],
    snapshot.ingredients[0],
    snapshot.recipes.at(-1),
  ];
});

test.each([
  [
    'a later log page',
    reader => readLogs(reader, {}, { limit: 40, after: log }),
  ],
  [
    'a filtered log',
    reader => readLogs(reader, { ...RANGE, bakerKey: 'sam' }, { limit: 40 }),
  ],
  ['the bakers', readBakers],
  ['the checklist', reader => readChecklist(reader, TODAY, TODAY)],
  ['stock history', reader => readStockTrend(reader, ingredient.id, TODAY)],
  [
    'price history',
    reader => readPriceHistory(reader, ingredient.id, { limit: 40 }),
  ],
  ['the order list', reader => readOrderList(reader, TODAY)],
  ['earlier plans', reader => readEarlierPlans(reader, TODAY, 7)],
  ['a stock review', reader => readStockBasis(reader, log.id, recipe.id)],
  ['the production report', reader => readProductionReport(reader, RANGE)],
  ['the ingredient report', reader => readIngredientReport(reader, RANGE)],
  ['the checklist report', reader => readChecklistReport(reader, RANGE, TODAY)],
  ['the backup reminder', reader => isBackupOverdue(reader, TODAY)],
  ['logging a batch', () => bakery.logRecipe(recipe, 1)],
])('%s never scans a history table', async (_name, read) => {
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  await read(bakery.repository);
  const queries = prepare.mock.calls
    .map(([sql]) => sql)
    .filter(sql => sql.startsWith('select') && HISTORY_TABLE.test(sql));
  prepare.mockRestore();

  const sqlite = new Sqlite(`${dbName}.db`);
  const isFullScan = sql =>
    sqlite
      .prepare(`explain query plan ${sql}`)
      .all()
      .some(
        ({ detail }) =>
          detail.startsWith('SCAN') &&
          !(detail.includes('INDEX') && sql.includes(' limit ')),
      );
  expect(queries).not.toEqual([]);
  expect(queries.filter(isFullScan)).toEqual([]);
});
