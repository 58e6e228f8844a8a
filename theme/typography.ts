/** The type scale, set in Inter for Latin and Cyrillic and in the system font for other scripts. */

import type { TextStyle } from "react-native";

const INTER_FAMILIES = {
  "400": "Inter-Regular",
  "600": "Inter-SemiBold",
  "800": "Inter-ExtraBold",
} as const;

const SYSTEM_FONT_LANGUAGES = ["ar", "hi", "ja", "ko", "zh"];

/** Arabic and Devanagari marks are clipped when lineHeight / fontSize is below this ratio. */
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.5;

interface TextMetrics extends TextStyle {
  fontSize: number;
  fontWeight: keyof typeof INTER_FAMILIES;
}

/** Each face is its own family. With a weight or style on top, Android falls back to Roboto. */
function applyInter({ fontWeight, fontStyle, ...metrics }: TextMetrics): TextStyle {
  const fontFamily = fontStyle === "italic" ? "Inter-Italic" : INTER_FAMILIES[fontWeight];
  return { ...metrics, fontFamily, fontWeight: "normal", fontStyle: "normal" };
}

/** Resets `letterSpacing`, which breaks the joins of Arabic and Devanagari. */
function applySystemFont(metrics: TextMetrics): TextStyle {
  const lineHeight = Math.round(metrics.fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO);
  return { ...metrics, lineHeight, letterSpacing: 0 };
}

export type TextVariant =
  | "figure"
  | "largeTitle"
  | "title"
  | "heading"
  | "article"
  | "articleStrong"
  | "articleEmphasis"
  | "label"
  | "body"
  | "caption"
  | "captionStrong"
  | "overline"
  | "tabLabel";

export type Typography = Record<TextVariant, TextStyle>;

export function createTypography(language: string): Typography {
  const applyFont = SYSTEM_FONT_LANGUAGES.includes(language) ? applySystemFont : applyInter;
  return {
    figure: applyFont({ fontSize: 22, lineHeight: 28, fontWeight: "800", letterSpacing: -0.5 }),
    largeTitle: applyFont({ fontSize: 30, lineHeight: 38, fontWeight: "800", letterSpacing: -0.9 }),
    title: applyFont({ fontSize: 22, lineHeight: 28, fontWeight: "800", letterSpacing: -0.5 }),
    heading: applyFont({ fontSize: 17, lineHeight: 23, fontWeight: "600", letterSpacing: -0.25 }),
    article: applyFont({ fontSize: 16, lineHeight: 26, fontWeight: "400" }),
    articleStrong: applyFont({ fontSize: 16, lineHeight: 26, fontWeight: "600" }),
    articleEmphasis: applyFont({
      fontSize: 16,
      lineHeight: 26,
      fontWeight: "400",
      fontStyle: "italic",
    }),
    label: applyFont({ fontSize: 15, lineHeight: 21, fontWeight: "600", letterSpacing: -0.1 }),
    body: applyFont({ fontSize: 15, lineHeight: 22, fontWeight: "400" }),
    caption: applyFont({ fontSize: 13, lineHeight: 18, fontWeight: "400" }),
    captionStrong: applyFont({ fontSize: 13, lineHeight: 18, fontWeight: "600" }),
    overline: applyFont({
      fontSize: 12,
      lineHeight: 16,
      fontWeight: "600",
      letterSpacing: 0.8,
      textTransform: "uppercase",
    }),
    tabLabel: applyFont({ fontSize: 11, lineHeight: 14, fontWeight: "600" }),
  };
}
