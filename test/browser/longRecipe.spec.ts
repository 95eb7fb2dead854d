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
