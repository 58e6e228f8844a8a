/** A PushGateway that records notifications and lets a test send messages and presses. */

import type { LocalNotification, PushGateway, PushMessage } from "@/services/push.service";

export function createFakePush() {
  const messageListeners = new Set<(message: PushMessage) => void>();
  const pressListeners = new Set<(data: unknown) => void>();
  const notifications: LocalNotification[] = [];
  const pendingPresses: unknown[] = [];
  const permission = { isGranted: true, grantsOnRequest: true };

  const gateway = {
    hasPermission: async () => permission.isGranted,
    requestPermission: jest.fn(async () => {
      permission.isGranted = permission.grantsOnRequest;
      return permission.isGranted;
    }),
    openSystemSettings: jest.fn(async () => {}),
    getToken: async () => "test-push-token",
    registerToken: jest.fn(async (_deviceId: string, _token: string) => {}),
    startBackgroundDelivery: jest.fn(async () => {}),
    stopDelivery: jest.fn(async () => {}),
    onMessage: (listener): (() => void) => {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    showNotification: jest.fn(async (notification: LocalNotification) => {
      notifications.push(notification);
    }),
    onNotificationPress: (listener): (() => void) => {
      for (const data of pendingPresses.splice(0)) listener(data);
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  } satisfies PushGateway;

  return {
    ...gateway,
    notifications,
    permission,
    isListening: () => messageListeners.size > 0,
    sendMessage: (message: PushMessage) =>
      messageListeners.forEach((listener) => listener(message)),
    /** A press without a listener is kept for the first one, like a press that launches the app. */
    pressNotification: (data: unknown) => {
      if (pressListeners.size === 0) pendingPresses.push(data);
      pressListeners.forEach((listener) => listener(data));
    },
  };
}
