/** Provides the offline post cache. */

import type { PropsWithChildren, ReactNode } from "react";
import { useStore } from "zustand";

import { createRequiredContext } from "@/lib/createRequiredContext";
import { StoreProvider } from "@/services/state/StoreProvider";

import { createPostCache, type Post, type PostCache } from "./postCache";

const [BlogContext, usePostCache] = createRequiredContext<PostCache>("Blog");

export { usePostCache };

export function BlogProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <StoreProvider context={BlogContext} createStore={createPostCache}>
      {children}
    </StoreProvider>
  );
}

export function useCachedPosts(): Post[] {
  return useStore(usePostCache(), (state) => state.posts);
}
