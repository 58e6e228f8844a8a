import { act, screen, waitFor } from "@testing-library/react-native";

import type { PushMessage } from "@/services/push.service";
import { serveAlerts } from "@/test/contentFixtures";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderApp, renderScreen } from "@/test/render";
import { createTestServices, type TestServices } from "@/test/services";

const BREACH_HEADING = { name: "Breach monitor" };

async function sendMessages(services: TestServices, ...messages: PushMessage[]) {
  await act(async () => messages.forEach(services.push.sendMessage));
}

it("registers the push token for this device", async () => {
  const services = createTestServices();

  await renderApp(services);

  expect(services.push.registerToken).toHaveBeenCalledWith(expect.any(String), "test-push-token");
});

it("starts background delivery", async () => {
  const services = createTestServices();

  await renderApp(services);

  expect(services.push.startBackgroundDelivery).toHaveBeenCalled();
});

it("opens no connection while signed out", async () => {
  const services = createTestServices({ signedIn: false });

  await renderApp(services);

  expect(services.push.isListening()).toBe(false);
});

describe("the connection", () => {
  const CONNECTED = { ...STATUSES.connected, server_id: "server-1" };

  it.each([
    ["connects", STATUSES.disconnected, CONNECTED],
    ["changes its server", CONNECTED, { server_id: "server-2" }],
    ["disconnects", CONNECTED, STATUSES.disconnected],
  ])("is reopened when the tunnel %s", async (_name, initialStatus, nextStatus) => {
    const services = createTestServices();
    services.tunnel.emitStatus(initialStatus);
    await renderApp(services);
    const openConnection = jest.spyOn(services.push, "onMessage");

    await act(async () => services.tunnel.emitStatus(nextStatus));

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  it("is closed while the tunnel blocks traffic", async () => {
    const services = createTestServices();
    await renderApp(services);

    await act(async () => services.tunnel.emitStatus(STATUSES.blocked));

    expect(services.push.isListening()).toBe(false);
  });
});

it.each([
  ["posts_changed", "Blog", "GET /posts"],
  ["servers_changed", "Servers", "GET /servers"],
  ["devices_changed", "Devices", "GET /devices"],
  ["subscription_changed", "Subscription", "GET /subscription"],
  ["connected", "Subscription", "GET /subscription"],
] as const)("on %s, refreshes the %s screen", async (type, screenName, route) => {
  const services = createTestServices();
  await renderScreen(screenName, services);
  const requestCount = services.fakeApi.getRequests(route).length;

  await sendMessages(services, { type });

  await waitFor(() => expect(services.fakeApi.getRequests(route)).toHaveLength(requestCount + 1));
});

it("stops all delivery when the server removes the device", async () => {
  const services = createTestServices();
  await renderApp(services);

  await sendMessages(services, { type: "signed_out", reason: "device_removed" });

  await waitFor(() => expect(services.push.stopDelivery).toHaveBeenCalled());
  expect(services.push.isListening()).toBe(false);
});

describe("alerts", () => {
  it("shows an alert once when two events report it together", async () => {
    const services = createTestServices();
    const server = serveAlerts(services.fakeApi);
    await renderApp(services);
    server.raiseAlert({ kind: "payment_problem" });

    await sendMessages(services, { type: "connected" }, { type: "alerts_changed" });

    await waitFor(() => expect(server.getPendingIds()).toEqual([]));
    expect(services.push.notifications).toHaveLength(1);
  });

  it("notifies of a password change that signs this phone out", async () => {
    const services = createTestServices();
    await renderApp(services);

    await sendMessages(services, { type: "signed_out", reason: "password_changed" });

    await waitFor(() =>
      expect(services.push.notifications).toMatchObject([{ title: "Your password was changed" }]),
    );
  });

  it("delivers on the return to the foreground", async () => {
    const services = createTestServices();
    const server = serveAlerts(services.fakeApi);
    await renderApp(services);
    await act(async () => services.appState.setStatus("background"));
    server.raiseAlert({ kind: "payment_problem" });

    await act(async () => services.appState.setStatus("active"));

    await waitFor(() => expect(services.push.notifications).toHaveLength(1));
  });
});

describe("pressing a notification", () => {
  it("opens its screen", async () => {
    const services = createTestServices();
    await renderApp(services);

    await act(async () => services.push.pressNotification({ route: "BreachMonitor" }));

    expect(await screen.findByRole("heading", BREACH_HEADING)).toBeOnTheScreen();
  });

  it("opens its screen when the press launches the app", async () => {
    const services = createTestServices();
    services.push.pressNotification({ route: "BreachMonitor" });

    await renderApp(services);

    expect(await screen.findByRole("heading", BREACH_HEADING)).toBeOnTheScreen();
  });

  it("shows its screen only after the app is unlocked", async () => {
    const services = createTestServices();
    services.storage.seedItem("settings", { biometricLock: true });
    services.push.pressNotification({ route: "BreachMonitor" });
    await renderApp(services);
    const headingWhileLocked = screen.queryByRole("heading", BREACH_HEADING);

    await act(async () => services.biometrics.answerPrompt("success"));

    expect(headingWhileLocked).toBeNull();
    expect(await screen.findByRole("heading", BREACH_HEADING)).toBeOnTheScreen();
  });

  it("of the tunnel returns to Home from another screen", async () => {
    const services = createTestServices();
    await renderScreen("Help", services);

    await act(async () => services.push.pressNotification({ route: "Home" }));

    expect(await screen.findByRole("button", { name: "Connect" })).toBeOnTheScreen();
  });

  it("ignores a route that no alert uses", async () => {
    const services = createTestServices();
    await renderApp(services);

    await act(async () => services.push.pressNotification({ route: "Help" }));

    expect(screen.queryByRole("heading", { name: "Help" })).toBeNull();
  });
});
