import { screen } from '@testing-library/react-native';
import { createSqliteBakery, renderApp } from '../support/renderApp';
import {
  fillFields,
  getField,
  pressButtons,
  pressControl,
  selectDay,
  selectOption,
} from '../support/userActions';

let bakery, butter, recipe;
beforeEach(async () => {
  bakery = await createSqliteBakery();
  butter = await bakery.saveIngredient({
    name: 'Butter',
    unit: 'g',
    stockQty: '450',
  });
  recipe = await bakery.saveRecipe({
    name: 'Shortbread',
    lines: [['Butter', 500]],
  });
  await bakery.logProduct({
    productName: 'Bun',
    bakerName: 'Sam',
    producedOn: '2027-03-09',
  });
  await bakery.logProduct({
    productName: 'Tart',
    bakerName: 'Inès',
    producedOn: '2027-03-01',
  });
});

describe('the log', () => {
  beforeEach(async () => {
    await renderApp(bakery);
    await pressButtons('Production Log');
  });

  test('groups entries by date, newest first', () => {
    expect(
      screen
        .getAllByText(/^(Yesterday|Bun|Mon 1 Mar|Tart)$/)
        .map(text => text.props.children),
    ).toEqual(['Yesterday', 'Bun', 'Mon 1 Mar', 'Tart']);
  });

  test.each([
    ['baker', () => selectOption('Baker', 'Inès')],
    ['date', () => selectDay('To', '2027-03-01')],
  ])('filters by %s', async (_name, applyFilter) => {
    await pressButtons('Filter');
    await applyFilter();
    expect(screen.getByText('Tart')).toBeOnTheScreen();
    expect(screen.queryByText('Bun')).toBeNull();
  });

  test('suggests earlier baker names', async () => {
    await pressButtons('Log Batch');
    await fillFields({ 'Baker name': 'ines' });
    await pressButtons('Inès');
    expect(getField('Baker name')).toHaveDisplayValue('Inès');
  });

  test('refuses a date after tomorrow', async () => {
    await pressButtons('Bun');
    await selectDay('Production date', '2027-03-12');
    await pressButtons('Save');
    expect(screen.getByText("Can't be later than tomorrow")).toBeOnTheScreen();
  });
});

describe('taking stock', () => {
  async function openLogBatch() {
    await renderApp(bakery);
    await pressButtons('Recipes', 'Shortbread', 'Log Batch');
  }

  test('warns of a shortage without blocking', async () => {
    await openLogBatch();
    await pressControl('switch', 'Take from stock');
    expect(screen.getByText('Short by 50 g')).toBeOnTheScreen();
    await pressButtons('Save');
    expect(await bakery.readStock(butter)).toBe(0);
  });

  test('lets a line be left out', async () => {
    await openLogBatch();
    await pressControl('switch', 'Take from stock');
    await pressControl('checkbox', 'Butter');
    await pressButtons('Save');
    expect(await bakery.readStock(butter)).toBe(450);
  });

  test('says why the switch is off for a sub-recipe', async () => {
    await bakery.logRecipe(
      await bakery.saveRecipe({
        name: 'Cheesecake',
        lines: [['Shortbread', 10]],
      }),
      1,
    );
    await openLogBatch();
    expect(screen.getByRole('switch', { checked: false })).toHaveTextContent(
      /taken twice/,
    );
  });

  test('offers a correction when the entry is edited', async () => {
    await bakery.logRecipe(recipe, 1);
    await renderApp(bakery);
    await pressButtons('Shortbread');
    await fillFields({ Quantity: '0.5' });
    expect(screen.getByRole('switch', { name: 'Correct stock' })).toBeChecked();
    await pressButtons('Save');
    expect(await bakery.readStock(butter)).toBe(200);
  });

  test('returns what was really taken when the entry is deleted', async () => {
    await bakery.logRecipe(recipe, 1);
    await renderApp(bakery);
    await pressButtons('Shortbread', 'Delete', 'Delete batch');
    expect(await bakery.readStock(butter)).toBe(450);
  });
});
