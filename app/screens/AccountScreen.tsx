/** The account's profile and data, sign-out and deletion. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DataSection } from "@/features/account/DataSection";
import { ProfileSection } from "@/features/account/ProfileSection";
import { SignOutDialog } from "@/features/account/SignOutDialog";
import type { RootStackScreenProps } from "@/types/navigation";
import { List, ListItem, Screen, Section } from "@/ui";

export function AccountScreen({ navigation }: RootStackScreenProps<"Account">): ReactNode {
  const { t } = useTranslation(["account", "devices", "subscription"]);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen title={t("title")}>
      <ProfileSection />
      <Section title={t("sections.plan")}>
        <List>
          <ListItem
            icon="shield-star-outline"
            title={t("subscription:title")}
            onPress={() => navigation.navigate("Subscription")}
          />
          <ListItem
            icon="cellphone-link"
            title={t("devices:title")}
            onPress={() => navigation.navigate("Devices")}
          />
        </List>
      </Section>
      <DataSection />
      <List>
        <ListItem
          icon="logout"
          tone="neutral"
          title={t("signOut.action")}
          onPress={() => setIsSigningOut(true)}
        />
        <ListItem
          icon="trash-can-outline"
          tone="danger"
          title={t("delete.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </List>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
