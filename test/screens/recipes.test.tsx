import { act, screen } from '@testing-library/react-native';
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
  pressControl,
  readRow,
} from '../support/userActions';

let bakery, device;
beforeEach(async () => {
  bakery = await createSqliteBakery();
  await bakery.saveIngredient({
    name: 'Épeautre',
    role: 'flour',
    allergens: ['gluten'],
  });
  await bakery.saveIngredient({ name: 'Water', role: 'liquid' });
  await bakery.saveRecipe({
    name: 'Pâte fermentée',
    lines: [
      ['Épeautre', 100],
      ['Water', 100],
    ],
  });
  await bakery.saveRecipe({
    name: 'Loaf',
    yieldServings: '2',
    yieldLabel: 'loaves',
    lines: [
      ['Épeautre', 1125],
      ['Water', 600],
      ['Pâte fermentée', 250],
    ],
  });
  device = await renderApp(bakery);
  await pressButtons('Recipes');
});

test('the list shows yield and line count', () => {
  expect(screen.getByText('2 loaves · 3 lines')).toBeOnTheScreen();
});

test('the list search ignores accents', async () => {
  await fillFields({ 'Search recipes': 'pate' });
  expect(screen.getByText('Pâte fermentée')).toBeOnTheScreen();
  expect(screen.queryByText('Loaf')).toBeNull();
});

describe('the editor', () => {
  async function addLine(query, option, quantity, lineLabel) {
    await pressButtons('Add line');
    await fillFields({ 'Search or type a name': query });
    await pressButtons(option);
    await fillFields({ Quantity: quantity }, getGroup(lineLabel));
  }

  test('saves a new recipe and lands on its scaler', async () => {
    await pressButtons('New recipe');
    await fillFields({ Name: 'Roll', 'Base yield': '6' });
    await addLine('epeautre', 'Épeautre', '2,75', 'Line 1');
    await addLine('Poppy', 'Use “Poppy” as free text', '0.6667', 'Line 2');
    await pressButtons('Save', '3×');
    expect([readRow('Épeautre')[1], readRow('Poppy')[1]]).toEqual([
      '8.25 g',
      '2 g',
    ]);
  });

  test('puts a line under a heading', async () => {
    await pressButtons('Pâte fermentée', 'Edit', 'Add heading');
    await fillFields({ Heading: 'Topping' });
    await addLine('Poppy', 'Use “Poppy” as free text', '5', 'Line 4');
    await pressButtons('Save');
    expect(screen.getByRole('heading', { name: 'Topping' })).toBeOnTheScreen();
  });

  test('blocks a blank yield beside its field', async () => {
    await pressButtons('New recipe');
    await fillFields({ Name: 'Roll' });
    await pressButtons('Save');
    expect(getField('Base yield')).toHaveProp(
      'accessibilityHint',
      'Enter a number',
    );
  });

  test('moves and removes lines', async () => {
    await pressButtons(
      'Loaf',
      'Edit',
      'Move line 3 up',
      'Remove line 1',
      'Save',
    );
    expect(
      screen.getAllByText(/^Base \d/).map(text => text.props.children),
    ).toEqual([expect.stringMatching('250 g'), expect.stringMatching('600 g')]);
  });

  test('asks before discarding changes', async () => {
    await pressButtons('Loaf', 'Edit');
    await fillFields({ Name: 'Miche' });
    await pressButtons('Back', 'Keep editing');
    expect(getField('Name')).toHaveDisplayValue('Miche');
  });

  test('keeps a half-typed recipe across a restart', async () => {
    await pressButtons('New recipe');
    await fillFields({ Name: 'Stollen' });
    await restartApp(bakery);
    await pressButtons('Unfinished recipe');
    expect(getField('Name')).toHaveDisplayValue('Stollen');
  });

  test.each([[['Save']], [['Back', 'Discard']]])(
    'leaves no draft after %j',
    async buttons => {
      await pressButtons('Loaf', 'Edit');
      await fillFields({ Name: 'Miche' });
      await restartApp(bakery);
      await pressButtons('Unfinished recipe', ...buttons);
      expect(await bakery.repository.count('drafts')).toBe(0);
    },
  );

  test('keeps an unfinished recipe while another new one is saved', async () => {
    await pressButtons('New recipe');
    await fillFields({ Name: 'Stollen' });
    await restartApp(bakery);
    await pressButtons(
      'Recipes',
      'Loaf',
      'Duplicate',
      'Save',
      'Back',
      'Back',
      'Back',
    );
    expect(screen.getByText('Stollen · not saved yet')).toBeOnTheScreen();
  });

  test('shows a cycle beside its line', async () => {
    await pressButtons('Pâte fermentée', 'Edit');
    await addLine('', 'Loaf', '5', 'Line 3');
    await pressButtons('Save');
    expect(
      getGroup('Line 3').getByText(/^Loaf already uses Pâte fermentée/),
    ).toBeOnTheScreen();
  });

  test('names the recipes that block a deletion', async () => {
    await pressButtons('Pâte fermentée', 'Edit', 'Delete');
    expect(
      screen.getByText('Remove it from these recipes first: Loaf'),
    ).toBeOnTheScreen();
  });

  test('duplicates a recipe', async () => {
    await pressButtons('Loaf', 'Duplicate', 'Save');
    expect(
      await bakery.repository.list('recipes', { where: { lineCount: 3 } }),
    ).toMatchObject([{ name: 'Loaf' }, { name: 'Loaf (copy)' }]);
  });
});

