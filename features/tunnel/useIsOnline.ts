/** Whether the phone has a physical network. */

import { useTunnel } from "./TunnelProvider";

export function useIsOnline(): boolean {
  return useTunnel(({ status, system, isNetworkConnected }) => {
    // The network service counts an open TUN as a network.
    if (status.network !== "unknown") return status.network !== "none";
    // It also reports no network while the system's lockdown blocks this app.
    return isNetworkConnected || system.networkType !== "none";
  });
}
