/** Day.js with the locale of each of the app's languages. */

import dayjs, { type ConfigType, type Dayjs, extend } from "dayjs";
import "dayjs/locale/ar";
import "dayjs/locale/de";
import "dayjs/locale/es";
import "dayjs/locale/fr";
import "dayjs/locale/hi";
import "dayjs/locale/it";
import "dayjs/locale/ja";
import "dayjs/locale/ko";
import "dayjs/locale/nl";
import "dayjs/locale/pt";
import "dayjs/locale/ru";
import "dayjs/locale/zh";
import localizedFormat from "dayjs/plugin/localizedFormat";

import type { Language } from "./languages";

extend(localizedFormat);

/** `date` in `language`, with localized format tokens such as `ll` and `LT`. */
export function localizeDate(date: ConfigType, language: Language): Dayjs {
  return dayjs(date).locale(language);
}
