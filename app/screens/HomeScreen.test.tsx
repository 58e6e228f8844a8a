import { act, screen } from "@testing-library/react-native";

import { openTab, pressButton } from "@/test/actions";
import { getAnnouncements } from "@/test/announcements";
import { FAKE_SESSION, STATUSES } from "@/test/fakes/fakeTunnel";
import { buildSubscription, TEST_SERVERS } from "@/test/fixtures";
import { renderScreen } from "@/test/render";
import {
  advanceTime,
  createTunnelTestServices,
  enableFakeTimers,
  emitStatus,
  mockIosCapabilities,
} from "@/test/tunnel";

const EXPIRED_SUBSCRIPTION = buildSubscription({
  has_access: false,
  access_expires_at: "2020-01-01T00:00:00Z",
});

afterEach(() => jest.useRealTimers());

describe("state", () => {
  it.each([
    ["disconnected", "Disconnected", "Tap to protect your connection"],
    ["connecting", "Connecting", "Securing your connection…"],
    ["connected", "Connected", "00:00:00"],
    ["reconnecting", "Reconnecting", "Attempt 2 of 3…"],
    ["blocked", "Blocked by kill switch", "Internet is paused, so nothing leaks"],
    ["noNetwork", "No network", "Waiting for Wi-Fi or mobile data"],
  ])("shows %s as %s", async (name, label, detail) => {
    await renderScreen("Home", createTunnelTestServices({ status: STATUSES[name] }));

    expect(await screen.findByRole("heading", { name: label })).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  it("shows No network while disconnected and offline", async () => {
    const services = createTunnelTestServices({ system: { networkType: "none" } });
    await renderScreen("Home", services);

    await act(async () => services.network.setConnected(false));

    expect(await screen.findByRole("heading", { name: "No network" })).toBeOnTheScreen();
  });

  it("shows Disconnected when only the system's lockdown hides the Wi-Fi", async () => {
    const services = createTunnelTestServices({ system: { networkType: "wifi" } });
    services.network.setConnected(false);

    await renderScreen("Home", services);

    expect(await screen.findByRole("heading", { name: "Disconnected" })).toBeOnTheScreen();
  });

  it("announces a change to screen readers", async () => {
    const services = createTunnelTestServices({ status: STATUSES.connected });
    await renderScreen("Home", services);

    await emitStatus(services, STATUSES.reconnecting);

    expect(getAnnouncements().at(-1)).toBe("Reconnecting");
  });

  it("announces a change while another screen covers Home", async () => {
    const services = createTunnelTestServices({ status: STATUSES.connected });
    await renderScreen("Settings", services);

    await emitStatus(services, STATUSES.reconnecting);

    expect(getAnnouncements().at(-1)).toBe("Reconnecting");
  });

  it("connects again when Retry is pressed while Blocked", async () => {
    const services = createTunnelTestServices({ status: STATUSES.blocked });
    await services.tunnel.requestConsent();
    await renderScreen("Home", services);

    await pressButton("Retry");

    expect(await screen.findByRole("heading", { name: "Connected" })).toBeOnTheScreen();
  });

  it("shows Blocked when the attempts fail", async () => {
    const services = createTunnelTestServices();
    services.tunnel.setConnectResult(STATUSES.blocked);
    await renderScreen("Home", services);

    await pressButton("Connect");
    await pressButton("Continue");

    expect(
      await screen.findByRole("heading", { name: "Blocked by kill switch" }),
    ).toBeOnTheScreen();
  });

  it("names the server that the engine failed over to", async () => {
    const services = createTunnelTestServices({ status: STATUSES.connected });
    await renderScreen("Home", services);
    await screen.findByRole("button", { name: "Server: New York" });

    await emitStatus(services, { server_id: TEST_SERVERS[1].id });

    expect(screen.getByRole("button", { name: "Server: Dallas" })).toBeOnTheScreen();
  });
});

describe("likely cause", () => {
  it.each([
    ["blocked", "The server isn't answering"],
    ["dropped", "The server isn't answering"],
    ["networkChanged", "Your network changed"],
    ["revoked", "Your phone turned the VPN off"],
    ["captivePortal", "This Wi-Fi needs you to sign in"],
  ])("explains %s", async (name, title) => {
    await renderScreen("Home", createTunnelTestServices({ status: STATUSES[name] }));

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it("warns when a connected tunnel has lost its last selected app", async () => {
    const status = { ...STATUSES.connected, split_status: "no_apps_selected" };

    await renderScreen("Home", createTunnelTestServices({ status }));

    expect(await screen.findByText("No app uses the VPN")).toBeOnTheScreen();
  });

  it("names an offline server", async () => {
    const services = createTunnelTestServices({ status: STATUSES.blocked });
    services.fakeApi.setResponse("GET /servers", {
      servers: [{ ...TEST_SERVERS[0], online: false }],
    });

    await renderScreen("Home", services);

    expect(await screen.findByText("This server seems to be offline")).toBeOnTheScreen();
  });

  it("suspects an ended subscription while Blocked", async () => {
    const services = createTunnelTestServices({ status: STATUSES.blocked });
    services.fakeApi.setResponse("GET /subscription", EXPIRED_SUBSCRIPTION);

    await renderScreen("Home", services);

    expect(await screen.findByText("Your subscription may have ended")).toBeOnTheScreen();
  });

  it("asks the server for the real cause after Disconnect", async () => {
    const services = createTunnelTestServices({ status: STATUSES.blocked });
    await renderScreen("Home", services);
    await screen.findByText("New York");
    services.fakeApi.setResponse("GET /subscription", EXPIRED_SUBSCRIPTION);

    await pressButton("Disconnect");

    expect(await screen.findByText("No active plan")).toBeOnTheScreen();
  });

  it("links to the system setting while Blocked under lockdown", async () => {
    const services = createTunnelTestServices({
      status: STATUSES.blocked,
      system: { isLockdownEnabled: true },
    });
    jest.spyOn(services.tunnel, "openSystemSettings");
    await renderScreen("Home", services);

    await pressButton("Open VPN settings");

    expect(services.tunnel.openSystemSettings).toHaveBeenCalledWith("vpn");
  });

  it("lets the Wi-Fi sign-in past the block and opens it", async () => {
    const services = createTunnelTestServices({ status: STATUSES.captivePortal });
    jest.spyOn(services.tunnel, "openSystemSettings");
    await renderScreen("Home", services);

    await pressButton("Sign in to Wi-Fi");

    expect(await screen.findByText("Waiting for the Wi-Fi sign-in")).toBeOnTheScreen();
    expect(services.tunnel.openSystemSettings).toHaveBeenCalledWith("wifi");
  });
});

describe("one-second tick", () => {
  /** Renders Home, then makes the engine report later figures without sending an event. */
  async function renderRunningSession() {
    enableFakeTimers();
    const services = createTunnelTestServices({ status: STATUSES.connected });
    await renderScreen("Home", services);
    await advanceTime(2000);
    await screen.findByText(/24 ms/);
    const session = {
      ...FAKE_SESSION,
      duration_ms: 65_000,
      bytes_in: 2_500_000,
      bytes_out: 40_000,
    };
    const status = await services.tunnel.getStatus();
    jest.spyOn(services.tunnel, "getStatus").mockResolvedValue({ ...status, session });
    return services;
  }

  /** React gives an element a new props object whenever its parent renders it again. */
  function getPropsByElement() {
    return new Map(screen.root.findAll(() => true).map((element) => [element, element.props]));
  }

  it("re-renders only the timer and the row of counts", async () => {
    await renderRunningSession();
    const previousProps = getPropsByElement();

    await advanceTime(1000);

    const renderedTexts = screen.root
      .findAll((element) => element.type === "Text" && element.props !== previousProps.get(element))
      .map(({ props }) => props.children);
    expect(renderedTexts).toEqual([
      "00:01:05",
      "2.5 MB",
      "Download",
      "40 kB",
      "Upload",
      "0",
      "Blocked today",
    ]);
  });

  it("stops while the app is in the background", async () => {
    const services = await renderRunningSession();

    await act(async () => services.appState.setStatus("background"));
    await advanceTime(5000);

    expect(services.tunnel.getStatus).not.toHaveBeenCalled();
  });

  it("stops while another tab is open", async () => {
    const services = await renderRunningSession();
    await openTab("Shield");
    services.tunnel.getStatus.mockClear();

    await advanceTime(5000);

    expect(services.tunnel.getStatus).not.toHaveBeenCalled();
  });
});

it("shows the shield as off while strict Private DNS bypasses it", async () => {
  await renderScreen("Home", createTunnelTestServices({ system: { isPrivateDnsStrict: true } }));

  expect(await screen.findByRole("button", { name: "Shield off" })).toBeOnTheScreen();
});

it("replaces the Split tunneling tile where the platform has none", async () => {
  const services = createTunnelTestServices();
  mockIosCapabilities(services);

  await renderScreen("Home", services);

  expect(await screen.findByRole("button", { name: "Connection" })).toBeOnTheScreen();
  expect(screen.queryByText("Split tunneling")).toBeNull();
});
