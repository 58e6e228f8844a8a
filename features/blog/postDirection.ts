/** A post is laid out in its own language's direction: the Arabic list includes English posts. */

import type { ViewStyle } from "react-native";

import { isRightToLeft } from "@/lib/i18n/languages";

import type { Post } from "./postCache";

export function getDirectionStyle(post: Post): ViewStyle {
  return { direction: isRightToLeft(post.language) ? "rtl" : "ltr" };
}
