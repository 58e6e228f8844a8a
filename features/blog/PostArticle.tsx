/** A whole post: cover, category, date, title and body. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getLanguageDirection } from "@/lib/i18n/languages";
import { spacing } from "@/theme";
import { Card, Text } from "@/ui";

import { PostBody } from "./PostBody";
import type { Post } from "./postCache";
import { PostCover } from "./PostCover";
import { PostMetadata } from "./PostMetadata";

export function PostArticle({ post }: { post: Post }): ReactNode {
  return (
    <>
      {post.cover_url !== null && (
        <Card padded={false}>
          <PostCover post={post} />
        </Card>
      )}
      <PostMetadata post={post} />
      <View
        accessibilityLanguage={post.language}
        style={{ direction: getLanguageDirection(post.language) }}
      >
        <Text role="heading" variant="largeTitle" style={styles.title}>
          {post.title}
        </Text>
        <PostBody markdown={post.body_md} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
});
