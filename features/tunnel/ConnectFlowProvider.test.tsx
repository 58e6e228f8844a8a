import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { AppError } from "@/lib/errors";
import { pressButton } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { buildDevice, buildSubscription, NO_SUBSCRIPTION } from "@/test/fixtures";
import { renderScreen } from "@/test/render";
import { createTunnelTestServices } from "@/test/tunnel";

const EXPIRED_SUBSCRIPTION = buildSubscription(
  { has_access: false, access_expires_at: "2020-01-01T00:00:00Z" },
  { status: "expired" },
);

function findStateLabel(name) {
  return screen.findByRole("heading", { name });
}

/** A phone that has granted the VPN consent before. */
async function createConsentedServices(initialState) {
  const services = createTunnelTestServices(initialState);
  await services.tunnel.requestConsent();
  jest.spyOn(services.tunnel, "connect");
  return services;
}

/** Runs the app once to fill the offline cache, then starts it again without the API. */
async function restartWithoutApi(services) {
  await renderScreen("Home", services);
  await waitFor(() => {
    expect(services.storage.items.get("offlineCache")).toContain("New York");
    expect(services.storage.items.get("offlineCache")).toContain("has_access");
  });
  screen.unmount();
  services.fakeApi.setReachable(false);
  await renderScreen("Home", services);
}

describe("consent", () => {
  it("explains the consent before the system asks", async () => {
    const services = createTunnelTestServices();
    jest.spyOn(services.tunnel, "requestConsent");
    await renderScreen("Home", services);

    await pressButton("Connect");

    expect(await screen.findByText("Allow the VPN connection")).toBeOnTheScreen();
    expect(services.tunnel.requestConsent).not.toHaveBeenCalled();
  });

  it("acceptance 3: reaches Connected once the consent is accepted", async () => {
    await renderScreen("Home", createTunnelTestServices());

    await pressButton("Connect");
    await pressButton("Continue");

    expect(await findStateLabel("Connected")).toBeOnTheScreen();
  });

  it("acceptance 3: explains a refused consent and stays disconnected", async () => {
    const services = createTunnelTestServices();
    jest.spyOn(services.tunnel, "requestConsent").mockResolvedValue("denied");
    await renderScreen("Home", services);

    await pressButton("Connect");
    await pressButton("Continue");

    expect(await screen.findByText("Permission needed")).toBeOnTheScreen();
    expect(await services.tunnel.getStatus()).toMatchObject({ state: "disconnected" });
  });

  it("acceptance 3: reaches Connected when a refused consent is retried", async () => {
    const services = createTunnelTestServices();
    jest.spyOn(services.tunnel, "requestConsent").mockResolvedValueOnce("denied");
    await renderScreen("Home", services);
    await pressButton("Connect");
    await pressButton("Continue");

    await pressButton("Try again");

    expect(await findStateLabel("Connected")).toBeOnTheScreen();
  });

  it.each(["other_vpn_active", "denied"])(
    "points to another always-on VPN and its settings after %s",
    async (consentResult) => {
      const services = createTunnelTestServices();
      jest.spyOn(services.tunnel, "requestConsent").mockResolvedValue(consentResult);
      jest.spyOn(services.tunnel, "openSystemSettings");
      await renderScreen("Home", services);
      await pressButton("Connect");
      await pressButton("Continue");

      await pressButton("Open VPN settings");

      expect(screen.getByText(/is set to always-on/)).toBeOnTheScreen();
      expect(services.tunnel.openSystemSettings).toHaveBeenCalledWith("vpn");
    },
  );

  it("does not check the consent before Connect, because that disconnects another VPN", async () => {
    const services = createTunnelTestServices({ status: STATUSES.revoked });
    jest.spyOn(services.tunnel, "isConsentRequired");

    await renderScreen("Home", services);
    await screen.findByText("New York");

    expect(services.tunnel.isConsentRequired).not.toHaveBeenCalled();
  });
});

