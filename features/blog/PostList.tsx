/** The scrolling list of posts, with its category chips and its loading, empty and error states. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { isNetworkError } from "@/lib/errors";
import { spacing } from "@/theme";
import {
  ChipGroup,
  EmptyState,
  ErrorState,
  RefreshControl,
  RetryBanner,
  useScreenContentStyle,
} from "@/ui";

import { CachedContentBanner } from "./CachedContentBanner";
import { POST_CATEGORIES } from "./postCache";
import { PostCard } from "./PostCard";
import { PostSkeleton } from "./PostSkeleton";
import type { CategoryFilter, PostFeed } from "./usePostFeed";

const FILTERS = ["all", ...POST_CATEGORIES] as const;

interface PostListProps {
  feed: PostFeed;
  filter: CategoryFilter;
  onFilterChange: (filter: CategoryFilter) => void;
}

function ListHeader({ feed, filter, onFilterChange }: PostListProps): ReactNode {
  const { t } = useTranslation("blog");
  const options = FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }));
  return (
    <View style={styles.header}>
      <ChipGroup
        label={t("filterLabel")}
        options={options}
        value={filter}
        onChange={onFilterChange}
      />
      {feed.error && feed.posts.length > 0 && <CachedContentBanner error={feed.error} />}
    </View>
  );
}

function ListPlaceholder({ feed, filter, onFilterChange }: PostListProps): ReactNode {
  const { t } = useTranslation("blog");
  if (feed.isLoading) return <PostSkeleton />;
  if (feed.error)
    return <ErrorState offline={isNetworkError(feed.error)} onRetry={feed.refreshPosts} />;

  const showAllAction = { label: t("empty.showAll"), onPress: () => onFilterChange("all") };
  return (
    <EmptyState
      icon="newspaper-variant-outline"
      title={filter === "all" ? t("empty.title") : t("empty.categoryTitle")}
      message={t("empty.message")}
      action={filter === "all" ? undefined : showAllAction}
    />
  );
}

function ListFooter({ feed }: Pick<PostListProps, "feed">): ReactNode {
  const { t } = useTranslation("blog");
  if (feed.isLoadingNextPage) return <PostSkeleton />;
  if (!feed.hasNextPageFailed) return null;
  return <RetryBanner tone="warning" message={t("nextPageFailed")} onRetry={feed.loadNextPage} />;
}

export function PostList(props: PostListProps): ReactNode {
  const { feed } = props;
  const contentStyle = useScreenContentStyle();

  return (
    <FlatList
      data={feed.posts}
      renderItem={({ item }) => <PostCard post={item} />}
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponent={<ListHeader {...props} />}
      ListEmptyComponent={<ListPlaceholder {...props} />}
      ListFooterComponent={<ListFooter feed={feed} />}
      refreshControl={
        <RefreshControl refreshing={feed.isRefreshing} onRefresh={feed.refreshPosts} />
      }
      // The footer's height changes after a failure, which would trigger the same request again.
      onEndReached={feed.hasNextPageFailed ? undefined : feed.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  header: { gap: spacing.sm },
});
