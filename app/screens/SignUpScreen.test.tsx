import { screen } from "@testing-library/react-native";

import { signUp } from "@/test/actions";
import { buildTokens, NO_SUBSCRIPTION } from "@/test/fixtures";
import { renderApp } from "@/test/render";
import { createTestServices } from "@/test/services";

let services;

beforeEach(async () => {
  services = createTestServices({ signedIn: false });
  services.fakeApi.setResponse("POST /auth/sign-up", buildTokens());
  services.fakeApi.setResponse("GET /subscription", NO_SUBSCRIPTION);
  await renderApp(services);
});

it("opens the subscription gate without registering the phone", async () => {
  await signUp("user@example.com", "long password");

  expect(await screen.findByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
  expect(services.fakeApi.getRequests("POST /devices")).toEqual([]);
});

it("shows an email that is in use at the email field", async () => {
  services.fakeApi.setError("POST /auth/sign-up", 409, "email_in_use");

  await signUp("user@example.com", "long password");

  expect(await screen.findByHintText("An account with this email already exists.")).toBe(
    screen.getByLabelText("Email"),
  );
});

it.each(["1234567", "🔑🔑🔑🔑"])("refuses the short password %p", async (password) => {
  await signUp("user@example.com", password);

  expect(await screen.findByRole("alert")).toHaveTextContent("Use at least 8 characters.");
});
