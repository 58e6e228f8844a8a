/**
 * Formats dates, durations, numbers and byte sizes in the interface language. Units come from the
 * translations, because Hermes implements Intl's unit and compact styles differently on each OS.
 */

import dayjs, { extend } from "dayjs";
import durationPlugin from "dayjs/plugin/duration";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Language } from "./i18n/languages";
import { localizeDate } from "./i18n/localizeDate";
import { useLanguage } from "./i18n/useLanguage";

extend(durationPlugin);

/** An ISO 8601 string or epoch milliseconds. A `YYYY-MM-DD` string is that day in local time. */
type DateInput = string | number;

interface Formatter {
  formatNumber: (value: number) => string;
  /** `percent` ranges from 0 to 100. */
  formatPercent: (percent: number) => string;
  formatBytes: (byteCount: number) => string;
  formatBitRate: (bytesPerSecond: number) => string;
  /** The two largest units, such as "1 h 5 min". */
  formatDuration: (durationMs: number) => string;
  /** `HH:mm:ss`; the hours continue past 24. */
  formatTimer: (durationMs: number) => string;
  formatDate: (date: DateInput) => string;
  /** "Today", "Yesterday" or the date. */
  formatDay: (date: DateInput) => string;
  formatWeekday: (date: DateInput) => string;
  formatTime: (date: DateInput) => string;
}

const BYTE_UNITS = ["byte", "kilobyte", "megabyte", "gigabyte", "terabyte"] as const;
const BIT_RATE_UNITS = ["kilobitPerSecond", "megabitPerSecond", "gigabitPerSecond"] as const;
const UNIT_RATIO = 1000;

type Unit = (typeof BYTE_UNITS)[number] | (typeof BIT_RATE_UNITS)[number];

/** The local calendar day as `YYYY-MM-DD`. */
export function getLocalDate(date: DateInput): string {
  return dayjs(date).format("YYYY-MM-DD");
}

export function createFormatter(language: Language, t: TFunction<"format">): Formatter {
  // dayjs writes Latin digits in every language, and Intl's default for Arabic varies by OS version.
  const locale = `${language}-u-nu-latn`;

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return value.toLocaleString(locale, { maximumFractionDigits });
  }

  function formatScaled(
    value: number,
    [unit, nextUnit, ...rest]: readonly [Unit, ...Unit[]],
  ): string {
    if (nextUnit && Math.round(value) >= UNIT_RATIO) {
      return formatScaled(value / UNIT_RATIO, [nextUnit, ...rest]);
    }
    return t(`units.${unit}`, { value: formatNumber(value, value < 100 ? 1 : 0) });
  }

  function formatDuration(durationMs: number): string {
    const duration = dayjs.duration(durationMs);
    const days = Math.floor(duration.asDays());
    const hours = Math.floor(duration.asHours()) % 24;
    const minutes = duration.minutes();
    if (days > 0) return t("duration.daysAndHours", { days, hours });
    if (hours > 0) return t("duration.hoursAndMinutes", { hours, minutes });
    if (minutes > 0) return t("duration.minutes", { minutes });
    return t("duration.seconds", { seconds: duration.seconds() });
  }

  function formatTimer(durationMs: number): string {
    const duration = dayjs.duration(durationMs);
    const hours = String(Math.floor(duration.asHours())).padStart(2, "0");
    return `${hours}:${duration.format("mm:ss")}`;
  }

  function formatDate(date: DateInput): string {
    return localizeDate(date, language).format("ll");
  }

  function formatDay(date: DateInput): string {
    if (dayjs().isSame(date, "day")) return t("today");
    if (dayjs().subtract(1, "day").isSame(date, "day")) return t("yesterday");
    return formatDate(date);
  }

  return {
    formatNumber,
    formatPercent: (percent) => t("units.percent", { value: formatNumber(percent) }),
    formatBytes: (byteCount) => formatScaled(byteCount, BYTE_UNITS),
    formatBitRate: (bytesPerSecond) =>
      formatScaled((bytesPerSecond * 8) / UNIT_RATIO, BIT_RATE_UNITS),
    formatDuration,
    formatTimer,
    formatDate,
    formatDay,
    // The standard Russian abbreviations have two letters.
    formatWeekday: (date) => localizeDate(date, language).format(language === "ru" ? "dd" : "ddd"),
    // dayjs has no Hindi day periods.
    formatTime: (date) =>
      new Date(date).toLocaleTimeString(locale, { hour: "numeric", minute: "2-digit" }),
  };
}

export function useFormatter(): Formatter {
  const { t } = useTranslation("format");
  const language = useLanguage();
  return useMemo(() => createFormatter(language, t), [language, t]);
}
