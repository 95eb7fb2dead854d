import fc from 'fast-check';
import { createBakery } from '../../test/support/createBakery';
import {
  generateDecimalText,
  toFraction,
} from '../../test/support/exactArithmetic';
import { findInconsistency } from '../backup/findInconsistency';
import { saveIngredient } from '../ingredients/actions';
import { deleteLog, saveLog } from '../production/actions';
import { adjustStock, undoAdjustment } from './actions';
import { updateBulkEntry } from './bulkEntry';
import { saveDelivery } from './delivery';
import { saveStocktake } from './stocktake';

const TAKE_STOCK = { updateStock: true, excludedIngredientIds: [] };
const LOG_VALUES = {
  productName: 'Loaf',
  yieldLabel: '',
  producedOn: '2027-03-10',
  bakerName: '',
  notes: '',
};

const ACTION_FACTORIES = {
  add: ({ ingredient, qty }) =>
    adjustStock({
      ingredientId: ingredient.id,
      delta: qty,
      unit: 'kg',
      reason: 'delivery',
    }),
  remove: ({ ingredient, qty }) =>
    adjustStock({
      ingredientId: ingredient.id,
      delta: -qty,
      unit: 'kg',
      reason: 'waste',
    }),
  count: ({ ingredient, qty }) =>
    saveIngredient(ingredient.id, { stockQty: qty }),
  changeUnit: ({ ingredient }) =>
    saveIngredient(ingredient.id, {
      unit: ingredient.unit === 'g' ? 'kg' : 'g',
    }),
  undo: ({ adjustment }) => undoAdjustment(adjustment.id),
  log: ({ recipe, qty }) =>
    saveLog(
      undefined,
      { ...LOG_VALUES, recipeId: recipe.id, quantity: qty },
      TAKE_STOCK,
    ),
  editLog: ({ log, recipe, qty }) =>
    saveLog(
      log?.id,
      { ...LOG_VALUES, recipeId: recipe.id, quantity: qty },
      TAKE_STOCK,
    ),
  deleteLog: ({ log }) => deleteLog(log?.id ?? 'none', true),
  deliver: ({ ingredient, text }) =>
    saveDelivery(updateBulkEntry({}, ingredient, { loose: text })),
  saveEarlierCount: ({ earlierIngredient, text }) =>
    saveStocktake(updateBulkEntry({}, earlierIngredient, { loose: text })),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTION_FACTORIES)),
  index: fc.nat(50),
  text: generateDecimalText(12, 4),
  shouldFail: fc.nat(4).map(value => value === 0),
});

async function createStockedBakery() {
  const bakery = await createBakery();
  await bakery.saveIngredient({ name: 'Flour', stockQty: '8.3' });
  await bakery.saveIngredient({ name: 'Salt', unit: 'g', stockQty: '300' });
  await bakery.saveRecipe({ name: 'Levain', lines: [['Flour', 333]] });
  await bakery.saveRecipe({
    name: 'Loaf',
    yieldServings: '3',
    lines: [
      ['Flour', 1, 'kg'],
      ['Levain', 200],
      ['Salt', 22],
    ],
  });
  return bakery;
}

function expectBalancedLedgers({ ingredients, stockAdjustments }) {
  for (const { id, stockQty } of ingredients) {
    const ledger = stockAdjustments.filter(row => row.ingredientId === id);
    expect(
      ledger
        .reduce((sum, row) => sum.add(row.delta.toFixed(6)), toFraction(0))
        .valueOf(),
    ).toBe(stockQty);
    expect(
      Math.min(stockQty, ...ledger.map(row => row.balance)),
    ).toBeGreaterThanOrEqual(0);
  }
}

test('every history sums to its stock and stays at or above 0, through random actions and failed writes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
      async steps => {
        const bakery = await createStockedBakery();
        let snapshot = await bakery.readSnapshot();
        let earlierSnapshot = snapshot;
        for (const { actionName, index, text, shouldFail } of steps) {
          const pickRow = rows => rows[index % rows.length];
          const action = ACTION_FACTORIES[actionName]({
            ingredient: pickRow(snapshot.ingredients),
            earlierIngredient: pickRow(earlierSnapshot.ingredients),
            adjustment: pickRow(snapshot.stockAdjustments),
            recipe: pickRow(snapshot.recipes),
            log: pickRow(snapshot.productionLogs),
            qty: Number(text),
            text,
          });
          bakery.failNextWrite(shouldFail);
          await bakery.repository
            .execute(action)
            .catch(error =>
              expect(error.message).toBe('Injected write failure'),
            );
          earlierSnapshot = snapshot;
          snapshot = await bakery.readSnapshot();
          expectBalancedLedgers(snapshot);
          expect(findInconsistency(snapshot)).toBeNull();
        }
      },
    ),
    { numRuns: 80 },
  );
});
