/** Changes the account's email, confirmed by the password. */

import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField, FormError, PasswordField } from "@/features/auth/FormField";
import { emailSchema, passwordSchema } from "@/features/auth/schemas";
import { useApiForm } from "@/features/auth/useApiForm";
import { unwrapResponse } from "@/services/api/errors";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";
import { Button, useToast } from "@/ui";

const schema = z.object({ email: emailSchema, password: passwordSchema });

export function ChangeEmailForm({ onSuccess }: { onSuccess: () => void }): ReactNode {
  const { t } = useTranslation(["account", "auth"]);
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { control, isSubmitting, focusField, submitForm } = useApiForm({
    schema,
    defaultValues: { email: "", password: "" },
    errorFields: { email_in_use: "email", validation_failed: "email", wrong_password: "password" },
    onSubmit: async (body) => {
      const account = await unwrapResponse(api.POST("/account/email", { body }));
      queryClient.setQueryData(queryKeys.account, account);
      showToast(t("changeEmail.done"));
      onSuccess();
    },
  });

  return (
    <>
      <EmailField
        control={control}
        name="email"
        label={t("changeEmail.new")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={t("auth:password")}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button label={t("changeEmail.submit")} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
