/** The icon and tone of each post category. */

import type { Tone } from "@/theme";
import type { IconName } from "@/ui";

import type { Post } from "./postCache";

export const CATEGORY_STYLES: Record<Post["category"], { icon: IconName; tone: Tone }> = {
  news: { icon: "newspaper-variant-outline", tone: "neutral" },
  tip: { icon: "lightbulb-on-outline", tone: "success" },
  guide: { icon: "book-open-outline", tone: "brand" },
};
