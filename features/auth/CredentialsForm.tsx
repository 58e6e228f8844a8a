/** The email and password form of sign-in and sign-up. */

import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/ui";

import { EmailField, FormError, PasswordField } from "./FormField";
import { type Credentials, emailSchema, newPasswordSchema, passwordSchema } from "./schemas";
import { useApiForm } from "./useApiForm";

const SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: passwordSchema }),
  signUp: z.object({ email: emailSchema, password: newPasswordSchema }),
};

interface CredentialsFormProps {
  mode: "signIn" | "signUp";
  defaultEmail?: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
  /** Receives the email as typed so far. */
  onForgotPassword?: (email: string) => void;
}

export function CredentialsForm({
  mode,
  defaultEmail = "",
  onSubmit,
  onForgotPassword,
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation("auth");
  const { control, isSubmitting, focusField, submitForm } = useApiForm({
    schema: SCHEMAS[mode],
    defaultValues: { email: defaultEmail, password: "" },
    onSubmit,
    errorFields: {
      email_in_use: "email",
      validation_failed: "email",
      invalid_credentials: "password",
    },
  });
  const email = useWatch({ control, name: "email" });

  return (
    <>
      <EmailField
        control={control}
        name="email"
        label={t("email")}
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={t("password")}
        hint={mode === "signUp" ? t("passwordHint") : undefined}
        autoComplete={mode === "signUp" ? "new-password" : "current-password"}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button label={t(`${mode}.submit`)} loading={isSubmitting} onPress={submitForm} />
      {onForgotPassword && (
        <Button
          variant="text"
          label={t("signIn.forgotPassword")}
          onPress={() => onForgotPassword(email)}
        />
      )}
    </>
  );
}
