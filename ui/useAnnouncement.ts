/** Speaks changes that a screen reader would otherwise miss. */

import { use, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { ContentHiddenContext } from "./ContentHiddenContext";

/** Announces `message` when it appears or changes, unless the app's content is hidden. */
export function useAnnouncement(message: string | undefined): void {
  const isContentHidden = use(ContentHiddenContext);
  useEffect(() => {
    if (message !== undefined && !isContentHidden) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isContentHidden]);
}
