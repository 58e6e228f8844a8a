/** The always-on, kill switch and auto-reconnect settings. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSettings, useUpdateSettings } from "@/features/settings/SettingsProvider";
import { isAutoReconnectEnabled, isKillSwitchEnabled } from "@/features/settings/settingsStore";
import { List, Section, SwitchItem } from "@/ui";

import { useConnectFlow } from "./ConnectFlowProvider";
import { useConnectionStatus } from "./TunnelProvider";

export function ProtectionSwitches(): ReactNode {
  const { t } = useTranslation("settings");
  const settings = useSettings((state) => state);
  const updateSettings = useUpdateSettings();
  const { state } = useConnectionStatus();
  const { enableAlwaysOn, isPreparing } = useConnectFlow();

  function handleAlwaysOnChange(alwaysOn: boolean): void {
    if (alwaysOn && state === "disconnected") enableAlwaysOn();
    else updateSettings({ alwaysOn });
  }

  return (
    <Section footer={settings.alwaysOn ? t("connection.impliedByAlwaysOn") : undefined}>
      <List>
        <SwitchItem
          icon="infinity"
          title={t("connection.alwaysOn.title")}
          subtitle={t("connection.alwaysOn.message")}
          value={settings.alwaysOn}
          disabled={isPreparing}
          onValueChange={handleAlwaysOnChange}
        />
        <SwitchItem
          icon="shield-lock-outline"
          title={t("connection.killSwitch.title")}
          subtitle={t("connection.killSwitch.message")}
          value={isKillSwitchEnabled(settings)}
          disabled={settings.alwaysOn}
          onValueChange={(killSwitch) => updateSettings({ killSwitch })}
        />
        <SwitchItem
          icon="autorenew"
          title={t("connection.autoReconnect.title")}
          subtitle={t("connection.autoReconnect.message")}
          value={isAutoReconnectEnabled(settings)}
          disabled={settings.alwaysOn}
          onValueChange={(autoReconnect) => updateSettings({ autoReconnect })}
        />
      </List>
    </Section>
  );
}
