/** The session's traffic and today's blocked count. It drives Home's one-second tick. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTodayCounts } from "@/features/shield/CountsProvider";
import { getTotalCount } from "@/features/shield/countsStore";
import { useTunnel } from "@/features/tunnel/TunnelProvider";
import { useSessionPolling } from "@/features/tunnel/useSessionPolling";
import { useFormatter } from "@/lib/format";
import { FigureRow } from "@/ui";

export function SessionFigures(): ReactNode {
  const { t } = useTranslation(["home", "tunnel"]);
  const { formatBytes, formatNumber } = useFormatter();
  const bytesIn = useTunnel(({ session }) => session?.bytes_in ?? 0);
  const bytesOut = useTunnel(({ session }) => session?.bytes_out ?? 0);
  const blockedCount = getTotalCount(useTodayCounts());
  useSessionPolling();

  return (
    <FigureRow
      figures={[
        { icon: "arrow-down", label: t("tunnel:traffic.download"), value: formatBytes(bytesIn) },
        { icon: "arrow-up", label: t("tunnel:traffic.upload"), value: formatBytes(bytesOut) },
        { icon: "shield-half-full", label: t("blockedToday"), value: formatNumber(blockedCount) },
      ]}
    />
  );
}
