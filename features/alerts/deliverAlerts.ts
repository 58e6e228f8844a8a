/**
 * Fetches this device's alerts, shows each one and acknowledges it. The background task runs this
 * without React, so every run reads the settings and the language from storage.
 */

import { recheckAddress } from "@/features/breach/recheckAddress";
import { loadI18n } from "@/features/language/languageStore";
import {
  clearLastNotificationId,
  showNotificationOnce,
} from "@/features/notifications/showNotificationOnce";
import { createSettingsStore } from "@/features/settings/settingsStore";
import type { ApiClient, ApiSchemas } from "@/services/api/client";
import { unwrapResponse } from "@/services/api/errors";
import type { Services } from "@/services/ServicesContext";

import { buildAlertNotification, type VisibleAlertContent } from "./alertNotification";

type Alert = ApiSchemas["AlertResponse"];

/** The open app and the background task share one `Services`, and can deliver at the same time. */
const lastDeliveryByServices = new WeakMap<Services, Promise<void>>();

async function fetchAlerts(api: ApiClient): Promise<Alert[]> {
  return (await unwrapResponse(api.GET("/alerts"))).alerts;
}

async function acknowledgeAlert(api: ApiClient, alertId: string): Promise<void> {
  await unwrapResponse(
    api.DELETE("/alerts/{alert_id}", { params: { path: { alert_id: alertId } } }),
  );
}

/** Resolves to false if the alert must stay pending: it is enabled, but the system would drop it. */
async function handleAlert(
  services: Services,
  id: string,
  content: VisibleAlertContent,
): Promise<boolean> {
  const { notifySecurity } = (await createSettingsStore(services)).getState();
  if (!notifySecurity) return true;
  if (!(await services.push.hasPermission())) return false;
  const notification = buildAlertNotification(id, content, await loadI18n(services));
  await showNotificationOnce(services, notification);
  return true;
}

async function showVisibleAlerts(services: Services, alerts: Alert[]): Promise<void> {
  for (const { id, content } of alerts) {
    if (content.kind === "breach_recheck") continue;
    if (await handleAlert(services, id, content)) await acknowledgeAlert(services.api, id);
  }
  await clearLastNotificationId(services);
}

async function deliverPendingAlerts(services: Services): Promise<void> {
  const alerts = await fetchAlerts(services.api);
  await showVisibleAlerts(services, alerts);

  // Re-checks come last, so that an outage of the breach source delays no other alert.
  for (const { id, content } of alerts) {
    if (content.kind !== "breach_recheck") continue;
    await recheckAddress(services, content.check_id);
    await acknowledgeAlert(services.api, id);
    // A re-check can raise `new_breach`, and the background task has no socket to report it.
    await showVisibleAlerts(services, await fetchAlerts(services.api));
  }
}

async function runDelivery(services: Services): Promise<void> {
  try {
    if (await services.session.isSignedIn()) await deliverPendingAlerts(services);
  } finally {
    // A password change ends this phone's sign-in, so the end reason is all that it receives.
    const endReason = await services.session.getEndReason();
    if (endReason === "password_changed")
      await handleAlert(services, endReason, { kind: endReason });
  }
}

/**
 * Runs after any delivery in progress, so that two of them never show the same alert. Rejects at
 * the first failure. Unacknowledged alerts stay on the server for the next run.
 */
export function deliverAlerts(services: Services): Promise<void> {
  const startDelivery = (): Promise<void> => runDelivery(services);
  const lastDelivery = lastDeliveryByServices.get(services) ?? Promise.resolve();
  const delivery = lastDelivery.then(startDelivery, startDelivery);
  lastDeliveryByServices.set(services, delivery);
  return delivery;
}
