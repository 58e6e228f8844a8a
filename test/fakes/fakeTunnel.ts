/** A tunnel that carries no traffic and decides nothing: it emits scripted statuses. */

import type { SystemStatus } from "@/modules/vpn-tunnel";
import type {
  ActiveSession,
  JournalBatch,
  TunnelConfiguration,
  TunnelStatus,
} from "@/modules/vpn-tunnel/types";
import type { TunnelService } from "@/services/tunnel.service";

export const FAKE_SESSION: ActiveSession = {
  id: "session-active",
  started_at_ms: Date.now(),
  duration_ms: 0,
  bytes_in: 0,
  bytes_out: 0,
};

const TUN_CLOSED = {
  failure: null,
  attempt: 0,
  resolver: null,
  network: "unknown",
  portal_sign_in: false,
  split_status: "applied",
  session: null,
} as const;

const TUN_OPEN = { ...TUN_CLOSED, resolver: "10.64.0.2", network: "available" } as const;

/** The status fields that the engine reports in each situation. */
export const STATUSES = {
  disconnected: { ...TUN_CLOSED, state: "disconnected" },
  connecting: { ...TUN_OPEN, state: "connecting", attempt: 1 },
  connected: { ...TUN_OPEN, state: "connected", session: FAKE_SESSION },
  reconnecting: { ...TUN_OPEN, state: "reconnecting", attempt: 2, session: FAKE_SESSION },
  noNetwork: { ...TUN_OPEN, state: "reconnecting", network: "none", session: FAKE_SESSION },
  captivePortal: {
    ...TUN_OPEN,
    state: "blocked",
    failure: "server_unreachable",
    network: "captive_portal",
  },
  blocked: { ...TUN_OPEN, state: "blocked", failure: "server_unreachable" },
  networkChanged: { ...TUN_OPEN, state: "blocked", failure: "network_changed" },
  dropped: { ...TUN_CLOSED, state: "disconnected", failure: "server_unreachable" },
  revoked: { ...TUN_CLOSED, state: "disconnected", failure: "revoked" },
} satisfies Record<string, Partial<TunnelStatus>>;

export interface FakeTunnel extends TunnelService {
  emitStatus: (changes: Partial<TunnelStatus>) => void;
  emitSystemStatus: (changes: Partial<SystemStatus>) => void;
  /** Sets the status that follows Connecting, for example `STATUSES.blocked` to fail. */
  setConnectResult: (changes: Partial<TunnelStatus>) => void;
  addJournalBatch: (batch: JournalBatch) => void;
  /** The last configuration received, or null before the first one and after a wipe. */
  getConfiguration: () => TunnelConfiguration | null;
}

/** 32 random bytes in base64, so that the real API accepts each fake as a different device. */
function generatePublicKey(): string {
  const bytes = Array.from({ length: 32 }, () => Math.floor(Math.random() * 128));
  return btoa(String.fromCharCode(...bytes));
}

export function createFakeTunnel({ connectDelayMs = 0 } = {}): FakeTunnel {
  const statusListeners = new Set<(status: TunnelStatus) => void>();
  const systemListeners = new Set<(status: SystemStatus) => void>();
  let status: TunnelStatus = {
    ...STATUSES.disconnected,
    server_id: null,
    has_journal_entries: false,
    restart_on_demand: false,
  };
  let systemStatus: SystemStatus = {
    networkType: "wifi",
    wifiSecurity: "secured",
    hasCaptivePortal: false,
    isPrivateDnsStrict: false,
    isAlwaysOn: null,
    isLockdownEnabled: null,
    isBatteryRestricted: false,
  };
  let configuration: TunnelConfiguration | null = null;
  let connectResult: Partial<TunnelStatus> = STATUSES.connected;
  let connectTimer: ReturnType<typeof setTimeout> | undefined;
  let journal: JournalBatch[] = [];
  let publicKey = generatePublicKey();
  let hasConsent = false;

  function emitStatus(changes: Partial<TunnelStatus>): void {
    if (changes.state !== undefined) clearTimeout(connectTimer);
    status = { ...status, ...changes, has_journal_entries: journal.length > 0 };
    for (const listener of statusListeners) listener(status);
  }

  async function respondWithStatus(changes: Partial<TunnelStatus>): Promise<TunnelStatus> {
    emitStatus(changes);
    return status;
  }

  function configure(newConfiguration: TunnelConfiguration): Promise<TunnelStatus> {
    configuration = newConfiguration;
    const { selected_server_id, servers } = newConfiguration;
    return respondWithStatus({ server_id: selected_server_id ?? servers[0]?.id ?? null });
  }

  async function reconnect(): Promise<TunnelStatus> {
    emitStatus(STATUSES.connecting);
    connectTimer = setTimeout(() => emitStatus(connectResult), connectDelayMs);
    return status;
  }

  return {
    getStatus: async () => status,
    getPublicKey: async () => publicKey,
    configure,
    connect: (newConfiguration) => configure(newConfiguration).then(reconnect),
    reconnect,
    disconnect: () => respondWithStatus(STATUSES.disconnected),
    beginPortalSignIn: () => respondWithStatus({ portal_sign_in: true }),
    measureLatency: async (servers) =>
      Object.fromEntries(servers.map(({ id }, index) => [id, 24 + 17 * index])),
    readJournal: async () => journal[0] ?? null,
    acknowledgeJournal: async (batchId) => {
      journal = journal.filter(({ id }) => id !== batchId);
      emitStatus({});
      return null;
    },
    wipe: () => {
      configuration = null;
      journal = [];
      publicKey = generatePublicKey();
      return respondWithStatus({ ...STATUSES.disconnected, server_id: null });
    },

    getCapabilities: () => ({
      hasSplitTunneling: true,
      hasSystemLockdown: true,
      hasBatteryRestrictions: true,
      hasSystemSettingsLinks: true,
    }),
    isConsentRequired: async () => !hasConsent,
    requestConsent: async () => {
      hasConsent = true;
      return "granted";
    },
    getSystemStatus: async () => systemStatus,
    openSystemSettings: async () => {},
    listApps: async () => [],
    getAppIcon: async () => null,

    onStatusChange: (listener) => {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },
    onSystemStatusChange: (listener) => {
      systemListeners.add(listener);
      return () => systemListeners.delete(listener);
    },

    emitStatus,
    emitSystemStatus: (changes) => {
      systemStatus = { ...systemStatus, ...changes };
      for (const listener of systemListeners) listener(systemStatus);
    },
    setConnectResult: (changes) => {
      connectResult = changes;
    },
    addJournalBatch: (batch) => {
      journal = [...journal, batch];
      emitStatus({});
    },
    getConfiguration: () => configuration,
  };
}
