import { screen } from "@testing-library/react-native";

import { unwrapResponse } from "@/services/api/errors";
import { fillField, pressButton, signIn } from "@/test/actions";
import { renderApp, renderScreen } from "@/test/render";

import { createAccount, createSignedInPhone } from "./harness";

let credentials;
let phone;

beforeEach(async () => {
  credentials = await createAccount();
  phone = await createSignedInPhone(credentials);
});

it("stays signed in through two token refreshes", async () => {
  const { api, session } = phone;

  await session.refreshAccessToken(await session.getAccessToken());
  await session.refreshAccessToken(await session.getAccessToken());

  expect((await unwrapResponse(api.GET("/account"))).email).toBe(credentials.email);
});

it("removes the phone from the account on sign-out", async () => {
  const otherPhone = await createSignedInPhone(credentials, "Other phone");
  await renderScreen("Account", phone);

  await pressButton("Sign out");
  await pressButton("Yes, sign out");
  await screen.findByRole("button", { name: "Get started" });

  const { devices } = await unwrapResponse(otherPhone.api.GET("/devices"));
  expect(devices.map(({ name }) => name)).toEqual(["Other phone"]);
});

it("tells another phone that the password was changed", async () => {
  const otherPhone = await createSignedInPhone(credentials, "Other phone");
  await renderScreen("ChangePassword", phone);
  await fillField("Current password", credentials.password);
  await fillField("New password", "another password");
  await pressButton("Save new password");
  await screen.findByText("Your password was changed.");

  screen.unmount();
  await renderApp(otherPhone);

  expect(await screen.findByText(/Sign in with the new one/)).toBeOnTheScreen();
});

it("refuses a sign-in after the account is deleted", async () => {
  await renderScreen("DeleteAccount", phone);
  await fillField("Password", credentials.password);
  await pressButton("Delete my account");

  await signIn(credentials.email, credentials.password);

  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
});
