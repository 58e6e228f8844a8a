/** Delivers alerts while the app runs, and schedules their delivery for when it is closed. */

import { useCallback, useEffect } from "react";

import { useNotificationPermission } from "@/features/notifications/useNotificationPermission";
import { logError } from "@/lib/errors";
import { useServices } from "@/services/ServicesContext";

import { deliverAlerts } from "./deliverAlerts";

/**
 * Delivers at start-up, when the permission changes, on each return to the foreground and when
 * the sign-in ends. Returns a function that queues another delivery.
 */
export function useAlertDelivery(): () => void {
  const services = useServices();
  const { status: permissionStatus } = useNotificationPermission();

  const enqueueDelivery = useCallback(() => {
    deliverAlerts(services).catch((error: unknown) => logError("Delivering alerts", error));
  }, [services]);

  useEffect(() => {
    if (permissionStatus === "loading") return undefined;
    enqueueDelivery();
    return services.appState.onChange((status) => {
      if (status === "active") enqueueDelivery();
    });
  }, [enqueueDelivery, permissionStatus, services]);

  useEffect(() => services.session.onSessionEnd(enqueueDelivery), [enqueueDelivery, services]);

  useEffect(() => {
    services.push
      .startBackgroundDelivery()
      .catch((error: unknown) => logError("Starting background delivery", error));
  }, [services]);

  return enqueueDelivery;
}
