/** The fake tunnel with sample apps, a visible connect delay and a running session. */

import type { ActiveSession } from "@/modules/vpn-tunnel/types";
import { createFakeTunnel, type FakeTunnel } from "@/test/fakes/fakeTunnel";

import { SAMPLE_APPS } from "./sampleData";

/** Connecting becomes Connected after this delay. */
const CONNECT_DELAY_MS = 1200;

/** The session's figures grow this often. */
const TICK_INTERVAL_MS = 1000;

function advanceSession(session: ActiveSession): ActiveSession {
  const activity = 0.55 + 0.3 * Math.sin(session.duration_ms / 2500) + 0.25 * Math.random();
  return {
    ...session,
    duration_ms: session.duration_ms + TICK_INTERVAL_MS,
    bytes_in: session.bytes_in + Math.round(activity * 4_000_000),
    bytes_out: session.bytes_out + Math.round(200_000 + Math.random() * 500_000),
  };
}

export function createPreviewTunnel(): FakeTunnel {
  const tunnel = createFakeTunnel({ connectDelayMs: CONNECT_DELAY_MS });
  setInterval(async () => {
    const { session } = await tunnel.getStatus();
    if (session !== null) tunnel.emitStatus({ session: advanceSession(session) });
  }, TICK_INTERVAL_MS);
  return { ...tunnel, listApps: async () => SAMPLE_APPS };
}
