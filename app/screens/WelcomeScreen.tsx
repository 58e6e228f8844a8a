/** The first screen when signed out. It says what is and is not collected, before any purchase. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BrandHero } from "@/features/auth/BrandHero";
import { SessionEndNotice } from "@/features/auth/SessionEndNotice";
import { TunnelNotice } from "@/features/tunnel/TunnelNotice";
import type { RootStackScreenProps } from "@/types/navigation";
import { Button, IconButton, Inline, List, ListItem, Screen } from "@/ui";

export function WelcomeScreen({ navigation }: RootStackScreenProps<"Welcome">): ReactNode {
  const { t } = useTranslation(["auth", "language"]);

  const headerAction = (
    <Inline>
      <IconButton
        icon="translate"
        label={t("language:title")}
        onPress={() => navigation.navigate("LanguageSettings")}
      />
      <IconButton
        icon="help-circle-outline"
        label={t("welcome.help")}
        onPress={() => navigation.navigate("Help")}
      />
    </Inline>
  );
  const footer = (
    <>
      <Button label={t("welcome.signUp")} onPress={() => navigation.navigate("SignUp")} />
      <Button
        variant="secondary"
        label={t("signIn.title")}
        onPress={() => navigation.navigate("SignIn")}
      />
    </>
  );

  return (
    <Screen headerAction={headerAction} footer={footer}>
      <SessionEndNotice />
      <TunnelNotice />
      <BrandHero title="Stateside" message={t("welcome.tagline")} emblemRatio={0.2} />
      <List>
        <ListItem
          icon="eye-off-outline"
          tone="success"
          title={t("welcome.notCollected.title")}
          subtitle={t("welcome.notCollected.message")}
        />
        <ListItem
          icon="account-outline"
          title={t("welcome.collected.title")}
          subtitle={t("welcome.collected.message")}
        />
        <ListItem
          icon="shield-lock-outline"
          title={t("welcome.privacy.title")}
          subtitle={t("welcome.privacy.message")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </List>
    </Screen>
  );
}
