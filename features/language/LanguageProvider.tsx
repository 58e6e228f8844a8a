/** Displays the app in the selected language, or in the phone's, and in that language's direction. */

import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";

import { createRequiredContext } from "@/lib/createRequiredContext";
import { logError } from "@/lib/errors";
import { createI18n } from "@/lib/i18n/createI18n";
import {
  type Direction,
  getLanguageDirection,
  type Language,
  matchLanguage,
} from "@/lib/i18n/languages";
import type { LocaleService } from "@/services/locale.service";
import { useServices } from "@/services/ServicesContext";
import { StoreProvider } from "@/services/state/StoreProvider";

import { createLanguageStore, type LanguageStore } from "./languageStore";

const [LanguageContext, useLanguageStore] = createRequiredContext<LanguageStore>("Language");

interface LanguageSelection {
  /** Null follows the phone. */
  selectedLanguage: Language | null;
  phoneLanguage: Language;
  selectLanguage: (language: Language | null) => Promise<void>;
}

export function useLanguageSelection(): LanguageSelection {
  const { appState, locale } = useServices();
  const store = useLanguageStore();
  const selectedLanguage = useStore(store, (state) => state.selectedLanguage);
  // Android changes the phone's language without restarting the app.
  const phoneLanguage = useSyncExternalStore(appState.onChange, () =>
    matchLanguage(locale.getLanguageTags()),
  );
  return {
    selectedLanguage,
    phoneLanguage,
    selectLanguage: (language) => store.saveState({ selectedLanguage: language }),
  };
}

async function applyDirection(
  direction: Direction,
  locale: LocaleService,
  store: LanguageStore,
): Promise<void> {
  locale.setDirection(direction);
  if (locale.getDirection() === direction || store.getState().reloadDirection === direction) return;
  await store.saveState({ reloadDirection: direction });
  await locale.reloadApp();
}

function TranslationProvider({ children }: PropsWithChildren): ReactNode {
  const { locale } = useServices();
  const store = useLanguageStore();
  const { selectedLanguage, phoneLanguage } = useLanguageSelection();
  const language = selectedLanguage ?? phoneLanguage;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    i18n
      .changeLanguage(language)
      .then(() => applyDirection(getLanguageDirection(language), locale, store))
      .catch((error: unknown) => logError("Applying the language", error));
  }, [i18n, language, locale, store]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <StoreProvider context={LanguageContext} createStore={createLanguageStore}>
      <TranslationProvider>{children}</TranslationProvider>
    </StoreProvider>
  );
}
