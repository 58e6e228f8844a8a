/** Helpers for what React Native does not mirror by itself in a right-to-left layout. */

import { I18nManager } from "react-native";

const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

/** Returns the factor for `scaleX` and `translateX`: -1 in a right-to-left layout, else 1. */
export function getDirectionSign(): 1 | -1 {
  return I18nManager.isRTL ? -1 : 1;
}

/** Keeps `text`, such as an email or IP address, in order inside a right-to-left sentence. */
export function isolateLeftToRight(text: string): string {
  return I18nManager.isRTL ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
}
