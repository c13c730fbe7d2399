import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
test('Journal', async ({ page, launchApp }) => {
  await launchApp({ journal: 'sample' });
  await page.getByRole('tab', { name: 'Journal' }).click();
  await captureScreen(page, 'journal-month', { isFullLength: true });
});
