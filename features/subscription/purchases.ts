/** Takes a purchase from the store to the server, and waits until it grants access. */

import type { QueryClient } from "@tanstack/react-query";

import { AppError, hasErrorCode } from "@/lib/errors";
import { unwrapResponse } from "@/services/api/errors";
import { queryKeys } from "@/services/api/queryKeys";
import type { PlanId, Purchase } from "@/services/billing.service";
import type { Services } from "@/services/ServicesContext";

import { type AccessSummary, getSubscriptionQuery } from "./useSubscription";

/** At expiry polling stops, and the user is told that activation is delayed. */
export const ACTIVATION_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 1_000;

interface PurchaseContext extends Pick<Services, "api" | "billing"> {
  queryClient: QueryClient;
}

export type PurchaseOutcome = "active" | "canceled" | "pending" | "delayed" | "not_found";

function getCachedSummary({ queryClient }: PurchaseContext): AccessSummary | undefined {
  return queryClient.getQueryData(queryKeys.subscription);
}

export async function submitPurchase(
  { api, billing, queryClient }: PurchaseContext,
  purchase: Purchase,
): Promise<void> {
  const body = { store: purchase.store, receipt: purchase.receipt };
  const summary = await unwrapResponse(api.POST("/subscription/verify", { body }));
  // Closing the store's sheet starts a refetch, whose older reply must not replace this one.
  await queryClient.cancelQueries({ queryKey: queryKeys.subscription });
  queryClient.setQueryData(queryKeys.subscription, summary);
  await billing.finishPurchase(purchase);
}

/** A failed poll does not end the wait. */
async function waitForAccess(context: PurchaseContext): Promise<PurchaseOutcome> {
  const deadlineMs = Date.now() + ACTIVATION_TIMEOUT_MS;
  while (!getCachedSummary(context)?.has_access) {
    if (Date.now() >= deadlineMs) return "delayed";
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    await context.queryClient.prefetchQuery(getSubscriptionQuery(context.api));
  }
  return "active";
}

export async function purchasePlan(
  context: PurchaseContext,
  planId: PlanId,
): Promise<PurchaseOutcome> {
  // Also proves that the API is reachable before the user is charged.
  const account = await unwrapResponse(context.api.GET("/account"));
  const result = await context.billing.purchasePlan(planId, account.id);
  if (result.status !== "purchased") return result.status;

  try {
    await submitPurchase(context, result.purchase);
  } catch (cause) {
    if (hasErrorCode(cause, "purchase_in_use", "invalid_receipt")) throw cause;
    throw new AppError("purchase_unconfirmed", "The server did not confirm a purchase", { cause });
  }
  return waitForAccess(context);
}

/** Without a store, it still finds a subscription that is already on the account. */
export async function restorePurchases(context: PurchaseContext): Promise<PurchaseOutcome> {
  const { api, billing, queryClient } = context;
  if (billing.getStatus() !== "store_unavailable") {
    for (const purchase of await billing.restorePurchases()) {
      await submitPurchase(context, purchase);
    }
  }

  const summary = await queryClient.fetchQuery(getSubscriptionQuery(api));
  if (summary.has_access) return "active";
  return summary.subscription?.status === "pending" ? waitForAccess(context) : "not_found";
}
