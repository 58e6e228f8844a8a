/** Changes the password, which ends the account's other sign-ins. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormError, PasswordField } from "@/features/auth/FormField";
import { newPasswordSchema, passwordSchema } from "@/features/auth/schemas";
import { useApiForm } from "@/features/auth/useApiForm";
import { unwrapResponse } from "@/services/api/errors";
import { useServices } from "@/services/ServicesContext";
import { Button, useToast } from "@/ui";

const schema = z.object({ current_password: passwordSchema, new_password: newPasswordSchema });

export function ChangePasswordForm({ onSuccess }: { onSuccess: () => void }): ReactNode {
  const { t } = useTranslation(["account", "auth"]);
  const { api } = useServices();
  const showToast = useToast();
  const { control, isSubmitting, focusField, submitForm } = useApiForm({
    schema,
    defaultValues: { current_password: "", new_password: "" },
    errorFields: { wrong_password: "current_password" },
    onSubmit: async (body) => {
      await unwrapResponse(api.POST("/account/password", { body }));
      showToast(t("changePassword.done"));
      onSuccess();
    },
  });

  return (
    <>
      <PasswordField
        control={control}
        name="current_password"
        label={t("changePassword.current")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("new_password")}
      />
      <PasswordField
        control={control}
        name="new_password"
        label={t("changePassword.new")}
        hint={t("auth:passwordHint")}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button label={t("changePassword.submit")} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
