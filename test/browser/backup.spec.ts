import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test, type AppDriver } from './fixtures';

async function downloadBackup(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.tapButtons('Settings', 'Back up');
  await expect(app.getText(/^Last backup: /)).toBeVisible();
  return (await download).path();
}

/** Masks the file's own timestamp, the only value that differs between two backups of the same rows. */
function readRows(path: string) {
  const text = gunzipSync(readFileSync(path)).toString();
  return text.replaceAll(
    JSON.parse(text.slice(0, text.indexOf('\n'))).createdAt,
    '',
  );
}

test('back up, delete all and restore gives identical rows', async ({
  app,
}) => {
  await app.openApp('/?sample');
  const backupPath = await downloadBackup(app);
  await app.tapButtons('Delete all data');
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.tapButtons('Delete everything');
  await expect(app.getText('No batches logged')).toBeVisible();

  await app.pickBackup(backupPath);
  await expect(app.getText(/^16 ingredients, 9 recipes/)).toBeVisible();
  await app.tapButtons('Replace everything');
  await expect(app.getText('Backup restored')).toBeVisible();

  await app.openApp('/?sample');
  expect(readRows(await downloadBackup(app))).toBe(readRows(backupPath));
});
