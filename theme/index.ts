/** The design system's public interface. */

export { ThemeProvider, useTheme, type Theme } from "./ThemeProvider";
export type { Tone } from "./themes";
export { motion, opacity, radius, sizes, spacing } from "./tokens";
export type { TextVariant } from "./typography";
export { useAppFonts } from "./useAppFonts";
export { useNavigationTheme } from "./useNavigationTheme";
