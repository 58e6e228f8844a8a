/** A subscription's plan, status, store, and renewal or end date. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/lib/format";
import type { Tone } from "@/theme";
import { Badge, List, ListItem } from "@/ui";

import type { AccessSummary, Subscription } from "./useSubscription";

const STATUS_TONES: Record<Subscription["status"], Tone> = {
  pending: "warning",
  active: "success",
  past_due: "warning",
  canceled: "neutral",
  expired: "danger",
};

function getPeriodEndKey(
  subscription: Subscription,
  hasAccess: boolean,
): "due" | "ended" | "ends" | "renews" {
  if (subscription.status === "past_due") return "due";
  if (!hasAccess) return "ended";
  return subscription.cancel_at_period_end || subscription.store === "complimentary"
    ? "ends"
    : "renews";
}

export function SubscriptionDetails({ summary }: { summary: AccessSummary }): ReactNode {
  const { t } = useTranslation("subscription");
  const { formatDate } = useFormatter();
  const { subscription } = summary;

  if (!subscription) {
    return (
      <List>
        <ListItem
          icon="shield-off-outline"
          tone="neutral"
          title={t("none.title")}
          subtitle={t("none.message")}
        />
      </List>
    );
  }

  const { plan, status, store, current_period_end: periodEnd } = subscription;
  return (
    <List>
      <ListItem
        icon="shield-star-outline"
        title={t(`plan.${plan ?? "complimentary"}`)}
        trailing={<Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />}
      />
      {periodEnd !== null && status !== "pending" && (
        <ListItem
          title={t(`periodEnd.${getPeriodEndKey(subscription, summary.has_access)}`)}
          value={formatDate(periodEnd)}
        />
      )}
      {store !== "complimentary" && <ListItem title={t("billedBy")} value={t(`store.${store}`)} />}
    </List>
  );
}
