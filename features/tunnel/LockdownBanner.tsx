/** Says that Disconnect does not restore the internet while the system's lockdown is on. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/ui";

import { useSystemStatus } from "./TunnelProvider";
import { useOpenSystemSettings } from "./useOpenSystemSettings";

export function LockdownBanner(): ReactNode {
  const { t } = useTranslation("tunnel");
  const { isLockdownEnabled } = useSystemStatus();
  const openSystemSettings = useOpenSystemSettings();
  if (!isLockdownEnabled) return null;

  return (
    <Banner
      tone="neutral"
      icon="lock-outline"
      message={t("lockdownWarning")}
      action={{ label: t("action.openVpnSettings"), onPress: () => openSystemSettings("vpn") }}
    />
  );
}
