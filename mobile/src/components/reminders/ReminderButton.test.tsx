import { screen } from '@testing-library/react-native';

import { pressByRole, renderApp } from '../../../test/appDriver';
import { setSwitch } from '../../../test/switchDriver';

async function enableReminderFromDetail() {
  await renderApp();
  await pressByRole('button', /^Kaveri Grid Systems/);
  await pressByRole('button', 'Reminders for Kaveri Grid Systems');
  await setSwitch('Allotment', true);
  await pressByRole('button', 'Done');
}

it('stars an unstarred issue when a reminder is enabled', async () => {
  await enableReminderFromDetail();

  expect(screen.getByRole('button', { name: 'Unstar Kaveri Grid Systems' })).toBeOnTheScreen();
});

it('includes the reminder count in its label', async () => {
  await enableReminderFromDetail();

  expect(screen.getByLabelText('Reminders for Kaveri Grid Systems, 1 set')).toBeOnTheScreen();
});
