/** A signed-in phone that starts while the API is unreachable. */

import { screen } from "@testing-library/react-native";

import { openTab, pressButton, pressControl } from "@/test/actions";
import { buildPost } from "@/test/contentFixtures";
import { renderApp } from "@/test/render";

import { createAccount, createSignedInPhone } from "./harness";

const CACHED_POST = buildPost();

async function startWithoutApi() {
  const phone = await createSignedInPhone(await createAccount());
  phone.storage.seedItem("posts", { posts: [CACHED_POST] });
  phone.setApiReachable(false);
  await renderApp(phone);
}

it("opens a cached post", async () => {
  await startWithoutApi();

  await openTab("Blog");
  await pressButton(CACHED_POST.title);

  expect(await screen.findByText(CACHED_POST.body_md)).toBeOnTheScreen();
});

it("opens the history", async () => {
  await startWithoutApi();

  await pressButton("History");

  expect(await screen.findByText("No sessions yet")).toBeOnTheScreen();
});

it("changes a setting", async () => {
  await startWithoutApi();

  await pressButton("Settings");
  await pressButton("Notifications");
  await pressControl("switch", "VPN status");

  expect(screen.getByRole("switch", { name: "VPN status" })).not.toBeChecked();
});
