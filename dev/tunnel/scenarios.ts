/** The scripted situations that the fake tunnel's label offers, by their names in the picker. */

import { type FakeTunnel, STATUSES } from "@/test/fakes/fakeTunnel";

import { createSampleBatch } from "./sampleData";

export const SCENARIOS: Record<string, (tunnel: FakeTunnel) => void> = {
  "State: disconnected": (tunnel) => tunnel.emitStatus(STATUSES.disconnected),
  "State: connecting": (tunnel) => tunnel.emitStatus(STATUSES.connecting),
  "State: connected": (tunnel) => tunnel.emitStatus(STATUSES.connected),
  "State: reconnecting": (tunnel) => tunnel.emitStatus(STATUSES.reconnecting),
  "State: no network": (tunnel) => tunnel.emitStatus(STATUSES.noNetwork),
  "State: blocked": (tunnel) => tunnel.emitStatus(STATUSES.blocked),
  "State: network changed": (tunnel) => tunnel.emitStatus(STATUSES.networkChanged),
  "State: captive portal": (tunnel) => tunnel.emitStatus(STATUSES.captivePortal),
  "State: dropped": (tunnel) => tunnel.emitStatus(STATUSES.dropped),
  "State: revoked": (tunnel) => tunnel.emitStatus(STATUSES.revoked),
  "Split changes pending": (tunnel) => tunnel.emitStatus({ split_status: "pending" }),
  "System: open Wi-Fi": (tunnel) => tunnel.emitSystemStatus({ wifiSecurity: "open" }),
  "System: strict Private DNS": (tunnel) => tunnel.emitSystemStatus({ isPrivateDnsStrict: true }),
  "System: battery restricted": (tunnel) => tunnel.emitSystemStatus({ isBatteryRestricted: true }),
  "System: lockdown on": (tunnel) =>
    tunnel.emitSystemStatus({ isAlwaysOn: true, isLockdownEnabled: true }),
  "System: lockdown off": (tunnel) =>
    tunnel.emitSystemStatus({ isAlwaysOn: false, isLockdownEnabled: false }),
  "Add sessions and counts": (tunnel) => tunnel.addJournalBatch(createSampleBatch()),
};
