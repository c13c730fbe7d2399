import { buildIpo } from '@lotbook/core/test/buildIpo';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderIpoDetail } from '../../../../test/renderIpoDetail';

const ipoWithHistory = buildIpo({
  gmp: 86,
  gmpHistory: [
    { at: '2027-01-12T17:30:00+05:30', gmp: 40 },
    { at: '2027-01-13T11:05:00+05:30', gmp: 86 },
  ],
});

it.each([
  [86, '+₹86'],
  [-15, '−₹15'],
  [0, '₹0'],
  [null, '—'],
])('shows a GMP of %s as "%s", tagged Unofficial', async (gmp, expected) => {
  await renderIpoDetail(buildIpo({ gmp }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByText('Unofficial')).toBeOnTheScreen();
});

it('summarises the chart in text', async () => {
  await renderIpoDetail(ipoWithHistory);

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Unofficial GMP, from +₹40 at 12 Jan, 5:30 PM to +₹86 at 11:05 AM',
  );
});

it('shows the percentage and time of the selected quote', async () => {
  await renderIpoDetail(ipoWithHistory);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByText('8.0%')).toBeOnTheScreen();
  expect(screen.getByText('Per share · 12 Jan, 5:30 PM')).toBeOnTheScreen();
});

it('mentions no GMP when the feed withholds it', async () => {
  await renderIpoDetail(ipoWithHistory, { isGmpIncluded: false });

  expect(screen.getByText('Subscription')).toBeOnTheScreen();
  expect(screen.queryByText(/GMP|Grey market|Unofficial/)).toBeNull();
});
