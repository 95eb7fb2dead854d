import { screen } from '@testing-library/react-native';
import { formatExactCents, toFraction } from '../support/exactArithmetic';
import { createSqliteBakery, renderApp } from '../support/renderApp';
import {
  fillFields,
  getGroup,
  pressButtons,
  pressControl,
  readRow,
  selectOption,
} from '../support/userActions';

const FLOUR_PER_GRAM = toFraction('18.50').div(25_000);
const EGG = toFraction('7.49').div(30);

function formatDollars(value) {
  return `$${formatExactCents(value)}`;
}

function formatMargin(cost, price) {
  return `${price.sub(cost).div(price).mul(100).round(1)}%`;
}

/** Works out the job below in exact fractions, independently of the app. */
function calculateExpected(butterPerKg) {
  const butterPerGram = toFraction(butterPerKg).div(1000);
  const pastryPerGram = FLOUR_PER_GRAM.mul(500)
    .add(butterPerGram.mul(300))
    .div(750);
  const croissant = FLOUR_PER_GRAM.mul(1000)
    .add(butterPerGram.mul(650))
    .div(30);
  const tartSlice = pastryPerGram.mul(280).add(EGG.mul(5)).div(7);
  const loaf = FLOUR_PER_GRAM.mul(3300).div(6);
  const overheads = toFraction('2.5')
    .mul('17.20')
    .add(toFraction('0.07').mul(100 + 21 + 6))
    .add(12);
  const cost = croissant
    .mul(100)
    .add(tartSlice.mul(21))
    .add(loaf.mul(6))
    .add(overheads);
  return { croissant, tartSlice, cost, price: cost.div('0.65') };
}

const before = calculateExpected('8.20');
const after = calculateExpected('9.84');

async function quoteJob() {
  await pressButtons('Cost Estimator');
  await selectOption('Recipe', 'Croissant');
  await selectOption('Scale by', 'Quantity');
  await fillFields({ Quantity: '100' });
  await pressButtons('Add product', 'Tart');
  await fillFields({ Multiplier: '3' }, getGroup('Product 2'));
  await pressButtons(
    'Add product',
    'Loaf',
    'Add overhead',
    'Add overhead',
    'Add overhead',
  );
  await pressControl('radio', 'Hours × rate', getGroup('Overhead 1'));
  await pressControl('radio', 'Per piece', getGroup('Overhead 2'));
  await fillFields({
    Hours: '2,5',
    'Rate per hour': '17.20',
    'Amount per piece': '0.07',
    Amount: '12',
    'Margin %': '35',
  });
  await pressButtons('Save estimate');
  await fillFields({ 'Estimate name': 'Wedding' });
  await pressButtons('Save', 'Back');
}

let bakery, device;
beforeEach(async () => {
  bakery = await createSqliteBakery();
  await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '50',
    packQty: '25',
    packPrice: '18.50',
  });
  await bakery.saveIngredient({
    name: 'Butter',
    stockQty: '20',
    unitPrice: '8.20',
  });
  await bakery.saveIngredient({
    name: 'Eggs',
    unit: 'unit',
    packUnit: 'unit',
    packQty: '30',
    packPrice: '7.49',
  });
  await bakery.saveRecipe({
    name: 'Pastry',
    outputQty: '750',
    lines: [
      ['Flour', 500],
      ['Butter', 300],
    ],
  });
  await bakery.saveRecipe({
    name: 'Tart',
    yieldServings: '7',
    sellingPrice: '0.49',
    lines: [
      ['Pastry', 280],
      ['Eggs', 5, 'unit'],
    ],
  });
  await bakery.saveRecipe({
    name: 'Loaf',
    yieldServings: '6',
    lines: [['Flour', 3.3, 'kg']],
  });
  await bakery.logRecipe(
    await bakery.saveRecipe({
      name: 'Croissant',
      yieldServings: '30',
      sellingPrice: '2.80',
      lines: [
        ['Flour', 1000],
        ['Butter', 650],
      ],
    }),
    60,
  );
  device = await renderApp(bakery);
  await quoteJob();
  await pressButtons('Inventory', 'Butter');
  await fillFields({ 'Unit price': '9.84' });
  await pressButtons('Save');
});

