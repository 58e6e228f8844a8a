/** A new account on a fresh install. The server has no posts, so the blog is empty too. */

import { screen } from "@testing-library/react-native";

import { openTab, pressButton, signUp } from "@/test/actions";
import { renderApp } from "@/test/render";

import { createPhone, generateCredentials } from "./harness";

async function signUpOnFreshInstall() {
  const { email, password } = generateCredentials();
  await renderApp(createPhone());
  await signUp(email, password);
}

it("acceptance 1: signing up leads to the subscription gate", async () => {
  await signUpOnFreshInstall();

  expect(
    await screen.findByRole("heading", { name: "Protect everything you do online" }),
  ).toBeOnTheScreen();
});

it.each([
  ["History", pressButton, "No sessions yet"],
  ["Devices", pressButton, "No devices yet"],
  ["Blog", openTab, "No posts yet"],
])("acceptance 1: %s starts with its empty state", async (name, openScreen, expectedTitle) => {
  await signUpOnFreshInstall();
  await pressButton("Not now");

  await openScreen(name);

  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});
