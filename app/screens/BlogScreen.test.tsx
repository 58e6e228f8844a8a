/** The Blog tab, and the post screen that it opens. */

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl } from "@/test/actions";
import { buildPost, servePosts } from "@/test/contentFixtures";
import { createErrorResponse } from "@/test/fakes/fakeApi";
import { flushPromises, renderScreen } from "@/test/render";
import { createTestServices, type TestServices } from "@/test/services";

const GUIDE = buildPost();
const TIP = buildPost({ id: "post-2", title: "Use a passkey", category: "tip" });

async function renderBlog(posts = [GUIDE, TIP]) {
  const services = createTestServices();
  servePosts(services.fakeApi, posts);
  await renderScreen("Blog", services);
  await waitFor(() => expect(screen.queryByLabelText("Loading")).toBeNull());
  return services;
}

async function restartOffline(services: TestServices) {
  await flushPromises();
  screen.unmount();
  services.fakeApi.setReachable(false);
  await renderScreen("Blog", services);
  await screen.findByText(/You're offline/);
}

it("shows a post's title, category and date", async () => {
  await renderBlog();

  expect(screen.getByRole("button", { name: GUIDE.title })).toHaveTextContent(
    /Guide.*Jan \d, 2027/,
  );
});

it("has an empty state", async () => {
  await renderBlog([]);

  expect(screen.getByText("No posts yet")).toBeOnTheScreen();
});

it("requests posts in the app's language", async () => {
  const services = createTestServices();
  services.storage.seedItem("language", { selectedLanguage: "de" });

  await renderScreen("Blog", services);

  expect(services.fakeApi.getRequests("GET /posts")[0]?.query).toEqual({ language: "de" });
});

it("filters by category", async () => {
  await renderBlog();

  await pressControl("radio", "Tips");

  expect(await screen.findByText(TIP.title)).toBeOnTheScreen();
  expect(screen.queryByText(GUIDE.title)).toBeNull();
});

it("shows a newly published post on refresh", async () => {
  const services = await renderBlog([GUIDE]);
  servePosts(services.fakeApi, [TIP, GUIDE]);

  await pressButton("Refresh");

  expect(await screen.findByText(TIP.title)).toBeOnTheScreen();
});

describe("at the end of the list", () => {
  async function scrollToSecondPage(secondPage: object) {
    const services = createTestServices();
    services.fakeApi.setResponse("GET /posts", ({ query }) =>
      query.cursor === "page-2" ? secondPage : { posts: [GUIDE], next_cursor: "page-2" },
    );
    await renderScreen("Blog", services);
    fireEvent(await screen.findByText(GUIDE.title), "endReached");
    await flushPromises();
  }

  it("appends the next page", async () => {
    await scrollToSecondPage({ posts: [TIP], next_cursor: null });

    expect(await screen.findByText(TIP.title)).toBeOnTheScreen();
    expect(screen.getByText(GUIDE.title)).toBeOnTheScreen();
  });

  it("keeps the loaded posts and offers a retry if the next page fails", async () => {
    await scrollToSecondPage(createErrorResponse(503, "service_unavailable"));

    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
    expect(screen.getByText(GUIDE.title)).toBeOnTheScreen();
  });
});

describe("offline", () => {
  it("lists the cached posts under a banner", async () => {
    const services = await renderBlog();

    await restartOffline(services);

    expect(screen.getByRole("alert")).toHaveTextContent(/offline/);
    expect(screen.getByText(GUIDE.title)).toBeOnTheScreen();
  });

  it("filters the cached posts by category", async () => {
    await restartOffline(await renderBlog());

    await pressControl("radio", "Tips");

    expect(await screen.findByText(TIP.title)).toBeOnTheScreen();
    expect(screen.queryByText(GUIDE.title)).toBeNull();
  });

  it("opens a cached post under a banner", async () => {
    await restartOffline(await renderBlog());

    await pressButton(GUIDE.title);

    expect(await screen.findByText(GUIDE.body_md)).toBeOnTheScreen();
    expect(await screen.findByRole("alert")).toHaveTextContent(/offline/);
  });

  it("offers a retry if nothing is cached", async () => {
    await restartOffline(await renderBlog([]));

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("omits a post that was unpublished before a refresh in another category", async () => {
    const services = await renderBlog();
    await pressControl("radio", "Tips");
    servePosts(services.fakeApi, [TIP]);
    await pressButton("Refresh");
    await waitFor(() => expect(services.storage.items.get("posts")).not.toContain(GUIDE.id));

    await restartOffline(services);

    expect(screen.getByText(TIP.title)).toBeOnTheScreen();
    expect(screen.queryByText(GUIDE.title)).toBeNull();
  });
});

describe("opening a post", () => {
  it("shows its body", async () => {
    await renderBlog();

    await pressButton(GUIDE.title);

    expect(await screen.findByText(GUIDE.body_md)).toBeOnTheScreen();
  });

  it("that was unpublished says so and removes it from the cache", async () => {
    const services = await renderBlog();
    servePosts(services.fakeApi, [TIP]);
    services.fakeApi.setError(`GET /posts/${GUIDE.id}`, 404, "not_found");

    await pressButton(GUIDE.title);

    expect(await screen.findByText("This post is no longer available")).toBeOnTheScreen();
    await waitFor(() => expect(services.storage.items.get("posts")).not.toContain(GUIDE.id));
  });
});
