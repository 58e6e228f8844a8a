import { act, fireEvent, screen } from "@testing-library/react-native";

import type { AuthenticationResult } from "@/services/biometrics.service";
import { renderScreen } from "@/test/render";
import { createTestServices, type TestServices } from "@/test/services";

function getLockSwitch() {
  return screen.getByRole("switch", { name: "Biometric lock" });
}

async function toggleLock(services: TestServices, result: AuthenticationResult) {
  fireEvent.press(getLockSwitch());
  await act(async () => services.biometrics.answerPrompt(result));
}

async function renderWithLockOn() {
  const services = createTestServices();
  services.storage.seedItem("settings", { biometricLock: true });
  services.biometrics.authenticate.mockResolvedValueOnce("success");
  await renderScreen("SecuritySettings", services);
  return services;
}

it("turns the lock on after authentication", async () => {
  const services = createTestServices();
  await renderScreen("SecuritySettings", services);

  await toggleLock(services, "success");

  expect(getLockSwitch()).toBeChecked();
});

it("leaves the lock off if the user cannot authenticate", async () => {
  const services = createTestServices();
  await renderScreen("SecuritySettings", services);

  await toggleLock(services, "failure");

  expect(getLockSwitch()).not.toBeChecked();
});

it("keeps the lock on if the prompt to turn it off is canceled", async () => {
  const services = await renderWithLockOn();

  await toggleLock(services, "canceled");

  expect(getLockSwitch()).toBeChecked();
});

it("ends the app switcher protection when the lock is turned off", async () => {
  const services = await renderWithLockOn();

  await toggleLock(services, "success");

  expect(services.biometrics.setAppSwitcherProtection).toHaveBeenLastCalledWith(false);
});

it("disables the switch and says why on a phone without a screen lock", async () => {
  const services = createTestServices();
  services.biometrics.isAvailable.mockResolvedValue(false);

  await renderScreen("SecuritySettings", services);

  expect(await screen.findByText("This phone has no screen lock")).toBeOnTheScreen();
  expect(getLockSwitch()).toBeDisabled();
});
