import { chooseFile } from './pageSteps';

export async function openTradebookImport(page) {
  await page.getByRole('tab', { name: 'Journal' }).click();
  await page.getByRole('button', { name: 'Import tradebook' }).first().click();
}

export async function chooseTradebook(page, text) {
  await chooseFile(page, 'Choose file', 'tradebook.csv', text);
}
