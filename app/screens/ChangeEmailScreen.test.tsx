import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@/test/actions";
import { TEST_ACCOUNT } from "@/test/fixtures";
import { renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";

let services;

beforeEach(async () => {
  services = createTestServices();
  await renderScreen("Account", services);
  await pressButton("Email");
  await fillField("New email", "new@example.com");
  await fillField("Password", "password");
});

it("returns to Account, which shows the new email", async () => {
  services.fakeApi.setResponse("POST /account/email", ({ body }) => ({
    ...TEST_ACCOUNT,
    email: body.email,
  }));

  await pressButton("Save new email");

  expect(await screen.findByRole("button", { name: /new@example.com/ })).toBeOnTheScreen();
});

it.each([
  [409, "email_in_use", "New email", "An account with this email already exists."],
  [403, "wrong_password", "Password", "That password isn't right."],
])("shows %i %s at the field %p", async (status, code, label, message) => {
  services.fakeApi.setError("POST /account/email", status, code);

  await pressButton("Save new email");

  expect(await screen.findByHintText(message)).toBe(screen.getByLabelText(label));
});
