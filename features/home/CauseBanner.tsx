/** Explains why the tunnel protects nothing, and offers the action that helps. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServer } from "@/features/servers/useServers";
import { hasAccess, useSubscription } from "@/features/subscription/useSubscription";
import { LockdownBanner } from "@/features/tunnel/LockdownBanner";
import { useConnectionStatus, useTunnelStore } from "@/features/tunnel/TunnelProvider";
import { useIsOnline } from "@/features/tunnel/useIsOnline";
import { useCurrentTime } from "@/features/tunnel/visibility";
import { useServices } from "@/services/ServicesContext";
import { Banner, useErrorToast } from "@/ui";

import { findLikelyCause, type LikelyCause } from "./likelyCause";

type CauseActions = Partial<Record<LikelyCause, { label: string; onPress: () => void }>>;

function useCauseActions(): CauseActions {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const { tunnel } = useServices();
  const store = useTunnelStore();
  const showErrorToast = useErrorToast();

  async function openPortal(): Promise<void> {
    await store.trackRequest(tunnel.beginPortalSignIn());
    await tunnel.openSystemSettings("wifi");
  }

  const signIn = {
    label: t("action.signIn"),
    onPress: () => void openPortal().catch(showErrorToast),
  };
  const chooseServer = {
    label: t("action.chooseServer"),
    onPress: () => navigation.navigate("Servers"),
  };
  return {
    captive_portal: signIn,
    portal_sign_in: signIn,
    server_offline: chooseServer,
    server_unreachable: chooseServer,
    no_apps_selected: {
      label: t("action.chooseApps"),
      onPress: () => navigation.navigate("SplitTunneling"),
    },
    no_subscription: {
      label: t("action.choosePlan"),
      onPress: () => navigation.navigate("SubscriptionGate"),
    },
    network_changed: {
      label: t("action.openSettings"),
      onPress: () => navigation.navigate("ConnectionSettings"),
    },
  };
}

export function CauseBanner(): ReactNode {
  const { t } = useTranslation("home");
  const status = useConnectionStatus();
  const isOnline = useIsOnline();
  const summary = useSubscription().data;
  const server = useServer(status.server_id);
  const nowMs = useCurrentTime();
  const actions = useCauseActions();

  const cause = findLikelyCause({
    status,
    hasAccessEnded: summary !== undefined && !(summary.has_access && hasAccess(summary, nowMs)),
    isServerOffline: server?.online === false,
  });
  if (cause === null || !isOnline) return null;

  return (
    <>
      <Banner
        tone={cause === "no_subscription" ? "brand" : "warning"}
        title={t(`cause.${cause}.title`)}
        message={t(`cause.${cause}.message`)}
        action={actions[cause]}
      />
      {status.state === "blocked" && <LockdownBanner />}
    </>
  );
}
