import { serializeBackup } from '@lotbook/core';
import { buildBackup } from '@lotbook/core/test/buildBackup';
import { buildTrade } from '@lotbook/core/test/buildTrade';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openBackupScreen } from '../support/journalSteps';
import { chooseFile } from '../support/pageSteps';

test('Backup and restore', async ({ page, launchApp }) => {
  await launchApp({ journal: 'sample' });
  await openBackupScreen(page);
  await captureScreen(page, 'backup');

  await chooseFile(page, 'Choose backup file', 'trades.csv', 'date,symbol');
  await captureScreen(page, 'backup-wrong-file');

  const trades = Array.from({ length: 1284 }, (_, index) => buildTrade({ id: `trade-${index}` }));
  await chooseFile(
    page,
    'Choose backup file',
    'backup.json',
    serializeBackup(buildBackup({ trades })),
  );
  await captureScreen(page, 'backup-review');
});
