/** Changes the account's email. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChangeEmailForm } from "@/features/account/ChangeEmailForm";
import { useProfile } from "@/features/auth/AuthProvider";
import type { RootStackScreenProps } from "@/types/navigation";
import { List, ListItem, Screen, Text } from "@/ui";

export function ChangeEmailScreen({ navigation }: RootStackScreenProps<"ChangeEmail">): ReactNode {
  const { t } = useTranslation("account");
  const profile = useProfile();
  return (
    <Screen title={t("changeEmail.title")}>
      <Text color="secondary">{t("changeEmail.intro")}</Text>
      <List>
        <ListItem
          icon="email-outline"
          title={t("changeEmail.current")}
          subtitle={profile?.email}
          ltr="subtitle"
        />
      </List>
      <ChangeEmailForm onSuccess={() => navigation.isFocused() && navigation.goBack()} />
    </Screen>
  );
}
