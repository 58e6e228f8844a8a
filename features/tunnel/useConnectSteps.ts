/** The steps of a Connect that need no answer from the user. Cached data saves every API call. */

import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useRegistration } from "@/features/devices/RegistrationProvider";
import { useRegisterDevice } from "@/features/devices/useRegisterDevice";
import { getServersQuery } from "@/features/servers/useServers";
import { useSettingsStore } from "@/features/settings/SettingsProvider";
import {
  type AccessSummary,
  getSubscriptionQuery,
  hasAccess,
} from "@/features/subscription/useSubscription";
import { AppError, hasErrorCode, logError } from "@/lib/errors";
import type { TunnelServer } from "@/modules/vpn-tunnel/types";
import { useServices } from "@/services/ServicesContext";

import { buildConfiguration } from "./configuration";
import { useTunnelStore } from "./TunnelProvider";

interface Prerequisites {
  accountId: string;
  assignedIp: string;
  servers: TunnelServer[];
}

interface ConnectSteps {
  /** Rejects with `subscription_required` if the account has no access. */
  loadPrerequisites: () => Promise<Prerequisites>;
  startTunnel: (prerequisites: Prerequisites) => Promise<void>;
}

export function useConnectSteps(): ConnectSteps {
  const { t } = useTranslation("tunnel");
  const { api, session, tunnel } = useServices();
  const queryClient = useQueryClient();
  const store = useTunnelStore();
  const settingsStore = useSettingsStore();
  const registration = useRegistration();
  const registerDevice = useRegisterDevice();

  async function isAccessAllowed(): Promise<boolean> {
    const query = getSubscriptionQuery(api);
    const cachedSummary = queryClient.getQueryData<AccessSummary>(query.queryKey);
    if (hasAccess(cachedSummary, Date.now())) return true;
    try {
      return (await queryClient.fetchQuery(query)).has_access;
    } catch (error) {
      logError("Refreshing the subscription", error);
      // A plan may have renewed since the cache was written, and the gateway enforces access.
      const hasNeverSubscribed = cachedSummary?.subscription === null;
      return !hasNeverSubscribed;
    }
  }

  async function loadPrerequisites(): Promise<Prerequisites> {
    const accountId = await session.getAccountId();
    if (!(await isAccessAllowed())) {
      throw new AppError("subscription_required", "The account has no access");
    }
    const { assigned_ip } = registration ?? (await registerDevice());
    const servers = await queryClient.ensureQueryData(getServersQuery(api));
    return { accountId, assignedIp: assigned_ip, servers };
  }

  function sendConnectRequest(prerequisites: Prerequisites): Promise<void> {
    const settings = settingsStore.getState();
    return store.trackRequest(
      tunnel.connect(buildConfiguration({ ...prerequisites, settings, t })),
    );
  }

  async function startTunnel(prerequisites: Prerequisites): Promise<void> {
    try {
      await sendConnectRequest(prerequisites);
    } catch (error) {
      if (!hasErrorCode(error, "key_unavailable")) throw error;
      // The key store lost the registered key. Registering generates and uploads a new one.
      const { assigned_ip } = await registerDevice();
      await sendConnectRequest({ ...prerequisites, assignedIp: assigned_ip });
    }
  }

  return { loadPrerequisites, startTunnel };
}
