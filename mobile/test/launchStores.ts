import { setImmediate } from 'node:timers/promises';

import { createStores } from '../src/stores/createStores';
import { startStores } from '../src/stores/startStores';

/** Resolves once every pending promise has settled. The fakes use no timers. */
export function flushPromises() {
  return setImmediate();
}

/** Starts the stores without any screen. A second call with the same `services` is a relaunch. */
export async function launchStores(services) {
  const stores = createStores(services);
  startStores(stores, services);
  await flushPromises();
  return stores;
}
