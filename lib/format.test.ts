import { createFormatter } from "./format";
import { createI18n } from "./i18n/createI18n";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function createTestFormatter(language = "en") {
  return createFormatter(language, createI18n(language).getFixedT(language, "format"));
}

afterEach(() => jest.useRealTimers());

it.each([
  [0, "0 B"],
  [999, "999 B"],
  [1500, "1.5 kB"],
  [999_600, "1 MB"],
  [123_456_789, "123 MB"],
  [2.5e9, "2.5 GB"],
  [4.2e15, "4,200 TB"],
])("formats %d bytes as %s", (byteCount, expected) => {
  expect(createTestFormatter().formatBytes(byteCount)).toBe(expected);
});

it.each([
  [0, "0 kbps"],
  [1_562_500, "12.5 Mbps"],
])("formats %d bytes per second as %s", (bytesPerSecond, expected) => {
  expect(createTestFormatter().formatBitRate(bytesPerSecond)).toBe(expected);
});

it.each([
  [59_999, "59 s"],
  [5 * MINUTE_MS, "5 min"],
  [HOUR_MS + 5 * MINUTE_MS, "1 h 5 min"],
  [(45 * 24 + 3) * HOUR_MS, "45 d 3 h"],
])("formats a duration of %d ms as %s", (durationMs, expected) => {
  expect(createTestFormatter().formatDuration(durationMs)).toBe(expected);
});

it.each([
  [0, "00:00:00"],
  [65_900, "00:01:05"],
  [1000 * HOUR_MS + MINUTE_MS, "1000:01:00"],
])("formats a timer of %d ms as %s", (durationMs, expected) => {
  expect(createTestFormatter().formatTimer(durationMs)).toBe(expected);
});

it.each([
  ["de", "1.234.567"],
  ["hi", "12,34,567"],
  ["ar", "1,234,567"],
])("groups digits as %s does", (language, expected) => {
  expect(createTestFormatter(language).formatNumber(1_234_567)).toBe(expected);
});

it.each([
  ["en", "Jan 8, 2027"],
  ["de", "8. Jan. 2027"],
  ["ja", "2027年1月8日"],
])("writes a calendar day in %s without shifting it", (language, expected) => {
  expect(createTestFormatter(language).formatDate("2027-01-08")).toBe(expected);
});

it.each([
  ["2027-01-08", "Today"],
  ["2027-01-07", "Yesterday"],
  ["2027-01-06", "Jan 6, 2027"],
])("names %s as %s just after midnight on January 8", (date, expected) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 0, 1) });

  expect(createTestFormatter().formatDay(date)).toBe(expected);
});

it.each([
  ["en", "Fri"],
  ["ru", "пт"],
])("abbreviates a weekday as %s does", (language, expected) => {
  expect(createTestFormatter(language).formatWeekday("2027-01-08")).toBe(expected);
});

it("uses the language's clock", () => {
  expect(createTestFormatter("de").formatTime(new Date(2027, 0, 8, 15, 5).getTime())).toBe("15:05");
});
