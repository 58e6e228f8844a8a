/** What the app has asked the screen reader to speak. */

import { AccessibilityInfo, Platform } from "react-native";

const announce = jest.mocked(
  Platform.OS === "ios"
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility,
);

/** Oldest first. */
export function getAnnouncements(): string[] {
  return announce.mock.calls.map(([message]) => message);
}

export function clearAnnouncements(): void {
  announce.mockClear();
}
