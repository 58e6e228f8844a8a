/** Provides the active theme, and applies it to the status bar and the root view. */

import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { createRequiredContext } from "@/lib/createRequiredContext";

import { darkTheme, lightTheme, type ColorTheme } from "./themes";
import { createTypography, type Typography } from "./typography";

export interface Theme extends ColorTheme {
  typography: Typography;
}

interface ThemeProviderProps {
  mode: "system" | "light" | "dark";
  /** Two-letter code of the interface language, which selects the font. */
  language: string;
  children: ReactNode;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>("Theme");

export { useTheme };

export function ThemeProvider({ mode, language, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (mode === "system" ? systemScheme : mode) === "dark";
  const theme = { ...(isDark ? darkTheme : lightTheme), typography: createTypography(language) };
  const pageColor = theme.colors.page;

  useEffect(() => {
    void setBackgroundColorAsync(pageColor);
  }, [pageColor]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
