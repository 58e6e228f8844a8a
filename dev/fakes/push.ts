/** A PushGateway with a fixed token and scripted events. It prints notifications to the console. */

import type { PushGateway, PushMessage } from "@/services/push.service";

/** Each message is sent once, `delayMs` after a listener is added. */
const SCRIPT: { delayMs: number; message: PushMessage }[] = [
  { delayMs: 0, message: { type: "connected" } },
  { delayMs: 10_000, message: { type: "subscription_changed" } },
  { delayMs: 20_000, message: { type: "servers_changed" } },
  { delayMs: 30_000, message: { type: "alerts_changed" } },
];

export function createFakePushGateway(): PushGateway {
  return {
    hasPermission: async () => true,
    requestPermission: async () => true,
    openSystemSettings: async () => {},
    getToken: async () => "dev-push-token",
    registerToken: async () => {},
    startBackgroundDelivery: async () => {},
    stopDelivery: async () => {},
    onMessage: (listener) => {
      const timers = SCRIPT.map(({ delayMs, message }) =>
        setTimeout(() => listener(message), delayMs),
      );
      return () => timers.forEach((timer) => clearTimeout(timer));
    },
    showNotification: async ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
    onNotificationPress: () => () => {},
  };
}
