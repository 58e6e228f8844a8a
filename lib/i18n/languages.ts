/** The app's languages, and how the phone's preferences map to them. */

/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  pt: "Português",
  nl: "Nederlands",
  ru: "Русский",
  ar: "العربية",
  hi: "हिन्दी",
  ja: "日本語",
  ko: "한국어",
  zh: "简体中文",
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export type Direction = "ltr" | "rtl";

export const DEFAULT_LANGUAGE: Language = "en";
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first supported language in `languageTags`, ignoring region and script, or English. */
export function matchLanguage(languageTags: string[]): Language {
  for (const languageTag of languageTags) {
    const [primarySubtag] = languageTag.toLowerCase().split("-");
    const language = LANGUAGES.find((candidate) => candidate === primarySubtag);
    if (language) return language;
  }
  return DEFAULT_LANGUAGE;
}

export function getLanguageDirection(language: Language): Direction {
  return language === "ar" ? "rtl" : "ltr";
}
