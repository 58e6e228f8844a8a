/** Refreshes the session's duration and byte counts, for which the engine sends no events. */

import { useTunnelStore } from "./TunnelProvider";
import { useVisibleInterval } from "./visibility";

/** The status is read again this often while the screen is visible and a session runs. */
export const SESSION_POLL_INTERVAL_MS = 1000;

export function useSessionPolling(): void {
  const store = useTunnelStore();
  useVisibleInterval(() => {
    if (store.getState().session !== null) void store.refreshStatus();
  }, SESSION_POLL_INTERVAL_MS);
}
