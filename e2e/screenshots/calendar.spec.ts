import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Calendar', async ({ page, launchApp }) => {
  await launchApp();
  await page.getByRole('button', { name: 'Star Kaveri Grid Systems' }).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await captureScreen(page, 'calendar');

  await page.getByRole('button', { name: 'Previous week' }).click({ clickCount: 2 });
  await captureScreen(page, 'calendar-other-week');

  await page.getByRole('button', { name: 'Next week' }).click({ clickCount: 9 });
  await captureScreen(page, 'calendar-empty');
});
