import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createSystemUi } from './createSystemUi';

jest.mock('expo-splash-screen');
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn().mockResolvedValue() }));

const systemUi = createSystemUi(jest.fn());
const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('maps the preference %s to the native scheme %s', (preference, expected) => {
  systemUi.applyTheme(preference, '#080a0f');

  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(expected);
});

it('sets the root view background', () => {
  systemUi.applyTheme('light', '#f5f7fa');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#f5f7fa');
});

it('hides the splash screen', () => {
  systemUi.hideSplashScreen();

  expect(hide).toHaveBeenCalledWith();
});
