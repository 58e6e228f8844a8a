/** Describes a server's load and ping in one line. */

import { useTranslation } from "react-i18next";

import { useFormatter } from "@/lib/format";
import type { TunnelServer } from "@/modules/vpn-tunnel/types";

import { useLatencies } from "./useServers";

export function useServerSummary(): (server: TunnelServer) => string {
  const { t } = useTranslation("servers");
  const { formatNumber, formatPercent } = useFormatter();
  const latencies = useLatencies().data;

  return ({ id, load_pct, online }) => {
    if (!online) return t("offline");
    const load = formatPercent(load_pct);
    const latencyMs = latencies?.[id];
    if (latencyMs === undefined) return t("load", { load });
    return t("pingAndLoad", { ping: formatNumber(latencyMs), load });
  };
}
