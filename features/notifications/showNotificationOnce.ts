/** Keeps a notification from being shown again when its delivery is retried. */

import type { LocalNotification } from "@/services/push.service";
import type { Services } from "@/services/ServicesContext";

const LAST_NOTIFICATION_STORAGE_KEY = "lastNotificationId";

/** Only the last ID is stored: a delivery stops at its first failure and resumes from there. */
export async function showNotificationOnce(
  { push, storage }: Pick<Services, "push" | "storage">,
  notification: LocalNotification,
): Promise<void> {
  if ((await storage.getItem(LAST_NOTIFICATION_STORAGE_KEY)) === notification.id) return;
  await push.showNotification(notification);
  await storage.setItem(LAST_NOTIFICATION_STORAGE_KEY, notification.id);
}

/** Call this once no delivery remains to be retried. */
export function clearLastNotificationId({ storage }: Pick<Services, "storage">): Promise<void> {
  return storage.removeItem(LAST_NOTIFICATION_STORAGE_KEY);
}
