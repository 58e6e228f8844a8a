/** Sells subscriptions through StoreKit 2. Android has no store module, so it sells nothing. */

import { Linking } from "react-native";

import { AppError } from "@/lib/errors";
import type { StoreBillingModule, StoreTransaction } from "@/modules/store-billing";

export type PlanId = "monthly" | "yearly";
export type BillingStatus = "available" | "payments_restricted" | "store_unavailable";

export interface Plan {
  id: PlanId;
  /** The price as the user's storefront formats it. */
  displayPrice: string;
  price: number;
}

export interface Purchase {
  id: string;
  store: "app_store" | "google_play";
  receipt: string;
}

/** A `pending` purchase awaits approval, such as a parent's, and completes through `onPurchase`. */
export type PurchaseResult =
  { status: "purchased"; purchase: Purchase } | { status: "pending" } | { status: "canceled" };

export interface Billing {
  getStatus: () => BillingStatus;
  getPlans: () => Promise<Plan[]>;
  /** The store records `accountId` with the purchase, which ties it to that account. */
  purchasePlan: (planId: PlanId, accountId: string) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<Purchase[]>;
  getUnfinishedPurchases: () => Promise<Purchase[]>;
  /** Call it only after the server has accepted `purchase`; until then the store redelivers it. */
  finishPurchase: (purchase: Purchase) => Promise<void>;
  onPurchase: (listener: (purchase: Purchase) => void) => () => void;
  /** Opens the store's page for changing or canceling a subscription. */
  openManagePage: (manageUrl: string) => Promise<void>;
}

const PLAN_IDS: PlanId[] = ["yearly", "monthly"];

function getProductId(planId: PlanId): string {
  return `com.stateside.vpn.${planId}`;
}

function toPurchase({ transactionId, signedTransaction }: StoreTransaction): Purchase {
  return { id: transactionId, store: "app_store", receipt: signedTransaction };
}

export function createBilling(storeModule: StoreBillingModule | null): Billing {
  async function callStore<Result>(
    call: (store: StoreBillingModule) => Promise<Result>,
  ): Promise<Result> {
    if (!storeModule) throw new AppError("store_unavailable", "This platform has no store module");
    try {
      return await call(storeModule);
    } catch (cause) {
      throw new AppError("store_unavailable", "A StoreKit call failed", { cause });
    }
  }

  return {
    getStatus: () => {
      if (!storeModule) return "store_unavailable";
      return storeModule.canMakePayments() ? "available" : "payments_restricted";
    },
    getPlans: async () => {
      const products = await callStore((store) => store.getProducts(PLAN_IDS.map(getProductId)));
      return PLAN_IDS.flatMap((id) => {
        const product = products.find(({ productId }) => productId === getProductId(id));
        return product ? [{ id, displayPrice: product.displayPrice, price: product.price }] : [];
      });
    },
    purchasePlan: async (planId, accountId) => {
      const productId = getProductId(planId);
      const result = await callStore((store) => store.purchaseProduct(productId, accountId));
      if (result.status !== "purchased") return result;
      return { status: "purchased", purchase: toPurchase(result.transaction) };
    },
    restorePurchases: async () =>
      (await callStore((store) => store.restorePurchases())).map(toPurchase),
    getUnfinishedPurchases: async () =>
      (await storeModule?.getUnfinishedTransactions())?.map(toPurchase) ?? [],
    finishPurchase: (purchase) => callStore((store) => store.finishTransaction(purchase.id)),
    onPurchase: (listener) => {
      const subscription = storeModule?.addListener("onTransactionUpdate", (transaction) =>
        listener(toPurchase(transaction)),
      );
      return () => subscription?.remove();
    },
    openManagePage: async (manageUrl) => {
      await Linking.openURL(manageUrl);
    },
  };
}
