/** The Monitor tab: security health, live throughput, connection details and tips. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConnectionDetails } from "@/features/monitor/ConnectionDetails";
import { HealthCard } from "@/features/monitor/HealthCard";
import { ThroughputChart } from "@/features/monitor/ThroughputChart";
import { TipList } from "@/features/monitor/TipList";
import { useTunnel } from "@/features/tunnel/TunnelProvider";
import { TabScreen } from "@/ui";

export function MonitorScreen(): ReactNode {
  const { t } = useTranslation("monitor");
  const hasSession = useTunnel(({ session }) => session !== null);

  return (
    <TabScreen title={t("title")}>
      <HealthCard />
      {hasSession && <ThroughputChart />}
      <ConnectionDetails />
      <TipList />
    </TabScreen>
  );
}
