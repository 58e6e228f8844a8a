/** Shows and manages the account's subscription. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Checkout } from "@/features/subscription/Checkout";
import { PastDueBanner } from "@/features/subscription/PastDueBanner";
import { SubscriptionActions } from "@/features/subscription/SubscriptionActions";
import { SubscriptionDetails } from "@/features/subscription/SubscriptionDetails";
import { useSubscription } from "@/features/subscription/useSubscription";
import { isNetworkError } from "@/lib/errors";
import { ErrorState, RetryBanner, Screen, SkeletonRows } from "@/ui";

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation("subscription");
  const { data: summary, error, isPending, refetch } = useSubscription();

  return (
    <Screen title={t("title")}>
      {isPending && <SkeletonRows rowCount={3} />}
      {error && !summary && (
        <ErrorState offline={isNetworkError(error)} onRetry={() => void refetch()} />
      )}
      {summary && (
        <>
          {error && (
            <RetryBanner
              tone="neutral"
              icon="cloud-off-outline"
              message={t("cached")}
              onRetry={() => void refetch()}
            />
          )}
          <PastDueBanner />
          <SubscriptionDetails summary={summary} />
          <SubscriptionActions summary={summary} />
          <Checkout />
        </>
      )}
    </Screen>
  );
}
