/** Says that the running tunnel still has the previous split settings, and offers to apply them. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTunnelStore } from "@/features/tunnel/TunnelProvider";
import { useServices } from "@/services/ServicesContext";
import { Banner, useErrorToast } from "@/ui";

export function PendingChangesBanner(): ReactNode {
  const { t } = useTranslation("splitTunneling");
  const { tunnel } = useServices();
  const store = useTunnelStore();
  const showErrorToast = useErrorToast();

  function handleReconnect(): void {
    store.trackRequest(tunnel.reconnect()).catch(showErrorToast);
  }

  return (
    <Banner message={t("pending")} action={{ label: t("reconnect"), onPress: handleReconnect }} />
  );
}
