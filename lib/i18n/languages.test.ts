import { LANGUAGES, matchLanguage } from "./languages";
import { localizeDate } from "./localizeDate";

it.each([
  [["pt-BR"], "pt"],
  [["es-419"], "es"],
  [["zh-Hant-TW"], "zh"],
  [["sv-SE", "de-CH", "en-US"], "de"],
  [["he-IL"], "en"],
  [[], "en"],
])("matches the phone's languages %j to %s", (languageTags, expectedLanguage) => {
  expect(matchLanguage(languageTags)).toBe(expectedLanguage);
});

it.each(LANGUAGES)("has a Day.js locale for %s", (language) => {
  expect(localizeDate("2027-01-08", language).locale()).toBe(language);
});
