import { buildIpo } from '@lotbook/core/test/buildIpo';
import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressByRole, renderApp, runAction, setIndiaTime } from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';

async function openCalendar(options) {
  const services = await renderApp(createTestServices(options));
  await pressByRole('tab', 'Calendar');
  return services;
}

it('lists the events of the current week', async () => {
  await openCalendar();

  const rows = screen.getAllByRole('button', { name: /^Kaveri Grid Systems/ });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Kaveri Grid Systems, Opens, Mainboard · 10 AM',
    'Kaveri Grid Systems, Closes, Mainboard · 5 PM',
    'Kaveri Grid Systems, Allotment, Mainboard',
  ]);
});

it('shows an SME issue closing at 4 PM', async () => {
  await openCalendar({ ipos: [buildIpo({ board: 'SME' })] });

  expect(screen.getByText('SME · 4 PM')).toBeOnTheScreen();
});

it('moves to the next week', async () => {
  await openCalendar();

  await pressByRole('button', 'Next week');

  expect(screen.getByRole('button', { name: /Kaveri Grid Systems, Lists/ })).toBeOnTheScreen();
});

it('shows the empty state for a week without events', async () => {
  await openCalendar();

  await pressByRole('button', 'Previous week');

  expect(screen.getByText('No IPO events this week')).toBeOnTheScreen();
});

it('refreshes an empty week on pull', async () => {
  const services = await openCalendar({ ipos: [] });
  services.network.setFeed({ ipos: [buildIpo()] });
  const [, calendarRefreshControl] = screen.UNSAFE_getAllByType(RefreshControl);

  await runAction(calendarRefreshControl.props.onRefresh);

  expect(screen.getByRole('button', { name: /Kaveri Grid Systems, Opens/ })).toBeOnTheScreen();
});

it('returns to the current week', async () => {
  await openCalendar();
  await pressByRole('button', 'Next week');

  await pressByRole('button', 'Today');

  expect(screen.getByText('11–17 Jan 2027')).toBeOnTheScreen();
});

it('advances to the new week at midnight IST on Monday', async () => {
  const services = await openCalendar({ indiaTime: '2027-01-17 23:59' });

  await setIndiaTime(services, '2027-01-18 00:00');

  expect(screen.getByText('18–24 Jan 2027')).toBeOnTheScreen();
});

it('marks the events of a starred issue', async () => {
  await renderApp();
  await pressByRole('button', 'Star Kaveri Grid Systems');

  await pressByRole('tab', 'Calendar');

  expect(screen.getAllByRole('button', { name: /starred$/ })).toHaveLength(3);
});

it('opens Detail from an event', async () => {
  await openCalendar();

  await pressByRole('button', /Kaveri Grid Systems, Closes/);

  expect(screen.getByRole('button', { name: 'Star Kaveri Grid Systems' })).toBeOnTheScreen();
});
