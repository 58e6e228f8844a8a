/** Keeps the engine's stored configuration current, for the running tunnel and for starts at boot. */

import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "@/features/auth/AuthProvider";
import { useRegistration } from "@/features/devices/RegistrationProvider";
import { useRegisterDevice } from "@/features/devices/useRegisterDevice";
import { useServers } from "@/features/servers/useServers";
import { useSettings } from "@/features/settings/SettingsProvider";
import { logError } from "@/lib/errors";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";
import { useErrorToast } from "@/ui";

import { buildConfiguration } from "./configuration";
import { useTunnelStore } from "./TunnelProvider";

export function useTunnelSync(): void {
  const { t } = useTranslation("tunnel");
  const { tunnel } = useServices();
  const queryClient = useQueryClient();
  const store = useTunnelStore();
  const accountId = useProfile()?.id;
  const assignedIp = useRegistration()?.assigned_ip;
  const servers = useServers().data;
  const settings = useSettings((state) => state);
  const registerDevice = useRegisterDevice();
  const showErrorToast = useEffectEvent(useErrorToast());

  useEffect(() => {
    if (accountId === undefined || assignedIp === undefined || servers === undefined) return;
    const configuration = buildConfiguration({ accountId, assignedIp, servers, settings, t });
    store
      .trackRequest(tunnel.configure(configuration))
      .catch((error: unknown) => showErrorToast(error));
  }, [accountId, assignedIp, servers, settings, store, t, tunnel]);

  // The API is unreachable through a failed tunnel, so a likely cause is confirmed once it closes.
  const refreshAfterFailure = useEffectEvent(() => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.subscription });
    void queryClient.invalidateQueries({ queryKey: queryKeys.servers });
    if (accountId === undefined || assignedIp === undefined) return;
    // A key that replaced a lost one while traffic was blocked has not reached the server.
    registerDevice().catch((error: unknown) => logError("Registering the device", error));
  });

  useEffect(
    () =>
      store.subscribe(({ status }, { status: previousStatus }) => {
        const hasClosed =
          status.state === "disconnected" && previousStatus.state !== "disconnected";
        if (hasClosed && (status.failure ?? previousStatus.failure) !== null) refreshAfterFailure();
      }),
    [store],
  );
}
