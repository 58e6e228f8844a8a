/** The paged list of posts, which falls back to the offline cache until the server answers. */

import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { logError } from "@/lib/errors";
import { useLanguage } from "@/lib/i18n/useLanguage";
import { unwrapResponse } from "@/services/api/errors";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";

import { useCachedPosts, usePostCache } from "./BlogProvider";
import { type Post, replaceCachedPosts } from "./postCache";

export type CategoryFilter = Post["category"] | "all";

export interface PostFeed {
  posts: Post[];
  isLoading: boolean;
  /** The failure of the last load or refresh. `posts` is then the last known list. */
  error: Error | null;
  isRefreshing: boolean;
  refreshPosts: () => Promise<void>;
  isLoadingNextPage: boolean;
  hasNextPageFailed: boolean;
  loadNextPage: () => void;
}

function flattenPages({ pages }: InfiniteData<{ posts: Post[] }>): Post[] {
  return pages.flatMap((page) => page.posts);
}

function usePostPages(filter: CategoryFilter): UseInfiniteQueryResult<Post[]> {
  const { api } = useServices();
  const language = useLanguage();
  const category = filter === "all" ? undefined : filter;

  return useInfiniteQuery({
    queryKey: [...queryKeys.posts, "list", language, filter],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET("/posts", { params: { query: { language, category, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    // A list that is not on screen is not refreshed, so it would keep unpublished posts.
    gcTime: 0,
  });
}

/** Mirrors the unfiltered list to the offline cache, whichever category is on screen. */
function usePostCacheSync(): void {
  const cache = usePostCache();
  const { data: posts } = usePostPages("all");

  useEffect(() => {
    if (posts === undefined) return;
    replaceCachedPosts(cache, posts).catch((error: unknown) => logError("Caching posts", error));
  }, [cache, posts]);
}

export function usePostFeed(filter: CategoryFilter): PostFeed {
  const queryClient = useQueryClient();
  const query = usePostPages(filter);
  const cachedPosts = useCachedPosts();
  const [isRefreshing, setIsRefreshing] = useState(false);
  usePostCacheSync();

  return {
    posts: query.data ?? cachedPosts.filter((post) => filter === "all" || post.category === filter),
    isLoading: query.isPending,
    error: query.isFetchNextPageError ? null : query.error,
    isRefreshing,
    refreshPosts: async () => {
      setIsRefreshing(true);
      await queryClient.invalidateQueries({ queryKey: queryKeys.posts });
      setIsRefreshing(false);
    },
    isLoadingNextPage: query.isFetchingNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    loadNextPage: () => {
      // Without cancelRefetch: false, this would abort a refresh that is in flight.
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
