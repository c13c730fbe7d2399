import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../Services';

/** An undetermined state counts as connected: a failed request reports the outage in any case. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const connectivity: Connectivity = {
  async checkIsConnected() {
    return isConnected(await getNetworkStateAsync());
  },
  subscribeToChanges(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
