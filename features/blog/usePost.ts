/** One post: the cached copy at once, then the server's. */

import { useQuery, useQueryClient } from "@tanstack/react-query";

import { hasErrorCode } from "@/lib/errors";
import { unwrapResponse } from "@/services/api/errors";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";

import { useCachedPosts } from "./BlogProvider";
import type { Post } from "./postCache";

interface PostResult {
  /** Null once the server reports the post as unpublished; undefined while there is no copy. */
  post: Post | null | undefined;
  error: Error | null;
  refetch: () => void;
}

export function usePost(postId: string): PostResult {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const cachedPost = useCachedPosts().find((post) => post.id === postId);

  async function fetchPost(): Promise<Post | null> {
    try {
      return await unwrapResponse(
        api.GET("/posts/{post_id}", { params: { path: { post_id: postId } } }),
      );
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) throw error;
      // Refreshing the list also removes the post from the offline cache.
      void queryClient.invalidateQueries({ queryKey: [...queryKeys.posts, "list"] });
      return null;
    }
  }

  const { data, error, refetch } = useQuery({
    queryKey: [...queryKeys.posts, "detail", postId],
    queryFn: fetchPost,
    gcTime: 0,
  });
  return { post: data === undefined ? cachedPost : data, error, refetch };
}
