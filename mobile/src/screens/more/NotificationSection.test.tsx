import { buildWatchItem } from '@lotbook/core/test/buildWatchItem';
import { screen } from '@testing-library/react-native';

import { pressByRole, relaunchApp, renderApp } from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';
import { seedWatchlist, setPermission } from '../../../test/notificationDriver';
import { getSwitchState, setSwitch } from '../../../test/switchDriver';

async function openMore(services = createTestServices()) {
  await renderApp(services);
  await pressByRole('tab', 'More');
  return services;
}

it('starts with watchlist alerts on and new IPO alerts off', async () => {
  await openMore();

  expect(getSwitchState('Watchlist alerts').isOn).toBe(true);
  expect(getSwitchState('New IPO alerts').isOn).toBe(false);
});

it('keeps new IPO alerts on after a relaunch', async () => {
  const services = await openMore();
  await setSwitch('New IPO alerts', true);

  await relaunchApp(services);
  await pressByRole('tab', 'More');

  expect(getSwitchState('New IPO alerts').isOn).toBe(true);
});

it('leaves a switch off and links to the settings when permission is refused', async () => {
  const services = await openMore();
  services.notifier.system.setState({ promptAnswer: 'denied' });

  await setSwitch('New IPO alerts', true);

  expect(getSwitchState('New IPO alerts').isOn).toBe(false);
  expect(screen.getByRole('link', { name: 'Open settings' })).toBeOnTheScreen();
});

it('offers the permission prompt once a starred issue could raise an alert', async () => {
  const services = createTestServices();
  seedWatchlist(services, [buildWatchItem()]);

  await openMore(services);

  expect(screen.getByRole('button', { name: 'Allow' })).toBeOnTheScreen();
});

it('cancels the reminders when watchlist alerts are switched off', async () => {
  const services = createTestServices();
  setPermission(services, 'granted');
  seedWatchlist(services, [buildWatchItem({ remindAllot: true })]);
  await openMore(services);

  await setSwitch('Watchlist alerts', false);

  expect(await services.notifier.listScheduledIds()).toEqual([]);
});
