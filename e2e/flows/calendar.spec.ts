import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp();
  await page.getByRole('tab', { name: 'Calendar' }).click();
});

test('the agenda opens scrolled to today', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Today · Wed, 13 Jan' })).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Tue, 12 Jan' })).not.toBeInViewport();
});

test('selecting a day scrolls to its events', async ({ page }) => {
  await page.getByRole('tab', { name: 'Fri, 15 Jan' }).click();

  await expect(page.getByRole('heading', { name: 'Fri, 15 Jan' })).toBeInViewport();
});

test('the week buttons keep their position on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const previousButton = page.getByRole('button', { name: 'Previous week' });
  const initialBounds = await previousButton.boundingBox();

  await previousButton.click({ clickCount: 2 });

  await expect(page.getByText('28 Dec 2026 – 3 Jan 2027')).toBeVisible();
  expect(await previousButton.boundingBox()).toEqual(initialBounds);
});
