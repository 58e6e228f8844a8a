/** Sample apps, sessions and blocked counts for looking at the screens without a real tunnel. */

import type { InstalledApp } from "@/modules/vpn-tunnel";
import type { JournalBatch } from "@/modules/vpn-tunnel/types";

const HOUR_MS = 3_600_000;

const USER_APP_NAMES = [
  "Bank",
  "Browser",
  "Chess",
  "Maps",
  "Messenger",
  "Music",
  "Podcasts",
  "Weather",
];
const SYSTEM_APP_NAMES = ["Calendar", "Camera", "Clock", "Files"];

export const SAMPLE_APPS: InstalledApp[] = [...USER_APP_NAMES, ...SYSTEM_APP_NAMES].map((name) => ({
  name,
  packageName: `com.example.${name.toLowerCase()}`,
  isSystemApp: SYSTEM_APP_NAMES.includes(name),
}));

const SAMPLE_SESSIONS = [
  { city: "New York", hoursAgo: 3, hours: 2.4, endReason: "user" },
  { city: "Chicago", hoursAgo: 5, hours: 0.3, endReason: "network_lost" },
  { city: "New York", hoursAgo: 20, hours: 7.7, endReason: "user" },
  { city: "Los Angeles", hoursAgo: 26, hours: 1.1, endReason: "kill_switch" },
  { city: "Dallas", hoursAgo: 70, hours: 30, endReason: "error" },
] as const;

/** Today first. */
const SAMPLE_AD_COUNTS = [412, 655, 298, 731, 540, 187, 463];

export function createSampleBatch(): JournalBatch {
  const nowMs = Date.now();
  return {
    id: `batch-${nowMs}`,
    sessions: SAMPLE_SESSIONS.map(({ city, hoursAgo, hours, endReason }, index) => ({
      id: `session-${nowMs}-${index}`,
      server_id: city,
      server_city: city,
      started_at_ms: nowMs - hoursAgo * HOUR_MS,
      ended_at_ms: nowMs - (hoursAgo - hours) * HOUR_MS,
      bytes_in: hours * 210_000_000,
      bytes_out: hours * 23_000_000,
      end_reason: endReason,
    })),
    counts: SAMPLE_AD_COUNTS.map((ads, daysAgo) => ({
      bucket_start_ms: nowMs - daysAgo * 24 * HOUR_MS,
      ads,
      trackers: Math.round(ads * 0.6),
      phishing: ads % 5,
      adult: 0,
    })),
  };
}
