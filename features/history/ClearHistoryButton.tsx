/** Deletes every session after a confirmation. It is hidden while the history is empty. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmDialog } from "@/ui";

import { useHistory } from "./HistoryProvider";

export function ClearHistoryButton(): ReactNode {
  const { t } = useTranslation("history");
  const { sessions, clearSessions } = useHistory();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (sessions.length === 0) return null;

  function handleConfirm(): void {
    setIsDialogOpen(false);
    clearSessions();
  }

  return (
    <>
      <Button
        size="sm"
        variant="text"
        tone="danger"
        label={t("clearAll")}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        visible={isDialogOpen}
        destructive
        title={t("clearDialog.title")}
        message={t("clearDialog.message")}
        confirmLabel={t("clearDialog.confirm")}
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
