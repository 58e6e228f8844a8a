/** Deletes the account, confirmed by the password, and says what happens to its subscription. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormError, PasswordField } from "@/features/auth/FormField";
import { passwordSchema } from "@/features/auth/schemas";
import { useApiForm } from "@/features/auth/useApiForm";
import { useOpenManagePage } from "@/features/subscription/useOpenManagePage";
import { useSubscription } from "@/features/subscription/useSubscription";
import { unwrapResponse } from "@/services/api/errors";
import { useServices } from "@/services/ServicesContext";
import { Banner, Button } from "@/ui";

import { useSendDisconnected } from "./useSendDisconnected";

const APP_STORE_MANAGE_URL = "https://apps.apple.com/account/subscriptions";

const schema = z.object({ password: passwordSchema });

export function DeleteAccountForm(): ReactNode {
  const { t } = useTranslation(["account", "auth"]);
  const { api, session } = useServices();
  const sendDisconnected = useSendDisconnected();
  const openManagePage = useOpenManagePage();
  const renewingStores = useSubscription().data?.renewing_stores ?? [];
  const { control, isSubmitting, submitForm } = useApiForm({
    schema,
    defaultValues: { password: "" },
    errorFields: { wrong_password: "password" },
    onSubmit: async (body) => {
      await sendDisconnected(() => unwrapResponse(api.DELETE("/account", { body })));
      await session.endSession("account_deleted");
    },
  });

  return (
    <>
      {renewingStores.includes("google_play") && <Banner message={t("delete.googlePlay")} />}
      {renewingStores.includes("app_store") && (
        <Banner
          tone="warning"
          message={t("delete.appStore")}
          action={{
            label: t("delete.openAppStore"),
            onPress: () => openManagePage(APP_STORE_MANAGE_URL),
          }}
        />
      )}
      {/* The return key only closes the keyboard, so that it cannot delete an account by accident. */}
      <PasswordField
        control={control}
        name="password"
        label={t("auth:password")}
        hint={t("delete.passwordHint")}
        returnKeyType="done"
      />
      <FormError control={control} />
      <Button
        tone="danger"
        label={t("delete.submit")}
        loading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
