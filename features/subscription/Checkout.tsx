/** Buys or restores a subscription. Restore stays in reach whatever the store's state. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useContactSupport } from "@/features/help/useContactSupport";
import { useErrorMessage } from "@/lib/i18n/useErrorMessage";
import { Banner, Button, Inline, RetryBanner, SkeletonRows, Text } from "@/ui";

import { PlanPicker } from "./PlanPicker";
import { type CheckoutState, useCheckout } from "./useCheckout";
import { type AccessSummary, useSubscription } from "./useSubscription";

/** Whether a store still bills the account or its paid period still runs. Buying again would pay twice. */
function hasStoreSubscription({
  has_access,
  renewing_stores,
  subscription,
}: AccessSummary): boolean {
  return renewing_stores.length > 0 || (has_access && subscription?.store !== "complimentary");
}

function Offer({ checkout }: { checkout: CheckoutState }): ReactNode {
  const { t } = useTranslation("subscription");
  const contactSupport = useContactSupport();
  const { billingStatus, plansQuery, pendingAction, startAction } = checkout;

  if (billingStatus !== "available") {
    return (
      <Banner
        icon="store-off-outline"
        title={t("unavailable.title")}
        message={t(`unavailable.${billingStatus}`)}
        action={{ label: t("contactSupport"), onPress: contactSupport }}
      />
    );
  }
  if (plansQuery.isPending) return <SkeletonRows rowCount={2} />;
  if (!plansQuery.data?.length) {
    return (
      <RetryBanner
        tone="warning"
        message={t("plansError")}
        onRetry={() => void plansQuery.refetch()}
      />
    );
  }
  return (
    <>
      <PlanPicker plans={plansQuery.data} pendingAction={pendingAction} onSubscribe={startAction} />
      <Text variant="caption" color="secondary" align="center">
        {t("renewalTerms")}
      </Text>
    </>
  );
}

export function Checkout(): ReactNode {
  const { t } = useTranslation("subscription");
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { data: summary } = useSubscription();
  const checkout = useCheckout();
  const { error, outcome, pendingAction, startAction } = checkout;
  const isPurchasing = pendingAction !== null && pendingAction !== "restore";
  const hasNotice = outcome === "pending" || outcome === "delayed" || outcome === "not_found";

  return (
    <>
      {(isPurchasing || !summary || !hasStoreSubscription(summary)) && (
        <Offer checkout={checkout} />
      )}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {hasNotice && !summary?.has_access && (
        <Banner tone="warning" message={t(`outcome.${outcome}`)} />
      )}
      <Inline align="center">
        <Button
          variant="text"
          size="sm"
          label={t("restore")}
          loading={pendingAction === "restore"}
          disabled={isPurchasing}
          onPress={() => startAction("restore")}
        />
        <Button
          variant="text"
          size="sm"
          label={t("privacy")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </Inline>
    </>
  );
}
