/** Changes, cancels or resumes a running subscription, each through the store's own page. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, List, ListItem } from "@/ui";

import { useOpenManagePage } from "./useOpenManagePage";
import type { AccessSummary } from "./useSubscription";

export function SubscriptionActions({ summary }: { summary: AccessSummary }): ReactNode {
  const { t } = useTranslation("subscription");
  const openManagePage = useOpenManagePage();
  const [isConfirming, setIsConfirming] = useState(false);
  const manageUrl = summary.subscription?.manage_url;
  const isRenewing = summary.renewing_stores.length > 0;
  if (!manageUrl || !(isRenewing || summary.has_access)) return null;

  return (
    <>
      <List>
        <ListItem
          external
          icon={isRenewing ? "swap-horizontal" : "autorenew"}
          title={isRenewing ? t("changePlan") : t("resubscribe")}
          onPress={() => openManagePage(manageUrl)}
        />
        {isRenewing && (
          <ListItem
            icon="close-circle-outline"
            tone="danger"
            title={t("cancel.action")}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </List>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t("cancel.title")}
        message={t("cancel.message")}
        confirmLabel={t("cancel.confirm")}
        cancelLabel={t("cancel.keep")}
        onConfirm={() => {
          setIsConfirming(false);
          openManagePage(manageUrl);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
