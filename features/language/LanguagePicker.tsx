/** Lists each language in its own name, and asks before a change that reloads the app. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  getLanguageDirection,
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
} from "@/lib/i18n/languages";
import { ConfirmDialog, List, RadioItem, useErrorToast } from "@/ui";

import { useLanguageSelection } from "./LanguageProvider";

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation("language");
  const showError = useErrorToast();
  const { selectedLanguage, phoneLanguage, selectLanguage } = useLanguageSelection();
  const [pendingChange, setPendingChange] = useState<{ language: Language | null } | null>(null);

  function applyLanguage(language: Language | null): void {
    setPendingChange(null);
    selectLanguage(language).catch(showError);
  }

  function requestLanguage(language: Language | null): void {
    const currentDirection = getLanguageDirection(selectedLanguage ?? phoneLanguage);
    if (getLanguageDirection(language ?? phoneLanguage) === currentDirection)
      applyLanguage(language);
    else setPendingChange({ language });
  }

  return (
    <>
      <List role="radiogroup" aria-label={t("title")}>
        <RadioItem
          title={t("phoneLanguage")}
          subtitle={LANGUAGE_NAMES[phoneLanguage]}
          selected={selectedLanguage === null}
          onPress={() => requestLanguage(null)}
        />
        {LANGUAGES.map((language) => (
          <RadioItem
            key={language}
            title={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            selected={selectedLanguage === language}
            onPress={() => requestLanguage(language)}
          />
        ))}
      </List>
      <ConfirmDialog
        visible={pendingChange !== null}
        title={t("restart.title")}
        message={t("restart.message")}
        confirmLabel={t("restart.confirm")}
        onConfirm={() => pendingChange && applyLanguage(pendingChange.language)}
        onCancel={() => setPendingChange(null)}
      />
    </>
  );
}
