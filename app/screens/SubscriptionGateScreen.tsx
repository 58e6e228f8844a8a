/** Offers a subscription to an account without access. It closes once access begins. */

import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { BrandHero } from "@/features/auth/BrandHero";
import { Benefits } from "@/features/subscription/Benefits";
import { Checkout } from "@/features/subscription/Checkout";
import { PastDueBanner } from "@/features/subscription/PastDueBanner";
import { hasAccess, useSubscription } from "@/features/subscription/useSubscription";
import type { RootStackScreenProps } from "@/types/navigation";
import { Button, Screen } from "@/ui";

export function SubscriptionGateScreen({
  navigation,
}: RootStackScreenProps<"SubscriptionGate">): ReactNode {
  const { t } = useTranslation("subscription");
  const { data: summary } = useSubscription();

  useEffect(() => {
    if (hasAccess(summary, Date.now())) navigation.popTo("Tabs");
  }, [navigation, summary]);

  return (
    <Screen
      headerAction={
        <Button
          variant="text"
          size="sm"
          label={t("gate.dismiss")}
          onPress={() => navigation.popTo("Tabs")}
        />
      }
    >
      <BrandHero title={t("gate.title")} emblemRatio={0.14} />
      <Benefits />
      <PastDueBanner />
      <Checkout />
    </Screen>
  );
}
