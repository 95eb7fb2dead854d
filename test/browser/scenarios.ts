import type { AppDriver } from './fixtures';

/** Called on each screen and sheet of a scenario. */
type InspectScreen = (name: string) => Promise<void>;
type Scenario = (app: AppDriver, inspectScreen: InspectScreen) => Promise<void>;
type Step = [screenName: string, ...buttons: (string | RegExp)[]];

/** For each step, taps its buttons and inspects the result. */
async function followSteps(
  app: AppDriver,
  inspectScreen: InspectScreen,
  steps: Step[],
) {
  for (const [screenName, ...buttons] of steps) {
    await app.tapButtons(...buttons);
    await inspectScreen(screenName);
  }
}

export const visitEmptyScreens: Scenario = (app, inspectScreen) =>
  followSteps(app, inspectScreen, [
    ['Dashboard', 'More'],
    ['Recipes', 'Recipes'],
    ['New recipe with errors', 'New recipe', 'Save'],
    ['Inventory', 'Back', 'Back', 'Inventory'],
    ['New ingredient with errors', 'Add ingredient', 'Save'],
    ['Production Log', 'Back', 'Back', 'Production Log'],
    ['New batch with errors', 'Log Batch', 'Save'],
    ['Cost Estimator', 'Back', 'Back', 'Cost Estimator'],
    ...[
      'Day plan',
      'Order list',
      'Delivery',
      'Stocktake',
      'Margins',
      'Reports',
      'Checklist',
    ].map((name): Step => [name, 'Back', name]),
    ['Checklist Tasks', 'Edit tasks'],
  ]);

/** Together, these visit every screen and sheet of the sample bakery. */
export const SAMPLE_SCENARIOS: Record<string, Scenario> = {
  async recipes(app, inspectScreen) {
    await followSteps(app, inspectScreen, [
      ['Dashboard', 'More'],
      ['Recipes', 'Recipes'],
      ['Paste a recipe', 'Paste a recipe'],
      ['Scaler', 'Back', /^Baguette/, /^Poolish/, 'Overall formula', 'More'],
    ]);
    for (const mode of ['One line', 'Pieces']) {
      await app.tapControl('radio', mode);
      await inspectScreen(mode);
    }
    await followSteps(app, inspectScreen, [
      ['Recipe editor', 'Edit', 'More'],
      ['Ingredient picker', 'Add line'],
      ['Discard sheet', 'Close', 'Back'],
      ['Weigh-out', 'Discard', 'Weigh out'],
      ['New batch', 'Log Batch'],
    ]);
  },

  stock: (app, inspectScreen) =>
    followSteps(app, inspectScreen, [
      ['Inventory', 'More', 'Inventory'],
      ['Ingredient editor', /^Butter/, 'More'],
      ['Adjustment sheet', 'Remove stock'],
      ['Stock history', 'Cancel', 'History'],
      ['Price history', 'Back', 'Price history'],
      ['Price change', /^See what/],
      ['Stocktake', 'Back', 'Back', 'Back', 'Stocktake'],
      ['Order list', 'Back', 'Back', 'Order list'],
      ['Delivery', 'Receive'],
      ['Day plan', 'Back', 'Back', 'Day plan'],
      ['Add product sheet', 'Add product'],
      ['Quantity sheet', 'Cancel', /^Baguette/],
      ['Repeat sheet', 'Cancel', 'Repeat an earlier day'],
    ]),

  async costing(app, inspectScreen) {
    await followSteps(app, inspectScreen, [
      ['Saved estimate', 'More', 'Cost Estimator', /^Okafor/],
      ['Update estimate sheet', 'Update estimate'],
      ['Margins', 'Cancel', 'Back', 'Margins'],
      ['Production report', 'Back', 'Reports', 'Previous week'],
    ]);
    for (const option of ['Ingredients', 'Checklist', 'Range']) {
      await app.tapControl('radio', option);
      await inspectScreen(`${option} report`);
    }
  },

  async records(app, inspectScreen) {
    await followSteps(app, inspectScreen, [
      ['Batch editor', /Yesterday/],
      ['Delete batch sheet', 'Delete'],
      ['Production Log', 'Cancel', 'Back', 'Production Log', 'Filter'],
      ['Past checklist', 'Back', 'Checklist', 'Previous day'],
      ['Checklist Tasks', 'Edit tasks'],
      ['Task sheet', /^Feed the mother/],
      ['Settings', 'Cancel', 'Back', 'Back', 'Settings'],
      ['Delete all sheet', 'Delete all data'],
      ['Export', 'Cancel', /^Export/],
      ['Import', 'Back', /^Import ingredients/],
    ]);
    await app.fillFields({
      'Or paste cells':
        'Name\tUnit\tStock\nSpelt\tkg\t5\nWater\tkg\t9\nMalt\tcups\t2',
    });
    await followSteps(app, inspectScreen, [
      ['Import preview', 'Preview'],
      ['Import row sheet', /^Malt/],
    ]);
  },
};
