/** The health indicator and the filter mode. Each opens its tab. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HEALTH_TONES } from "@/features/monitor/health";
import { useHealth } from "@/features/monitor/useHealth";
import { useSettings } from "@/features/settings/SettingsProvider";
import { Badge, Inline } from "@/ui";

export function ProtectionChips(): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const { level, risks } = useHealth();
  const filterMode = useSettings((settings) => settings.filterMode);
  const filter = risks.includes("shield_off") || risks.includes("private_dns") ? "off" : filterMode;

  return (
    <Inline align="center">
      <Badge
        icon="heart-pulse"
        tone={HEALTH_TONES[level]}
        label={t(`health.${level}`)}
        onPress={() => navigation.navigate("Tabs", { screen: "Monitor" })}
      />
      <Badge
        icon={filter === "off" ? "shield-off-outline" : "shield-half-full"}
        tone={filter === "off" ? "neutral" : "brand"}
        label={t(`filter.${filter}`)}
        onPress={() => navigation.navigate("Tabs", { screen: "Shield" })}
      />
    </Inline>
  );
}
