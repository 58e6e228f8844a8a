import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";

let services;

beforeEach(() => {
  services = createTestServices();
});

it("shows the email while offline", async () => {
  services.fakeApi.setReachable(false);

  await renderScreen("Account", services);

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText(/user@example.com/)).toBeOnTheScreen();
});

it("saves the user's name", async () => {
  await renderScreen("Account", services);

  await pressButton("Name");
  await fillField("Name (optional)", "Alex");
  await pressButton("Save");

  expect(await screen.findByText("Alex")).toBeOnTheScreen();
});

it("opens the web portal", async () => {
  await renderScreen("Account", services);

  await pressControl("link", "Web portal");

  expect(services.links.openWebPage).toHaveBeenCalledWith(
    `${services.config.apiUrl}/portal?language=en`,
  );
});

it("shares the export as a JSON file", async () => {
  services.fakeApi.setResponse("GET /account/export", { devices: [] });
  await renderScreen("Account", services);

  await pressButton("Export my data");

  await waitFor(() =>
    expect(services.sharing.shareJsonFile).toHaveBeenCalledWith(
      "stateside-account.json",
      '{\n  "devices": []\n}',
    ),
  );
});

describe("signing out", () => {
  async function confirmSignOut() {
    await renderScreen("Account", services);
    await pressButton("Sign out");
    await pressButton("Yes, sign out");
  }

  function findWelcome() {
    return screen.findByRole("button", { name: "Get started" });
  }

  it("disconnects before it sends the request", async () => {
    let stateAtRequest;
    services.tunnel.emitStatus(STATUSES.connected);
    services.fakeApi.setResponse("POST /auth/sign-out", async () => {
      stateAtRequest = (await services.tunnel.getStatus()).state;
      return null;
    });

    await confirmSignOut();
    await findWelcome();

    expect(stateAtRequest).toBe("disconnected");
  });

  it("erases the account's secrets, key and registration", async () => {
    const publicKey = await services.tunnel.getPublicKey();

    await confirmSignOut();

    await waitFor(() => expect([...services.secureStorage.items.keys()]).toEqual([]));
    expect(services.storage.items.has("registration")).toBe(false);
    expect(await services.tunnel.getPublicKey()).not.toBe(publicKey);
  });

  it("keeps the preferences", async () => {
    services.storage.seedItem("settings", { theme: "dark" });

    await confirmSignOut();
    await findWelcome();

    expect(JSON.parse(services.storage.items.get("settings")).theme).toBe("dark");
  });

  it("warns, then signs out anyway, when the API is unreachable", async () => {
    services.fakeApi.setReachable(false);
    await confirmSignOut();
    await screen.findByText(/couldn't be removed from your account/);

    await pressButton("Sign out anyway");

    expect(await findWelcome()).toBeOnTheScreen();
  });

  it("erases the account's data even if the sign-in had already expired", async () => {
    services.fakeApi.setError("POST /auth/sign-out", 401, "session_expired");
    services.fakeApi.setError("POST /auth/refresh", 401, "session_expired");

    await confirmSignOut();

    await waitFor(() => expect([...services.secureStorage.items.keys()]).toEqual([]));
  });
});
