import { buildTrade } from '@lotbook/core/test/buildTrade';
import { screen } from '@testing-library/react-native';

import { pressByRole } from '../../../test/appDriver';
import { openJournal } from '../../../test/openJournal';
import { pressCalendarDate } from '../../../test/pickDate';

// The editor's sell date is clearable, and its `maxDate` is today.
beforeEach(async () => {
  await openJournal([buildTrade({ sellDate: '2027-01-12' })]);
  await pressByRole('button', /^TATAPOWER/);
  await pressByRole('button', 'Sell date, 12 Jan 2027');
});

it('reaches a leap day through the month and year jump', async () => {
  await pressCalendarDate('2024-02-29');

  expect(screen.getByLabelText('Sell date, 29 Feb 2024')).toBeOnTheScreen();
});

it.each(['Thu, 14 Jan 2027', 'Next month'])('disables "%s", which lies after maxDate', (name) => {
  expect(screen.getByLabelText(name)).toBeDisabled();
});

it('sets the date in India on "Today"', async () => {
  await pressByRole('button', 'Today');

  expect(screen.getByLabelText('Sell date, 13 Jan 2027')).toBeOnTheScreen();
});

it('empties the field on "Clear date"', async () => {
  await pressByRole('button', 'Clear date');

  expect(screen.getByLabelText('Sell date, not set')).toBeOnTheScreen();
});
