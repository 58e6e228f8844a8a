/** The server list, cached on the phone so that connecting needs no API call, and its latencies. */

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { z } from "zod";

import { useIsSignedIn } from "@/features/auth/AuthProvider";
import { useSettings } from "@/features/settings/SettingsProvider";
import { AppError } from "@/lib/errors";
import type { ServerLatencies, TunnelServer } from "@/modules/vpn-tunnel/types";
import type { ApiClient } from "@/services/api/client";
import { unwrapResponse } from "@/services/api/errors";
import type { OfflineQuery } from "@/services/api/offlineCache";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";

/** Older latencies are measured again when a screen that shows them opens. */
const LATENCY_STALE_TIME_MS = 60_000;

const serverListSchema: z.ZodType<TunnelServer[]> = z
  .array(
    z.object({
      id: z.string(),
      city: z.string(),
      host: z.string(),
      port: z.number(),
      fallback_port: z.number(),
      public_key: z.string(),
      load_pct: z.number(),
      online: z.boolean(),
    }),
  )
  .min(1);

export const offlineServers: OfflineQuery = {
  queryKey: queryKeys.servers,
  schema: serverListSchema,
};

export function getServersQuery(api: ApiClient): {
  queryKey: typeof queryKeys.servers;
  queryFn: () => Promise<TunnelServer[]>;
} {
  return {
    queryKey: queryKeys.servers,
    queryFn: async () => {
      const { servers } = await unwrapResponse(api.GET("/servers"));
      // An error keeps the last list, without which the engine accepts no configuration.
      if (servers.length === 0)
        throw new AppError("servers_unavailable", "The server list is empty");
      // Parsing drops the fields that the engine does not define.
      return serverListSchema.parse(servers satisfies TunnelServer[]);
    },
  };
}

/** The list is never empty. */
export function useServers(): UseQueryResult<TunnelServer[]> {
  const { api } = useServices();
  return useQuery({ ...getServersQuery(api), enabled: useIsSignedIn() });
}

export function useServer(serverId: string | null): TunnelServer | undefined {
  return useServers().data?.find(({ id }) => id === serverId);
}

/** Undefined means Automatic, which also replaces a server that no longer exists. */
export function useSelectedServer(): TunnelServer | undefined {
  return useServer(useSettings(({ selectedServerId }) => selectedServerId));
}

/** The engine pings only while disconnected, and otherwise returns its last results. */
export function useLatencies(): UseQueryResult<ServerLatencies> {
  const { tunnel } = useServices();
  const servers = useServers().data ?? [];
  return useQuery({
    queryKey: ["latencies", servers.map(({ id }) => id).sort()],
    queryFn: () => tunnel.measureLatency(servers),
    enabled: servers.length > 0,
    staleTime: LATENCY_STALE_TIME_MS,
  });
}
