/** Explains a failed renewal payment, during the grace period and after it. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/lib/format";
import { Banner } from "@/ui";

import { useOpenManagePage } from "./useOpenManagePage";
import { useSubscription } from "./useSubscription";

export function PastDueBanner(): ReactNode {
  const { t } = useTranslation("subscription");
  const { formatDate } = useFormatter();
  const openManagePage = useOpenManagePage();
  const { data: summary } = useSubscription();
  if (summary?.subscription?.status !== "past_due") return null;

  const manageUrl = summary.subscription.manage_url;
  const graceEnd = summary.has_access ? summary.access_expires_at : null;
  return (
    <Banner
      tone={graceEnd ? "warning" : "danger"}
      title={t("pastDue.title")}
      message={graceEnd ? t("pastDue.grace", { date: formatDate(graceEnd) }) : t("pastDue.ended")}
      action={
        manageUrl
          ? { label: t("pastDue.action"), onPress: () => openManagePage(manageUrl) }
          : undefined
      }
    />
  );
}
