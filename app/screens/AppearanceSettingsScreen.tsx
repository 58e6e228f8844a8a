/** Chooses the theme. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSettings, useUpdateSettings } from "@/features/settings/SettingsProvider";
import { List, RadioItem, Screen, Section } from "@/ui";

const THEMES = [
  { theme: "system", icon: "theme-light-dark" },
  { theme: "light", icon: "white-balance-sunny" },
  { theme: "dark", icon: "weather-night" },
] as const;

export function AppearanceSettingsScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const selectedTheme = useSettings(({ theme }) => theme);
  const updateSettings = useUpdateSettings();

  return (
    <Screen title={t("appearance.title")}>
      <Section title={t("appearance.theme")} footer={t("appearance.systemHint")}>
        <List role="radiogroup" aria-label={t("appearance.theme")}>
          {THEMES.map(({ theme, icon }) => (
            <RadioItem
              key={theme}
              icon={icon}
              title={t(`appearance.${theme}`)}
              selected={theme === selectedTheme}
              onPress={() => updateSettings({ theme })}
            />
          ))}
        </List>
      </Section>
    </Screen>
  );
}
