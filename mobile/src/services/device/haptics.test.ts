import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

it('plays the selection feedback', () => {
  haptics.playSelection();

  expect(selectionAsync).toHaveBeenCalledWith();
});

it('plays the success feedback', () => {
  haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
