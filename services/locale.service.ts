/** The phone's languages and the app's layout direction. */

import { reloadAppAsync } from "expo";
import { getLocales } from "expo-localization";
import { I18nManager } from "react-native";

import type { Direction } from "@/lib/i18n/languages";

export interface LocaleService {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags: () => string[];
  /** The direction that the running app was laid out in. */
  getDirection: () => Direction;
  /** Takes effect at the next start or reload. */
  setDirection: (direction: Direction) => void;
  /** Restarts JavaScript only. The tunnel is native and keeps running. */
  reloadApp: () => Promise<void>;
}

export function createLocaleService(): LocaleService {
  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getDirection: () => (I18nManager.isRTL ? "rtl" : "ltr"),
    setDirection: (direction) => {
      I18nManager.allowRTL(direction === "rtl");
      I18nManager.forceRTL(direction === "rtl");
    },
    reloadApp: () => reloadAppAsync("The layout direction changed"),
  };
}
