import { screen } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { createBackup } from '../../domain/backup/createBackup';
import { migrations, schema } from '../../services/database/schema';
import { connect, querySql } from '../../services/database/sqlite/connect';
import { createSqliteStorage } from '../../services/database/sqlite/createSqliteStorage';
import { createSqliteStore } from '../../services/database/sqlite/createSqliteStore';
import { createBakery } from '../support/createBakery';
import { renderApp } from '../support/renderApp';
import { createDatabasePath } from '../support/sqlite';
import {
  fillFields,
  flushUpdates,
  getField,
  pressButtons,
} from '../support/userActions';

const TOAST = "Couldn't save — try again";

let bakery, flour;
beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
  bakery = await createBakery();
  flour = await bakery.saveIngredient({
    name: 'Flour',
    stockQty: '5',
    minQty: '9',
  });
});

async function pickBackup(device, transformBytes = bytes => bytes) {
  const { bytes } = await bakery.runAction(createBackup(async () => {}));
  device.pickFile.mockResolvedValue({
    status: 'picked',
    name: 'backup',
    bytes: transformBytes(bytes),
  });
  await pressButtons('Restore');
}

test('a failed write shows the toast and keeps the input, and the retry applies once', async () => {
  await renderApp(bakery);
  await pressButtons('Flour', 'Remove stock');
  await fillFields({ Amount: '1,5' });
  bakery.failNextWrite();
  await pressButtons('Confirm');
  expect(screen.getByText(TOAST)).toBeOnTheScreen();
  expect(getField('Amount')).toHaveDisplayValue('1,5');
  await pressButtons('Confirm');
  expect(await bakery.readStock(flour)).toBe(3.5);
});

test('a full disk shows the toast and keeps the form', async () => {
  const database = await connect({
    dbName: createDatabasePath(),
    schema,
    migrations,
  });
  await renderApp(await createBakery(createSqliteStore(database)));
  await querySql(database, 'pragma max_page_count = 1');
  await pressButtons('No batches logged');
  await fillFields({
    'Product name': 'Bun',
    Quantity: '1',
    Notes: '🥐'.repeat(2000),
  });
  await pressButtons('Save');
  expect(screen.getByText(TOAST)).toBeOnTheScreen();
  expect(getField('Product name')).toHaveDisplayValue('Bun');
});

test('a wrong confirmation deletes nothing', async () => {
  await renderApp(bakery);
  await pressButtons('Settings', 'Delete all data');
  await fillFields({ 'Type DELETE to confirm': 'yes' });
  await pressButtons('Delete everything');
  expect(await bakery.readStock(flour)).toBe(5);
});

test('a render error shows the recovery screen, which leads back to the Dashboard', async () => {
  const device = await renderApp(bakery);
  await bakery.saveRecipe({ name: 'Loaf', lines: [['Flour', 1]] });
  device.keepScreenAwake.mockImplementation(() => {
    throw new Error('Native module failure');
  });
  await pressButtons('Recipes', 'Loaf', 'Weigh out');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressButtons('Try again');
  expect(screen.getByText('Latest batches')).toBeOnTheScreen();
});

test('a database that will not open offers a restore', async () => {
  const baseName = createDatabasePath();
  writeFileSync(`${baseName}.db`, 'not a database'.repeat(100));
  const device = await renderApp(
    bakery,
    createSqliteStorage({ baseName, getCurrentTime: bakery.getCurrentTime }),
  );
  expect(screen.getByText("Your books won't open")).toBeOnTheScreen();
  expect(device.hideSplash).toHaveBeenCalled();
  await pickBackup(device);
  await pressButtons('Replace everything');
  await flushUpdates();
  expect(screen.getByText('Flour')).toBeOnTheScreen();
});

test('a cut backup is refused by cause, with nothing changed', async () => {
  const device = await renderApp(bakery);
  await pressButtons('Settings');
  await pickBackup(device, bytes => bytes.subarray(0, bytes.length / 2));
  expect(screen.getByText(/cut short.*Nothing was changed/)).toBeOnTheScreen();
  expect(await bakery.readStock(flour)).toBe(5);
});

test.each([
  ['saved', 'Last backup: 10 Mar 2027'],
  ['cancelled', 'No backup yet'],
])('a %s backup leaves Settings saying %s', async (status, expectedText) => {
  const device = await renderApp(bakery);
  device.saveFile.mockResolvedValue(status);
  await pressButtons('Settings', 'Back up');
  await screen.findByRole('button', { name: 'Back up' });
  await flushUpdates();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
