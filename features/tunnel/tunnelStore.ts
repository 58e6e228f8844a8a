/** The last status that the engine and the system reported. The state machine is the engine's. */

import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { logError } from "@/lib/errors";
import type { SystemStatus } from "@/modules/vpn-tunnel";
import type { ActiveSession, TunnelStatus } from "@/modules/vpn-tunnel/types";
import type { Services } from "@/services/ServicesContext";

export type ConnectionStatus = Omit<TunnelStatus, "session">;

export interface TunnelSnapshot {
  /** Keeps its identity while only the session's figures change. */
  status: ConnectionStatus;
  session: ActiveSession | null;
  system: SystemStatus;
  isNetworkConnected: boolean;
}

export interface TunnelStore extends Omit<StoreApi<TunnelSnapshot>, "setState"> {
  /** Awaits an engine request and stores the status that it returns. */
  trackRequest: (request: Promise<TunnelStatus>) => Promise<void>;
  /** Reads the status again. A failure is logged, and leaves the last one. */
  refreshStatus: () => Promise<void>;
  /** Reads the system's status again. A failure is logged, and leaves the last one. */
  refreshSystemStatus: () => Promise<void>;
  /** Follows the services' events until the returned function is called. */
  startListening: () => () => void;
}

/** Claims no protection, because it stays on screen if the first read fails. */
const INITIAL_SNAPSHOT: TunnelSnapshot = {
  status: {
    state: "disconnected",
    failure: null,
    server_id: null,
    attempt: 0,
    resolver: null,
    network: "unknown",
    portal_sign_in: false,
    split_status: "applied",
    has_journal_entries: false,
    restart_on_demand: false,
  },
  session: null,
  system: {
    networkType: "other",
    wifiSecurity: "unknown",
    hasCaptivePortal: false,
    isPrivateDnsStrict: false,
    isAlwaysOn: null,
    isLockdownEnabled: null,
    isBatteryRestricted: false,
  },
  isNetworkConnected: true,
};

export async function createTunnelStore({
  appState,
  network,
  tunnel,
}: Pick<Services, "appState" | "network" | "tunnel">): Promise<TunnelStore> {
  const { setState, ...store } = createStore<TunnelSnapshot>(() => INITIAL_SNAPSHOT);
  let statusEventCount = 0;

  function setStatus({ session, ...status }: TunnelStatus): void {
    setState(shallow(status, store.getState().status) ? { session } : { session, status });
  }

  function setSystemStatus(system: SystemStatus): void {
    if (!shallow(system, store.getState().system)) setState({ system });
  }

  async function trackRequest(request: Promise<TunnelStatus>): Promise<void> {
    const initialEventCount = statusEventCount;
    const status = await request;
    // Responses and events arrive in no fixed order. Every change is also an event, so events win.
    if (statusEventCount === initialEventCount) setStatus(status);
  }

  function refreshStatus(): Promise<void> {
    return trackRequest(tunnel.getStatus()).catch((error: unknown) =>
      logError("Reading the tunnel status", error),
    );
  }

  async function refreshSystemStatus(): Promise<void> {
    try {
      setSystemStatus(await tunnel.getSystemStatus());
      setState({ isNetworkConnected: await network.isConnected() });
    } catch (error) {
      logError("Reading the system status", error);
    }
  }

  async function refreshSnapshot(): Promise<void> {
    await Promise.all([refreshStatus(), refreshSystemStatus()]);
  }

  function startListening(): () => void {
    const unsubscribeFunctions = [
      tunnel.onStatusChange((status) => {
        statusEventCount += 1;
        setStatus(status);
      }),
      tunnel.onSystemStatusChange(setSystemStatus),
      network.onChange((isNetworkConnected) => setState({ isNetworkConnected })),
      appState.onChange((appStatus) => {
        if (appStatus === "active") void refreshSnapshot();
      }),
      // The system's VPN switches send no event, and are readable only while the TUN is open.
      store.subscribe(({ status }, previous) => {
        if (status.state !== previous.status.state) void refreshSystemStatus();
      }),
    ];
    // Covers a change between the first read and the subscriptions above.
    void refreshSnapshot();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  await refreshSnapshot();
  return { ...store, trackRequest, refreshStatus, refreshSystemStatus, startListening };
}
