/** Submits purchases that complete outside the checkout, or that the server has not accepted yet. */

import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { logError } from "@/lib/errors";
import type { Purchase } from "@/services/billing.service";
import { useServices } from "@/services/ServicesContext";

import { submitPurchase } from "./purchases";

/** A purchase that fails here stays unfinished, and is submitted again on the next foreground. */
function logSyncError(error: unknown): void {
  logError("Submitting a purchase", error);
}

export function usePurchaseSync(): void {
  const { api, appState, billing } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    function syncPurchase(purchase: Purchase): void {
      submitPurchase({ api, billing, queryClient }, purchase).catch(logSyncError);
    }

    function syncUnfinishedPurchases(): void {
      billing
        .getUnfinishedPurchases()
        .then((purchases) => purchases.forEach(syncPurchase), logSyncError);
    }

    syncUnfinishedPurchases();
    const removePurchaseListener = billing.onPurchase(syncPurchase);
    const removeAppStateListener = appState.onChange((status) => {
      if (status === "active") syncUnfinishedPurchases();
    });
    return () => {
      removePurchaseListener();
      removeAppStateListener();
    };
  }, [api, appState, billing, queryClient]);
}
