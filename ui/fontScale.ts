/** Limits and breakpoints for the system's text size setting. */

import { useWindowDimensions } from "react-native";

export const MAX_FONT_SCALE = 2;

/** Below this window width / fontScale, two columns break words. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Below this window width / fontScale, text between an icon and a switch breaks words. */
const MIN_REGULAR_WIDTH = 350;

export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Returns true when text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
