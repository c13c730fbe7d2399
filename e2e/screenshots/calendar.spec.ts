import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Calendar', async ({ page, context, launchApp }) => {
  await launchApp();
  await page.getByRole('button', { name: 'Star Kaveri Grid Systems' }).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await captureScreen(page, 'calendar');

  await context.setOffline(true);
  await captureScreen(page, 'calendar-offline');
  await context.setOffline(false);

  await page.getByRole('button', { name: 'Previous week' }).click({ clickCount: 2 });
  await captureScreen(page, 'calendar-other-week');

  await page.getByRole('button', { name: 'Next week' }).click({ clickCount: 9 });
  await captureScreen(page, 'calendar-empty');
});

test('Calendar loading', async ({ page, launchApp }) => {
  await page.route('**/v1/ipos', () => undefined);
  await launchApp();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await captureScreen(page, 'calendar-loading');
});

test('Calendar never connected', async ({ page, feed, launchApp }) => {
  await feed.stopServer();
  await launchApp();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await captureScreen(page, 'calendar-never-connected');
});
