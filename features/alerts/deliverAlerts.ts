/**
 * Fetches this device's alerts, shows each one and acknowledges it. The background task runs this
 * without React, so every run reads the settings and the language from storage.
 */

import { recheckAddress } from "@/features/breach/recheckAddress";
import { loadI18n } from "@/features/language/languageStore";
import { showNotificationOnce } from "@/features/notifications/showNotificationOnce";
import { createSettingsStore } from "@/features/settings/settingsStore";
import type { ApiClient, ApiSchemas } from "@/services/api/client";
import { unwrapResponse } from "@/services/api/errors";
import type { Services } from "@/services/ServicesContext";

import { buildAlertNotification } from "./alertNotification";

type Alert = ApiSchemas["AlertResponse"];

async function fetchAlerts(api: ApiClient): Promise<Alert[]> {
  return (await unwrapResponse(api.GET("/alerts"))).alerts;
}

async function acknowledgeAlert(api: ApiClient, alertId: string): Promise<void> {
  await unwrapResponse(
    api.DELETE("/alerts/{alert_id}", { params: { path: { alert_id: alertId } } }),
  );
}

async function showVisibleAlerts(services: Services, alerts: Alert[]): Promise<void> {
  const { notifySecurity } = (await createSettingsStore(services)).getState();
  // Alerts that the user wants but the system would drop stay on the server until it allows them.
  if (notifySecurity && !(await services.push.hasPermission())) return;

  for (const { id, content } of alerts) {
    if (content.kind === "breach_recheck") continue;
    if (notifySecurity) {
      const notification = buildAlertNotification(id, content, await loadI18n(services));
      await showNotificationOnce(services, notification);
    }
    await acknowledgeAlert(services.api, id);
  }
}

/** Rejects at the first failure. Unacknowledged alerts stay on the server for the next run. */
export async function deliverAlerts(services: Services): Promise<void> {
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
