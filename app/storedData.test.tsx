/** The app restarts on data that an earlier run stored, intact or corrupt, with the API down. */

import { act, screen, waitFor } from "@testing-library/react-native";

import { openTab, pressButton } from "@/test/actions";
import { buildPost } from "@/test/contentFixtures";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderApp } from "@/test/render";
import { createTestServices } from "@/test/services";
import { buildBatch, buildBucket, buildSession } from "@/test/tunnel";

const POST = buildPost();
const PROTECTIONS = {
  alwaysOn: true,
  killSwitch: true,
  autoReconnect: true,
  biometricLock: true,
  shieldEnabled: true,
  filterMode: "family",
};

const CORRUPTIONS = {
  truncated: (text) => text.slice(0, text.length / 2),
  "of the wrong type": () => "[7]",
  "full of invalid values": (text) =>
    JSON.stringify(JSON.parse(text), (_key, value) => (typeof value === "object" ? value : [])),
};

/** A connected phone with every protection on, and with something in each of its stores. */
async function runAppOnce() {
  const services = createTestServices();
  services.biometrics.authenticate.mockResolvedValue("success");
  services.storage.seedItem("settings", PROTECTIONS);
  services.fakeApi.setResponse("GET /posts", { posts: [POST], next_cursor: null });
  services.tunnel.emitStatus(STATUSES.connected);
  services.tunnel.addJournalBatch(
    buildBatch({
      sessions: [buildSession({ server_city: "Denver" })],
      counts: [buildBucket({ ads: 1 })],
    }),
  );

  await renderApp(services);
  await openTab("Blog");
  await screen.findByText(POST.title);
  await waitFor(() => expect(services.storage.items.get("offlineCache")).toContain("Dallas"));
  screen.unmount();

  services.biometrics.authenticate.mockClear();
  services.fakeApi.setReachable(false);
  return services;
}

function corruptItems({ items }, corruptText, keys = [...items.keys()]) {
  for (const key of keys) items.set(key, corruptText(items.get(key)));
}

describe("intact data", () => {
  it("still has the blog's posts", async () => {
    await renderApp(await runAppOnce());

    await openTab("Blog");

    expect(await screen.findByText(POST.title)).toBeOnTheScreen();
  });

  it("still has the history", async () => {
    await renderApp(await runAppOnce());

    await pressButton("History");

    expect(await screen.findByText("Denver")).toBeOnTheScreen();
  });

  it("is enough to connect", async () => {
    const services = await runAppOnce();
    await services.tunnel.requestConsent();
    await renderApp(services);
    await act(async () => services.tunnel.emitStatus(STATUSES.disconnected));

    await pressButton("Connect");

    expect(await screen.findByRole("heading", { name: "Connected" })).toBeOnTheScreen();
  });
});

describe.each(Object.entries(CORRUPTIONS))("data that is %s", (_name, corruptText) => {
  it("in the settings turns no protection off", async () => {
    const services = await runAppOnce();
    const configuration = services.tunnel.getConfiguration();
    const configure = jest.spyOn(services.tunnel, "configure");
    corruptItems(services.storage, corruptText, ["settings"]);

    await renderApp(services);

    await waitFor(() => expect(configure).toHaveBeenLastCalledWith(configuration));
    expect(services.biometrics.authenticate).toHaveBeenCalled();
  });

  it("in every store leaves each tab usable and the tunnel connected", async () => {
    const services = await runAppOnce();
    corruptItems(services.storage, corruptText);
    corruptItems(services.secureStorage, corruptText, ["profile"]);

    await renderApp(services);
    for (const tab of ["Shield", "Monitor", "Blog", "Home"]) await openTab(tab);

    expect(await screen.findByRole("heading", { name: "Connected" })).toBeOnTheScreen();
  });

  it("in the tokens opens Welcome and leaves the tunnel connected", async () => {
    const services = createTestServices();
    services.tunnel.emitStatus(STATUSES.connected);
    corruptItems(services.secureStorage, corruptText);

    await renderApp(services);

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect((await services.tunnel.getStatus()).state).toBe("connected");
  });
});
