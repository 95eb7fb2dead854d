import { screen } from '@testing-library/react-native';
import { addTask } from '../../domain/checklist/actions';
import { createInitialSnapshot } from '../../domain/settings/settings';
import type { Bakery } from '../support/createBakery';
import { createSqliteBakery, renderApp } from '../support/renderApp';
import {
  fillFields,
  getField,
  pressButtons,
  pressControl,
  readRow,
  selectOption,
} from '../support/userActions';

let bakery: Bakery;
beforeEach(async () => {
  bakery = await createSqliteBakery();
});

async function saveBaguette() {
  await bakery.saveIngredient({ name: 'Flour', unit: 'g', unitPrice: '2' });
  await bakery.saveIngredient({ name: 'Salt', unit: 'g' });
  return bakery.saveRecipe({
    name: 'Baguette',
    yieldServings: '12',
    lines: [
      ['Flour', 500],
      ['Salt', 10],
    ],
  });
}

async function openEstimator(recipeName: string) {
  await renderApp(bakery);
  await pressButtons('Cost Estimator');
  await selectOption('Recipe', recipeName);
}

test('Empty start', async () => {
  await renderApp(bakery);
  expect(screen.getByText('All stock above minimum')).toBeOnTheScreen();
  expect(screen.getByText('0/0 done')).toBeOnTheScreen();
  expect(screen.getByText('No batches logged')).toBeOnTheScreen();
  await pressButtons('Recipes');
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
});

test('Multiplier scaling', async () => {
  await saveBaguette();
  await renderApp(bakery);
  await pressButtons('Recipes', 'Baguette');
  await fillFields({ Multiplier: '3' });
  expect(readRow('Flour')).toEqual(['Base 500 g', '1.5 kg']);
  expect(readRow('Salt')).toEqual(['Base 10 g', '30 g']);
});

test('Target-servings scaling', async () => {
  await saveBaguette();
  await renderApp(bakery);
  await pressButtons('Recipes', 'Baguette');
  await pressControl('radio', 'Target servings');
  await fillFields({ 'Target servings': '18' });
  expect(readRow('Flour')).toContain('750 g');
  expect(readRow('Salt')).toContain('15 g');
});

test('Low-stock warning', async () => {
  await bakery.saveIngredient({ name: 'Flour', stockQty: '5', minQty: '4' });
  await bakery.saveIngredient({ name: 'Sugar', stockQty: '5', minQty: '4' });
  await renderApp(bakery);
  await pressButtons('Inventory', 'Flour', 'Remove stock');
  await fillFields({ Amount: '1.5' });
  await pressButtons('Confirm', 'Back');
  await pressControl('checkbox', 'Low only');
  expect(screen.getByText('Flour')).toBeOnTheScreen();
  expect(screen.queryByText('Sugar')).toBeNull();
  await pressButtons('Back');
  expect(screen.getByRole('button', { name: 'Flour' })).toHaveTextContent(
    /Minimum 4 kg3\.5 kgLow/,
  );
});

test('Minimum of zero', async () => {
  await renderApp(bakery);
  await pressButtons('Inventory', 'Add ingredient');
  await fillFields({ Name: 'Saffron', 'Current stock': '0', Minimum: '0' });
  await pressButtons('Save');
  expect(screen.getByText('Saffron')).toBeOnTheScreen();
  await pressButtons('Back');
  expect(screen.getByText('All stock above minimum')).toBeOnTheScreen();
  expect(screen.queryByText('Saffron')).toBeNull();
});

test('Cost estimate', async () => {
  await bakery.saveIngredient({ name: 'Flour', unitPrice: '2.00' });
  await bakery.saveRecipe({ name: 'Loaf', lines: [['Flour', 1, 'kg']] });
  await openEstimator('Loaf');
  await pressButtons('Add overhead');
  await fillFields({ Label: 'Gas', Amount: '3.00', 'Margin %': '50' });
  expect(readRow('Total cost')).toEqual(['$5.00']);
  expect(readRow('Recommended price')).toEqual(['$10.00']);
});

test('Margin limit', async () => {
  await saveBaguette();
  await openEstimator('Baguette');
  await fillFields({ 'Margin %': '100' });
  expect(screen.getByText('Must be between 0 and 99.9')).toBeOnTheScreen();
  expect(
    screen.queryByText(/Recommended price|Per serving|Gross profit/),
  ).toBeNull();
  expect(readRow('Total cost')).toContain('$1.00');
});

test('Incomplete cost', async () => {
  await bakery.saveIngredient({ name: 'Flour', unitPrice: '2' });
  await bakery.saveRecipe({
    name: 'Loaf',
    lines: [
      ['Flour', 500],
      ['Poppy seeds', 20],
    ],
  });
  await openEstimator('Loaf');
  expect(readRow('Poppy seeds')).toEqual(['20 g', 'no price', 'missing price']);
  expect(readRow('Total cost')).toEqual(['$1.00', 'incomplete']);
});

test('Log archive survives deletion', async () => {
  await saveBaguette();
  await renderApp(bakery);
  await pressButtons('Recipes', 'Baguette', 'Log Batch', 'Save');
  await pressButtons('Edit', 'Delete', 'Delete recipe');
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  await pressButtons('Back', 'Production Log');
  expect(screen.getByText('Baguette')).toBeOnTheScreen();
  expect(await bakery.repository.list('productionLogs')).toMatchObject([
    { productName: 'Baguette', recipeId: null },
  ]);
});

test('Daily reset', async () => {
  await bakery.runAction(addTask('morning', 'Fire the oven'));
  await bakery.runAction(addTask('morning', 'Feed the starter'));
  await renderApp(bakery);
  await pressButtons('Checklist');
  await pressControl('checkbox', 'Fire the oven');
  await pressControl('checkbox', 'Feed the starter');
  await pressButtons('Edit tasks');
  bakery.setTime('2027-03-11T04:00');
  await pressButtons('Back');
  expect(screen.getByText('0/2 done')).toBeOnTheScreen();
  await pressButtons('Previous day');
  expect(
    screen.getAllByRole('checkbox', { checked: true, disabled: true }),
  ).toHaveLength(2);
});

test('Unit mismatch', async () => {
  await saveBaguette();
  await renderApp(bakery);
  await pressButtons('Recipes', 'Baguette', 'Edit');
  await selectOption('Unit', 'ml');
  await pressButtons('Save');
  expect(screen.getByText("Unit doesn't match stock unit")).toBeOnTheScreen();
  expect(
    await bakery.repository.list('recipeLines', { where: { unit: 'ml' } }),
  ).toEqual([]);
});

test('Delete all data', async () => {
  await bakery.logRecipe(await saveBaguette(), 12);
  await bakery.runAction(addTask('closing', 'Mop'));
  await renderApp(bakery);
  await pressButtons('Settings');
  await fillFields({ 'Currency symbol': '€', 'Default margin %': '55' });
  await pressButtons('Save', 'Settings', 'Delete all data');
  await fillFields({ 'Type DELETE to confirm': 'delete' });
  await pressButtons('Delete everything');
  expect(screen.getByText('No batches logged')).toBeOnTheScreen();
  expect(await bakery.readSnapshot()).toEqual(createInitialSnapshot());
  await pressButtons('Settings');
  expect(getField('Currency symbol')).toHaveDisplayValue('$');
  expect(getField('Default margin %')).toHaveDisplayValue('30');
});
