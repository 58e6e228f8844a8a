/** The Shield tab: the DNS filter's switch and mode, and what it has blocked. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FilterModePicker } from "@/features/shield/FilterModePicker";
import { ShieldStatusCard } from "@/features/shield/ShieldStatusCard";
import { TodayCounts } from "@/features/shield/TodayCounts";
import { WeekChart } from "@/features/shield/WeekChart";
import { TabScreen } from "@/ui";

export function ShieldScreen(): ReactNode {
  const { t } = useTranslation("shield");
  return (
    <TabScreen title={t("title")}>
      <ShieldStatusCard />
      <FilterModePicker />
      <TodayCounts />
      <WeekChart />
    </TabScreen>
  );
}