describe('the scaler', () => {
  beforeEach(() => pressButtons('Loaf'));

  test('shows exact grams under a rounded kilogram amount', () => {
    expect(readRow('Épeautre').slice(1)).toEqual(['1.13 kg', '1125 g']);
  });

  test('shows the total weight and the weight per piece', () => {
    expect(readRow('Total weight')).toEqual([
      '987.5 g per piece',
      '1.98 kg',
      '1975 g',
    ]);
  });

  test('keeps the factor when the mode changes', async () => {
    await pressButtons('3×');
    await pressControl('radio', 'Target servings');
    expect(getField('Target servings')).toHaveDisplayValue('6');
  });

  test('shows an error and no scaled amounts for an invalid multiplier', async () => {
    await fillFields({ Multiplier: '1001' });
    expect(screen.getByText('Must be 1000 or less')).toBeOnTheScreen();
    expect(readRow('Water')[1]).toBe('–');
  });

  test('unfolds a sub-recipe at the amount needed', async () => {
    await pressButtons('3×', 'Pâte fermentée');
    expect(screen.getAllByText('375 g')).toHaveLength(2);
  });

  test('weighs out a sub-recipe at the amount needed', async () => {
    await pressButtons('Pâte fermentée', '3×', 'Weigh out Pâte fermentée');
    expect(screen.getByRole('checkbox', { name: 'Water' })).toHaveTextContent(
      'Water375 g',
    );
  });

  test.each(['Weigh out', 'Log Batch', 'Estimate Cost'])(
    'disables %s while the multiplier is invalid',
    async name => {
      await fillFields({ Multiplier: '0' });
      expect(screen.getByRole('button', { name })).toBeDisabled();
      await fillFields({ Multiplier: '0.5' });
      expect(screen.getByRole('button', { name })).toBeEnabled();
    },
  );

  test.each([
    ['Total weight', { 'Total weight': '3950' }, '1.2 kg'],
    [
      'Pieces',
      { Pieces: '8', 'Piece weight': '790', 'Loss %': '20' },
      '2.4 kg',
    ],
    ['One line', { 'I have': '375' }, '200 g'],
  ])('scales by %s', async (mode, fields, expectedWater) => {
    await pressButtons('More');
    await pressControl('radio', mode);
    await fillFields(fields);
    expect(readRow('Water')[1]).toBe(expectedWater);
  });

  test('keeps the last valid factor when the mode changes after an error', async () => {
    await pressButtons('3×');
    await fillFields({ Multiplier: '' });
    await pressControl('radio', 'Target servings');
    expect(getField('Target servings')).toHaveDisplayValue('6');
  });

  test('names the field in error when scaling by pieces', async () => {
    await pressButtons('More');
    await pressControl('radio', 'Pieces');
    await fillFields({ 'Loss %': '100' });
    expect(
      screen.getByText('Loss %: Must be between 0 and 99.9'),
    ).toBeOnTheScreen();
  });

  test('keeps the typed pieces after a look at another mode', async () => {
    await pressButtons('More');
    await pressControl('radio', 'Pieces');
    await fillFields({ Pieces: '48', 'Piece weight': '850' });
    await pressControl('radio', 'Total weight');
    await pressControl('radio', 'Pieces');
    expect(getField('Pieces')).toHaveDisplayValue('48');
    expect(getField('Piece weight')).toHaveDisplayValue('850');
  });

  test('shows the true piece weight for a count with a long fraction', async () => {
    await fillFields({ Multiplier: '1/3' });
    await pressButtons('More');
    await pressControl('radio', 'Pieces');
    expect(getField('Piece weight')).toHaveDisplayValue('987.5');
  });

  test('keeps the amount on hand when an edit changes that line', async () => {
    await pressButtons('More');
    await pressControl('radio', 'One line');
    await fillFields({ 'I have': '2000' });
    await pressButtons('Edit');
    await fillFields({ Quantity: '1000' }, getGroup('Line 1'));
    await pressButtons('Save');
    expect(readRow('Water')[1]).toBe('1.2 kg');
  });

  test('keeps the target servings when an edit changes the yield', async () => {
    await pressControl('radio', 'Target servings');
    await fillFields({ 'Target servings': '4' });
    await pressButtons('Edit');
    await fillFields({ 'Base yield': '8' });
    await pressButtons('Save');
    expect(readRow('Water')[1]).toBe('300 g');
  });

  test('counts sub-recipes in hydration and prefermented flour', () => {
    expect([...readRow('Hydration'), ...readRow('Prefermented flour')]).toEqual(
      ['58%', '10%'],
    );
  });

  test('marks the allergen list incomplete', () => {
    expect(
      screen.getByText('This list is incomplete. Not checked: Water'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Log Batch', 'Quantity', '6'],
    ['Estimate Cost', 'Multiplier', '3'],
  ])('carries the scale to %s', async (button, field, expected) => {
    await pressButtons('3×', button);
    expect(getField(field)).toHaveDisplayValue(expected);
  });
});

describe('the scaler, with a line in ml', () => {
  beforeEach(async () => {
    await act(() =>
      bakery.saveRecipe({
        name: 'Batter',
        lines: [
          ['Épeautre', 500],
          ['Beer', 330, 'ml'],
        ],
      }),
    );
    await flushUpdates();
    await pressButtons('Batter', '3×');
  });

  test('says what the total weight leaves out', () => {
    expect(readRow('Total weight')).toEqual([
      'Partial: leaves out 990 ml',
      '1.5 kg',
    ]);
  });

  test('keeps the factor after refusing to scale by weight', async () => {
    await pressButtons('More');
    await pressControl('radio', 'Total weight');
    expect(screen.getByText(/so the weight is partial/)).toBeOnTheScreen();
    await pressControl('radio', 'Multiplier');
    expect(getField('Multiplier')).toHaveDisplayValue('3');
  });
});

describe('the weigh-out', () => {
  beforeEach(() => pressButtons('Loaf', '2×', 'Weigh out'));

  test('keeps the screen awake until it closes', async () => {
    expect(device.keepScreenAwake).toHaveBeenCalledTimes(1);
    expect(device.releaseWakeLock).not.toHaveBeenCalled();
    await pressButtons('Back');
    expect(device.releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  test('keeps its scale and ticks across a restart', async () => {
    await pressControl('checkbox', 'Épeautre');
    await restartApp(bakery);
    await pressButtons('Loaf');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(
      'Épeautre2250 g',
    );
  });

  test('leaves no draft when closed without a tick', async () => {
    await pressButtons('Back');
    expect(await bakery.repository.count('drafts')).toBe(0);
  });

  test('ends when the batch is logged', async () => {
    await pressControl('checkbox', 'Épeautre');
    await pressButtons('Log Batch', 'Save');
    expect(await bakery.readSnapshot()).toMatchObject({
      drafts: [],
      productionLogs: [{ quantity: 4 }],
    });
  });
});
