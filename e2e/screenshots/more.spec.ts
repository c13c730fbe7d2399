import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const ARTICLE_TITLES = [
  'Price bands',
  'Lots',
  'Investor categories',
  'UPI mandate',
  'Allotment',
  'Refunds',
  'Listing day',
  'Grey market premium',
];

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp();
  await page.getByRole('tab', { name: 'More' }).click();
});

test('More', async ({ page }) => {
  await captureScreen(page, 'more', { isFullLength: true });
});

test('IPO basics', async ({ page }) => {
  await page.getByRole('button', { name: 'IPO basics' }).click();
  await captureScreen(page, 'basics', { isFullLength: true });
  for (const [index, title] of ARTICLE_TITLES.entries()) {
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await captureScreen(page, `basics-article-${index + 1}`, { isFullLength: true });
  }
});

test('Disclaimer', async ({ page }) => {
  await page.getByRole('button', { name: 'Disclaimer' }).click();
  await captureScreen(page, 'disclaimer', { isFullLength: true });
});

test('About', async ({ page }) => {
  await page.getByRole('button', { name: 'About Lotbook' }).click();
  await captureScreen(page, 'about', { isFullLength: true });
  await page.getByRole('button', { name: 'Geist Mono' }).click();
  await expect(page.getByRole('heading', { name: 'Geist Mono' })).toBeInViewport();
  await captureScreen(page, 'about-license');
});
