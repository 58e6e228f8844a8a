/** Always-on, the kill switch and auto-reconnect, with the guide to the system's own switches. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProtectionSwitches } from "@/features/tunnel/ProtectionSwitches";
import { SystemLockdownGuide } from "@/features/tunnel/SystemLockdownGuide";
import { useCapabilities } from "@/features/tunnel/TunnelProvider";
import { Screen } from "@/ui";

export function ConnectionSettingsScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const { hasSystemLockdown } = useCapabilities();

  return (
    <Screen title={t("connection.title")}>
      <ProtectionSwitches />
      {hasSystemLockdown && <SystemLockdownGuide />}
    </Screen>
  );
}
