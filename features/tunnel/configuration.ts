/** Builds the engine's configuration. The settings pass through as stored: the engine interprets them. */

import type { TFunction } from "i18next";

import type { Settings } from "@/features/settings/settingsStore";
import type { TunnelConfiguration, TunnelServer } from "@/modules/vpn-tunnel/types";

interface ConfigurationInput {
  accountId: string;
  assignedIp: string;
  servers: TunnelServer[];
  settings: Settings;
  t: TFunction<"tunnel">;
}

export function buildConfiguration({
  accountId,
  assignedIp,
  servers,
  settings,
  t,
}: ConfigurationInput): TunnelConfiguration {
  return {
    account_id: accountId,
    assigned_ip: assignedIp,
    servers,
    selected_server_id: settings.selectedServerId,
    always_on: settings.alwaysOn,
    kill_switch: settings.killSwitch,
    auto_reconnect: settings.autoReconnect,
    shield_enabled: settings.shieldEnabled,
    filter_mode: settings.filterMode,
    split_mode: settings.splitMode,
    split_apps: settings.splitApps,
    notify_status: settings.notifyStatus,
    notify_security: settings.notifySecurity,
    texts: t("notification", { returnObjects: true }),
  };
}
