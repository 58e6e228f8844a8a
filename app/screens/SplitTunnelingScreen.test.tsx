import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderScreen } from "@/test/render";
import { createTunnelTestServices } from "@/test/tunnel";

const BROWSER = { name: "Browser", packageName: "com.example.browser", isSystemApp: false };
const WEATHER = { name: "Météo", packageName: "com.example.weather", isSystemApp: false };
const CLOCK = { name: "clock", packageName: "com.example.clock", isSystemApp: true };

function createServices({ settings, ...initialState } = {}) {
  const services = createTunnelTestServices({
    ...initialState,
    settings: { splitMode: "exclude_selected", ...settings },
  });
  jest.spyOn(services.tunnel, "listApps").mockResolvedValue([WEATHER, CLOCK, BROWSER]);
  return services;
}

function getStoredSettings({ storage }) {
  return JSON.parse(storage.items.get("settings"));
}

async function findAppNames() {
  return (await screen.findAllByRole("switch")).map(({ props }) => props.accessibilityLabel);
}

describe("app list", () => {
  it("lists the names in order before any icon has loaded", async () => {
    const services = createServices();
    jest.spyOn(services.tunnel, "getAppIcon").mockReturnValue(new Promise(() => {}));

    await renderScreen("SplitTunneling", services);

    expect(await findAppNames()).toEqual(["Browser", "clock", "Météo"]);
  });

  it.each([" METEO ", "mété", "example.weather"])("finds an app by %j", async (searchText) => {
    await renderScreen("SplitTunneling", createServices());

    await fillField("Search apps", searchText);

    expect(await findAppNames()).toEqual(["Météo"]);
  });

  it.each([
    ["Selected · 1", "Browser"],
    ["System", "clock"],
  ])("filters by the chip %s", async (chip, expectedName) => {
    await renderScreen(
      "SplitTunneling",
      createServices({ settings: { splitApps: [BROWSER.packageName, "com.example.uninstalled"] } }),
    );

    await pressControl("radio", chip);

    expect(await findAppNames()).toEqual([expectedName]);
  });

  it("renders a window of 500 apps and loads only its icons", async () => {
    const services = createServices();
    const apps = Array.from({ length: 500 }, (_, index) => ({
      ...BROWSER,
      packageName: `com.example.app${index}`,
    }));
    services.tunnel.listApps.mockResolvedValue(apps);
    jest.spyOn(services.tunnel, "getAppIcon").mockResolvedValue("data:image/png;base64,");

    await renderScreen("SplitTunneling", services);

    expect((await screen.findAllByTestId("app-icon")).length).toBeLessThan(50);
    expect(services.tunnel.getAppIcon.mock.calls.length).toBeLessThan(50);
  });

  it("offers a retry when the apps cannot be listed", async () => {
    const services = createServices();
    services.tunnel.listApps.mockRejectedValueOnce(new Error("The package manager failed"));
    await renderScreen("SplitTunneling", services);

    await pressButton("Try again");

    expect(await findAppNames()).toHaveLength(3);
  });
});

describe("selection", () => {
  it("keeps an uninstalled app's rule when another app is selected", async () => {
    const services = createServices({ settings: { splitApps: ["com.example.uninstalled"] } });
    await renderScreen("SplitTunneling", services);

    await pressControl("switch", "Browser");

    expect(getStoredSettings(services).splitApps).toEqual([
      "com.example.uninstalled",
      BROWSER.packageName,
    ]);
  });

  it("refuses Only selected while no selected app is installed", async () => {
    const services = createServices({
      settings: { splitMode: "all", splitApps: ["com.example.uninstalled"] },
    });
    await renderScreen("SplitTunneling", services);

    await pressControl("radio", "Only selected");

    expect(await screen.findByText(/Select at least one app/)).toBeOnTheScreen();
    expect(getStoredSettings(services).splitMode).toBe("all");
  });

  it("stores Only selected together with its first app", async () => {
    const services = createServices({ settings: { splitMode: "all" } });
    await renderScreen("SplitTunneling", services);

    await pressControl("radio", "Only selected");
    await pressControl("switch", "Browser");

    expect(getStoredSettings(services)).toMatchObject({
      splitMode: "only_selected",
      splitApps: [BROWSER.packageName],
    });
  });

  it("refuses to deselect the last app of Only selected", async () => {
    await renderScreen(
      "SplitTunneling",
      createServices({
        settings: { splitMode: "only_selected", splitApps: [BROWSER.packageName] },
      }),
    );

    await pressControl("switch", "Browser");

    expect(await screen.findByText(/At least one app must use the VPN/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Browser" })).toBeChecked();
  });

  it("offers Only selected only once the installed apps are known", async () => {
    const services = createServices();
    services.tunnel.listApps.mockReturnValue(new Promise(() => {}));

    await renderScreen("SplitTunneling", services);

    expect(await screen.findByRole("radio", { name: "Only selected" })).toBeDisabled();
  });
});

it("applies pending changes with Reconnect", async () => {
  const services = createServices({ status: { ...STATUSES.connected, split_status: "pending" } });
  await renderScreen("SplitTunneling", services);
  await screen.findByText("Changes apply on the next reconnect.");

  await pressButton("Reconnect");

  expect(screen.queryByText("Changes apply on the next reconnect.")).toBeNull();
});

it("says that lockdown cuts bypassing apps off", async () => {
  await renderScreen("SplitTunneling", createServices({ system: { isLockdownEnabled: true } }));

  expect(await screen.findByText(/apps that bypass it have no internet/)).toBeOnTheScreen();
});
