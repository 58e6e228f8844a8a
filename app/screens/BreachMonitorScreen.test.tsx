import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { BreachCheck } from "@/features/breach/useBreachChecks";
import { pressButton, pressControl } from "@/test/actions";
import { buildBreachCheck } from "@/test/contentFixtures";
import { TEST_ACCOUNT } from "@/test/fixtures";
import { renderScreen } from "@/test/render";
import { createTestServices, type TestServices } from "@/test/services";

const EMAIL = "checked@example.com";
const CHECK_ROUTE = "POST /breach/check";

function serveSavedChecks({ fakeApi }: TestServices, checks: BreachCheck[]) {
  fakeApi.setResponse("GET /breach/checks", { checks, remaining_check_count: 10 - checks.length });
}

/** Answers `route` with `check`, and lists that check from then on. */
function serveResult(services: TestServices, route: string, check: BreachCheck) {
  services.fakeApi.setResponse(route, () => {
    serveSavedChecks(services, [check]);
    return check;
  });
}

function createServices(savedChecks: BreachCheck[] = []) {
  const services = createTestServices();
  const emailByCheckId = Object.fromEntries(savedChecks.map(({ id }) => [id, EMAIL]));
  services.secureStorage.seedItem("breachAddresses", { emailByCheckId });
  serveSavedChecks(services, savedChecks);
  return services;
}

async function submitAddress(email = EMAIL) {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  await pressButton("Check");
}

async function openSavedResult(services: TestServices, name = EMAIL) {
  await renderScreen("BreachMonitor", services);
  await pressButton(name);
}

it("starts with the account's email", async () => {
  await renderScreen("BreachMonitor", createServices());

  expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_ACCOUNT.email);
});

it("refuses a malformed address without a request", async () => {
  const services = createServices();
  await renderScreen("BreachMonitor", services);

  await submitAddress("checked@example");

  expect(await screen.findByRole("alert")).toHaveTextContent(/email/i);
  expect(services.fakeApi.getRequests(CHECK_ROUTE)).toEqual([]);
});

describe("after a check that finds a breach", () => {
  async function checkBreachedAddress() {
    const services = createServices();
    serveResult(services, CHECK_ROUTE, buildBreachCheck());
    await renderScreen("BreachMonitor", services);
    await submitAddress(" Checked@Example.com ");
    await screen.findByText("Found in 1 breach");
    return services;
  }

  it("shows the breach's name, date and data types", async () => {
    await checkBreachedAddress();

    expect(screen.getByText("Example Forum")).toBeOnTheScreen();
    expect(screen.getByText("May 1, 2020")).toBeOnTheScreen();
    expect(screen.getByText("Passwords")).toBeOnTheScreen();
  });

  it("gives only the advice that fits the exposed data", async () => {
    await checkBreachedAddress();

    expect(screen.getByText("Change your password")).toBeOnTheScreen();
    expect(screen.queryByText("Check your statements")).toBeNull();
  });

  it("updates the remaining check count", async () => {
    await checkBreachedAddress();

    expect(await screen.findByText("9 checks left today")).toBeOnTheScreen();
  });

  it("keeps the normalized address in secure storage only", async () => {
    const services = await checkBreachedAddress();

    expect(services.secureStorage.items.get("breachAddresses")).toContain(EMAIL);
    expect([...services.storage.items.values()].join()).not.toContain(EMAIL);
  });
});

describe("a failed check", () => {
  async function checkCleanAddress() {
    const services = createServices();
    serveResult(services, CHECK_ROUTE, buildBreachCheck({ breaches: [] }));
    await renderScreen("BreachMonitor", services);
    await submitAddress();
    await screen.findByText("No breaches found");
    await screen.findByRole("button", { name: "Check", busy: false });
    return services;
  }

  it.each([
    [429, "breach_source_busy", /Try again later/],
    [429, "breach_quota_exceeded", /Try again tomorrow/],
    [503, "breach_source_unavailable", /Try again later/],
    [503, "breach_monitor_disabled", /available/],
    [500, "internal_error", /try again/i],
  ])("with %i %s never reads as no breaches", async (status, code, expectedMessage) => {
    const services = await checkCleanAddress();
    services.fakeApi.setError(CHECK_ROUTE, status, code);

    await submitAddress();

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
    expect(screen.queryByText("No breaches found")).toBeNull();
  });

  it("updates the remaining check count, which another phone may have used", async () => {
    const services = await checkCleanAddress();
    services.fakeApi.setError(CHECK_ROUTE, 429, "breach_quota_exceeded");
    services.fakeApi.setResponse("GET /breach/checks", { checks: [], remaining_check_count: 0 });

    await submitAddress();

    expect(await screen.findByText("0 checks left today")).toBeOnTheScreen();
  });

  it("without a network never reads as no breaches", async () => {
    const services = await checkCleanAddress();
    services.fakeApi.setReachable(false);

    await submitAddress();

    expect(await screen.findByRole("alert")).toHaveTextContent(/offline/);
    expect(screen.queryByText("No breaches found")).toBeNull();
  });
});

