/** The stored language choice. */

import type { i18n } from "i18next";
import { z } from "zod";

import { createI18n } from "@/lib/i18n/createI18n";
import { LANGUAGES, matchLanguage } from "@/lib/i18n/languages";
import type { Services } from "@/services/ServicesContext";
import { createPersistedStore, type PersistedStore } from "@/services/state/persistedStore";

const schema = z.object({
  /** Null follows the phone. */
  selectedLanguage: z.enum(LANGUAGES).nullable(),
  /** The direction that the app last reloaded for. It prevents a reload loop. */
  reloadDirection: z.enum(["ltr", "rtl"]).nullable(),
});

export type LanguageStore = PersistedStore<z.infer<typeof schema>>;

export function createLanguageStore({
  storage,
}: Pick<Services, "storage">): Promise<LanguageStore> {
  return createPersistedStore({
    storage,
    key: "language",
    schema,
    defaults: { selectedLanguage: null, reloadDirection: null },
    wipeOn: "deletion",
  });
}

/** An i18next instance in the user's language, for code that runs outside React. */
export async function loadI18n(services: Pick<Services, "locale" | "storage">): Promise<i18n> {
  const { selectedLanguage } = (await createLanguageStore(services)).getState();
  return createI18n(selectedLanguage ?? matchLanguage(services.locale.getLanguageTags()));
}
