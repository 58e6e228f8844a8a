/** The one-tap action that removes each risk. */

import { useTranslation } from "react-i18next";

import { useUpdateSettings } from "@/features/settings/SettingsProvider";
import { useConnectFlow } from "@/features/tunnel/ConnectFlowProvider";
import { useCapabilities } from "@/features/tunnel/TunnelProvider";
import { useOpenSystemSettings } from "@/features/tunnel/useOpenSystemSettings";
import type { SystemSettingsPage } from "@/modules/vpn-tunnel";

import type { Risk } from "./health";

interface RiskFix {
  label: string;
  onPress: () => void;
}

/** A fix is null while it is already under way, or where the platform cannot offer it. */
export function useRiskFixes(): Record<Risk, RiskFix | null> {
  const { t } = useTranslation(["monitor", "tunnel"]);
  const { canConnect, connect } = useConnectFlow();
  const { hasSystemSettingsLinks } = useCapabilities();
  const updateSettings = useUpdateSettings();
  const openSystemSettings = useOpenSystemSettings();

  function createSettingsFix(page: SystemSettingsPage): RiskFix | null {
    if (!hasSystemSettingsLinks) return null;
    return { label: t("fix.openSettings"), onPress: () => openSystemSettings(page) };
  }

  return {
    vpn_off: canConnect ? { label: t("tunnel:action.connect"), onPress: connect } : null,
    kill_switch_off: {
      label: t("fix.turnOn"),
      onPress: () => updateSettings({ killSwitch: true }),
    },
    shield_off: { label: t("fix.turnOn"), onPress: () => updateSettings({ shieldEnabled: true }) },
    open_wifi: createSettingsFix("wifi"),
    private_dns: createSettingsFix("network"),
    lockdown_off: createSettingsFix("vpn"),
  };
}
