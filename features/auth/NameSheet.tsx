/** A bottom sheet that edits one name. Mount it to open it. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BottomSheet, Button } from "@/ui";

import { FormError, FormField } from "./FormField";
import { nameSchema } from "./schemas";
import { useApiForm } from "./useApiForm";

interface NameSheetProps {
  title: string;
  label: string;
  defaultName: string;
  required?: boolean;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({
  title,
  label,
  defaultName,
  required = false,
  onSave,
  onClose,
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, isSubmitting, submitForm } = useApiForm({
    schema: z.object({ name: required ? nameSchema.min(1, "name_required") : nameSchema }),
    defaultValues: { name: defaultName },
    errorFields: { validation_failed: "name" },
    onSubmit: async ({ name }) => {
      await onSave(name);
      onClose();
    },
  });

  return (
    <BottomSheet visible title={title} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={label}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button label={t("save")} loading={isSubmitting} onPress={submitForm} />
    </BottomSheet>
  );
}
