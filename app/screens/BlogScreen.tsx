/** The Blog tab. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PostList } from "@/features/blog/PostList";
import { type CategoryFilter, usePostFeed } from "@/features/blog/usePostFeed";
import { IconButton, TabScreen } from "@/ui";

export function BlogScreen(): ReactNode {
  const { t } = useTranslation("blog");
  const [filter, setFilter] = useState<CategoryFilter>("all");
  const feed = usePostFeed(filter);
  const refreshButton = (
    <IconButton
      icon="refresh"
      label={t("refresh")}
      disabled={feed.isRefreshing}
      onPress={feed.refreshPosts}
    />
  );

  return (
    <TabScreen title={t("title")} headerAction={refreshButton} scroll={false}>
      <PostList feed={feed} filter={filter} onFilterChange={setFilter} />
    </TabScreen>
  );
}
