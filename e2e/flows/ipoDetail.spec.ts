import { buildIpo } from '@lotbook/core/test/buildIpo';

import { expect, test } from '../support/fixtures';
import { openIpoDetail } from '../support/openIpoDetail';

test('acceptance check 4: 3 lots of 50 at ₹200 are 150 shares and ₹30,000 in Retail', async ({
  page,
  feed,
  launchApp,
}) => {
  feed.setIpos([buildIpo({ priceLow: 190, priceHigh: 200, lotSize: 50 })]);
  await launchApp();
  await page.getByRole('button', { name: /^Kaveri Grid Systems/ }).click();

  await page.getByRole('button', { name: 'Increase lots' }).click();
  await page.getByRole('button', { name: 'Increase lots' }).click();

  await expect(page.getByRole('status')).toHaveText(/^Shares\s*150\s*Amount\s*₹30,000\s*Retail$/);
});

test('an extended issue shows the bar of its latest day', async ({ page, feed, launchApp }) => {
  const dayNumbers = ['04', '05', '06', '07', '08', '11', '12'];
  const subscriptionDays = dayNumbers.map((day) => ({ date: `2027-01-${day}`, total: 0.5 }));
  feed.setIpos([buildIpo({ openDate: '2027-01-04', subscriptionDays })]);
  await launchApp();
  await openIpoDetail(page, 'Kaveri Grid Systems');

  await page.getByRole('tab', { name: 'Demand' }).click();

  await expect(page.getByText('Day 7')).toBeInViewport();
});

test.describe('a full issue', () => {
  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp();
    await openIpoDetail(page, 'Kaveri Grid Systems');
  });

  test('a tab jumps to its section and stays on screen', async ({ page }) => {
    await page.getByRole('tab', { name: 'Lots' }).click();

    await expect(page.getByRole('textbox', { name: 'Number of lots' })).toBeInViewport();
    await expect(page.getByRole('tab', { name: 'Lots', selected: true })).toBeInViewport();
  });

  test('scrolling selects the tab of the visible section', async ({ page }) => {
    const heading = page.getByRole('heading', { name: 'Financials' });

    await heading.evaluate((element) => element.scrollIntoView());

    await expect(page.getByRole('tab', { name: 'Company', selected: true })).toBeVisible();
  });

  test('scrubbing the GMP chart to its start shows the first quote', async ({ page }) => {
    const chart = page.getByRole('slider', { name: /Unofficial GMP/ });
    await chart.hover();
    const { x, y, height } = await chart.boundingBox();

    await page.mouse.down();
    await page.mouse.move(x + 1, y + height / 2, { steps: 8 });

    await expect(page.getByText('+₹40', { exact: true })).toBeVisible();
  });
});
