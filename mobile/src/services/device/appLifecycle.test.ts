import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('the state %s calls the listener %i times', (state, expected) => {
  const listener = jest.fn();
  appLifecycle.subscribeToForeground(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledTimes(expected);
});

it.each([
  ['active', 0],
  ['inactive', 1],
  ['background', 1],
])('the state %s calls the background listener %i times', (state, expected) => {
  const listener = jest.fn();
  appLifecycle.subscribeToBackground(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledTimes(expected);
});
