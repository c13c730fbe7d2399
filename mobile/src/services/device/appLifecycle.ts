import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, Unsubscribe } from '../Services';

function subscribeToStates(states: AppStateStatus[], listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (states.includes(state)) listener();
  });
  return () => subscription.remove();
}

export const appLifecycle: AppLifecycle = {
  subscribeToForeground: (listener) => subscribeToStates(['active'], listener),
  subscribeToBackground: (listener) => subscribeToStates(['inactive', 'background'], listener),
};
