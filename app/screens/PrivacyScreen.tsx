/** The privacy summary. It needs neither a network nor a sign-in. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PrivacySummary } from "@/features/help/PrivacySummary";
import { useOpenPortalPage } from "@/features/help/useOpenPortalPage";
import { Card, IconTile, List, ListItem, Screen, Section, Text } from "@/ui";

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation("help", { keyPrefix: "privacy" });
  const openPrivacyPolicy = useOpenPortalPage("/portal/privacy");

  return (
    <Screen title={t("title")}>
      <Card tone="brand">
        <IconTile solid icon="shield-lock-outline" />
        <Text role="heading" variant="title">
          {t("promise.title")}
        </Text>
        <Text color="secondary">{t("promise.message")}</Text>
      </Card>
      <PrivacySummary />
      <Section footer={t("rights")}>
        <List>
          <ListItem
            external
            icon="file-document-outline"
            title={t("policy")}
            onPress={openPrivacyPolicy}
          />
        </List>
      </Section>
    </Screen>
  );
}
