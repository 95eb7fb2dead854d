import Sqlite from 'better-sqlite3';
import { findInconsistency } from '../../domain/backup/findInconsistency';
import {
  addTask,
  moveTask,
  renameTask,
  setTaskActive,
  tickTask,
  untickTask,
} from '../../domain/checklist/actions';
import { deleteEstimate, saveEstimate } from '../../domain/costing/actions';
import { createDraft } from '../../domain/drafts/drafts';
import {
  deleteIngredient,
  saveIngredient,
} from '../../domain/ingredients/actions';
import {
  deletePlanItem,
  repeatPlan,
  savePlanItem,
} from '../../domain/plan/actions';
import { deleteLog, saveLog } from '../../domain/production/actions';
import { DEFAULT_STOCK_CHOICE } from '../../domain/production/logForm';
import { deleteRecipe } from '../../domain/recipes/deleteRecipe';
import {
  createInitialSnapshot,
  updateSettings,
} from '../../domain/settings/settings';
import { undoAdjustment } from '../../domain/stock/actions';
import { updateBulkEntry } from '../../domain/stock/bulkEntry';
import { saveDelivery } from '../../domain/stock/delivery';
import { saveStocktake } from '../../domain/stock/stocktake';
import { TABLE_NAMES } from '../../domain/storage/tables';
import { migrations, schema } from '../../services/database/schema';
import { connect, querySql } from '../../services/database/sqlite/connect';
import { createSqliteStore } from '../../services/database/sqlite/createSqliteStore';
import { createBakery, TODAY } from '../support/createBakery';
import { createSampleBakery } from '../support/createSampleBakery';
import { createDatabasePath, openSqliteStore } from '../support/sqlite';

let snapshot, flour, unused, croissant, log, task;
beforeAll(async () => {
  const sample = await createSampleBakery();
  unused = await sample.saveIngredient({ name: 'Unused', stockQty: '1' });
  task = await sample.runAction(addTask('morning', 'Ticked'));
  await sample.runAction(tickTask(task.id, TODAY));
  snapshot = await sample.readSnapshot();
  flour = snapshot.ingredients[0];
  croissant = snapshot.recipes.find(({ name }) => name === 'Croissant');
  log = snapshot.productionLogs.at(-1);
});

const ACTIONS = {
  'change a stock unit': () => saveIngredient(flour.id, { unit: 'g' }),
  'delete an ingredient': () => deleteIngredient(unused.id),
  'undo an adjustment': () =>
    undoAdjustment(snapshot.stockAdjustments.at(-1).id),
  'save a delivery': () =>
    saveDelivery(updateBulkEntry({}, flour, { packs: '2', price: '20' })),
  'save a stocktake': () =>
    saveStocktake(updateBulkEntry({}, flour, { loose: '3' })),
  'delete a recipe': () => deleteRecipe(croissant.id),
  'edit a log entry': () =>
    saveLog(log.id, { ...log, quantity: 1 }, DEFAULT_STOCK_CHOICE),
  'delete a log entry': () => deleteLog(log.id, true),
  'plan a product': () => savePlanItem('2027-03-11', croissant.id, 5),
  'remove a planned product': () => deletePlanItem(snapshot.planItems[0].id),
  'repeat a plan': () => repeatPlan(TODAY, '2027-03-11'),
  'save an estimate': () =>
    saveEstimate(undefined, 'Job', {
      products: [
        {
          recipeId: croissant.id,
          scaleBy: 'multiplier',
          servingsPerPiece: 1,
          amount: 1,
        },
      ],
      overheads: [],
      marginPct: 30,
    }),
  'delete an estimate': () => deleteEstimate(snapshot.costEstimates[0].id),
  'add a task': () => addTask('midday', 'Mop'),
  'rename a task': () => renameTask(task.id, 'Mop'),
  'move a task': () => moveTask(task.id, 'morning', -1),
  'delete a task': () => setTaskActive(task.id, false),
  'tick a task': () => tickTask(snapshot.checklistTasks[8].id, TODAY),
  'untick a task': () => untickTask(task.id, TODAY),
  'save settings': () => updateSettings({ currencySymbol: '€' }),
};

const WRITES = [
  ...Object.entries(ACTIONS).map(([name, createAction]) => [
    name,
    bakery => bakery.runAction(createAction()),
  ]),
  [
    'save an ingredient',
    bakery =>
      bakery.saveIngredient({ name: 'Spelt', stockQty: '5', unitPrice: '2' }),
  ],
  ['adjust stock', bakery => bakery.adjustStock(flour, -1.5)],
  [
    'save a recipe',
    bakery => bakery.saveRecipe({ name: 'Croissant', lines: [['Butter', 5]] }),
  ],
  ['log a batch', bakery => bakery.logRecipe(croissant, 30)],
  [
    'save a draft',
    bakery => bakery.repository.save('drafts', createDraft('delivery', {})),
  ],
  [
    'replace all data',
    bakery => bakery.repository.replaceAll(createInitialSnapshot()),
  ],
];

async function openCopy(dbName) {
  const bakery = await createBakery(await openSqliteStore(dbName));
  await bakery.repository.replaceAll(snapshot);
  return bakery;
}

/** A deferred constraint makes SQLite itself refuse the commit, after every statement has run. */
function blockCommits(dbName) {
  const sqlite = new Sqlite(`${dbName}.db`);
  const triggers = TABLE_NAMES.flatMap(table =>
    ['insert', 'update', 'delete'].map(
      event =>
        `create trigger ${table}_${event} after ${event} on ${table} begin insert into child values (1); end;`,
    ),
  );
  sqlite.exec(
    `begin; create table parent (id primary key); create table child (id references parent deferrable initially deferred); ${triggers.join('')} commit;`,
  );
  return () => sqlite.exec('insert into parent values (1)');
}

/** Generated ids differ between two runs of the same write. */
async function readWithoutIds(bakery) {
  return JSON.stringify(await bakery.readSnapshot()).replace(
    /[0-9a-f-]{36}/g,
    'id',
  );
}

test.each(WRITES)(
  '%s: a failed write changes nothing, and its retry applies once',
  async (_name, write) => {
    const reference = await openCopy();
    await write(reference);
    const dbName = createDatabasePath();
    const bakery = await openCopy(dbName);

    const allowCommits = blockCommits(dbName);
    await expect(write(bakery)).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
    });
    expect(await bakery.readSnapshot()).toEqual(snapshot);

    allowCommits();
    await write(bakery);
    expect(await readWithoutIds(bakery)).toBe(await readWithoutIds(reference));
  },
);

test('a full disk rejects the write and loses no confirmed one', async () => {
  const database = await connect({
    dbName: createDatabasePath(),
    schema,
    migrations,
  });
  const bakery = await createBakery(createSqliteStore(database));
  await bakery.repository.replaceAll(snapshot);
  await querySql(database, 'pragma max_page_count = 1');

  let confirmedCount = 0;
  async function logUntilFull() {
    while (confirmedCount < 500) {
      await bakery.logRecipe(croissant, 1);
      confirmedCount += 1;
    }
  }

  await expect(logUntilFull()).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  const stored = await bakery.readSnapshot();
  expect(stored.productionLogs).toHaveLength(
    snapshot.productionLogs.length + confirmedCount,
  );
  expect(findInconsistency(stored)).toBeNull();
});
