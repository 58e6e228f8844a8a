/** The icon of each tone, so that a status never relies on color alone. */

import type { Tone } from "@/theme";

import type { IconName } from "./Icon";

export const TONE_ICONS: Record<Tone, IconName> = {
  brand: "information-outline",
  neutral: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  danger: "alert-circle-outline",
};
