import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { openBackupScreen } from '../support/journalSteps';
import { chooseFile, clickButton } from '../support/pageSteps';

async function downloadBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Create backup'),
  ]);
  return readFile(await download.path(), 'utf8');
}

async function clearStorage(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: 'indexeddb',
  });
}

test('backup, clear and restore gives the same trades and day notes', async ({
  page,
  launchApp,
}) => {
  await launchApp({ journal: 'sample' });
  await openBackupScreen(page);
  const backupText = await downloadBackup(page);
  await clearStorage(page);
  await launchApp();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByText('Log your first trade')).toBeVisible();
  await openBackupScreen(page);

  await chooseFile(page, 'Choose backup file', 'backup.json', backupText);
  await clickButton(page, 'Restore');

  const { trades, dayNotes } = JSON.parse(backupText);
  expect(JSON.parse(await downloadBackup(page))).toMatchObject({ trades, dayNotes });
});
