/** Maps the active theme to React Navigation's, so that transitions show the page color. */

import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";

import { useTheme } from "./ThemeProvider";

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors, tones } = useTheme();
  return {
    dark: scheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.brand.accent,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: tones.danger.accent,
    },
  };
}
