import { act, screen } from "@testing-library/react-native";
import { I18nManager } from "react-native";

import { openTab, pressButton } from "@/test/actions";
import { FAKE_SESSION, STATUSES } from "@/test/fakes/fakeTunnel";
import { renderScreen } from "@/test/render";
import {
  advanceTime,
  createTunnelTestServices,
  enableFakeTimers,
  emitStatus,
  mockIosCapabilities,
} from "@/test/tunnel";

const INFO_ROUTE = "GET /network/info";
const GATEWAY_INFO = {
  ip_address: "192.0.2.1",
  city: "New York",
  country: "US",
  isp: "Example Hosting",
  server_id: "server-1",
};

function createServices(initialState) {
  const status = { ...STATUSES.connected, server_id: GATEWAY_INFO.server_id };
  const services = createTunnelTestServices({ status, ...initialState });
  services.fakeApi.setResponse(INFO_ROUTE, GATEWAY_INFO);
  return services;
}

async function renderVerifiedExit() {
  const services = createServices();
  await renderScreen("Monitor", services);
  await screen.findByText("US exit verified");
  return services;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("connection details", () => {
  it("shows the exit and the encryption of a connected tunnel", async () => {
    await renderVerifiedExit();

    for (const text of [
      "New York",
      "Example Hosting",
      "WireGuard",
      "ChaCha20-Poly1305",
      "10.64.0.2",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("does not verify an address that is no gateway's", async () => {
    const services = createServices();
    services.fakeApi.setResponse(INFO_ROUTE, { ...GATEWAY_INFO, server_id: null });

    await renderScreen("Monitor", services);

    expect(await screen.findByText("The US exit couldn't be confirmed")).toBeOnTheScreen();
  });

  it("withdraws the verified exit as soon as the tunnel drops", async () => {
    const services = await renderVerifiedExit();

    await emitStatus(services, STATUSES.reconnecting);

    expect(screen.queryByText("US exit verified")).toBeNull();
  });

  it("masks the public IP", async () => {
    await renderVerifiedExit();

    expect(screen.queryByText("192.0.2.1")).toBeNull();
  });

  it("reveals the public IP on a press", async () => {
    await renderVerifiedExit();

    await pressButton("Show public IP");

    expect(screen.getByText("192.0.2.1")).toBeOnTheScreen();
  });

  it("masks the public IP again after leaving the tab", async () => {
    await renderVerifiedExit();
    await pressButton("Show public IP");

    await openTab("Shield");
    await openTab("Monitor");

    expect(await screen.findByRole("button", { name: "Show public IP" })).toBeOnTheScreen();
  });
});

describe("refresh", () => {
  beforeEach(() => enableFakeTimers());

  it("asks the API again every 5 s", async () => {
    const services = await renderVerifiedExit();

    await advanceTime(10_500);

    expect(services.fakeApi.getRequests(INFO_ROUTE)).toHaveLength(3);
  });

  it.each([
    ["on another tab", () => openTab("Shield")],
    ["in the background", ({ appState }) => act(async () => appState.setStatus("background"))],
  ])("sends no request %s", async (_, hideScreen) => {
    const services = await renderVerifiedExit();

    await hideScreen(services);
    await advanceTime(30_000);

    expect(services.fakeApi.getRequests(INFO_ROUTE)).toHaveLength(1);
  });

  it("withdraws the verified exit when a refresh fails", async () => {
    const services = await renderVerifiedExit();
    services.fakeApi.setReachable(false);

    await advanceTime(5000);

    expect(await screen.findByText(/couldn't look up/)).toBeOnTheScreen();
    expect(screen.queryByText("US exit verified")).toBeNull();
  });
});

describe("throughput", () => {
  it("derives the rate from two readings of the session", async () => {
    const services = await renderVerifiedExit();
    await emitStatus(services, {
      session: { ...FAKE_SESSION, duration_ms: 1000, bytes_in: 500_000 },
    });

    await emitStatus(services, {
      session: { ...FAKE_SESSION, duration_ms: 3000, bytes_in: 3_000_000 },
    });

    expect(screen.getByLabelText("Download: 10 Mbps")).toBeOnTheScreen();
  });

  it("shows no rate before the first measurement", async () => {
    await renderVerifiedExit();

    expect(screen.getByLabelText("Download: –")).toBeOnTheScreen();
  });

  it("discards the rate when a new session starts", async () => {
    const services = await renderVerifiedExit();
    await emitStatus(services, {
      session: { ...FAKE_SESSION, duration_ms: 1000, bytes_in: 500_000 },
    });

    await emitStatus(services, {
      session: { ...FAKE_SESSION, id: "session-next", duration_ms: 2000 },
    });

    expect(screen.getByLabelText("Download: –")).toBeOnTheScreen();
  });

  it("mirrors the chart in a right-to-left layout", async () => {
    jest.replaceProperty(I18nManager, "isRTL", true);

    await renderVerifiedExit();

    expect(screen.getByTestId("throughput-chart", { includeHiddenElements: true })).toHaveStyle({
      transform: [{ scaleX: -1 }],
    });
  });
});

describe("health", () => {
  it("raises the score when a reason's fix is pressed", async () => {
    await renderScreen("Monitor", createServices({ settings: { killSwitch: false } }));
    await screen.findByText("80");

    await pressButton("Turn on");

    expect(screen.getByText("100")).toBeOnTheScreen();
  });

  it("shows the tip that matches a risk", async () => {
    await renderScreen("Monitor", createServices({ system: { wifiSecurity: "open" } }));

    expect(await screen.findByText("Treat open Wi-Fi as public")).toBeOnTheScreen();
  });

  it("offers no settings link where the platform cannot open the page", async () => {
    const services = createServices({ system: { wifiSecurity: "open" } });
    mockIosCapabilities(services);

    await renderScreen("Monitor", services);
    await screen.findByText("This Wi-Fi has no password");

    expect(screen.queryByRole("button", { name: "Fix" })).toBeNull();
  });
});
