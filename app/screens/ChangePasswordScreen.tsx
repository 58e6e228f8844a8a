/** Changes the account's password. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChangePasswordForm } from "@/features/account/ChangePasswordForm";
import { useProfile } from "@/features/auth/AuthProvider";
import type { RootStackScreenProps } from "@/types/navigation";
import { Button, Screen, Text } from "@/ui";

export function ChangePasswordScreen({
  navigation,
}: RootStackScreenProps<"ChangePassword">): ReactNode {
  const { t } = useTranslation(["account", "auth"]);
  const email = useProfile()?.email ?? "";
  return (
    <Screen title={t("changePassword.title")}>
      <Text color="secondary">{t("changePassword.intro")}</Text>
      <ChangePasswordForm onSuccess={() => navigation.isFocused() && navigation.goBack()} />
      <Button
        variant="text"
        label={t("auth:signIn.forgotPassword")}
        onPress={() => navigation.navigate("ResetPassword", { email })}
      />
    </Screen>
  );
}
