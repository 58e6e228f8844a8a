/** The store's plans at its own prices, and the Subscribe button. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/lib/format";
import type { Plan, PlanId } from "@/services/billing.service";
import { Badge, Button, List, RadioItem } from "@/ui";

import type { CheckoutAction } from "./useCheckout";

/** How much less the yearly plan costs than twelve months, in percent, rounded down. */
function getYearlySavingPercent(plans: Plan[]): number {
  const monthlyPlan = plans.find((plan) => plan.id === "monthly");
  const yearlyPlan = plans.find((plan) => plan.id === "yearly");
  if (!monthlyPlan || !yearlyPlan) return 0;
  return Math.floor(100 * (1 - yearlyPlan.price / (12 * monthlyPlan.price)));
}

interface PlanPickerProps {
  plans: Plan[];
  pendingAction: CheckoutAction | null;
  onSubscribe: (planId: PlanId) => void;
}

export function PlanPicker({ plans, pendingAction, onSubscribe }: PlanPickerProps): ReactNode {
  const { t } = useTranslation("subscription");
  const { formatPercent } = useFormatter();
  const [selectedPlanId, setSelectedPlanId] = useState(plans[0]?.id ?? "yearly");
  const savingPercent = getYearlySavingPercent(plans);
  const saving = t("saving", { percent: formatPercent(savingPercent) });

  return (
    <>
      <List role="radiogroup" aria-label={t("plans")}>
        {plans.map(({ id, displayPrice }) => {
          const price = t(`price.${id}`, { price: displayPrice });
          const hasSaving = id === "yearly" && savingPercent > 0;
          return (
            <RadioItem
              key={id}
              title={t(`plan.${id}`)}
              subtitle={price}
              trailing={hasSaving && <Badge tone="success" label={saving} />}
              aria-valuetext={hasSaving ? `${price}, ${saving}` : price}
              selected={id === selectedPlanId}
              disabled={pendingAction !== null}
              onPress={() => setSelectedPlanId(id)}
            />
          );
        })}
      </List>
      <Button
        label={t("subscribe")}
        loading={pendingAction === selectedPlanId}
        disabled={pendingAction !== null}
        onPress={() => onSubscribe(selectedPlanId)}
      />
    </>
  );
}
