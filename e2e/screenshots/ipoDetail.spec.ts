import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openIpoDetail } from '../support/openIpoDetail';

const SAMPLE_NAMES = {
  sme: 'Nilgiri Cold Chain',
  allotted: 'Konkan Logistics',
  listed: 'Dakshin Bharat Integrated Ports and Infrastructure Holdings',
  withdrawn: 'Marwar Stone Crafts',
  postponed: 'Deccan Drone Works',
  'name-only': 'Tapti Paper Mills',
};

// A jump between sections is then instant.
test.use({ reducedMotion: 'reduce' });

test('Detail sections', async ({ page, launchApp }) => {
  await launchApp();
  await openIpoDetail(page, 'Kaveri Grid Systems');
  await captureScreen(page, 'ipo-detail-top');
  for (const section of ['Demand', 'Company', 'Lots', 'Links']) {
    await page.getByRole('tab', { name: section }).click();
    await captureScreen(page, `ipo-detail-${section.toLowerCase()}`);
  }
  await page.getByRole('button', { name: 'Show all 14' }).click();
  await captureScreen(page, 'ipo-detail-anchors');
});

for (const [state, name] of Object.entries(SAMPLE_NAMES)) {
  test(`Detail ${state}`, async ({ page, launchApp }) => {
    await launchApp();
    await openIpoDetail(page, name);
    await captureScreen(page, `ipo-detail-${state}`, { isFullLength: true });
  });
}

test('Detail calculator', async ({ page, launchApp }) => {
  await launchApp();
  await openIpoDetail(page, 'Nilgiri Cold Chain');
  await page.getByRole('status').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const lotCounts = { 'below-minimum': '1', maximum: '9999', invalid: '0' };
  for (const [state, lotCount] of Object.entries(lotCounts)) {
    await page.getByRole('textbox', { name: 'Number of lots' }).fill(lotCount);
    await captureScreen(page, `ipo-detail-calculator-${state}`);
  }
});

test('Detail offline, then removed from the feed', async ({ page, context, feed, launchApp }) => {
  await launchApp();
  await page.getByRole('button', { name: 'Star Kaveri Grid Systems' }).click();
  await openIpoDetail(page, 'Kaveri Grid Systems');
  await context.setOffline(true);
  feed.setIpos([]);
  await captureScreen(page, 'ipo-detail-offline');

  await context.setOffline(false);
  await expect(page.getByText('This IPO is no longer tracked')).toBeVisible();
  await captureScreen(page, 'ipo-detail-removed');
});

test.describe('with GMP withheld', () => {
  test.use({ isGmpIncluded: false });

  test('Detail', async ({ page, launchApp }) => {
    await launchApp();
    await openIpoDetail(page, 'Kaveri Grid Systems');
    await page.getByRole('tab', { name: 'Demand' }).click();
    await captureScreen(page, 'ipo-detail-without-gmp');
  });
});
