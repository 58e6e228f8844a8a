/** Speaks changes that a screen reader would otherwise miss. */

import { use, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { ContentHiddenContext } from "./ContentHiddenContext";

/** Announces `message` when it appears or changes, unless the app's content is hidden. */
export function useAnnouncement(message: string | undefined): void {
  const isContentHidden = use(ContentHiddenContext);
  useEffect(() => {
    if (message === undefined || isContentHidden) return;
    if (Platform.OS === "ios") {
      // Without `queue`, VoiceOver drops an announcement as soon as the next one arrives.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isContentHidden]);
}
