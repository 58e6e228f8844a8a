/** The shield's switch, and whatever keeps the shield from taking effect. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSettings, useUpdateSettings } from "@/features/settings/SettingsProvider";
import type { Settings } from "@/features/settings/settingsStore";
import { useConnectFlow } from "@/features/tunnel/ConnectFlowProvider";
import { useConnectionStatus, useSystemStatus } from "@/features/tunnel/TunnelProvider";
import { useOpenSystemSettings } from "@/features/tunnel/useOpenSystemSettings";
import { Banner, Card, IconTile, SwitchItem, useIsLargeText } from "@/ui";

const APPEARANCES = {
  off: { icon: "shield-off-outline", tone: "neutral" },
  vpn_off: { icon: "shield-alert-outline", tone: "warning" },
  private_dns: { icon: "shield-alert-outline", tone: "warning" },
  some_apps: { icon: "shield-half-full", tone: "success" },
  all_apps: { icon: "shield-check", tone: "success" },
} as const;

function hasBypassingApps({ splitMode, splitApps }: Settings): boolean {
  return (
    splitMode === "only_selected" || (splitMode === "exclude_selected" && splitApps.length > 0)
  );
}

function useShieldCoverage(): keyof typeof APPEARANCES {
  const settings = useSettings((allSettings) => allSettings);
  const { state, split_status } = useConnectionStatus();
  const { isPrivateDnsStrict } = useSystemStatus();

  if (!settings.shieldEnabled) return "off";
  if (isPrivateDnsStrict) return "private_dns";
  if (state !== "connected") return "vpn_off";
  // Until a change is applied, the previous selection may still let apps bypass.
  return hasBypassingApps(settings) || split_status === "pending" ? "some_apps" : "all_apps";
}

export function ShieldStatusCard(): ReactNode {
  const { t } = useTranslation(["shield", "tunnel"]);
  const navigation = useNavigation();
  const coverage = useShieldCoverage();
  const { canConnect, connect } = useConnectFlow();
  const updateSettings = useUpdateSettings();
  const openSystemSettings = useOpenSystemSettings();
  const isLargeText = useIsLargeText();
  const { icon, tone } = APPEARANCES[coverage];
  const isFiltering = tone === "success";

  const actions = {
    vpn_off: canConnect ? { label: t("tunnel:action.connect"), onPress: connect } : undefined,
    private_dns: {
      label: t("action.openNetworkSettings"),
      onPress: () => openSystemSettings("network"),
    },
    some_apps: {
      label: t("action.reviewApps"),
      onPress: () => navigation.navigate("SplitTunneling"),
    },
  };

  return (
    <>
      <Card padded={false} tone={isFiltering ? tone : undefined}>
        <SwitchItem
          leading={
            !isLargeText && <IconTile size="lg" icon={icon} tone={tone} solid={isFiltering} />
          }
          title={t("switch")}
          subtitle={t(`coverage.${coverage}`)}
          value={coverage !== "off"}
          onValueChange={(shieldEnabled) => updateSettings({ shieldEnabled })}
        />
      </Card>
      {coverage !== "off" && coverage !== "all_apps" && (
        <Banner
          tone={coverage === "private_dns" ? "warning" : "brand"}
          message={t(`limitation.${coverage}`)}
          action={actions[coverage]}
        />
      )}
    </>
  );
}
