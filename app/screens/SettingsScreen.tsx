/** The index of the settings pages. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "@/features/auth/AuthProvider";
import { useSettings } from "@/features/settings/SettingsProvider";
import { useCapabilities } from "@/features/tunnel/TunnelProvider";
import { LANGUAGE_NAMES } from "@/lib/i18n/languages";
import { useLanguage } from "@/lib/i18n/useLanguage";
import { List, ListItem, Screen, Section } from "@/ui";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(["settings", "splitTunneling"]);
  const { navigate } = useNavigation();
  const { hasSplitTunneling, hasBatteryRestrictions } = useCapabilities();
  const { theme, biometricLock, splitMode } = useSettings((settings) => settings);
  const email = useProfile()?.email;
  const language = useLanguage();

  return (
    <Screen title={t("title")}>
      <List>
        <ListItem
          icon="account-outline"
          title={t("link.account")}
          subtitle={email}
          ltr="subtitle"
          onPress={() => navigate("Account")}
        />
        <ListItem
          icon="shield-star-outline"
          title={t("link.subscription")}
          onPress={() => navigate("Subscription")}
        />
        <ListItem
          icon="cellphone-link"
          title={t("link.devices")}
          onPress={() => navigate("Devices")}
        />
      </List>
      <Section title={t("section.vpn")}>
        <List>
          <ListItem
            icon="shield-lock-outline"
            title={t("connection.title")}
            subtitle={t("connection.summary")}
            onPress={() => navigate("ConnectionSettings")}
          />
          {hasSplitTunneling && (
            <ListItem
              icon="call-split"
              title={t("splitTunneling:title")}
              subtitle={t(`splitTunneling:mode.${splitMode}.title`)}
              onPress={() => navigate("SplitTunneling")}
            />
          )}
          {hasBatteryRestrictions && (
            <ListItem
              icon="battery-heart-outline"
              title={t("battery.title")}
              subtitle={t("battery.summary")}
              onPress={() => navigate("BatteryHelp")}
            />
          )}
        </List>
      </Section>
      <Section title={t("section.app")}>
        <List>
          <ListItem
            icon="theme-light-dark"
            title={t("appearance.title")}
            value={t(`appearance.${theme}`)}
            onPress={() => navigate("AppearanceSettings")}
          />
          <ListItem
            icon="translate"
            title={t("link.language")}
            value={LANGUAGE_NAMES[language]}
            onPress={() => navigate("LanguageSettings")}
          />
          <ListItem
            icon="bell-outline"
            title={t("link.notifications")}
            onPress={() => navigate("NotificationSettings")}
          />
          <ListItem
            icon="fingerprint"
            title={t("link.security")}
            subtitle={t(biometricLock ? "appLockOn" : "appLockOff")}
            onPress={() => navigate("SecuritySettings")}
          />
        </List>
      </Section>
      <Section title={t("section.about")}>
        <List>
          <ListItem
            icon="eye-off-outline"
            title={t("link.privacy")}
            onPress={() => navigate("Privacy")}
          />
          <ListItem
            icon="help-circle-outline"
            title={t("link.help")}
            onPress={() => navigate("Help")}
          />
        </List>
      </Section>
      <List>
        <ListItem
          icon="trash-can-outline"
          tone="danger"
          title={t("link.deleteAccount")}
          onPress={() => navigate("DeleteAccount")}
        />
      </List>
    </Screen>
  );
}
