/** One blog post. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CachedContentBanner } from "@/features/blog/CachedContentBanner";
import { PostArticle } from "@/features/blog/PostArticle";
import { PostSkeleton } from "@/features/blog/PostSkeleton";
import { usePost } from "@/features/blog/usePost";
import { isNetworkError } from "@/lib/errors";
import type { RootStackScreenProps } from "@/types/navigation";
import { EmptyState, ErrorState, Screen } from "@/ui";

function PostContent({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation("blog");
  const { post, error, refetch } = usePost(postId);

  if (post === null) {
    return (
      <EmptyState
        icon="file-hidden"
        tone="neutral"
        title={t("removed.title")}
        message={t("removed.message")}
      />
    );
  }
  if (post === undefined) {
    return error ? (
      <ErrorState offline={isNetworkError(error)} onRetry={refetch} />
    ) : (
      <PostSkeleton />
    );
  }
  return (
    <>
      {error && <CachedContentBanner error={error} />}
      <PostArticle post={post} />
    </>
  );
}

export function PostScreen({ route }: RootStackScreenProps<"Post">): ReactNode {
  const { t } = useTranslation("blog");
  return (
    <Screen title={t("title")}>
      <PostContent postId={route.params.postId} />
    </Screen>
  );
}
