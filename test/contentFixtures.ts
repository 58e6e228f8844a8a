/** Builders for posts, breach checks and alerts, and fake routes that keep state like the API's. */

import type { Post } from "@/features/blog/postCache";
import type { BreachCheck } from "@/features/breach/useBreachChecks";
import type { ApiSchemas } from "@/services/api/client";

import type { FakeApi } from "./fakes/fakeApi";

export type AlertContent = ApiSchemas["AlertResponse"]["content"];

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: "post-1",
    title: "Staying safe on hotel Wi-Fi",
    body_md: "Connect before you browse.",
    category: "guide",
    language: "en",
    cover_url: null,
    published_at: "2027-01-05T12:00:00Z",
    ...overrides,
  };
}

export function buildBreachCheck(overrides: Partial<BreachCheck> = {}): BreachCheck {
  return {
    id: "check-1",
    email_hash: "0".repeat(64),
    is_account_email: false,
    checked_at: "2027-01-05",
    watch: false,
    breaches: [{ name: "Example Forum", breach_date: "2020-05-01", data_classes: ["Passwords"] }],
    ...overrides,
  };
}

/** Serves `posts` as one page, filtered by the requested category, and each post by its ID. */
export function servePosts(fakeApi: FakeApi, posts: Post[]) {
  fakeApi.setResponse("GET /posts", ({ query }) => ({
    posts: posts.filter((post) => query.category === undefined || post.category === query.category),
    next_cursor: null,
  }));
  for (const post of posts) fakeApi.setResponse(`GET /posts/${post.id}`, post);
}

/** Serves alerts until they are acknowledged. Their IDs are `alert-1`, `alert-2` and so on. */
export function serveAlerts(fakeApi: FakeApi) {
  const pendingAlerts = new Map<string, ApiSchemas["AlertResponse"]>();
  let alertCount = 0;
  fakeApi.setResponse("GET /alerts", () => ({ alerts: [...pendingAlerts.values()] }));

  return {
    getPendingIds: () => [...pendingAlerts.keys()],
    raiseAlert: (content: AlertContent) => {
      alertCount += 1;
      const id = `alert-${alertCount}`;
      pendingAlerts.set(id, { id, created_on: "2027-01-05", content });
      fakeApi.setResponse(`DELETE /alerts/${id}`, () => {
        pendingAlerts.delete(id);
        return null;
      });
    },
  };
}
