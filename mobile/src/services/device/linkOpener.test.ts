import { openSettings, openURL } from 'expo-linking';

import { linkOpener } from './linkOpener';

jest.mock('expo-linking');

it('opens the URL unchanged', async () => {
  await linkOpener.openUrl('https://example.com/?a=1&b=2');

  expect(openURL).toHaveBeenCalledWith('https://example.com/?a=1&b=2');
});

it('opens the system settings', async () => {
  await linkOpener.openSettings();

  expect(openSettings).toHaveBeenCalledWith();
});
