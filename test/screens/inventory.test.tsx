import { screen } from '@testing-library/react-native';
import { createSqliteBakery, renderApp } from '../support/renderApp';
import { fillFields, getGroup, pressButtons } from '../support/userActions';

let bakery, spelt, salt;
beforeEach(async () => {
  bakery = await createSqliteBakery();
  spelt = await bakery.saveIngredient({
    name: 'Épeautre',
    minQty: '5',
    packQty: '25',
  });
  salt = await bakery.saveIngredient({ name: 'Salt' });
  await renderApp(bakery);
});

test('the inventory search ignores accents', async () => {
  await pressButtons('Inventory');
  await fillFields({ 'Search ingredients': 'epeautre' });
  expect(screen.getByText('Épeautre')).toBeOnTheScreen();
  expect(screen.queryByText('Salt')).toBeNull();
});

test('an order can be received without the rows of an unfinished delivery', async () => {
  await pressButtons('Enter delivery');
  await fillFields({ 'Amount (kg)': '2' }, getGroup('Salt'));
  await pressButtons(
    'Back',
    'What to order',
    'Receive',
    'Keep only this order',
    'Save',
  );
  expect([await bakery.readStock(spelt), await bakery.readStock(salt)]).toEqual(
    [25, 0],
  );
});
