/** A post in the list. Pressing it opens the post. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getLanguageDirection } from "@/lib/i18n/languages";
import { spacing } from "@/theme";
import { Card, Text } from "@/ui";

import type { Post } from "./postCache";
import { PostCover } from "./PostCover";
import { PostMetadata } from "./PostMetadata";

export function PostCard({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card padded={false} onPress={() => navigation.navigate("Post", { postId: post.id })}>
      <PostCover post={post} />
      <View style={styles.texts}>
        <View style={{ direction: getLanguageDirection(post.language) }}>
          <Text variant="heading">{post.title}</Text>
        </View>
        <PostMetadata post={post} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, padding: spacing.lg },
});
