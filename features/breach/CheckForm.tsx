/** The form that checks an address. It starts with the account's email. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";

import { useProfile } from "@/features/auth/AuthProvider";
import { EmailField, FormError } from "@/features/auth/FormField";
import { emailSchema } from "@/features/auth/schemas";
import { useApiForm } from "@/features/auth/useApiForm";
import { Button, Card, Text } from "@/ui";

import { type BreachCheck, useBreachChecks, useCheckAddress } from "./useBreachChecks";

const schema = z.object({ email: emailSchema });

interface CheckFormProps {
  /** Receives null on each submission, so that no earlier result stands beside a failure. */
  onResultChange: (check: BreachCheck | null) => void;
}

export function CheckForm({ onResultChange }: CheckFormProps): ReactNode {
  const { t } = useTranslation("breach", { keyPrefix: "form" });
  const profile = useProfile();
  const checkAddress = useCheckAddress();
  const remainingCount = useBreachChecks().data?.remaining_check_count;
  const { control, isSubmitting, submitForm } = useApiForm({
    schema,
    defaultValues: { email: profile?.email ?? "" },
    errorFields: { validation_failed: "email" },
    onSubmit: async ({ email }) => {
      Keyboard.dismiss();
      onResultChange(await checkAddress(email));
    },
  });

  function handleSubmit(): void {
    onResultChange(null);
    submitForm();
  }

  return (
    <Card>
      <Text color="secondary">{t("intro")}</Text>
      <EmailField
        control={control}
        name="email"
        label={t("email")}
        returnKeyType="search"
        onSubmitEditing={handleSubmit}
      />
      <FormError control={control} />
      <Button icon="magnify" label={t("submit")} loading={isSubmitting} onPress={handleSubmit} />
      {remainingCount !== undefined && (
        <Text variant="caption" color="secondary" align="center">
          {t("remaining", { count: remainingCount })}
        </Text>
      )}
    </Card>
  );
}
