import { DEFAULT_PREFS } from '@lotbook/core';
import { buildIpo } from '@lotbook/core/test/buildIpo';
import { screen } from '@testing-library/react-native';

import { pressByRole, renderApp, runAction, setIndiaTime } from '../../../test/appDriver';
import { createTestServices } from '../../../test/createTestServices';
import {
  getPendingTimes,
  listDeliveredTitles,
  setPermission,
} from '../../../test/notificationDriver';
import { getSwitchState, setSwitch } from '../../../test/switchDriver';
import { encodeValue } from '../../storage/envelope';

function createServices(systemState = {}, ipo = buildIpo()) {
  const services = createTestServices({ ipos: [ipo], indiaTime: '2027-01-08 12:00' });
  services.notifier.system.setState(systemState);
  return services;
}

async function starAndOpenSheet(services = createServices()) {
  await renderApp(services);
  await pressByRole('tab', /Upcoming/);
  await pressByRole('button', 'Star Kaveri Grid Systems');
  await pressByRole('tab', 'Watchlist');
  await pressByRole('button', 'Reminders for Kaveri Grid Systems');
  return services;
}

function listDisabledStates() {
  const labels = ['Opening', 'Closing', 'Allotment', 'Listing eve'];
  return labels.map((label) => getSwitchState(label).isDisabled);
}

it('acceptance check 5: an Opening reminder appears at 09:00 IST on the open day', async () => {
  const services = await starAndOpenSheet();
  await setSwitch('Opening', true);

  await setIndiaTime(services, '2027-01-11 08:59');
  expect(listDeliveredTitles(services)).toEqual([]);

  await setIndiaTime(services, '2027-01-11 09:00');
  expect(listDeliveredTitles(services)).toEqual(['Opens today: Kaveri Grid Systems']);
});

it('cancels a reminder that is switched off', async () => {
  const services = await starAndOpenSheet();
  await setSwitch('Closing', true);

  await setSwitch('Closing', false);

  expect(getPendingTimes(services)).toEqual({});
});

it.each([
  [true, 'Mon, 11 Jan · 9 AM'],
  [false, 'Mon, 11 Jan · around 9 AM'],
])('with isDeliveryExact %s, shows "%s"', async (isDeliveryExact, expected) => {
  const services = createServices();
  services.notifier.isDeliveryExact = isDeliveryExact;

  await starAndOpenSheet(services);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('disables a reminder when its time passes', async () => {
  const services = await starAndOpenSheet();

  await setIndiaTime(services, '2027-01-11 09:00');

  expect(listDisabledStates()).toEqual([true, false, false, false]);
});

it('enables a reminder whose date is TBA', async () => {
  await starAndOpenSheet(createServices({}, buildIpo({ listingDate: null })));

  await setSwitch('Listing eve', true);

  expect(getSwitchState('Listing eve').isOn).toBe(true);
});

it('leaves the switch off when the write fails', async () => {
  const services = await starAndOpenSheet();
  services.storage.remainingWriteCount = 0;

  await setSwitch('Opening', true);

  expect(getSwitchState('Opening').isOn).toBe(false);
});

it('asks a fresh Android install, which reports denied with canAskAgain', async () => {
  const services = createServices();
  expect(await services.notifier.getPermission()).toEqual({ status: 'denied', canAskAgain: true });

  await starAndOpenSheet(services);

  expect(services.notifier.system.getState().promptCount).toBe(1);
  expect(listDisabledStates()).toEqual([false, false, false, false]);
});

it('does not ask for permission at launch', async () => {
  const services = await renderApp();

  expect(services.notifier.system.getState().promptCount).toBe(0);
});

it('keeps the switches disabled on the foreground event that follows a refusal', async () => {
  const services = await starAndOpenSheet(createServices({ promptAnswer: 'denied' }));

  await runAction(services.appLifecycle.enterForeground);

  expect(listDisabledStates()).toEqual([true, true, true, true]);
});

it('links to the system settings while permission is denied', async () => {
  const services = await starAndOpenSheet(createServices({ permission: 'denied' }));

  await pressByRole('link', 'Open settings');

  expect(services.linkOpener.openSettings).toHaveBeenCalledTimes(1);
});

it('enables the switches on return from the settings with permission', async () => {
  const services = await starAndOpenSheet(createServices({ permission: 'denied' }));
  setPermission(services, 'granted');

  await runAction(services.appLifecycle.enterForeground);

  expect(listDisabledStates()).toEqual([false, false, false, false]);
});

it('schedules a reminder once the master switch is turned on from the sheet', async () => {
  const services = createServices();
  services.storage.values.set('prefs', encodeValue({ ...DEFAULT_PREFS, alertWatchlist: false }));
  await starAndOpenSheet(services);
  await pressByRole('button', 'Turn on');

  await setSwitch('Opening', true);

  expect(getPendingTimes(services)).toEqual({
    'kaveri-grid-2027:open': '2027-01-11T03:30:00.000Z',
  });
});
