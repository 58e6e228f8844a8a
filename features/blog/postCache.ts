/** The newest posts, kept on the phone for offline reading. */

import { z } from "zod";

import { LANGUAGES } from "@/lib/i18n/languages";
import type { ApiSchemas } from "@/services/api/client";
import type { Services } from "@/services/ServicesContext";
import { createPersistedStore, type PersistedStore } from "@/services/state/persistedStore";

export type Post = ApiSchemas["PostResponse"];

export const POST_CATEGORIES = ["news", "tip", "guide"] as const;

/** Android cannot read an AsyncStorage value over 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHED_CHARACTER_COUNT = 500_000;

const postSchema: z.ZodType<Post> = z.object({
  id: z.string(),
  title: z.string(),
  body_md: z.string(),
  category: z.enum(POST_CATEGORIES),
  language: z.enum(LANGUAGES),
  cover_url: z.string().nullable(),
  published_at: z.string(),
});

const schema = z.object({ posts: z.array(postSchema) });

export type PostCache = PersistedStore<z.infer<typeof schema>>;

export function createPostCache({ storage }: Pick<Services, "storage">): Promise<PostCache> {
  return createPersistedStore({
    storage,
    key: "posts",
    schema,
    defaults: { posts: [] },
    wipeOn: "sign_out",
  });
}

/** Replaces the cache with as many of the first `posts` as fit. */
export function replaceCachedPosts(cache: PostCache, posts: Post[]): Promise<void> {
  const fittingPosts: Post[] = [];
  let characterCount = 0;
  for (const post of posts) {
    characterCount += JSON.stringify(post).length;
    if (characterCount > MAX_CACHED_CHARACTER_COUNT) break;
    fittingPosts.push(post);
  }
  return cache.saveState({ posts: fittingPosts });
}
