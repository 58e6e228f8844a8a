/** A post's cover. The category's icon shows while it loads, and if it is missing. */

import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { motion, useTheme } from "@/theme";
import { Icon } from "@/ui";

import { CATEGORY_STYLES } from "./categoryStyles";
import type { Post } from "./postCache";

export function PostCover({ post }: { post: Post }): ReactNode {
  const { icon, tone } = CATEGORY_STYLES[post.category];
  const { accent, background } = useTheme().tones[tone];

  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: background }]}>
      <Icon name={icon} size="xl" color={accent} />
      {post.cover_url !== null && (
        <Image
          source={post.cover_url}
          contentFit="cover"
          cachePolicy="disk"
          transition={motion.durationMs}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, alignItems: "center", justifyContent: "center" },
});
