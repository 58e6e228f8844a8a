/** Selects the app's language. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LanguagePicker } from "@/features/language/LanguagePicker";
import { Screen } from "@/ui";

export function LanguageSettingsScreen(): ReactNode {
  const { t } = useTranslation("language");
  return (
    <Screen title={t("title")}>
      <LanguagePicker />
    </Screen>
  );
}
