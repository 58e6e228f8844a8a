/** Chooses the server. A running tunnel moves to it at once. */

import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ServerList } from "@/features/servers/ServerList";
import { ServerMap } from "@/features/servers/ServerMap";
import { useLatencies, useServer, useServers } from "@/features/servers/useServers";
import { useUpdateSettings } from "@/features/settings/SettingsProvider";
import { useConnectionStatus } from "@/features/tunnel/TunnelProvider";
import { isNetworkError } from "@/lib/errors";
import { ErrorState, RetryBanner, Screen, SkeletonRows } from "@/ui";

export function ServersScreen(): ReactNode {
  const { t } = useTranslation("servers");
  const navigation = useNavigation();
  const { data: servers, error, isPending, refetch } = useServers();
  const { refetch: measureLatencies } = useLatencies();
  const activeServer = useServer(useConnectionStatus().server_id);
  const updateSettings = useUpdateSettings();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshServers(): void {
    setIsRefreshing(true);
    void Promise.all([refetch(), servers && measureLatencies()]).then(() => setIsRefreshing(false));
  }

  function selectServer(selectedServerId: string | null): void {
    updateSettings({ selectedServerId });
    navigation.goBack();
  }

  return (
    <Screen title={t("title")} refreshing={isRefreshing} onRefresh={refreshServers}>
      {isPending && <SkeletonRows rowCount={6} />}
      {error && !servers && (
        <ErrorState
          offline={isNetworkError(error)}
          title={t("unavailable.title")}
          message={t("unavailable.message")}
          onRetry={refreshServers}
        />
      )}
      {error && servers && (
        <RetryBanner
          tone="neutral"
          icon="cloud-off-outline"
          message={t("outdated")}
          onRetry={refreshServers}
        />
      )}
      {servers && (
        <>
          <ServerMap
            tone="brand"
            activeCity={activeServer?.city}
            otherCities={servers.map(({ city }) => city)}
          />
          <ServerList servers={servers} onSelect={selectServer} />
        </>
      )}
    </Screen>
  );
}
