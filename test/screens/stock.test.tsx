import { act, fireEvent, screen } from '@testing-library/react-native';
import { savePlanItem } from '../../domain/plan/actions';
import {
  createSqliteBakery,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {
  fillFields,
  flushUpdates,
  getField,
  getGroup,
  pressButtons,
  readRow,
  selectOption,
} from '../support/userActions';

let bakery, device, flour;
beforeEach(async () => {
  bakery = await createSqliteBakery();
  flour = await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '10',
    minQty: '12',
    packName: 'sack',
    packQty: '25',
    packPrice: '18.50',
  });
  device = await renderApp(bakery);
});

describe('the ingredient editor', () => {
  beforeEach(() => pressButtons('Flour'));

  test('echoes the unit price of a pack', () => {
    expect(screen.getByText('$0.74 per kg')).toBeOnTheScreen();
  });

  test('applies a double tap on Confirm once', async () => {
    await pressButtons('Add stock');
    await fillFields({ Amount: '25' });
    const confirmButton = screen.getByRole('button', { name: 'Confirm' });
    await act(async () => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await flushUpdates();
    expect(await bakery.readLedger(flour)).toMatchObject([
      { balance: 10 },
      { balance: 35, reason: 'delivery' },
    ]);
  });

  test.each([
    ['Set stock to 0', 0],
    ['Cancel', 10],
  ])(
    'warns before going below zero, and %s leaves %d kg',
    async (button, expectedStock) => {
      await pressButtons('Remove stock');
      await fillFields({ Amount: '11' });
      expect(screen.getByText(/^Only 10 kg is in stock/)).toBeOnTheScreen();
      await pressButtons(button);
      expect(await bakery.readStock(flour)).toBe(expectedStock);
    },
  );

  test('keeps a quick adjustment when the form is then saved', async () => {
    await fillFields({ Minimum: '3' });
    await pressButtons('Remove stock');
    await fillFields({ Amount: '1,5' });
    await pressButtons('Confirm', 'Save');
    expect(await bakery.repository.get('ingredients', flour.id)).toMatchObject({
      stockQty: 8.5,
      minQty: 3,
    });
  });

  test('does not let a quick adjustment discard a typed count', async () => {
    await fillFields({ 'Current stock': '20' });
    await pressButtons('Remove stock');
    expect(
      screen.getByText('Save this count before adjusting'),
    ).toBeOnTheScreen();
  });

  test('converts the amounts when the unit changes within its family', async () => {
    await selectOption('Stock unit', 'g');
    expect(getField('Current stock')).toHaveDisplayValue('10000');
    await pressButtons('Save');
    expect(await bakery.readLedger(flour)).toMatchObject([{ balance: 10_000 }]);
  });

  test('asks before changing to another unit family', async () => {
    await selectOption('Stock unit', 'l');
    await pressButtons('Save');
    expect(
      screen.getByText(/stock and history start afresh/),
    ).toBeOnTheScreen();
    await pressButtons('Cancel');
    expect(await bakery.readStock(flour)).toBe(10);
  });

  test('names the recipes that block a deletion', async () => {
    await act(() => bakery.saveRecipe({ name: 'Loaf', lines: [['Flour', 1]] }));
    await pressButtons('Delete');
    expect(
      screen.getByText('Remove it from these recipes first: Loaf'),
    ).toBeOnTheScreen();
  });

  test('deletes an unused ingredient', async () => {
    await pressButtons('Delete', 'Delete ingredient');
    expect(screen.getByText('All stock above minimum')).toBeOnTheScreen();
  });

  test('follows an undo made in the history', async () => {
    await act(() => bakery.adjustStock(flour, -4, 'waste'));
    await pressButtons('History', 'Undo', 'Undo change', 'Back');
    expect(getField('Current stock')).toHaveDisplayValue('10');
  });
});

describe('a stocktake', () => {
  beforeEach(async () => {
    await pressButtons('More', 'Stocktake');
    await fillFields({ 'Loose (kg)': '8' }, getGroup('Flour'));
  });

  test('shows the variance and the stock value', () => {
    expect(screen.getByText('Variance −2 kg')).toBeOnTheScreen();
    expect(screen.getByText(/Stock value \$5\.92/)).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    await restartApp(bakery);
    await pressButtons('Unfinished stocktake');
    expect(getField('Loose (kg)')).toHaveDisplayValue('8');
  });

  test('shows no variance for a row that a newer count replaces', async () => {
    await pressButtons('Back');
    await act(() => bakery.saveIngredient({ name: 'Flour', stockQty: '50' }));
    await pressButtons('Unfinished stocktake');
    expect(
      screen.getByText(/variance \$0\.00\s+Stock value \$37\.00/),
    ).toBeOnTheScreen();
  });

  test('leaves no draft once saved', async () => {
    await pressButtons('Save');
    expect(await bakery.readSnapshot()).toMatchObject({
      drafts: [],
      ingredients: [{ stockQty: 8 }],
    });
  });

  test('names an invalid row and saves nothing', async () => {
    await fillFields({ Packs: 'two' });
    await pressButtons('Save');
    expect(screen.getByText('Not saved. Check Flour')).toBeOnTheScreen();
    expect(await bakery.readStock(flour)).toBe(10);
  });
});

test('a resumed delivery warns of a count made since', async () => {
  await pressButtons('Enter delivery');
  await fillFields({ Packs: '2' });
  await pressButtons('Back');
  await act(() => bakery.saveIngredient({ name: 'Flour', stockQty: '60' }));
  await pressButtons('Unfinished delivery');
  expect(screen.getByText(/^Counted since you typed this/)).toBeOnTheScreen();
});

describe('the order list', () => {
  test('is shared as text', async () => {
    await pressButtons('What to order', 'Share');
    expect(device.shareText).toHaveBeenCalledWith(
      'Order, 10 Mar 2027\nFlour: 1 × 25 kg sack',
    );
  });

  test('is received as a prefilled delivery', async () => {
    await pressButtons('What to order', 'Receive', 'Save');
    expect(await bakery.readStock(flour)).toBe(35);
    expect(screen.getByText('Nothing to order')).toBeOnTheScreen();
  });
});

describe('the day plan', () => {
  let loaf;
  beforeEach(async () => {
    await act(async () => {
      loaf = await bakery.saveRecipe({ name: 'Loaf', lines: [['Flour', 500]] });
    });
    await pressButtons('More', 'Day plan');
  });

  test('shows the shortage of an added product', async () => {
    await pressButtons('Add product');
    await selectOption('Recipe', 'Loaf');
    await fillFields({ Quantity: '24' });
    await pressButtons('Add to plan');
    expect(readRow('Flour')).toEqual([
      '10 kg in stock',
      '12 kg',
      'Short by 2 kg',
    ]);
  });

  test('repeats an earlier day onto the Dashboard', async () => {
    await act(() => bakery.runAction(savePlanItem('2027-03-09', loaf.id, 6)));
    await pressButtons('Repeat an earlier day', 'Yesterday', 'Back');
    expect(getGroup('Loaf').getByText('6 servings')).toBeOnTheScreen();
  });
});
