/** Confirms a sign-out, which removes this phone from the account. Mount it to open it. */

import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/services/api/errors";
import { useServices } from "@/services/ServicesContext";
import { Banner, ConfirmDialog, useErrorToast } from "@/ui";

import { useSendDisconnected } from "./useSendDisconnected";

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("account");
  const { api, session } = useServices();
  const sendDisconnected = useSendDisconnected();
  const showErrorToast = useErrorToast();

  async function requestSignOut(): Promise<void> {
    const { error, response } = await api.POST("/auth/sign-out");
    // Status 401 means that the sign-in has already ended.
    if (!response.ok && response.status !== 401) throw new ApiError(response.status, error);
  }

  function signOutLocally(): void {
    session.endSession("signed_out").catch(showErrorToast);
  }

  const {
    mutate: signOut,
    isPending,
    isError,
  } = useMutation({
    mutationFn: () => sendDisconnected(requestSignOut),
    onSuccess: signOutLocally,
  });

  return (
    <ConfirmDialog
      visible
      destructive
      title={t("signOut.title")}
      message={t("signOut.message")}
      confirmLabel={isError ? t("signOut.confirmAnyway") : t("signOut.confirm")}
      loading={isPending}
      onConfirm={isError ? signOutLocally : () => signOut()}
      onCancel={onClose}
    >
      {isError && <Banner tone="warning" message={t("signOut.failed")} />}
    </ConfirmDialog>
  );
}
