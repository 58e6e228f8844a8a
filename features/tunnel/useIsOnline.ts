/** Whether the phone has a physical network. */

import { useTunnel } from "./TunnelProvider";

/** The system counts an open TUN as a network, so the engine's report takes precedence. */
export function useIsOnline(): boolean {
  return useTunnel(({ status, isNetworkConnected }) =>
    status.network === "unknown" ? isNetworkConnected : status.network !== "none",
  );
}
