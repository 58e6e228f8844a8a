/** Requests a password reset link. The reply is the same whether or not the account exists. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { unwrapResponse } from "@/services/api/errors";
import { useServices } from "@/services/ServicesContext";
import { Banner, Button } from "@/ui";

import { EmailField, FormError } from "./FormField";
import { emailSchema } from "./schemas";
import { useApiForm } from "./useApiForm";

const schema = z.object({ email: emailSchema });

export function ResetPasswordForm({ defaultEmail }: { defaultEmail: string }): ReactNode {
  const { t } = useTranslation("auth");
  const { api } = useServices();
  const [isSent, setIsSent] = useState(false);
  const { control, isSubmitting, submitForm } = useApiForm({
    schema,
    defaultValues: { email: defaultEmail },
    errorFields: { validation_failed: "email" },
    onSubmit: async (body) => {
      setIsSent(false);
      await unwrapResponse(api.POST("/auth/password-reset", { body }));
      setIsSent(true);
    },
  });

  return (
    <>
      <EmailField
        control={control}
        name="email"
        label={t("email")}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      {isSent && (
        <Banner tone="success" title={t("reset.sentTitle")} message={t("reset.sentMessage")} />
      )}
      <Button
        variant={isSent ? "secondary" : "primary"}
        label={isSent ? t("reset.resend") : t("reset.submit")}
        loading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
