/** The account's name, email and password rows. */

import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "@/features/auth/AuthProvider";
import { NameSheet } from "@/features/auth/NameSheet";
import { useErrorMessage } from "@/lib/i18n/useErrorMessage";
import { List, ListItem, RetryBanner, Section } from "@/ui";

import { useAccount, useUpdateAccount } from "./useAccount";

export function ProfileSection(): ReactNode {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const profile = useProfile();
  const { data: account, error, refetch } = useAccount();
  const updateAccount = useUpdateAccount();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      {error && (
        <RetryBanner
          tone="warning"
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      )}
      <Section title={t("sections.profile")}>
        <List>
          <ListItem
            icon="account-outline"
            title={t("name.label")}
            subtitle={account && (account.display_name ?? t("name.empty"))}
            disabled={!account}
            onPress={() => setIsEditingName(true)}
          />
          <ListItem
            icon="email-outline"
            title={t("email")}
            subtitle={profile?.email}
            ltr="subtitle"
            onPress={() => navigation.navigate("ChangeEmail")}
          />
          <ListItem
            icon="lock-outline"
            title={t("changePassword.title")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
        </List>
      </Section>
      {isEditingName && (
        <NameSheet
          title={t("name.title")}
          label={t("name.optionalLabel")}
          defaultName={account?.display_name ?? ""}
          onSave={(name) => updateAccount({ display_name: name || null })}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
