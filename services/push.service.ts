/** Push without a vendor: a socket while the app runs, a periodic task while it is closed. */

import * as BackgroundTask from "expo-background-task";
import { randomUUID } from "expo-crypto";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Linking, Platform } from "react-native";

import { logError } from "@/lib/errors";

import type { ApiClient } from "./api/client";
import { unwrapResponse } from "./api/errors";
import { openSocket, type SocketMessage } from "./api/socket";
import type { SessionService } from "./session.service";
import type { StorageService } from "./storage.service";

export type PushMessage = SocketMessage;

export interface LocalNotification {
  /** A second notification with the same `id` replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The name of the notification's channel in Android's settings. */
  channelName: string;
  /** Passed to the `onNotificationPress` listener. */
  data: Record<string, string>;
}

export interface PushGateway {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt, and resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  getToken: () => Promise<string>;
  registerToken: (deviceId: string, token: string) => Promise<void>;
  /** Lets the system run the task of `defineBackgroundTask` while the app is closed. */
  startBackgroundDelivery: () => Promise<void>;
  /** Erases the token, stops background delivery and dismisses the shown notifications. */
  stopDelivery: () => Promise<void>;
  /** Receives the server's messages until the returned function is called. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Reports each press once, including the one that launched the app. */
  onNotificationPress: (listener: (data: unknown) => void) => () => void;
}

interface PushGatewayOptions {
  api: ApiClient;
  apiUrl: string;
  secureStorage: StorageService;
  session: SessionService;
}

const TOKEN_STORAGE_KEY = "pushToken";
const CHANNEL_ID = "security_alerts";
const BACKGROUND_TASK_NAME = "deliver-alerts";

/** Android's VPN service posts its own notifications, whose intent carries this URL. */
const TUNNEL_NOTIFICATION_URL = "stateside://home";

/** At expiry the system may run the background task again. Android allows no shorter interval. */
const BACKGROUND_INTERVAL_MINUTES = 15;

/** Call this at the top level of the entry file: the system runs the task without any UI. */
export function defineBackgroundTask(deliverAlerts: () => Promise<void>): void {
  defineTask(BACKGROUND_TASK_NAME, async () => {
    try {
      await deliverAlerts();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      logError("Delivering alerts in the background", error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

async function showNotification({ id, channelName, ...content }: LocalNotification): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...content, sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
}

function onNotificationPress(listener: (data: unknown) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Linking.addEventListener("url", ({ url }) => {
      if (url === TUNNEL_NOTIFICATION_URL) listener({ route: "Home" });
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createPushGateway({
  api,
  apiUrl,
  secureStorage,
  session,
}: PushGatewayOptions): PushGateway {
  // Without a handler, expo-notifications drops notifications while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
    openSystemSettings: () => Linking.openSettings(),
    getToken: async () => {
      const storedToken = await secureStorage.getItem(TOKEN_STORAGE_KEY);
      if (storedToken !== null) return storedToken;
      const token = randomUUID();
      await secureStorage.setItem(TOKEN_STORAGE_KEY, token);
      return token;
    },
    registerToken: async (deviceId, token) => {
      const params = { path: { device_id: deviceId } };
      await unwrapResponse(api.POST("/devices/{device_id}/push", { params, body: { token } }));
    },
    startBackgroundDelivery: () =>
      BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
        minimumInterval: BACKGROUND_INTERVAL_MINUTES,
      }),
    stopDelivery: async () => {
      await secureStorage.removeItem(TOKEN_STORAGE_KEY);
      await BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME);
      await Notifications.dismissAllNotificationsAsync();
    },
    onMessage: (listener) => openSocket({ apiUrl, session, onMessage: listener }),
    showNotification,
    onNotificationPress,
  };
}
