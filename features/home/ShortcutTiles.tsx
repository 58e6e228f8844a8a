/** Home's four tiles. Where the platform has no split tunneling, Connection takes its tile. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSettings } from "@/features/settings/SettingsProvider";
import { isKillSwitchEnabled } from "@/features/settings/settingsStore";
import { useCapabilities } from "@/features/tunnel/TunnelProvider";
import { ActionTile, Grid, Section } from "@/ui";

export function ShortcutTiles(): ReactNode {
  const { t } = useTranslation(["home", "history", "settings", "splitTunneling"]);
  const navigation = useNavigation();
  const { hasSplitTunneling } = useCapabilities();
  const splitMode = useSettings((settings) => settings.splitMode);
  const hasKillSwitch = useSettings(isKillSwitchEnabled);

  return (
    <Section title={t("tiles.title")}>
      <Grid>
        {hasSplitTunneling ? (
          <ActionTile
            icon="call-split"
            title={t("splitTunneling:title")}
            subtitle={t(`splitTunneling:mode.${splitMode}.title`)}
            onPress={() => navigation.navigate("SplitTunneling")}
          />
        ) : (
          <ActionTile
            icon="shield-lock-outline"
            title={t("settings:connection.title")}
            subtitle={t(hasKillSwitch ? "tiles.killSwitchOn" : "tiles.killSwitchOff")}
            onPress={() => navigation.navigate("ConnectionSettings")}
          />
        )}
        <ActionTile
          icon="email-search-outline"
          title={t("tiles.breach")}
          subtitle={t("tiles.breachHint")}
          onPress={() => navigation.navigate("BreachMonitor")}
        />
        <ActionTile
          icon="history"
          title={t("history:title")}
          subtitle={t("tiles.historyHint")}
          onPress={() => navigation.navigate("History")}
        />
        <ActionTile
          icon="cellphone-link"
          title={t("settings:link.devices")}
          subtitle={t("tiles.devicesHint")}
          onPress={() => navigation.navigate("Devices")}
        />
      </Grid>
    </Section>
  );
}
