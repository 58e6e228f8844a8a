/** Text in the theme's type scale and colors. */

import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { useTheme, type TextVariant, type Theme, type Tone } from "@/theme";

import { isolateLeftToRight } from "./direction";
import { MAX_FONT_SCALE } from "./fontScale";

type TextColor = "primary" | "secondary" | Tone;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: "start" | "center" | "end";
  /** Uses digits of equal width, for timers and counts. */
  tabular?: boolean;
  /** Keeps a string child, such as an address, left-to-right in a right-to-left layout. */
  ltr?: boolean;
}

/** Titles scale less, as the system's own do, so that a long word still fits on a line. */
const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = { largeTitle: 1.3, title: 1.6 };

function getTextColor({ colors, tones }: Theme, color: TextColor): string {
  if (color === "primary") return colors.text;
  if (color === "secondary") return colors.textSecondary;
  return tones[color].text;
}

export function Text({
  variant = "body",
  color = "primary",
  align = "start",
  tabular = false,
  ltr = false,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[
        theme.typography[variant],
        { color: getTextColor(theme, color) },
        styles[align],
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      {ltr && typeof children === "string" ? isolateLeftToRight(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // textAlign has no "start" or "end"; React Native swaps "left" and "right" in an RTL layout.
  start: { textAlign: "left" },
  center: { textAlign: "center" },
  end: { textAlign: "right" },
  tabular: { fontVariant: ["tabular-nums"] },
});
