/** Chooses which apps use the VPN. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PendingChangesBanner } from "@/features/split-tunneling/PendingChangesBanner";
import { SplitTunnelingList } from "@/features/split-tunneling/SplitTunnelingList";
import { useConnectionStatus } from "@/features/tunnel/TunnelProvider";
import { Screen } from "@/ui";

export function SplitTunnelingScreen(): ReactNode {
  const { t } = useTranslation("splitTunneling");
  const hasPendingChanges = useConnectionStatus().split_status === "pending";

  return (
    <Screen
      title={t("title")}
      scroll={false}
      footer={hasPendingChanges && <PendingChangesBanner />}
    >
      <SplitTunnelingList />
    </Screen>
  );
}
