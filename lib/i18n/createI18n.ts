/** Creates the i18next instance and types its keys from the English strings. */

// Hermes has no Intl.PluralRules, without which i18next picks wrong plural forms.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import { resources } from "@/locales";

import { DEFAULT_LANGUAGE, type Language } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: (typeof resources)["en"];
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
