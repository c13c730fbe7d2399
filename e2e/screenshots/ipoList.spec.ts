import { captureScreen } from '../support/captureScreen';
import { failStorageWrites } from '../support/failStorageWrites';
import { expect, test } from '../support/fixtures';

test('IPO list groups', async ({ page, launchApp }) => {
  await launchApp();
  await page.getByRole('button', { name: 'Star Kaveri Grid Systems' }).click();
  await captureScreen(page, 'ipo-list-ongoing');
  for (const group of ['Upcoming', 'Allotted', 'Closed']) {
    await page.getByRole('tab', { name: group }).click();
    await captureScreen(page, `ipo-list-${group.toLowerCase()}`, { isFullLength: true });
  }
});

test('IPO list loading', async ({ page, launchApp }) => {
  await page.route('**/v1/ipos', () => undefined);
  await launchApp();
  await captureScreen(page, 'ipo-list-loading');
});

test('IPO list empty', async ({ page, feed, launchApp }) => {
  feed.setIpos([]);
  await launchApp();
  await expect(page.getByText('No IPOs in this group')).toBeVisible();
  await captureScreen(page, 'ipo-list-empty');
});

test('IPO list offline', async ({ page, context, launchApp }) => {
  await launchApp();
  await expect(page.getByText('Kaveri Grid Systems')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'ipo-list-offline');
});

test('IPO list never connected', async ({ page, feed, launchApp }) => {
  await feed.stopServer();
  await launchApp();
  await expect(page.getByText('Connect once to load IPOs')).toBeVisible();
  await captureScreen(page, 'ipo-list-never-connected');
});

test('IPO list after a failed write', async ({ page, launchApp }) => {
  await launchApp();
  await expect(page.getByText('Kaveri Grid Systems')).toBeVisible();
  await failStorageWrites(page);
  await page.getByRole('button', { name: 'Star Kaveri Grid Systems' }).click();
  await captureScreen(page, 'ipo-list-write-failed');
});

test.describe('with GMP withheld', () => {
  test.use({ isGmpIncluded: false });

  test('IPO list', async ({ page, launchApp }) => {
    await launchApp();
    await captureScreen(page, 'ipo-list-without-gmp');
  });
});
