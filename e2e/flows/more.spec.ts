import { expect, test } from '../support/fixtures';

const DARK_SURFACE_COLOR = 'rgb(14, 18, 25)';
const LIGHT_SURFACE_COLOR = 'rgb(255, 255, 255)';

function getTabBar(page) {
  return page.getByRole('tablist', { name: 'Main' });
}

async function selectTheme(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { name })).toBeChecked();
}

test('acceptance check 12: the app opens in dark after the theme is set to dark', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await expect(getTabBar(page)).toHaveCSS('background-color', LIGHT_SURFACE_COLOR);
  await selectTheme(page, 'Dark');

  await launchApp();

  await expect(getTabBar(page)).toHaveCSS('background-color', DARK_SURFACE_COLOR);
});

test('the System theme follows a change of the device theme', async ({ page, launchApp }) => {
  await launchApp();

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(getTabBar(page)).toHaveCSS('background-color', DARK_SURFACE_COLOR);
});

test('the Light theme overrides a dark device theme', async ({ page, launchApp }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await launchApp();

  await selectTheme(page, 'Light');

  await expect(getTabBar(page)).toHaveCSS('background-color', LIGHT_SURFACE_COLOR);
});

test('the next article opens scrolled to its title', async ({ page, launchApp }) => {
  await launchApp();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'IPO basics' }).click();
  await page.getByRole('button', { name: 'Price bands' }).click();

  await page.getByRole('button', { name: 'Lots' }).click();

  await expect(page.getByRole('heading', { name: 'Lots' })).toBeInViewport();
});
