import { readdirSync } from "node:fs";
import { join } from "node:path";

import { LANGUAGES } from "@/lib/i18n/languages";

import { resources } from ".";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(value, path = "") {
  if (typeof value === "string") return { [path]: value };
  const children = Object.entries(value).map(([key, child]) =>
    flattenStrings(child, path ? `${path}.${key}` : key),
  );
  return Object.assign({}, ...children);
}

const englishStrings = flattenStrings(resources.en);

/** The English keys, with each plural key in every form that `language` has. */
function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishStrings).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return [...new Set(keys)].sort();
}

/** A form that stands for one number, such as the Arabic dual, may spell that number out. */
function canOmitCount(language, key) {
  const rules = new Intl.PluralRules(language);
  const counts = Array.from({ length: 200 }, (_, count) => count);
  return counts.filter((count) => key.endsWith(`_${rules.select(count)}`)).length === 1;
}

function getPlaceholders(text, language, key) {
  const placeholders = new Set(text.match(/{{.*?}}/g));
  if (PLURAL_SUFFIX.test(key) && canOmitCount(language, key)) placeholders.delete("{{count}}");
  return [...placeholders].sort().join();
}

it("has strings for each language of the picker", () => {
  expect(Object.keys(resources).sort()).toEqual([...LANGUAGES].sort());
});

// The first letter sets a paragraph's direction, unless a right-to-left mark (U+200F) precedes it.
it("starts no Arabic sentence with a Latin letter", () => {
  const texts = Object.values(flattenStrings(resources.ar)).map((text) =>
    text.replace(/{{.*?}}/g, ""),
  );

  expect(texts.filter((text) => /^[^\p{L}\u200F]*[a-z].*\p{sc=Arabic}/iu.test(text))).toEqual([]);
});

describe.each(Object.keys(resources))("%s", (language) => {
  const strings = flattenStrings(resources[language]);

  it("registers each of its files", () => {
    const fileNames = readdirSync(join(__dirname, language)).filter((name) => name !== "index.ts");

    expect(
      Object.keys(resources[language])
        .map((name) => `${name}.json`)
        .sort(),
    ).toEqual(fileNames.sort());
  });

  it("has each key and plural form, and no other", () => {
    expect(Object.keys(strings).sort()).toEqual(getExpectedKeys(language));
  });

  it("has the placeholders of the English strings", () => {
    const mismatchedKeys = Object.keys(strings).filter((key) => {
      const englishText = englishStrings[key.replace(PLURAL_SUFFIX, "_other")] ?? "";
      return (
        getPlaceholders(strings[key], language, key) !== getPlaceholders(englishText, language, key)
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  it("has no empty string", () => {
    expect(Object.keys(strings).filter((key) => strings[key].trim() === "")).toEqual([]);
  });
});
