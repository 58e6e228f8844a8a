/** The settings page for the app lock. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useLockSetting } from "@/features/lock/useLockSetting";
import { Banner, List, ListItem, Screen, Section, SwitchItem } from "@/ui";

export function SecuritySettingsScreen(): ReactNode {
  const { t } = useTranslation("lock", { keyPrefix: "settings" });
  const { isEnabled, isScreenLockMissing, setEnabled } = useLockSetting();

  return (
    <Screen title={t("title")}>
      {isScreenLockMissing && (
        <Banner
          tone="warning"
          title={t("noScreenLock.title")}
          message={t("noScreenLock.message")}
        />
      )}
      <List>
        <SwitchItem
          icon="fingerprint"
          title={t("switch.title")}
          subtitle={t("switch.message")}
          value={isEnabled}
          disabled={isScreenLockMissing && !isEnabled}
          onValueChange={setEnabled}
        />
      </List>
      <Section title={t("howItWorks")}>
        <List>
          <ListItem
            icon="dialpad"
            tone="neutral"
            title={t("passcode.title")}
            subtitle={t("passcode.message")}
          />
          <ListItem
            icon="eye-off-outline"
            tone="neutral"
            title={t("appSwitcher.title")}
            subtitle={
              Platform.OS === "android" ? t("appSwitcher.messageAndroid") : t("appSwitcher.message")
            }
          />
          <ListItem
            icon="shield-check-outline"
            tone="neutral"
            title={t("vpn.title")}
            subtitle={t("vpn.message")}
          />
        </List>
      </Section>
    </Screen>
  );
}