describe("access", () => {
  it("refuses an account without a plan", async () => {
    const services = await createConsentedServices();
    services.fakeApi.setResponse("GET /subscription", NO_SUBSCRIPTION);
    await renderScreen("Home", services);

    await pressButton("Connect");

    expect(await screen.findByText("Subscription required")).toBeOnTheScreen();
    expect(services.tunnel.connect).not.toHaveBeenCalled();
  });

  it("connects when the server reports a renewal that the cache lacks", async () => {
    const services = await createConsentedServices();
    services.fakeApi.setResponse("GET /subscription", EXPIRED_SUBSCRIPTION);
    await renderScreen("Home", services);
    await screen.findByText("No active plan");
    services.fakeApi.setResponse("GET /subscription", buildSubscription());

    await pressButton("Connect");

    expect(await findStateLabel("Connected")).toBeOnTheScreen();
  });

  it("connects from cached data while the API is unreachable", async () => {
    await restartWithoutApi(await createConsentedServices());

    await pressButton("Connect");

    expect(await findStateLabel("Connected")).toBeOnTheScreen();
  });

  it("connects without the API although the stored profile is corrupt", async () => {
    const services = await createConsentedServices();
    services.secureStorage.items.set("profile", "{");
    services.fakeApi.setError("GET /account", 503, "service_unavailable");
    await restartWithoutApi(services);

    await pressButton("Connect");

    expect(await findStateLabel("Connected")).toBeOnTheScreen();
  });

  it("lets the gateway decide when an expired plan cannot be refreshed", async () => {
    const services = await createConsentedServices();
    services.fakeApi.setResponse("GET /subscription", EXPIRED_SUBSCRIPTION);
    await restartWithoutApi(services);

    await pressButton("Connect");

    expect(await findStateLabel("Connected")).toBeOnTheScreen();
  });

  it("refuses without the API when there never was a plan", async () => {
    const services = await createConsentedServices();
    services.fakeApi.setResponse("GET /subscription", NO_SUBSCRIPTION);
    await restartWithoutApi(services);

    await pressButton("Connect");

    expect(await screen.findByText("Subscription required")).toBeOnTheScreen();
  });
});

describe("Connect", () => {
  it("sends one request for two presses in the same frame", async () => {
    const services = await createConsentedServices();
    await renderScreen("Home", services);
    const button = await screen.findByRole("button", { name: "Connect" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await findStateLabel("Connected");

    expect(services.tunnel.connect).toHaveBeenCalledTimes(1);
  });

  it("asks for the notification permission, and connects although it is denied", async () => {
    const services = await createConsentedServices();
    Object.assign(services.push.permission, { isGranted: false, grantsOnRequest: false });
    await renderScreen("Home", services);

    await pressButton("Connect");

    expect(await findStateLabel("Connected")).toBeOnTheScreen();
    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it("works again after another VPN took over", async () => {
    await renderScreen("Home", await createConsentedServices({ status: STATUSES.revoked }));

    await pressButton("Connect");

    expect(await findStateLabel("Connected")).toBeOnTheScreen();
  });

  it("says so when there is no server", async () => {
    const services = await createConsentedServices();
    services.fakeApi.setResponse("GET /servers", { servers: [] });
    await renderScreen("Home", services);

    await pressButton("Connect");

    expect(await screen.findByText(/No VPN server is available/)).toBeOnTheScreen();
  });

  it("leads to Split tunneling when no selected app is installed", async () => {
    const services = await createConsentedServices();
    services.tunnel.connect.mockRejectedValue(
      new AppError("no_apps_selected", "No installed package"),
    );
    await renderScreen("Home", services);

    await pressButton("Connect");
    await pressButton("Choose apps");

    expect(await screen.findByRole("radio", { name: "Only selected" })).toBeOnTheScreen();
  });

  it("registers a new key when the key store has lost the old one", async () => {
    const services = await createConsentedServices();
    services.tunnel.connect.mockRejectedValueOnce(new AppError("key_unavailable", "No key"));
    await renderScreen("Home", services);
    await waitFor(() => expect(services.fakeApi.getRequests("POST /devices")).toHaveLength(1));
    services.fakeApi.setResponse("POST /devices", buildDevice({ assigned_ip: "10.64.1.9" }));

    await pressButton("Connect");
    await findStateLabel("Connected");

    expect(services.tunnel.connect).toHaveBeenLastCalledWith(
      expect.objectContaining({ assigned_ip: "10.64.1.9" }),
    );
  });
});

describe("Disconnect", () => {
  it.each(["connected", "connecting", "blocked"])("disconnects at once while %s", async (state) => {
    await renderScreen("Home", createTunnelTestServices({ status: STATUSES[state] }));

    await pressButton("Disconnect");

    expect(await findStateLabel("Disconnected")).toBeOnTheScreen();
  });

  it("turns always-on off after a confirmation", async () => {
    const services = createTunnelTestServices({
      status: STATUSES.connected,
      settings: { alwaysOn: true },
    });
    await renderScreen("Home", services);

    await pressButton("Disconnect");
    await pressButton("Turn off and disconnect");

    expect(await findStateLabel("Disconnected")).toBeOnTheScreen();
    await waitFor(() =>
      expect(services.tunnel.getConfiguration()).toMatchObject({ always_on: false }),
    );
  });

  it("stays connected when the always-on question is canceled", async () => {
    await renderScreen(
      "Home",
      createTunnelTestServices({ status: STATUSES.connected, settings: { alwaysOn: true } }),
    );

    await pressButton("Disconnect");
    await pressButton("Cancel");

    expect(await findStateLabel("Connected")).toBeOnTheScreen();
  });

  it("warns that lockdown keeps the phone offline", async () => {
    await renderScreen(
      "Home",
      createTunnelTestServices({ status: STATUSES.connected, system: { isLockdownEnabled: true } }),
    );

    await pressButton("Disconnect");

    expect(await screen.findByText(/set to block connections without a VPN/)).toBeOnTheScreen();
  });
});
