import { createWorkbook } from '../support/createWorkbook';
import { expect, test } from './fixtures';

const PRICE_LIST = createWorkbook([
  ['Mill prices, spring'],
  ['Product', 'Pack size', 'Price'],
  ['Épeautre', '25 kg', 30],
  ['Rye', '50 lb', 20],
]);

test('a workbook is imported, fixed, used in a pasted recipe and exported', async ({
  app,
  page,
}) => {
  async function chooseFile(file) {
    const fileChooser = page.waitForEvent('filechooser');
    await app.tapButtons('Choose file');
    await (await fileChooser).setFiles(file);
  }

  await app.openApp();
  await app.tapButtons('Inventory', 'Import');
  await chooseFile({
    name: 'prices.xlsx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(PRICE_LIST),
  });
  await app.tapButtons(/Fix row 4/);
  await app.fillFields({ 'Pack size': '22.7 kg' });
  await app.tapButtons('Confirm', 'Import 2 ingredients');
  await expect(app.getText('2 ingredients added')).toBeVisible();

  await app.tapButtons('Back', 'Recipes', 'Paste a recipe');
  await app.fillFields({
    'Recipe text': 'Spelt loaf\nMakes 2 loaves\n1,5 kg epeautre',
  });
  await app.tapButtons('Review', 'Save', 'Estimate Cost');
  await expect(app.getRow('Total cost')).toContainText('$1.80');

  await app.openApp();
  const download = page.waitForEvent('download');
  await app.tapButtons(
    'Settings',
    /^Export/,
    /^Inventory/,
    'Back',
    /^Import ingredients/,
  );
  await chooseFile(await (await download).path());
  await expect(app.getText('Unchanged (2)')).toBeVisible();
});
