/** The hooks through which components reach the lock store. */

import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { createRequiredContext } from "@/lib/createRequiredContext";
import type { AuthenticationResult } from "@/services/biometrics.service";

import type { LockStore } from "./lockStore";

export const [LockContext, useLockStore] = createRequiredContext<LockStore>("Lock");

/** Returns a function that shows the system's prompt in the user's language. */
export function useAuthenticate(): () => Promise<AuthenticationResult> {
  const { t } = useTranslation(["lock", "ui"]);
  const store = useLockStore();
  return useCallback(
    () => store.authenticate({ promptMessage: t("prompt"), cancelLabel: t("ui:cancel") }),
    [store, t],
  );
}

/** Returns a wrapper for calls that open a permission dialog, so that the app stays unlocked. */
export function useRunSystemDialog(): LockStore["runSystemDialog"] {
  return useLockStore().runSystemDialog;
}
