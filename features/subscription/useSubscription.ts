/** The account's subscription. It is cached on the phone, so connecting needs no API call. */

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { z } from "zod";

import { useIsSignedIn } from "@/features/auth/AuthProvider";
import type { ApiClient, ApiSchemas } from "@/services/api/client";
import { unwrapResponse } from "@/services/api/errors";
import type { OfflineQuery } from "@/services/api/offlineCache";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";

export type AccessSummary = ApiSchemas["AccessSummary"];
export type Subscription = ApiSchemas["SubscriptionResponse"];

const timestampSchema = z.iso.datetime({ offset: true });

const accessSummarySchema: z.ZodType<AccessSummary> = z.object({
  has_access: z.boolean(),
  access_expires_at: timestampSchema.nullable(),
  renewing_stores: z.array(z.enum(["app_store", "google_play"])),
  subscription: z
    .object({
      store: z.enum(["app_store", "google_play", "complimentary"]),
      plan: z.enum(["monthly", "yearly"]).nullable(),
      status: z.enum(["pending", "active", "past_due", "canceled", "expired"]),
      current_period_end: timestampSchema.nullable(),
      cancel_at_period_end: z.boolean(),
      manage_url: z.string().nullable(),
    })
    .nullable(),
});

export const offlineSubscription: OfflineQuery = {
  queryKey: queryKeys.subscription,
  schema: accessSummarySchema,
};

export function getSubscriptionQuery(api: ApiClient): {
  queryKey: typeof queryKeys.subscription;
  queryFn: () => Promise<AccessSummary>;
} {
  return {
    queryKey: queryKeys.subscription,
    queryFn: () => unwrapResponse(api.GET("/subscription")),
  };
}

export function useSubscription(): UseQueryResult<AccessSummary> {
  const { api } = useServices();
  const isSignedIn = useIsSignedIn();
  return useQuery({ ...getSubscriptionQuery(api), enabled: isSignedIn });
}

/** Whether `summary`, however long ago it was fetched, grants access at `nowMs`. */
export function hasAccess(summary: AccessSummary | undefined, nowMs: number): boolean {
  const expiresAt = summary?.access_expires_at;
  return typeof expiresAt === "string" && Date.parse(expiresAt) > nowMs;
}