describe('after butter rises by 20% under a three-product quote', () => {
  test('the affected recipes show their cost before and after', () => {
    expect(
      screen.getByText(
        `${formatDollars(before.tartSlice.mul(7))} → ${formatDollars(after.tartSlice.mul(7))}`,
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Loaf')).toBeNull();
  });

  test("the estimate shows saved beside today's figures", async () => {
    await pressButtons('Done', 'Back', 'Cost Estimator', 'Wedding');
    expect(readRow('Cost today')).toEqual([
      `Saved: ${formatDollars(before.cost)}`,
      formatDollars(after.cost),
    ]);
    expect(readRow('Price today')).toEqual([
      `Saved: ${formatDollars(before.price)}`,
      formatDollars(after.price),
    ]);
    expect(readRow('The quoted price now earns')).toContain(
      formatMargin(after.cost, before.price),
    );
  });

  test('the shared quote keeps the quoted price', async () => {
    await pressButtons(
      'Done',
      'Back',
      'Cost Estimator',
      'Wedding',
      'Share quote',
    );
    expect(device.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`Total: ${formatDollars(before.price)}`),
    );
  });

  test('an explicit update replaces the figures', async () => {
    await pressButtons(
      'Done',
      'Back',
      'Cost Estimator',
      'Wedding',
      'Update estimate',
      "Replace with today's figures",
    );
    expect(readRow('Quoted price')).toContain(formatDollars(after.price));
    expect(await bakery.repository.count('costEstimates')).toBe(1);
  });

  test.each(['Back', 'New'])(
    '%s asks before discarding edits to the estimate',
    async button => {
      await pressButtons('Done', 'Back', 'Cost Estimator', 'Wedding');
      await fillFields({ 'Margin %': '40' });
      await pressButtons(button);
      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    },
  );

  test('the cost breakdown gives the share of the labour', async () => {
    await pressButtons('Done', 'Back', 'Cost Estimator', 'Wedding');
    expect(
      screen.getByText(
        `$43.00 · ${toFraction(4300).div(after.cost).round(1)}%`,
      ),
    ).toBeOnTheScreen();
  });

  test('a recipe shows its margin on ingredients', async () => {
    await pressButtons('Croissant');
    expect(readRow('Margin on ingredients')).toContain(
      formatMargin(after.croissant, toFraction('2.80')),
    );
  });

  test('deleting a quoted recipe states how many estimates go with it', async () => {
    await pressButtons('Tart', 'Edit', 'Delete');
    expect(
      screen.getByText(/also deletes 1 saved estimate\./),
    ).toBeOnTheScreen();
  });

  test('Margins lists the worst product first', async () => {
    await pressButtons('Done', 'Back', 'More', 'Margins');
    expect(screen.getAllByText(/%$/).map(text => text.props.children)).toEqual([
      formatMargin(after.tartSlice, toFraction('0.49')),
      'Under 30%',
      formatMargin(after.croissant, toFraction('2.80')),
    ]);
  });

  test('the report values each batch at the price of its time', async () => {
    await pressButtons(
      'Done',
      'Back',
      'Recipes',
      'Croissant',
      'Log Batch',
      'Save',
      'Back',
      'Back',
      'More',
      'Reports',
    );
    await pressControl('radio', 'Ingredients');
    expect(readRow('Value used')).toContain(
      formatDollars(before.croissant.mul(60).add(after.croissant.mul(30))),
    );
    expect(readRow('Stock value')).toContain(
      formatDollars(
        FLOUR_PER_GRAM.mul(47_000).add(toFraction('18.05').mul('9.84')),
      ),
    );
  });
});
