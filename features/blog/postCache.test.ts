import { buildPost } from "@/test/contentFixtures";
import { createFakeStorage } from "@/test/fakes/fakeStorage";

import { createPostCache, MAX_CACHED_CHARACTER_COUNT, replaceCachedPosts } from "./postCache";

it("keeps only the first posts that fit its size limit", async () => {
  const cache = await createPostCache({ storage: createFakeStorage() });
  const body_md = "x".repeat(MAX_CACHED_CHARACTER_COUNT * 0.4);
  const posts = ["newest", "older", "oldest"].map((id) => buildPost({ id, body_md }));

  await replaceCachedPosts(cache, posts);

  expect(cache.getState().posts.map(({ id }) => id)).toEqual(["newest", "older"]);
});
