import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@/test/actions";
import { renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";

let services;

beforeEach(async () => {
  services = createTestServices();
  await renderScreen("ChangePassword", services);
  await fillField("Current password", "old password");
  await fillField("New password", "new password");
});

it("sends both passwords and confirms the change", async () => {
  services.fakeApi.setResponse("POST /account/password", null);

  await pressButton("Save new password");

  expect(await screen.findByText("Your password was changed.")).toBeOnTheScreen();
  expect(services.fakeApi.getRequests("POST /account/password")[0].body).toEqual({
    current_password: "old password",
    new_password: "new password",
  });
});

it("shows a wrong current password at its field", async () => {
  services.fakeApi.setError("POST /account/password", 403, "wrong_password");

  await pressButton("Save new password");

  expect(await screen.findByHintText("That password isn't right.")).toBe(
    screen.getByLabelText("Current password"),
  );
});
