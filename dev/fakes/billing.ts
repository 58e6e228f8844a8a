/** Billing that sells receipts of the development server's fake store, which activates them after 2 s. */

import { AppError } from "@/lib/errors";
import type { Fetch } from "@/services/api/transport";
import type { Billing, PlanId, Purchase } from "@/services/billing.service";
import type { StorageService } from "@/services/storage.service";

const RECEIPT_STORAGE_KEY = "devReceipt";

interface FakeBillingOptions {
  apiUrl: string;
  fetch: Fetch;
  storage: StorageService;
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

export function createFakeBilling({ apiUrl, fetch, storage }: FakeBillingOptions): Billing {
  let isCanceled = false;

  return {
    getStatus: () => "available",
    getPlans: async () => [
      { id: "yearly", displayPrice: "$59.99", price: 59.99 },
      { id: "monthly", displayPrice: "$9.99", price: 9.99 },
    ],
    purchasePlan: async (planId, accountId) => {
      const receipt = createFakeReceipt(planId, accountId, Date.now());
      await storage.setItem(RECEIPT_STORAGE_KEY, receipt);
      return { status: "purchased", purchase: toPurchase(receipt) };
    },
    restorePurchases: async () => {
      const receipt = await storage.getItem(RECEIPT_STORAGE_KEY);
      return receipt === null ? [] : [toPurchase(receipt)];
    },
    getUnfinishedPurchases: async () => [],
    finishPurchase: async () => {},
    onPurchase: () => () => {},
    /** Each visit to the store's page cancels the last purchase, or resumes it. */
    openManagePage: async () => {
      const receipt = await storage.getItem(RECEIPT_STORAGE_KEY);
      if (receipt === null) throw new AppError("store_unavailable", "This phone bought nothing");
      isCanceled = !isCanceled;
      await fetch(`${apiUrl}/dev/store/status`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({
          store: "app_store",
          receipt,
          status: isCanceled ? "canceled" : "active",
        }),
      });
    },
  };
}
