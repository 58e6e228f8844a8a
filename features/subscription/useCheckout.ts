/** The store's plans, and the purchase or restore that is in progress. */

import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { BillingStatus, Plan, PlanId } from "@/services/billing.service";
import { useServices } from "@/services/ServicesContext";
import { useToast } from "@/ui";

import { type PurchaseOutcome, purchasePlan, restorePurchases } from "./purchases";

/** A plan to buy, or `restore`. */
export type CheckoutAction = PlanId | "restore";

export interface CheckoutState {
  billingStatus: BillingStatus;
  plansQuery: UseQueryResult<Plan[]>;
  startAction: (action: CheckoutAction) => void;
  pendingAction: CheckoutAction | null;
  outcome: PurchaseOutcome | undefined;
  error: Error | null;
}

export function useCheckout(): CheckoutState {
  const { t } = useTranslation("subscription");
  const { api, billing } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const billingStatus = billing.getStatus();

  const plansQuery = useQuery({
    queryKey: ["plans"],
    queryFn: () => billing.getPlans(),
    enabled: billingStatus === "available",
  });

  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: (action: CheckoutAction) => {
      const context = { api, billing, queryClient };
      return action === "restore" ? restorePurchases(context) : purchasePlan(context, action);
    },
    onSuccess: (outcome) => {
      if (outcome === "active") showToast(t("outcome.active"));
    },
  });

  return {
    billingStatus,
    plansQuery,
    startAction: mutate,
    pendingAction: isPending ? variables : null,
    outcome: data,
    error,
  };
}
