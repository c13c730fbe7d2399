import { buildIpo } from '@lotbook/core/test/buildIpo';
import { screen } from '@testing-library/react-native';

import { pressByRole, renderApp, runAction } from '../../test/appDriver';
import { createTestServices } from '../../test/createTestServices';

const REMINDER_ID = 'kaveri-grid-2027:close';

function tapNotification(services, notificationId) {
  return runAction(() => services.notifier.tapNotification(notificationId));
}

it('opens Detail on a tap', async () => {
  const services = await renderApp();

  await tapNotification(services, REMINDER_ID);

  expect(screen.getByRole('heading', { name: 'Kaveri Grid Systems' })).toBeOnTheScreen();
});

it('opens Detail from a cold start', async () => {
  const services = await renderApp();
  screen.unmount();
  services.notifier.tapNotification(REMINDER_ID);

  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Kaveri Grid Systems' })).toBeOnTheScreen();
});

it('does not open the same Detail twice', async () => {
  const services = await renderApp();
  await tapNotification(services, REMINDER_ID);
  await tapNotification(services, 'kaveri-grid-2027:changed');

  await pressByRole('button', 'Back');

  expect(screen.getByRole('heading', { name: 'IPOs' })).toBeOnTheScreen();
});

it('keeps the Detail of another issue in the stack', async () => {
  const ipos = [buildIpo(), buildIpo({ id: 'nilgiri', name: 'Nilgiri Cold Chain' })];
  const services = await renderApp(createTestServices({ ipos }));
  await tapNotification(services, REMINDER_ID);
  await tapNotification(services, 'nilgiri:close');

  await pressByRole('button', 'Back');

  expect(screen.getByRole('heading', { name: 'Kaveri Grid Systems' })).toBeOnTheScreen();
});

it('opens the IPO list for an alert about several issues', async () => {
  const services = await renderApp();
  await pressByRole('tab', 'Watchlist');

  await tapNotification(services, 'newIpos');

  expect(screen.getByRole('heading', { name: 'IPOs' })).toBeOnTheScreen();
});
