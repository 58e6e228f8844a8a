/** Billing that sells receipts of the development server's fake store, which activates them after 2 s. */

import type { ApiClient, ApiSchemas } from "@/services/api/client";
import { unwrapResponse } from "@/services/api/errors";
import type { Fetch } from "@/services/api/transport";
import type { Billing, PlanId, Purchase } from "@/services/billing.service";

interface FakeBillingOptions {
  api: ApiClient;
  apiUrl: string;
  fetch: Fetch;
}

export function createFakeReceipt(
  planId: PlanId,
  accountId: string,
  purchaseTimeMs: number,
): string {
  return `dev:${planId}:${accountId}:${purchaseTimeMs}`;
}

function toPurchase(receipt: string): Purchase {
  return { id: receipt, store: "app_store", receipt };
}

export function createFakeBilling({ api, apiUrl, fetch }: FakeBillingOptions): Billing {
  /** The fake store has no account of its own, so its purchases are the signed-in account's. */
  async function listSubscriptions(): Promise<ApiSchemas["ExportedSubscription"][]> {
    const { subscriptions } = await unwrapResponse(api.GET("/account/export"));
    return subscriptions.filter(
      ({ store, status }) => store === "app_store" && status !== "expired",
    );
  }

  return {
    getStatus: () => "available",
    getPlans: async () => [
      { id: "yearly", displayPrice: "$59.99", price: 59.99 },
      { id: "monthly", displayPrice: "$9.99", price: 9.99 },
    ],
    purchasePlan: async (planId, accountId) => ({
      status: "purchased",
      purchase: toPurchase(createFakeReceipt(planId, accountId, Date.now())),
    }),
    restorePurchases: async () =>
      (await listSubscriptions()).map(({ provider_ref }) => toPurchase(provider_ref)),
    getUnfinishedPurchases: async () => [],
    finishPurchase: async () => {},
    onPurchase: () => () => {},
    /** A visit to the store's page cancels an active subscription, and activates any other. */
    openManagePage: async () => {
      for (const { store, provider_ref: receipt, status } of await listSubscriptions()) {
        await fetch(`${apiUrl}/dev/store/status`, {
          method: "POST",
          headers: { "Content-Type": "application/json" },
          body: JSON.stringify({
            store,
            receipt,
            status: status === "active" ? "canceled" : "active",
          }),
        });
      }
    },
  };
}
