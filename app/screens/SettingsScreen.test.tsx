import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "@/test/actions";
import { renderScreen } from "@/test/render";
import { createTunnelTestServices, mockIosCapabilities } from "@/test/tunnel";
import { darkTheme } from "@/theme/themes";

it.each([
  "Account",
  "Subscription",
  "Devices",
  "Connection",
  "Split tunneling",
  "Battery",
  "Appearance",
  "Language",
  "Notifications",
  "Security",
  "Privacy",
  "Help",
  "Delete account",
])("opens %s", async (name) => {
  await renderScreen("Settings", createTunnelTestServices());

  await pressButton(name);

  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});

it("omits the pages that the platform has no use for", async () => {
  const services = createTunnelTestServices();
  mockIosCapabilities(services);

  await renderScreen("Settings", services);
  await screen.findByRole("heading", { name: "Settings" });

  expect(screen.queryByText(/^(Split tunneling|Battery)$/)).toBeNull();
});

it("applies the dark theme at once", async () => {
  await renderScreen("AppearanceSettings", createTunnelTestServices());

  await pressControl("radio", "Dark");

  expect(screen.getByRole("heading", { name: "Appearance" })).toHaveStyle({
    color: darkTheme.colors.text,
  });
});

it.each([
  [true, "Battery use is restricted"],
  [false, "Battery use is unrestricted"],
])("reports a battery restriction of %s", async (isBatteryRestricted, expectedText) => {
  await renderScreen("BatteryHelp", createTunnelTestServices({ system: { isBatteryRestricted } }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
