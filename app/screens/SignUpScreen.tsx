/** Creates an account. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSignUp } from "@/features/account/useSignIn";
import { CredentialsForm } from "@/features/auth/CredentialsForm";
import type { RootStackScreenProps } from "@/types/navigation";
import { Button, Screen, Text } from "@/ui";

export function SignUpScreen({ navigation }: RootStackScreenProps<"SignUp">): ReactNode {
  const { t } = useTranslation("auth");
  const signUp = useSignUp();
  return (
    <Screen title={t("signUp.title")}>
      <Text color="secondary">{t("signUp.intro")}</Text>
      <CredentialsForm mode="signUp" onSubmit={signUp} />
      <Button
        variant="text"
        label={t("signUp.signIn")}
        onPress={() => navigation.replace("SignIn")}
      />
    </Screen>
  );
}
