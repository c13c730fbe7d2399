import { formatDate } from '@lotbook/core';
import { expect } from '@playwright/test';

/** Presses the ISO `date` in the open calendar sheet, after jumping to its month. */
export async function pressCalendarDate(page, date) {
  const getSheetButton = (name) => page.getByRole('dialog').getByRole('button', { name });
  await getSheetButton('choose month and year').click();
  const shownYear = parseInt(await getSheetButton('back to days').textContent());
  const yearOffset = parseInt(date) - shownYear;
  for (let step = 0; step < Math.abs(yearOffset); step += 1) {
    await getSheetButton(yearOffset < 0 ? 'Previous year' : 'Next year').click();
  }
  await getSheetButton(formatDate(date, 'monthYear')).click();
  await getSheetButton(formatDate(date, 'weekdayDayMonthYear')).click();
}

/** Sets the `DateField` named `label` to the ISO `date`. */
export async function pickDate(page, label, date) {
  await page.getByRole('button', { name: new RegExp(`^${label}, `) }).click();
  await pressCalendarDate(page, date);
  await expect(page.getByRole('dialog')).toBeHidden();
}
