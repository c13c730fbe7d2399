import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { connectivity } from './connectivity';

jest.mock('expo-network');

it.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('reads the state %j as %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await connectivity.checkIsConnected()).toBe(expected);
});

it('forwards a change to the listener', () => {
  const listener = jest.fn();
  connectivity.subscribeToChanges(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
