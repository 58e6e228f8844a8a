/** Standard or Family, with what the selected mode blocks. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSettings, useUpdateSettings } from "@/features/settings/SettingsProvider";
import { List, RadioItem, Section } from "@/ui";

const FILTER_MODES = [
  { mode: "standard", icon: "shield-half-full" },
  { mode: "family", icon: "human-male-child" },
] as const;

export function FilterModePicker(): ReactNode {
  const { t } = useTranslation("shield");
  const { shieldEnabled, filterMode } = useSettings((settings) => settings);
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t("filterMode")}>
      <List role="radiogroup" aria-label={t("filterMode")}>
        {FILTER_MODES.map(({ mode, icon }) => (
          <RadioItem
            key={mode}
            icon={icon}
            title={t(`mode.${mode}.title`)}
            subtitle={t(`mode.${mode}.message`)}
            selected={mode === filterMode}
            disabled={!shieldEnabled}
            onPress={() => updateSettings({ filterMode: mode })}
          />
        ))}
      </List>
    </Section>
  );
}
