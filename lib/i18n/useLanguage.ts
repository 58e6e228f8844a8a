/** The language that the app is displayed in. */

import { useTranslation } from "react-i18next";

import { type Language, matchLanguage } from "./languages";

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return matchLanguage([i18n.language]);
}
