/** How the internet sees this phone, as the API observes it. Nothing is stored. */

import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  useConnectionStatus,
  useSystemStatus,
  useTunnelStore,
} from "@/features/tunnel/TunnelProvider";
import { useIsOnline } from "@/features/tunnel/useIsOnline";
import { useIsScreenVisible, useVisibleInterval } from "@/features/tunnel/visibility";
import type { ApiSchemas } from "@/services/api/client";
import { unwrapResponse } from "@/services/api/errors";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";

/** The API and the system are asked again this often while the screen is visible. */
const REFRESH_INTERVAL_MS = 5000;

/** The query is disabled while no request can leave the phone. */
export function useNetworkInfo(): UseQueryResult<ApiSchemas["NetworkInfo"]> {
  const { api } = useServices();
  const store = useTunnelStore();
  const { state, server_id } = useConnectionStatus();
  const { networkType } = useSystemStatus();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  useVisibleInterval(() => void store.refreshSystemStatus(), REFRESH_INTERVAL_MS);

  return useQuery({
    // The key names the route, so that an answer from one route is never shown for another.
    queryKey: [...queryKeys.networkInfo, { state, server_id, networkType, isOnline }],
    queryFn: () => unwrapResponse(api.GET("/network/info")),
    enabled: isVisible && isOnline && (state === "connected" || state === "disconnected"),
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}
