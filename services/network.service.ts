/** Whether the phone has a network, as the operating system reports it. */

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

/** The system counts a blocking VPN as a network. `useIsOnline` corrects for that. */
export interface NetworkService {
  isConnected: () => Promise<boolean>;
  /** Returns a function that removes `listener`. */
  onChange: (listener: (isConnected: boolean) => void) => () => void;
}

/** An unknown state counts as connected, so that it never hides an action. */
function isStateConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createNetworkService(): NetworkService {
  return {
    isConnected: async () => isStateConnected(await getNetworkStateAsync()),
    onChange: (listener) => {
      const subscription = addNetworkStateListener((state) => listener(isStateConnected(state)));
      return () => subscription.remove();
    },
  };
}
