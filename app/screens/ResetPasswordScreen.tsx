/** Asks for a password reset link by email. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ResetPasswordForm } from "@/features/auth/ResetPasswordForm";
import type { RootStackScreenProps } from "@/types/navigation";
import { Screen, Text } from "@/ui";

export function ResetPasswordScreen({ route }: RootStackScreenProps<"ResetPassword">): ReactNode {
  const { t } = useTranslation("auth");
  return (
    <Screen title={t("reset.title")}>
      <Text color="secondary">{t("reset.intro")}</Text>
      <ResetPasswordForm defaultEmail={route.params.email} />
    </Screen>
  );
}
