/** Remembers whether the notification permission was requested, and cleans up on sign-out. */

import type { PropsWithChildren, ReactNode } from "react";
import { z } from "zod";

import { createRequiredContext } from "@/lib/createRequiredContext";
import { type Services, useServices } from "@/services/ServicesContext";
import { createPersistedStore, type PersistedStore } from "@/services/state/persistedStore";
import { StoreProvider } from "@/services/state/StoreProvider";
import { useWipeHandler } from "@/services/state/WipeContext";

import { clearLastNotificationId } from "./showNotificationOnce";

const schema = z.object({ hasRequestedPermission: z.boolean() });
type NotificationsStore = PersistedStore<z.infer<typeof schema>>;

const [NotificationsContext, useNotificationsStore] =
  createRequiredContext<NotificationsStore>("Notifications");

export { useNotificationsStore };

function createNotificationsStore({ storage }: Services): Promise<NotificationsStore> {
  return createPersistedStore({
    storage,
    key: "notifications",
    schema,
    defaults: { hasRequestedPermission: false },
    wipeOn: "deletion",
  });
}

export function NotificationsProvider({ children }: PropsWithChildren): ReactNode {
  const { push, storage } = useServices();
  useWipeHandler(() => push.stopDelivery());
  useWipeHandler(() => clearLastNotificationId({ storage }));

  return (
    <StoreProvider context={NotificationsContext} createStore={createNotificationsStore}>
      {children}
    </StoreProvider>
  );
}
