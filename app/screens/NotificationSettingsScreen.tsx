/** The settings page for the two kinds of notification. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useNotificationPermission } from "@/features/notifications/useNotificationPermission";
import { useSettings, useUpdateSettings } from "@/features/settings/SettingsProvider";
import { Banner, List, Screen, Section, SwitchItem } from "@/ui";

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation("notifications");
  const { status, requestPermissionOnce, openSystemSettings } = useNotificationPermission();
  const notifyStatus = useSettings((settings) => settings.notifyStatus);
  const notifySecurity = useSettings((settings) => settings.notifySecurity);
  const updateSettings = useUpdateSettings();
  const isDenied = status === "denied";

  return (
    <Screen title={t("title")}>
      {status === "undetermined" && (
        <Banner
          icon="bell-outline"
          message={t("undetermined.message")}
          action={{ label: t("undetermined.action"), onPress: requestPermissionOnce }}
        />
      )}
      {isDenied && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title={t("denied.title")}
          message={t("denied.message")}
          action={{ label: t("denied.action"), onPress: openSystemSettings }}
        />
      )}
      <Section footer={t("deliveryNote")}>
        <List>
          <SwitchItem
            icon="shield-sync-outline"
            title={t("status.title")}
            subtitle={t("status.message")}
            value={notifyStatus && !isDenied}
            disabled={isDenied}
            onValueChange={(value) => updateSettings({ notifyStatus: value })}
          />
          <SwitchItem
            icon="shield-alert-outline"
            title={t("security.title")}
            subtitle={t("security.message")}
            value={notifySecurity && !isDenied}
            disabled={isDenied}
            onValueChange={(value) => updateSettings({ notifySecurity: value })}
          />
        </List>
      </Section>
    </Screen>
  );
}
