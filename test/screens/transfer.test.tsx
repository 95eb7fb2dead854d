import { screen } from '@testing-library/react-native';
import { createBakery } from '../support/createBakery';
import { renderApp } from '../support/renderApp';
import {
  fillFields,
  flushUpdates,
  getField,
  getGroup,
  pressButtons,
  pressControl,
} from '../support/userActions';

let bakery;
let device;
let flour;
beforeEach(async () => {
  bakery = await createBakery();
  flour = await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '50',
    unitPrice: '0.8',
  });
  device = await renderApp(bakery);
});

async function readIngredientNames() {
  return (await bakery.repository.list('ingredients')).map(({ name }) => name);
}

describe('Import ingredients', () => {
  async function previewCells(text) {
    await pressButtons('Inventory', 'Import');
    await fillFields({ 'Or paste cells': text });
    await pressButtons('Preview');
  }

  test('previews old and new values without saving them', async () => {
    await previewCells('Name\tStock\nflour\t42');
    expect(screen.getByText('Current stock: 50 kg → 42 kg')).toBeVisible();
    expect(await bakery.readStock(flour)).toBe(50);
  });

  test('imports a chosen file and returns to the inventory', async () => {
    device.pickFile.mockResolvedValue({
      status: 'picked',
      name: 'stock.csv',
      bytes: Buffer.from('Name,Stock\nRye,25 kg'),
    });
    await pressButtons(
      'Inventory',
      'Import',
      'Choose file',
      'Import 1 ingredient',
    );
    expect(screen.getByText('1 ingredient added')).toBeVisible();
    expect(screen.getByRole('button', { name: /Rye/ })).toBeVisible();
  });

  test('states the limit for a file that is too large', async () => {
    device.pickFile.mockResolvedValue({ status: 'tooLarge', name: 'film.mp4' });
    await pressButtons('Inventory', 'Import', 'Choose file');
    expect(screen.getByText(/The limit is 5 MB/)).toBeVisible();
  });

  test('a problem row can be fixed in place', async () => {
    await previewCells('Name,Unit,Stock\nRye,kg,lots');
    await pressButtons(/Fix row 2/);
    await fillFields({ 'Current stock': '12' });
    await pressButtons('Confirm');
    expect(screen.getByText('12 kg in stock')).toBeVisible();
  });

  test('a fix that is still wrong keeps the sheet open with its error', async () => {
    await previewCells('Name,Unit,Stock\nRye,kg,lots');
    await pressButtons(/Fix row 2/);
    await fillFields({ 'Current stock': '-1' });
    await pressButtons('Confirm');
    expect(getField('Current stock')).toHaveProp(
      'accessibilityHint',
      "Can't be below 0",
    );
  });

  test('a skipped row is not imported', async () => {
    await previewCells('Name,Unit\nRye,kg\nBin bags,pcs');
    await pressButtons(/Bin bags/, 'Skip row', 'Import 1 ingredient');
    expect(await readIngredientNames()).toEqual(['Flour', 'Rye']);
  });

  test('a column can be reassigned', async () => {
    await previewCells('Name,Friday\nFlour,30');
    await pressButtons('Columns', /Friday/);
    await pressControl('radio', 'Current stock');
    expect(screen.getByText('Current stock: 50 kg → 30 kg')).toBeVisible();
  });

  test('one tap gives a unit to every row without one', async () => {
    await previewCells('Name,Stock\nRye,5\nOats,3');
    await pressControl('radio', 'kg');
    await pressButtons('Import 2 ingredients');
    expect(await readIngredientNames()).toEqual(['Flour', 'Rye', 'Oats']);
  });

  test('a new price leads to the recipes that it affects', async () => {
    await bakery.saveRecipe({ name: 'Tin loaf', lines: [['Flour', 1000]] });
    await previewCells('Name,Price\nFlour,1.20');
    await pressButtons('Import 1 ingredient');
    expect(screen.getByText('$0.80 → $1.20')).toBeVisible();
  });

  test('a failed save keeps the preview for another try', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await previewCells('Name,Unit\nRye,kg');
    bakery.failNextWrite();
    await pressButtons('Import 1 ingredient');
    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    await pressButtons('Import 1 ingredient');
    expect(await readIngredientNames()).toEqual(['Flour', 'Rye']);
  });

  test('leaving a preview asks first', async () => {
    await previewCells('Name,Unit\nRye,kg');
    await pressButtons('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Paste a recipe', () => {
  async function pasteRecipe(text) {
    await pressButtons('Recipes', 'Paste a recipe');
    await fillFields({ 'Recipe text': text });
  }

  test('a flagged line must be filled in before the recipe saves', async () => {
    await pasteRecipe('Rolls\nMakes 12\n500g flour\n2 tsp salt');
    await pressButtons('Review', 'Save');
    expect(screen.getByText(/“2 tsp salt”. Not a metric amount/)).toBeVisible();
    await fillFields({ Quantity: '10' }, getGroup('Line 2'));
    await pressButtons('Save');
    expect(await bakery.repository.list('recipeLines')).toMatchObject([
      { ingredientId: flour.id, qty: 500, unit: 'g' },
      { freeName: 'Salt', qty: 10, unit: 'g' },
    ]);
  });

  test('new names can be added to the inventory', async () => {
    await pasteRecipe('Rolls\nMakes 12\n500g flour\n10 g salt');
    await pressControl('switch', 'Add new names to inventory');
    await pressButtons('Review', 'Save');
    expect(await readIngredientNames()).toEqual(['Flour', 'Salt']);
  });

  test('text without ingredients gets an error', async () => {
    await pasteRecipe('Makes 12');
    await pressButtons('Review');
    expect(screen.getByText(/No ingredients found/)).toBeVisible();
  });
});

describe('Export', () => {
  async function exportInventory() {
    await pressButtons('Settings', /Export/, /Inventory/);
    await flushUpdates();
  }

  test('hands the file to the save dialog', async () => {
    await exportInventory();
    const [{ name, bytes }] = device.saveFile.mock.lastCall;
    expect(name).toBe('tarebook-inventory-2027-03-10.csv');
    expect(Buffer.from(bytes).toString()).toContain('Flour,kg,50,0,0.8,kg');
  });

  test('claims nothing when the dialog is cancelled', async () => {
    device.saveFile.mockResolvedValue('cancelled');
    await exportInventory();
    expect(device.saveFile).toHaveBeenCalled();
    expect(screen.queryByText(/File saved/)).toBeNull();
  });

  test('says so when saving fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    device.saveFile.mockRejectedValue(new Error('Disk full'));
    await exportInventory();
    expect(
      screen.getByText("Couldn't save the file — try again"),
    ).toBeVisible();
  });
});
