import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@/test/actions";
import { renderApp } from "@/test/render";
import { createTestServices } from "@/test/services";

let services;

beforeEach(async () => {
  services = createTestServices({ signedIn: false });
  await renderApp(services);
  await pressButton("Sign in");
  await fillField("Email", "user@example.com");
  await pressButton("Forgot your password?");
});

it("requests a link for the email that was typed on Sign in", async () => {
  services.fakeApi.setResponse("POST /auth/password-reset", null);

  await pressButton("Send reset link");

  expect(await screen.findByText("Check your email")).toBeOnTheScreen();
  expect(services.fakeApi.getRequests("POST /auth/password-reset")[0].body).toEqual({
    email: "user@example.com",
  });
});

it("does not claim that a link was sent when the request is refused", async () => {
  services.fakeApi.setError("POST /auth/password-reset", 429, "rate_limited");

  await pressButton("Send reset link");

  expect(await screen.findByText("Too many attempts. Try again later.")).toBeOnTheScreen();
  expect(screen.queryByText("Check your email")).toBeNull();
});
