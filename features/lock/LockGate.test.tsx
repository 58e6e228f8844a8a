import { act, fireEvent, screen } from "@testing-library/react-native";
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { type AuthenticationResult, createBiometricsService } from "@/services/biometrics.service";
import { renderApp, renderWithProviders } from "@/test/render";
import { createTestServices, type TestServices } from "@/test/services";
import { BottomSheet, Text } from "@/ui";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const LOCK_TITLE = "Stateside is locked";

function createLockedServices() {
  const services = createTestServices();
  services.storage.seedItem("settings", { biometricLock: true });
  return services;
}

/** Runs the real service's authentication over a mock of the system's prompt. */
function createServicesWithSystemPrompt(securityLevel: SecurityLevel) {
  const services = createLockedServices();
  services.biometrics.authenticate.mockImplementation(createBiometricsService().authenticate);
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(securityLevel);
  return services;
}

async function answerPrompt(services: TestServices, result: AuthenticationResult) {
  await act(async () => services.biometrics.answerPrompt(result));
}

async function reopenApp(services: TestServices) {
  await act(async () => services.appState.setStatus("background"));
  await act(async () => services.appState.setStatus("active"));
}

it("acceptance 11: shows only the lock screen at launch", async () => {
  await renderApp(createLockedServices());

  expect(screen.getByRole("heading")).toHaveTextContent(LOCK_TITLE);
  expect(screen.getByRole("button")).toHaveAccessibleName("Unlock");
});

it("acceptance 11: locks and prompts again when the app is reopened", async () => {
  const services = createLockedServices();
  await renderApp(services);
  await answerPrompt(services, "success");

  await reopenApp(services);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(services.biometrics.authenticate).toHaveBeenCalledTimes(2);
});

it("acceptance 11: falls back to the passcode when biometrics fail", async () => {
  const services = createServicesWithSystemPrompt(SecurityLevel.BIOMETRIC_STRONG);
  // This phone recognizes no face or finger, so only a prompt that offers the passcode succeeds.
  jest
    .mocked(authenticateAsync)
    .mockImplementation(async (options) =>
      options?.disableDeviceFallback ? { success: false, error: "lockout" } : { success: true },
    );

  await renderWithProviders(<Text>Private</Text>, services);

  expect(await screen.findByText("Private")).toBeVisible();
});

it("stays locked when the system rejects the user", async () => {
  const services = createServicesWithSystemPrompt(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: "lockout" });

  await renderWithProviders(<Text>Private</Text>, services);

  expect(await screen.findByRole("alert")).toHaveTextContent(/use your phone's passcode/);
  expect(screen.queryByText("Private")).toBeNull();
});

it("lets the user in after the phone's screen lock was removed", async () => {
  const services = createServicesWithSystemPrompt(SecurityLevel.NONE);

  await renderWithProviders(<Text>Private</Text>, services);

  expect(await screen.findByText("Private")).toBeVisible();
});

it("does not reopen a canceled prompt", async () => {
  const services = createLockedServices();
  await renderWithProviders(<Text>Private</Text>, services);
  await act(async () => services.appState.setStatus("inactive"));

  await answerPrompt(services, "canceled");
  await act(async () => services.appState.setStatus("active"));

  expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
});

it("unlocks from the Unlock button after a canceled prompt", async () => {
  const services = createLockedServices();
  await renderWithProviders(<Text>Private</Text>, services);
  await answerPrompt(services, "canceled");

  fireEvent.press(screen.getByRole("button", { name: "Unlock" }));
  await answerPrompt(services, "success");

  expect(screen.getByText("Private")).toBeVisible();
});

it("does not prompt when the system launches the app in the background", async () => {
  const services = createLockedServices();
  services.appState.setStatus("background");

  await renderWithProviders(<Text>Private</Text>, services);

  expect(services.biometrics.authenticate).not.toHaveBeenCalled();
});

it("hides an open sheet while the app switcher shows the app", async () => {
  const services = createLockedServices();
  await renderWithProviders(
    <BottomSheet visible title="Rename" onClose={jest.fn()}>
      <Text>Private</Text>
    </BottomSheet>,
    services,
  );
  await answerPrompt(services, "success");
  await screen.findByText("Private");

  await act(async () => services.appState.setStatus("inactive"));

  expect(screen.queryByText("Private", { includeHiddenElements: true })).toBeNull();
});

it("turns the system's app switcher protection on", async () => {
  const services = createLockedServices();

  await renderWithProviders(<Text>Private</Text>, services);

  expect(services.biometrics.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
});
