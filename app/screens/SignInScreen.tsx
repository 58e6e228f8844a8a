/** Signs in with email and password. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSignIn } from "@/features/account/useSignIn";
import { useProfile } from "@/features/auth/AuthProvider";
import { CredentialsForm } from "@/features/auth/CredentialsForm";
import type { RootStackScreenProps } from "@/types/navigation";
import { Screen, Text } from "@/ui";

export function SignInScreen({ navigation }: RootStackScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation("auth");
  const profile = useProfile();
  const signIn = useSignIn();
  return (
    <Screen title={t("signIn.title")}>
      <Text color="secondary">{t("signIn.intro")}</Text>
      <CredentialsForm
        mode="signIn"
        defaultEmail={profile?.email}
        onSubmit={signIn}
        onForgotPassword={(email) => navigation.navigate("ResetPassword", { email })}
      />
    </Screen>
  );
}
