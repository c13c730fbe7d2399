import { formatDate } from '@lotbook/core';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressByRole, runAction } from './appDriver';

function getSheetButton(name) {
  const [sheet] = screen.UNSAFE_getAllByProps({ role: 'dialog' });
  return within(sheet).getByLabelText(name);
}

async function pressSheetButton(name) {
  const button = getSheetButton(name);
  await runAction(() => fireEvent.press(button));
}

/** Presses the ISO `date` in the open calendar sheet, after jumping to its month. */
export async function pressCalendarDate(date) {
  await pressSheetButton(/choose month and year$/);
  const shownYear = parseInt(getSheetButton(/back to days$/).props.accessibilityLabel);
  const yearOffset = parseInt(date) - shownYear;
  for (let step = 0; step < Math.abs(yearOffset); step += 1) {
    await pressSheetButton(yearOffset < 0 ? 'Previous year' : 'Next year');
  }
  await pressSheetButton(formatDate(date, 'monthYear'));
  await pressSheetButton(new RegExp(`^${formatDate(date, 'weekdayDayMonthYear')}`));
}

/** Sets the `DateField` named `label` to the ISO `date`. */
export async function pickDate(label, date) {
  await pressByRole('button', new RegExp(`^${label}, `));
  await pressCalendarDate(date);
}
