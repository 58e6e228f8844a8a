/** The StoreKit module behind the real Billing service. Every purchase succeeds by default. */

import type {
  StoreBillingModule,
  StorePurchaseResult,
  StoreTransaction,
} from "@/modules/store-billing";

export const TRANSACTION: StoreTransaction = {
  transactionId: "2000000001",
  productId: "com.stateside.vpn.yearly",
  signedTransaction: "signed-transaction",
};

export function createFakeStoreKit() {
  const listeners = new Set<(transaction: StoreTransaction) => void>();
  const storeModule = {
    canMakePayments: jest.fn(() => true),
    getProducts: jest.fn(async () => [
      {
        productId: "com.stateside.vpn.monthly",
        displayPrice: "$10.00",
        price: 10,
      },
      {
        productId: "com.stateside.vpn.yearly",
        displayPrice: "$60.00",
        price: 60,
      },
    ]),
    purchaseProduct: jest.fn(async (): Promise<StorePurchaseResult> => ({
      status: "purchased",
      transaction: TRANSACTION,
    })),
    restorePurchases: jest.fn(async (): Promise<StoreTransaction[]> => []),
    getUnfinishedTransactions: jest.fn(async (): Promise<StoreTransaction[]> => []),
    finishTransaction: jest.fn(async () => {}),
    addListener: (_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  } satisfies StoreBillingModule;

  return {
    ...storeModule,
    emitTransaction: (transaction: StoreTransaction) =>
      listeners.forEach((listener) => listener(transaction)),
  };
}
