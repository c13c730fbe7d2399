import { expect } from '@playwright/test';

/** Opens the issue named `name` from the IPO list, through Search. */
export async function openIpoDetail(page, name) {
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('tablist', { name: 'Sections' })).toBeVisible();
}
