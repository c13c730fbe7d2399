import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Search', async ({ page, launchApp }) => {
  await launchApp();
  await page.getByRole('button', { name: 'Search' }).click();
  await captureScreen(page, 'search-empty');

  const field = page.getByRole('searchbox');
  await field.fill('ka');
  await captureScreen(page, 'search-results');

  await field.press('Enter');
  await field.fill('zenith');
  await captureScreen(page, 'search-no-results');

  await field.press('Enter');
  await field.clear();
  await captureScreen(page, 'search-recent');
});