it("shows a new breach of a saved address even if the list fails to refresh", async () => {
  const services = createServices([buildBreachCheck({ breaches: [] })]);
  await openSavedResult(services);
  services.fakeApi.setResponse(CHECK_ROUTE, buildBreachCheck());
  services.fakeApi.setError("GET /breach/checks", 503, "service_unavailable");

  await submitAddress();

  expect(await screen.findByText("Found in 1 breach")).toBeOnTheScreen();
});

describe("saved results", () => {
  it("has an empty state", async () => {
    await renderScreen("BreachMonitor", createServices());

    expect(await screen.findByText("No saved results yet")).toBeOnTheScreen();
  });

  it("loads on retry after a failure", async () => {
    const services = createServices([buildBreachCheck()]);
    services.fakeApi.setError("GET /breach/checks", 503, "service_unavailable");
    await renderScreen("BreachMonitor", services);
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    serveSavedChecks(services, [buildBreachCheck()]);

    fireEvent.press(retryButton);

    expect(await screen.findByText("1 breach as of Jan 5, 2027")).toBeOnTheScreen();
  });

  it("deletes a result with its address after a confirmation", async () => {
    const services = createServices([buildBreachCheck()]);
    await openSavedResult(services);
    services.fakeApi.setResponse("DELETE /breach/checks/check-1", null);
    serveSavedChecks(services, []);

    await pressButton("Delete result");
    await pressButton("Delete");

    expect(await screen.findByText("No saved results yet")).toBeOnTheScreen();
    expect(services.secureStorage.items.get("breachAddresses")).not.toContain(EMAIL);
  });

  it("deletes a result that is already gone from the server without an error", async () => {
    const services = createServices([buildBreachCheck()]);
    await openSavedResult(services);
    services.fakeApi.setError("DELETE /breach/checks/check-1", 404, "not_found");
    serveSavedChecks(services, []);

    await pressButton("Delete result");
    await pressButton("Delete");

    expect(await screen.findByText("No saved results yet")).toBeOnTheScreen();
    expect(screen.queryByText("This item no longer exists.")).toBeNull();
  });

  it("names the account's address although another phone checked it", async () => {
    const services = createServices();
    serveSavedChecks(services, [buildBreachCheck({ is_account_email: true })]);

    await renderScreen("BreachMonitor", services);

    expect(await screen.findByRole("button", { name: TEST_ACCOUNT.email })).toBeOnTheScreen();
  });

  it("erases the address of a result that another phone deleted", async () => {
    const services = createServices([buildBreachCheck()]);
    serveSavedChecks(services, []);

    await renderScreen("BreachMonitor", services);

    await waitFor(() =>
      expect(services.secureStorage.items.get("breachAddresses")).not.toContain(EMAIL),
    );
  });
});

describe("watching an address", () => {
  it("turns on", async () => {
    const services = createServices([buildBreachCheck()]);
    serveResult(services, "PATCH /breach/checks/check-1", buildBreachCheck({ watch: true }));
    await openSavedResult(services);

    await pressControl("switch", "Alert me to new breaches");

    expect(await screen.findByRole("switch", { checked: true, disabled: false })).toBeOnTheScreen();
  });

  it("stays off and says why at the limit", async () => {
    const services = createServices([buildBreachCheck()]);
    services.fakeApi.setError("PATCH /breach/checks/check-1", 409, "breach_watch_limit_reached");
    await openSavedResult(services);

    await pressControl("switch", "Alert me to new breaches");

    expect(await screen.findByText(/up to 10 addresses/)).toBeOnTheScreen();
    expect(await screen.findByRole("switch", { checked: false })).toBeOnTheScreen();
  });

  it("warns when security alerts are switched off", async () => {
    const services = createServices([buildBreachCheck({ watch: true })]);
    services.storage.seedItem("settings", { notifySecurity: false });

    await openSavedResult(services);

    expect(await screen.findByText(/Turn on security alerts/)).toBeOnTheScreen();
  });

  it("warns when this phone does not have the address", async () => {
    const services = createServices();
    serveSavedChecks(services, [buildBreachCheck({ watch: true })]);

    await openSavedResult(services, "Address not stored on this phone");

    expect(await screen.findByText(/Check the address again here/)).toBeOnTheScreen();
  });
});
