import { fireEvent, screen } from "@testing-library/react-native";

import { signIn } from "@/test/actions";
import { NO_SUBSCRIPTION } from "@/test/fixtures";
import { flushPromises, renderApp } from "@/test/render";
import { createTestServices } from "@/test/services";

let services;

beforeEach(async () => {
  services = createTestServices({ signedIn: false });
  await renderApp(services);
});

it("opens Home for an account with a subscription", async () => {
  await signIn("user@example.com", "password");

  expect(await screen.findByRole("button", { name: "Connect" })).toBeOnTheScreen();
});

it("opens the subscription gate for an account without one", async () => {
  services.fakeApi.setResponse("GET /subscription", NO_SUBSCRIPTION);

  await signIn("user@example.com", "password");

  expect(await screen.findByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
});

it("normalizes the email and sends the password as typed", async () => {
  await signIn("  User@Example.com ", " pass word ");

  expect(services.fakeApi.getRequests("POST /auth/sign-in")[0].body).toEqual({
    email: "user@example.com",
    password: " pass word ",
  });
});

it("keeps the email and the tokens out of unencrypted storage", async () => {
  await signIn("user@example.com", "password");
  await screen.findByRole("button", { name: "Connect" });

  expect([...services.secureStorage.items.values()].join()).toMatch(/user@example.*refresh-/);
  expect([...services.storage.items.values()].join()).not.toMatch(/user@example|refresh-/);
});

it("shows an inline error for a wrong password", async () => {
  services.fakeApi.setError("POST /auth/sign-in", 401, "invalid_credentials");

  await signIn("user@example.com", "wrong");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "That email and password don't match.",
  );
});

it("says so when offline, and keeps what was typed", async () => {
  services.fakeApi.setReachable(false);

  await signIn("user@example.com", "password");

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("password");
});

it.each([
  ["", "password", "Enter an email address."],
  ["user@example", "password", "Enter a full email address, like name@example.com."],
  ["user@example.com", "", "Enter your password."],
])("refuses email %p with password %p without a request", async (email, password, message) => {
  await signIn(email, password);

  expect(await screen.findByRole("alert")).toHaveTextContent(message);
  expect(services.fakeApi.getRequests("POST /auth/sign-in")).toEqual([]);
});

it("ignores the return key while a request is running", async () => {
  let respond;
  services.fakeApi.setResponse(
    "POST /auth/sign-in",
    () => new Promise((resolve) => (respond = resolve)),
  );
  await signIn("user@example.com", "password");

  fireEvent(screen.getByLabelText("Password"), "submitEditing");
  await flushPromises();
  respond(new Response(null, { status: 503 }));

  await screen.findByRole("alert");
  expect(services.fakeApi.getRequests("POST /auth/sign-in")).toHaveLength(1);
});
