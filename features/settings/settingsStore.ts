/** The settings kept on the phone, with their defaults and the rules between them. */

import { z } from "zod";

import type { Services } from "@/services/ServicesContext";
import { createPersistedStore, type PersistedStore } from "@/services/state/persistedStore";

const settingsSchema = z.object({
  theme: z.enum(["system", "light", "dark"]),
  alwaysOn: z.boolean(),
  killSwitch: z.boolean(),
  autoReconnect: z.boolean(),
  biometricLock: z.boolean(),
  shieldEnabled: z.boolean(),
  filterMode: z.enum(["standard", "family"]),
  splitMode: z.enum(["all", "only_selected", "exclude_selected"]),
  /** Android package names. */
  splitApps: z.array(z.string()),
  notifyStatus: z.boolean(),
  notifySecurity: z.boolean(),
  /** Null selects Automatic. */
  selectedServerId: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = PersistedStore<Settings>;

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  alwaysOn: false,
  killSwitch: true,
  autoReconnect: true,
  biometricLock: false,
  shieldEnabled: true,
  filterMode: "standard",
  splitMode: "all",
  splitApps: [],
  notifyStatus: true,
  notifySecurity: true,
  selectedServerId: null,
};

export function createSettingsStore({
  storage,
}: Pick<Services, "storage">): Promise<SettingsStore> {
  return createPersistedStore({
    storage,
    key: "settings",
    schema: settingsSchema,
    defaults: DEFAULT_SETTINGS,
    // An unreadable value may have been on. The other protections are on by default.
    fallbacks: { alwaysOn: true, biometricLock: true, filterMode: "family" },
    wipeOn: "deletion",
  });
}

/** Always-on implies the kill switch. */
export function isKillSwitchEnabled(settings: Settings): boolean {
  return settings.killSwitch || settings.alwaysOn;
}

/** Always-on implies auto-reconnect. */
export function isAutoReconnectEnabled(settings: Settings): boolean {
  return settings.autoReconnect || settings.alwaysOn;
}
