/** The light and dark themes: one shape, with each color keyed by its use. */

import { palette } from "./tokens";

export type Tone = "brand" | "success" | "warning" | "danger" | "neutral";

interface ToneColors {
  background: string;
  border: string;
  /** Icons, rings, bars and solid fills. */
  accent: string;
  /** Text on `background`, on a page or on a surface. */
  text: string;
  onAccent: string;
}

export interface ColorTheme {
  scheme: "light" | "dark";
  colors: {
    page: string;
    surface: string;
    /** Tracks, skeletons and inset areas. */
    surfaceMuted: string;
    border: string;
    /** The outline of an input or an unselected control. */
    controlBorder: string;
    text: string;
    textSecondary: string;
    scrim: string;
  };
  tones: Record<Tone, ToneColors>;
  /** A `boxShadow` value for cards. */
  shadow: string;
}

export const lightTheme: ColorTheme = {
  scheme: "light",
  colors: {
    page: palette.gray50,
    surface: palette.white,
    surfaceMuted: palette.gray100,
    border: palette.gray200,
    controlBorder: palette.gray500,
    text: palette.navy850,
    textSecondary: palette.gray600,
    scrim: "rgba(8, 20, 38, 0.5)",
  },
  tones: {
    brand: {
      background: palette.blue50,
      border: palette.blue100,
      accent: palette.blue600,
      text: palette.blue700,
      onAccent: palette.white,
    },
    success: {
      background: palette.green50,
      border: palette.green100,
      accent: palette.green600,
      text: palette.green700,
      onAccent: palette.white,
    },
    warning: {
      background: palette.amber50,
      border: palette.amber100,
      accent: palette.amber600,
      text: palette.amber700,
      onAccent: palette.white,
    },
    danger: {
      background: palette.red50,
      border: palette.red100,
      accent: palette.red600,
      text: palette.red700,
      onAccent: palette.white,
    },
    neutral: {
      background: palette.gray100,
      border: palette.gray200,
      accent: palette.gray600,
      text: palette.gray700,
      onAccent: palette.white,
    },
  },
  shadow: "0 1px 4px rgba(13, 27, 51, 0.05)",
};

export const darkTheme: ColorTheme = {
  scheme: "dark",
  colors: {
    page: palette.navy900,
    surface: palette.navy800,
    surfaceMuted: palette.navy750,
    border: palette.navy700,
    controlBorder: palette.navy500,
    text: palette.navy50,
    textSecondary: palette.navy300,
    scrim: "rgba(2, 6, 14, 0.72)",
  },
  tones: {
    brand: {
      background: palette.blue900,
      border: palette.blue800,
      accent: palette.blue400,
      text: palette.blue300,
      onAccent: palette.navy900,
    },
    success: {
      background: palette.green900,
      border: palette.green800,
      accent: palette.green400,
      text: palette.green300,
      onAccent: palette.navy900,
    },
    warning: {
      background: palette.amber900,
      border: palette.amber800,
      accent: palette.amber400,
      text: palette.amber300,
      onAccent: palette.navy900,
    },
    danger: {
      background: palette.red900,
      border: palette.red800,
      accent: palette.red400,
      text: palette.red300,
      onAccent: palette.navy900,
    },
    neutral: {
      background: palette.navy750,
      border: palette.navy700,
      accent: palette.navy300,
      text: palette.navy200,
      onAccent: palette.navy900,
    },
  },
  shadow: "0 1px 4px rgba(0, 0, 0, 0.3)",
};
