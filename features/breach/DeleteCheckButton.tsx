/** Deletes a saved check after a confirmation. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmDialog } from "@/ui";

import { useDeleteCheck } from "./useBreachChecks";

interface DeleteCheckButtonProps {
  checkId: string;
  onDeleted?: () => void;
}

export function DeleteCheckButton({ checkId, onDeleted }: DeleteCheckButtonProps): ReactNode {
  const { t } = useTranslation("breach", { keyPrefix: "delete" });
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deleteCheck, isPending } = useDeleteCheck(checkId, onDeleted);

  function handleConfirm(): void {
    setIsConfirming(false);
    deleteCheck();
  }

  return (
    <>
      <Button
        variant="text"
        tone="danger"
        label={t("action")}
        loading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t("title")}
        message={t("message")}
        confirmLabel={t("confirm")}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
