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

for (const [multiplier, text] of [
  ['3', '1125 g'],
  ['0', 'Must be more than 0'],
]) {
  test(`the scaler keeps its rows in place when "${text}" appears`, async ({
    app,
  }) => {
    await app.fillFields({
      'Recipe text': ['Loaf', 'Makes 1', '375 g rye', '9 g salt'].join('\n'),
    });
    await app.tapButtons('Review', 'Save', '2×');
    const initialBox = await app.getRow('Salt').boundingBox();
    await app.fillFields({ Multiplier: multiplier });
    await expect(app.getText(text)).toBeVisible();
    expect(await app.getRow('Salt').boundingBox()).toEqual(initialBox);
  });
}

test('a field keeps its focus while it is scrolled far away', async ({
  app,
}) => {
  await app.fillFields({
    'Recipe text': ['Blend', 'Makes 1', ...LINES].join('\n'),
  });
  await app.tapButtons('Review');
  const firstLine = app.getControl('group', 'Line 1');
  await app.tapControl('textbox', 'Quantity', firstLine);
  await app.getControl('button', 'Add line').scrollIntoViewIfNeeded();
  await expect(app.getControl('group', 'Line 2')).toBeHidden();
  await expect(app.getControl('textbox', 'Quantity', firstLine)).toBeFocused();
});

test('scrolling back over skipped rows does not change the page height', async ({
  app,
}) => {
  const tallLines = LINES.map(
    line => `${line} with a name that is long enough to wrap`,
  );
  await app.fillFields({
    'Recipe text': ['Blend', 'Makes 1', ...tallLines].join('\n'),
  });
  await app.tapButtons('Review', 'Save');
  const total = app.getRow('Total weight');
  const measureListHeight = async () =>
    (await total.boundingBox()).y -
    (await app.getText('Ingredients').boundingBox()).y;
  await total.scrollIntoViewIfNeeded();
  await expect(app.getText('1 g')).toBeHidden();
  await total.scrollIntoViewIfNeeded();
  await expect(app.getText('40 g')).toBeVisible();
  const initialHeight = await measureListHeight();

  await app.page.mouse.move(200, 400);
  await app.page.mouse.wheel(0, -1400);
  await expect(app.getText('20 g')).toBeVisible();
  expect(await measureListHeight()).toBe(initialHeight);
});

test('the estimator keeps its scroll position while a number is half typed', async ({
  app,
}) => {
  await app.fillFields({
    'Recipe text': ['Blend', 'Makes 1', ...LINES].join('\n'),
  });
  await app.tapButtons('Review', 'Save', 'Estimate Cost');
  await expect(app.getRow('Subtotal')).toBeVisible();
  const field = app.getControl('textbox', 'Multiplier');
  await field.evaluate(element => element.scrollIntoView());
  const { y } = await field.boundingBox();
  await field.fill('0.');
  await expect(app.getRow('Subtotal')).toBeHidden();
  expect(Math.abs((await field.boundingBox()).y - y)).toBeLessThan(2);
});
