/** Says what deletion removes, then deletes the account. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeleteAccountForm } from "@/features/account/DeleteAccountForm";
import { List, ListItem, Screen, Text } from "@/ui";

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation("account");
  return (
    <Screen title={t("delete.title")}>
      <Text color="secondary">{t("delete.intro")}</Text>
      <List>
        <ListItem
          icon="cloud-outline"
          tone="danger"
          title={t("delete.server.title")}
          subtitle={t("delete.server.message")}
        />
        <ListItem
          icon="cellphone"
          tone="danger"
          title={t("delete.phone.title")}
          subtitle={t("delete.phone.message")}
        />
      </List>
      <DeleteAccountForm />
    </Screen>
  );
}
