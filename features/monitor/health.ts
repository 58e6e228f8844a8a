/** The security health score: 100, less a penalty for each current risk. */

import { isKillSwitchEnabled, type Settings } from "@/features/settings/settingsStore";
import type { SystemStatus } from "@/modules/vpn-tunnel";
import type { TunnelState } from "@/modules/vpn-tunnel/types";
import type { Tone } from "@/theme";

export const RISK_PENALTIES = {
  vpn_off: 50,
  open_wifi: 20,
  kill_switch_off: 20,
  shield_off: 10,
  /** Strict Private DNS bypasses the shield, so it counts as the shield being off. */
  private_dns: 10,
  /** Only a recommendation. */
  lockdown_off: 0,
} as const;

export const MAX_SCORE = 100;
const MIN_GOOD_SCORE = 80;
const MIN_FAIR_SCORE = 50;

export type Risk = keyof typeof RISK_PENALTIES;
type HealthLevel = "good" | "fair" | "at_risk";

export const HEALTH_TONES: Record<HealthLevel, Tone> = {
  good: "success",
  fair: "warning",
  at_risk: "danger",
};

export interface Health {
  score: number;
  level: HealthLevel;
  /** The highest penalty first. */
  risks: Risk[];
}

interface HealthInput {
  state: TunnelState;
  settings: Settings;
  system: Pick<SystemStatus, "wifiSecurity" | "isPrivateDnsStrict" | "isLockdownEnabled">;
}

function findRisks({ state, settings, system }: HealthInput): Risk[] {
  const risks: Risk[] = [];
  if (state !== "connected") risks.push("vpn_off");
  if (system.wifiSecurity === "open") risks.push("open_wifi");
  if (!isKillSwitchEnabled(settings)) risks.push("kill_switch_off");
  if (!settings.shieldEnabled) risks.push("shield_off");
  else if (system.isPrivateDnsStrict) risks.push("private_dns");
  if (system.isLockdownEnabled === false) risks.push("lockdown_off");
  return risks;
}

function getHealthLevel(score: number): HealthLevel {
  if (score >= MIN_GOOD_SCORE) return "good";
  return score >= MIN_FAIR_SCORE ? "fair" : "at_risk";
}

export function computeHealth(input: HealthInput): Health {
  const risks = findRisks(input);
  const score = risks.reduce((remainder, risk) => remainder - RISK_PENALTIES[risk], MAX_SCORE);
  return { score, level: getHealthLevel(score), risks };
}
