import { createTypography } from "./typography";

it.each(["en", "de", "ru"])("sets %s in Inter", (language) => {
  expect(createTypography(language).title.fontFamily).toBe("Inter-ExtraBold");
});

it.each(["ar", "hi", "ja", "ko", "zh"])("sets %s in the system font", (language) => {
  const { fontFamily, fontWeight } = createTypography(language).title;

  expect({ fontFamily, fontWeight }).toEqual({ fontFamily: undefined, fontWeight: "800" });
});

it("uses no letter spacing in Arabic, where it would break the joins", () => {
  const letterSpacings = Object.values(createTypography("ar")).map((style) => style.letterSpacing);

  expect(new Set(letterSpacings)).toEqual(new Set([0]));
});
