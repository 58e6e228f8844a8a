/** Confirms a Disconnect that turns always-on off, or that leaves the phone offline under lockdown. */

import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSettings, useUpdateSettings } from "@/features/settings/SettingsProvider";
import { ConfirmDialog, useErrorToast } from "@/ui";

import { LockdownBanner } from "./LockdownBanner";
import { useDisconnectAndWait } from "./useDisconnectAndWait";

export function DisconnectDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("tunnel");
  const variant = useSettings(({ alwaysOn }) => (alwaysOn ? "alwaysOn" : "plain"));
  const updateSettings = useUpdateSettings();
  const disconnectAndWait = useDisconnectAndWait();
  const showErrorToast = useErrorToast();

  function handleConfirm(): void {
    onClose();
    updateSettings({ alwaysOn: false });
    disconnectAndWait().catch(showErrorToast);
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t(`disconnectDialog.${variant}.title`)}
      message={t(`disconnectDialog.${variant}.message`)}
      confirmLabel={t(`disconnectDialog.${variant}.confirm`)}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <LockdownBanner />
    </ConfirmDialog>
  );
}
