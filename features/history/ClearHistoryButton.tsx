/** Deletes every session after a confirmation. It is hidden while the history is empty. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmDialog, IconButton, useIsCompactWidth } from "@/ui";

import { useHistory } from "./HistoryProvider";

export function ClearHistoryButton(): ReactNode {
  const { t } = useTranslation("history");
  const { sessions, clearSessions } = useHistory();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isCompactWidth = useIsCompactWidth();
  if (sessions.length === 0) return null;

  const action = { label: t("clearAll"), onPress: () => setIsDialogOpen(true) };

  function handleConfirm(): void {
    setIsDialogOpen(false);
    clearSessions();
  }

  return (
    <>
      {isCompactWidth ? (
        <IconButton icon="trash-can-outline" {...action} />
      ) : (
        <Button size="sm" variant="text" tone="danger" {...action} />
      )}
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
