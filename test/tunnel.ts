/** Helpers and builders for tests of the tunnel's screens. */

import { act } from "@testing-library/react-native";

import type { Settings } from "@/features/settings/settingsStore";
import type { SystemStatus } from "@/modules/vpn-tunnel";
import type {
  JournalBatch,
  JournalCounts,
  JournalSession,
  TunnelStatus,
} from "@/modules/vpn-tunnel/types";

import { createTestServices, type TestServices } from "./services";

interface InitialState {
  settings?: Partial<Settings>;
  status?: Partial<TunnelStatus>;
  system?: Partial<SystemStatus>;
}

/** A signed-in, subscribed phone whose stored settings and tunnel start as given. */
export function createTunnelTestServices({
  settings = {},
  status = {},
  system = {},
}: InitialState = {}) {
  const services = createTestServices();
  services.storage.seedItem("settings", settings);
  services.tunnel.emitStatus(status);
  services.tunnel.emitSystemStatus(system);
  return services;
}

export function mockIosCapabilities({ tunnel }: TestServices) {
  jest.spyOn(tunnel, "getCapabilities").mockReturnValue({
    hasSplitTunneling: false,
    hasSystemLockdown: false,
    hasBatteryRestrictions: false,
    hasSystemSettingsLinks: false,
  });
}

export async function emitStatus({ tunnel }: TestServices, changes: Partial<TunnelStatus>) {
  await act(async () => tunnel.emitStatus(changes));
}

/** Reading a response body needs the real microtask queue. */
export function enableFakeTimers(now = new Date()) {
  jest.useFakeTimers({ now, doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function buildSession(changes: Partial<JournalSession> = {}): JournalSession {
  const startedAtMs = changes.started_at_ms ?? new Date(2026, 2, 14, 9, 30).getTime();
  return {
    id: "session-1",
    server_id: "server-1",
    server_city: "New York",
    started_at_ms: startedAtMs,
    ended_at_ms: startedAtMs + 65 * 60_000,
    bytes_in: 40_000_000,
    bytes_out: 2_000_000,
    end_reason: "user",
    ...changes,
  };
}

export function buildBucket(changes: Partial<JournalCounts> = {}): JournalCounts {
  return { bucket_start_ms: Date.now(), ads: 0, trackers: 0, phishing: 0, adult: 0, ...changes };
}

export function buildBatch(changes: Partial<JournalBatch> = {}): JournalBatch {
  return { id: "batch-1", sessions: [], counts: [], ...changes };
}
