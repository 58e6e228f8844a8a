/** Connects the signed-in app to the PushGateway: its token, live updates, alerts and presses. */

import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useEndSession } from "@/features/auth/AuthProvider";
import { useRegistration } from "@/features/devices/RegistrationProvider";
import { useTunnel } from "@/features/tunnel/TunnelProvider";
import { logError } from "@/lib/errors";
import { queryKeys } from "@/services/api/queryKeys";
import type { PushMessage } from "@/services/push.service";
import { useServices } from "@/services/ServicesContext";

import { notificationDataSchema } from "./alertNotification";
import { useAlertDelivery } from "./useAlertDelivery";

const QUERY_KEY_BY_EVENT = {
  alerts_changed: queryKeys.breachChecks,
  devices_changed: queryKeys.devices,
  posts_changed: queryKeys.posts,
  servers_changed: queryKeys.servers,
  subscription_changed: queryKeys.subscription,
};

function useTokenRegistration(): void {
  const { push } = useServices();
  const deviceId = useRegistration()?.id;

  useEffect(() => {
    if (deviceId === undefined) return;
    push
      .getToken()
      .then((token) => push.registerToken(deviceId, token))
      .catch((error: unknown) => logError("Registering the push token", error));
  }, [deviceId, push]);
}

function usePushMessages(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const endSession = useEndSession();
  const enqueueDelivery = useAlertDelivery();
  const tunnelState = useTunnel(({ status }) => status.state);
  const serverId = useTunnel(({ status }) => status.server_id);

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (message.type === "signed_out") {
      endSession(message.reason).catch((error: unknown) => logError("Ending the sign-in", error));
      return;
    }
    // Any event may have been missed before a connection.
    const staleKeys =
      message.type === "connected"
        ? Object.values(QUERY_KEY_BY_EVENT)
        : [QUERY_KEY_BY_EVENT[message.type]];
    for (const queryKey of staleKeys) void queryClient.invalidateQueries({ queryKey });
    if (message.type === "connected" || message.type === "alerts_changed") enqueueDelivery();
  });

  // A connection keeps its route, so it is reopened when the route changes. Otherwise it would stay
  // outside a new tunnel on iOS, and go silent after a disconnect or a server change.
  useEffect(() => {
    if (tunnelState !== "connected" && tunnelState !== "disconnected") return undefined;
    return push.onMessage((message) => handleMessage(message));
  }, [push, serverId, tunnelState]);
}

/** While the app is locked, the screen opens under the lock's cover. */
function useNotificationRouting(): void {
  const { push } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      push.onNotificationPress((data) => {
        const route = notificationDataSchema.safeParse(data).data?.route;
        if (route === "Home") navigation.navigate("Tabs", { screen: route }, { pop: true });
        else if (route !== undefined) navigation.navigate(route, undefined, { pop: true });
      }),
    [navigation, push],
  );
}

/** Mount this while signed in, inside NavigationContainer and after the navigator. */
export function PushListener(): null {
  useTokenRegistration();
  usePushMessages();
  useNotificationRouting();
  return null;
}
