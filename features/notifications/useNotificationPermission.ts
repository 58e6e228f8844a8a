/** The system's notification permission, which the app requests at most once. */

import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useRunSystemDialog } from "@/features/lock/LockContext";
import { logError } from "@/lib/errors";
import { useServices } from "@/services/ServicesContext";
import { useErrorToast } from "@/ui";

import { useNotificationsStore } from "./NotificationsProvider";

type PermissionStatus = "loading" | "undetermined" | "granted" | "denied";

interface NotificationPermission {
  status: PermissionStatus;
  /** Never rejects, so that a failure cannot stop the action that it accompanies. */
  requestPermissionOnce: () => Promise<void>;
  openSystemSettings: () => void;
}

function getStatus(isGranted: boolean | undefined, hasRequested: boolean): PermissionStatus {
  if (isGranted === undefined) return "loading";
  if (isGranted) return "granted";
  return hasRequested ? "denied" : "undetermined";
}

export function useNotificationPermission(): NotificationPermission {
  const { push } = useServices();
  const store = useNotificationsStore();
  const hasRequested = useStore(store, (state) => state.hasRequestedPermission);
  const runSystemDialog = useRunSystemDialog();
  const showErrorToast = useErrorToast();
  // A query is read again on each return to the foreground, such as from the phone's settings.
  const { data: isGranted, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: push.hasPermission,
  });

  async function requestPermissionOnce(): Promise<void> {
    if (store.getState().hasRequestedPermission) return;
    try {
      await runSystemDialog(push.requestPermission);
      await refetch();
      await store.saveState({ hasRequestedPermission: true });
    } catch (error) {
      logError("Requesting the notification permission", error);
    }
  }

  return {
    status: getStatus(isGranted, hasRequested),
    requestPermissionOnce,
    openSystemSettings: () => {
      push.openSystemSettings().catch(showErrorToast);
    },
  };
}
