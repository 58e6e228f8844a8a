import { act, fireEvent, screen } from "@testing-library/react-native";

import { createSettingsStore } from "@/features/settings/settingsStore";
import { flushPromises, renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";

async function renderAfterDenial() {
  const services = createTestServices();
  Object.assign(services.push.permission, { isGranted: false, grantsOnRequest: false });
  await renderScreen("NotificationSettings", services);
  fireEvent.press(await screen.findByRole("button", { name: "Allow notifications" }));
  await screen.findByText("Notifications are turned off");
  return services;
}

it.each([
  ["VPN status", { notifyStatus: false, notifySecurity: true }],
  ["Security alerts", { notifyStatus: true, notifySecurity: false }],
])("stores that %s is off", async (name, expectedSettings) => {
  const services = createTestServices();
  await renderScreen("NotificationSettings", services);

  fireEvent.press(screen.getByRole("switch", { name }));
  await flushPromises();

  expect((await createSettingsStore(services)).getState()).toMatchObject(expectedSettings);
});

it("leaves both switches off after a denial", async () => {
  await renderAfterDenial();

  expect(screen.getAllByRole("switch", { checked: false, disabled: true })).toHaveLength(2);
});

it("links to the phone's settings after a denial", async () => {
  const services = await renderAfterDenial();

  fireEvent.press(screen.getByRole("button", { name: "Open phone settings" }));

  expect(services.push.openSystemSettings).toHaveBeenCalledTimes(1);
});

it("turns the switches on when the user returns with the permission granted", async () => {
  const services = await renderAfterDenial();
  await act(async () => services.appState.setStatus("background"));

  services.push.permission.isGranted = true;
  await act(async () => services.appState.setStatus("active"));

  expect(await screen.findAllByRole("switch", { checked: true })).toHaveLength(2);
});
