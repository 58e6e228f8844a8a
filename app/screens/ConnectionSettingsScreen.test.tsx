import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderScreen } from "@/test/render";
import { createTunnelTestServices, mockIosCapabilities } from "@/test/tunnel";

const ONLY_ALWAYS_ON = { alwaysOn: true, killSwitch: false, autoReconnect: false };

it.each(["Kill switch", "Auto-reconnect"])(
  "shows %s as on and locked under always-on",
  async (name) => {
    await renderScreen(
      "ConnectionSettings",
      createTunnelTestServices({ settings: ONLY_ALWAYS_ON }),
    );

    expect(await screen.findByRole("switch", { name, checked: true })).toBeDisabled();
  },
);

it("restores the user's own choice when always-on is turned off", async () => {
  await renderScreen(
    "ConnectionSettings",
    createTunnelTestServices({ status: STATUSES.connected, settings: ONLY_ALWAYS_ON }),
  );

  await pressControl("switch", "Always-on");

  expect(screen.getByRole("switch", { name: "Kill switch" })).not.toBeChecked();
});

it("turns always-on on after the consent", async () => {
  const services = createTunnelTestServices();
  await renderScreen("ConnectionSettings", services);

  await pressControl("switch", "Always-on");
  await pressButton("Continue");

  await waitFor(() =>
    expect(services.tunnel.getConfiguration()).toMatchObject({ always_on: true }),
  );
});

it("leaves always-on off when the consent is refused", async () => {
  const services = createTunnelTestServices();
  jest.spyOn(services.tunnel, "requestConsent").mockResolvedValue("denied");
  await renderScreen("ConnectionSettings", services);

  await pressControl("switch", "Always-on");
  await pressButton("Continue");
  await pressButton("Close");

  expect(screen.getByRole("switch", { name: "Always-on" })).not.toBeChecked();
});

it.each([
  [true, "Set"],
  [false, "Not set"],
  [null, "Unknown"],
])("shows a system lockdown of %s as %s", async (isLockdownEnabled, expectedLabel) => {
  await renderScreen(
    "ConnectionSettings",
    createTunnelTestServices({ system: { isLockdownEnabled } }),
  );

  expect(
    await screen.findByLabelText(`Block connections without VPN: ${expectedLabel}`),
  ).toBeOnTheScreen();
});

it("shows no system guide where the platform has no such switches", async () => {
  const services = createTunnelTestServices();
  mockIosCapabilities(services);

  await renderScreen("ConnectionSettings", services);
  await screen.findByRole("switch", { name: "Kill switch" });

  expect(screen.queryByText("System kill switch")).toBeNull();
});
