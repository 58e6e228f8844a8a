import { type AlertContent, serveAlerts } from "@/test/contentFixtures";
import { TEST_ACCOUNT } from "@/test/fixtures";
import { createTestServices } from "@/test/services";

import { deliverAlerts } from "./deliverAlerts";

const PAYMENT_PROBLEM: AlertContent = { kind: "payment_problem" };
const RECHECK: AlertContent = { kind: "breach_recheck", check_id: "check-1" };
const NEW_BREACH: AlertContent = {
  kind: "new_breach",
  check_id: "check-1",
  breach_names: ["Example Forum"],
};
const RECHECK_ROUTE = "POST /breach/checks/check-1/recheck";

function setUpAlerts(...contents: AlertContent[]) {
  const services = createTestServices();
  services.secureStorage.seedItem("breachAddresses", {
    emailByCheckId: { "check-1": "watched@example.com" },
  });
  const server = serveAlerts(services.fakeApi);
  contents.forEach(server.raiseAlert);
  return { services, server };
}

it.each<[AlertContent, string, RegExp]>([
  [NEW_BREACH, "BreachMonitor", /found in a new breach/],
  [{ kind: "new_device", device_name: "Sam's <Pixel>" }, "Devices", /^Sam's <Pixel> was added/],
  [{ kind: "from_newer_server" } as unknown as AlertContent, "Account", /update Stateside/],
  [PAYMENT_PROBLEM, "Subscription", /payment method/],
  [
    { kind: "access_ending", access_expires_at: "2027-02-03T12:00:00" },
    "Subscription",
    /Feb 3, 2027/,
  ],
])("shows %j as a notification that opens %s", async (content, route, bodyPattern) => {
  const { services } = setUpAlerts(content);

  await deliverAlerts(services);

  expect(services.push.notifications).toMatchObject([
    { body: expect.stringMatching(bodyPattern), data: { route } },
  ]);
});

it("keeps the address and the breach's name out of a notification", async () => {
  const { services } = setUpAlerts(NEW_BREACH);

  await deliverAlerts(services);

  expect(JSON.stringify(services.push.notifications[0])).not.toMatch(/example/i);
});

it("acknowledges the alerts that it showed", async () => {
  const { services, server } = setUpAlerts(PAYMENT_PROBLEM, NEW_BREACH);

  await deliverAlerts(services);

  expect(server.getPendingIds()).toEqual([]);
});

it("does not show an alert again after its acknowledgement failed", async () => {
  const { services } = setUpAlerts(PAYMENT_PROBLEM, NEW_BREACH);
  services.fakeApi.setError("DELETE /alerts/alert-1", 503, "service_unavailable");
  await expect(deliverAlerts(services)).rejects.toThrow();
  services.fakeApi.setResponse("DELETE /alerts/alert-1", null);

  await deliverAlerts(services);

  expect(services.push.notifications.map(({ id }) => id)).toEqual(["alert-1", "alert-2"]);
});

it("leaves an alert on the server if showing it fails", async () => {
  const { services, server } = setUpAlerts(PAYMENT_PROBLEM);
  services.push.showNotification.mockRejectedValue(new Error("Scheduling failed"));

  await expect(deliverAlerts(services)).rejects.toThrow();

  expect(server.getPendingIds()).toEqual(["alert-1"]);
});

it("leaves alerts on the server while the system does not allow notifications", async () => {
  const { services, server } = setUpAlerts(PAYMENT_PROBLEM);
  services.push.permission.isGranted = false;

  await deliverAlerts(services);

  expect(server.getPendingIds()).toEqual(["alert-1"]);
});

it("discards alerts while security alerts are switched off", async () => {
  const { services, server } = setUpAlerts(PAYMENT_PROBLEM);
  services.storage.seedItem("settings", { notifySecurity: false });

  await deliverAlerts(services);

  expect(services.push.notifications).toEqual([]);
  expect(server.getPendingIds()).toEqual([]);
});

it("shows each alert once when the app and the background task deliver together", async () => {
  const { services } = setUpAlerts(PAYMENT_PROBLEM, NEW_BREACH);

  await Promise.all([deliverAlerts(services), deliverAlerts(services)]);

  expect(services.push.notifications.map(({ id }) => id)).toEqual(["alert-1", "alert-2"]);
});

it("delivers on the next run after a start with a locked keychain", async () => {
  const { services } = setUpAlerts(PAYMENT_PROBLEM);
  const getItem = jest.spyOn(services.secureStorage, "getItem");
  getItem.mockRejectedValue(new Error("User interaction is not allowed"));
  await deliverAlerts(services);
  getItem.mockRestore();

  await deliverAlerts(services);

  expect(services.push.notifications).toHaveLength(1);
});

it("sends no request after the sign-in has expired", async () => {
  const { services } = setUpAlerts();
  await services.session.endSession("session_expired");

  await deliverAlerts(services);

  expect(services.fakeApi.getRequests("GET /alerts")).toEqual([]);
});

describe("a password change that ended the sign-in", () => {
  async function deliverAfterPasswordChange() {
    const services = createTestServices();
    services.fakeApi.setError("GET /alerts", 401, "password_changed");
    services.fakeApi.setError("POST /auth/refresh", 401, "password_changed");
    await expect(deliverAlerts(services)).rejects.toThrow();
    return services;
  }

  it("is shown as a notification", async () => {
    const services = await deliverAfterPasswordChange();

    expect(services.push.notifications).toMatchObject([
      { body: expect.stringMatching(/reset your password/), data: { route: "Account" } },
    ]);
  });

  it("is not shown again by the next delivery", async () => {
    const services = await deliverAfterPasswordChange();

    await deliverAlerts(services);

    expect(services.push.notifications).toHaveLength(1);
  });

  it("is shown again for a change after the next sign-in", async () => {
    const services = await deliverAfterPasswordChange();
    serveAlerts(services.fakeApi);
    await services.session.startSession({ access_token: "access", refresh_token: "refresh" });
    await deliverAlerts(services);
    await services.session.endSession("password_changed");

    await deliverAlerts(services);

    expect(services.push.notifications).toHaveLength(2);
  });
});

describe("a re-check request", () => {
  it("sends the account's address if the check was made on another phone", async () => {
    const { services } = setUpAlerts({ kind: "breach_recheck", check_id: "check-2" });

    await deliverAlerts(services);

    expect(services.fakeApi.getRequests("POST /breach/checks/check-2/recheck")).toMatchObject([
      { body: { email: TEST_ACCOUNT.email } },
    ]);
  });

  it("sends the stored address and shows nothing", async () => {
    const { services } = setUpAlerts(RECHECK);
    services.fakeApi.setResponse(RECHECK_ROUTE, null);

    await deliverAlerts(services);

    expect(services.fakeApi.getRequests(RECHECK_ROUTE)).toMatchObject([
      { body: { email: "watched@example.com" } },
    ]);
    expect(services.push.notifications).toEqual([]);
  });

  it("shows the breach that it finds in the same run", async () => {
    const { services, server } = setUpAlerts(RECHECK);
    services.fakeApi.setResponse(RECHECK_ROUTE, () => {
      server.raiseAlert(NEW_BREACH);
      return null;
    });

    await deliverAlerts(services);

    expect(services.push.notifications).toMatchObject([{ title: "New data breach" }]);
  });

  it("stays pending while the source is busy, without delaying later alerts", async () => {
    const { services, server } = setUpAlerts(RECHECK, PAYMENT_PROBLEM);
    services.fakeApi.setError(RECHECK_ROUTE, 429, "breach_source_busy");

    await expect(deliverAlerts(services)).rejects.toThrow();

    expect(server.getPendingIds()).toEqual(["alert-1"]);
  });

  it("is acknowledged if the check was deleted", async () => {
    const { services, server } = setUpAlerts(RECHECK);
    services.fakeApi.setError(RECHECK_ROUTE, 404, "not_found");

    await deliverAlerts(services);

    expect(server.getPendingIds()).toEqual([]);
  });

  it("is acknowledged if this phone does not have the address", async () => {
    const { services, server } = setUpAlerts({ kind: "breach_recheck", check_id: "check-2" });
    services.fakeApi.setError("POST /breach/checks/check-2/recheck", 404, "not_found");

    await deliverAlerts(services);

    expect(server.getPendingIds()).toEqual([]);
  });
});
