import { expect, test } from './fixtures';

test("a baker's day, from an empty install, survives a restart", async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.tapButtons('Inventory', 'Add ingredient');
  await app.fillFields({
    Name: 'Flour',
    'Current stock': '5',
    Minimum: '4',
    'Unit price': '2',
  });
  await app.tapSave();
  await app.tapButtons('Back', 'Recipes', 'New recipe');
  await app.fillFields({
    Name: 'Baguette',
    'Base yield': '2',
    'Yield label': 'sticks',
  });
  await app.addRecipeLine('Flour', '500');
  await app.tapButtons('Save', '3×');
  await expect(app.getRow('Flour')).toContainText('1.5 kg');

  await app.tapButtons('Estimate Cost');
  await app.fillFields({ 'Margin %': '50' });
  await expect(app.getRow('Recommended price')).toContainText('$6.00');
  await app.tapButtons('Save estimate');
  await expect(app.getControl('textbox', 'Estimate name')).toBeFocused();
  await page.keyboard.type('Picnic\n');
  await expect(app.getRow('Quoted price')).toBeVisible();

  await app.tapButtons('Back', 'Log Batch');
  await app.fillFields({ 'Baker name': 'Sam' });
  await app.tapSave();
  await app.tapButtons('Back', 'Back', 'Inventory', /^Flour/, 'Remove stock');
  await app.fillFields({ Amount: '1,5' });
  await app.tapButtons(
    'Confirm',
    'Back',
    'Back',
    'Checklist',
    'Add tasks',
    'Add task',
  );
  await app.fillFields({ Task: 'Mop' });
  await app.tapButtons('Save', 'Back');
  await app.tapControl('checkbox', 'Mop');
  await expect(app.getText('1/1 done')).toBeVisible();

  await app.openApp();
  await expect(app.getControl('button', /^Flour/)).toContainText('3.5 kg');
  await expect(app.getText('1/1 done')).toBeVisible();
  await expect(app.getControl('button', /^Baguette/)).toContainText(
    'Today · Sam6sticks',
  );
  await app.tapButtons('Cost Estimator');
  await expect(app.getControl('button', /^Picnic/)).toContainText('$6.00');
});

test('a sourdough with two preferments goes from the editor to the weigh-out', async ({
  app,
}) => {
  await app.openApp('/?sample');
  await app.tapButtons('Recipes', 'New recipe');
  await app.fillFields({ Name: 'Miche', 'Base yield': '2' });
  await app.addRecipeLine('Bread flour', '800');
  await app.addRecipeLine('Water', '580');
  await app.addRecipeLine(/^Levain/, '200');
  await app.addRecipeLine(/^Poolish/, '200.2');
  await app.addRecipeLine('Sea salt', '2.4750');
  await app.selectOption('Unit', '% of flour');
  await app.tapSave();
  await expect(app.getRow('Hydration')).toContainText('78%');
  await expect(app.getRow('Prefermented flour')).toContainText('20%');

  await app.tapButtons('More');
  await app.tapControl('radio', 'Pieces');
  await app.fillFields({ Pieces: '48', 'Piece weight': '850' });
  await expect(app.getRow('Total weight')).toContainText('40.8 kg');
  await app.tapButtons('Weigh out');
  await app.tapControl('checkbox', 'Sea salt 448.8 g');
  await expect(app.getText('1 of 5 weighed')).toBeVisible();
});

test('seeing what is low, logging three products and an eight-item delivery take at most 24 taps', async ({
  app,
  page,
}) => {
  await app.openApp('/?sample');
  await expect(app.getControl('button', /^Bread flour/)).toContainText('Low');

  for (const product of ['Country sourdough', 'Baguette', 'Croissant']) {
    await app.tapControl('button', 'Log', app.getControl('group', product));
    await expect(app.getControl('switch', 'Take from stock')).toBeChecked();
    await app.tapSave();
    await expect(app.getControl('group', product)).toContainText('Logged');
  }

  await app.tapButtons('Enter delivery');
  // Scrolling is not a tap; a tall viewport mounts every row instead.
  await page.setViewportSize({ width: 390, height: 3000 });
  for (const item of [
    'Bread flour',
    'Butter',
    'Caster sugar',
    'Dark chocolate',
    'Eggs',
    'Fresh yeast',
    'Sea salt',
    'Whole milk',
  ]) {
    await app.fillFields({ Packs: '2' }, app.getControl('group', item));
  }
  await app.tapSave();
  console.log(`The day took ${app.tapCount} taps`);
  expect(app.tapCount).toBeLessThanOrEqual(24);

  await app.tapButtons('Inventory', /^Sea salt/, 'History');
  await expect(app.getText('+10 kg')).toBeVisible();
  await expect(page.getByText(/^Today, /)).toHaveCount(4);
});

test('the sample bakery is separate from the real one', async ({ app }) => {
  await app.openApp('/?sample');
  await app.openApp();
  await expect(app.getText('No batches logged')).toBeVisible();
});

test('the checklist starts a new day at midnight', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-10T23:30') });
  await app.openApp('/?sample');
  await page.clock.fastForward('31:00');
  await expect(app.getText('0/9 done')).toBeVisible();
});

test('a double tap does not save the screen that the first tap opened', async ({
  app,
  page,
}) => {
  await app.openApp('/?sample');
  await app.tapButtons('Recipes', /^Baguette/);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.tapButtons('Log Batch');
  await expect(app.getControl('button', 'Save')).toBeVisible();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await app.tapButtons('Back', 'Back', 'Back');
  await expect(app.getControl('group', 'Baguette')).toContainText(
    /Baguette\d+ baguettes/,
  );
});

test('Save scrolls to the first error', async ({ app }) => {
  await app.openApp('/?sample');
  await app.tapButtons('Recipes', /^Croissant/, 'Edit');
  await app.fillFields({ Name: '', Notes: 'Far down the form' });
  await app.tapButtons('Save');
  await expect(app.getText('Enter a name')).toBeInViewport();
});

test('a focused stocktake field stays in view when the viewport shrinks', async ({
  app,
  page,
}) => {
  await app.openApp('/?sample');
  await app.tapButtons('More', 'Stocktake');
  const row = app.getControl('group', 'Cardamom');
  await app.fillFields({ 'Amount (g)': '5' }, row);
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(app.getControl('textbox', 'Amount (g)', row)).toBeInViewport({
    ratio: 1,
  });
});

test('the log loads older pages as it scrolls', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-31T12:00') });
  await app.openApp('/?sample');
  await app.tapButtons('Production Log');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getText('Wed 10 Mar')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});
