import { expect, test } from './fixtures';

const LINES = Array.from({ length: 40 }, (_, index) => `${index + 1} g spice`);

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.tapButtons('Recipes', 'Paste a recipe');
});

test('Save scrolls to an error in a line that is not mounted', async ({
  app,
}) => {
  await app.fillFields({
    'Recipe text': ['Blend', 'Makes 1', ...LINES, '2 tbsp oil'].join('\n'),
  });
  await app.tapButtons('Review', 'Save');
  await expect(
    app.getControl('group', 'Line 41').getByText('Enter a number'),
  ).toBeInViewport();
});

test('the scaler shows the last line once it is scrolled to', async ({
  app,
}) => {
  await app.fillFields({
    'Recipe text': ['Blend', 'Makes 1', ...LINES, '70 g salt'].join('\n'),
  });
  await app.tapButtons('Review', 'Save', '3×');
  await app.getRow('Total weight').scrollIntoViewIfNeeded();
  await expect(app.getText('210 g')).toBeInViewport();
});

test('the scaler updates the total below the viewport', async ({ app }) => {
  await app.fillFields({
    'Recipe text': ['Blend', 'Makes 1', ...LINES].join('\n'),
  });
  await app.tapButtons('Review', 'Save');
  await app.fillFields({ Multiplier: '0.5' });
  await expect(app.getRow('Total weight')).not.toBeInViewport();
  await expect(app.getRow('Total weight')).toContainText('410 g');
});

test('the scaler keeps its rows in place when exact grams appear', async ({
  app,
}) => {
  await app.fillFields({
    'Recipe text': ['Loaf', 'Makes 1', '375 g rye', '9 g salt'].join('\n'),
  });
  await app.tapButtons('Review', 'Save', '2×');
  const initialBox = await app.getRow('Salt').boundingBox();
  await app.tapButtons('3×');
  await expect(app.getText('1125 g')).toBeVisible();
  expect(await app.getRow('Salt').boundingBox()).toEqual(initialBox);
});
