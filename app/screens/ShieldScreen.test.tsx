import { act, screen, waitFor } from "@testing-library/react-native";

import { pressControl } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderScreen } from "@/test/render";
import {
  advanceTime,
  buildBatch,
  buildBucket,
  createTunnelTestServices,
  enableFakeTimers,
} from "@/test/tunnel";

it.each([
  ["Filtering every app and browser", {}],
  ["Off. Nothing is filtered.", { settings: { shieldEnabled: false } }],
  ["Not filtering: the VPN is not connected", { status: STATUSES.disconnected }],
  ["Not filtering: Private DNS is on", { system: { isPrivateDnsStrict: true } }],
  [
    "Apps that bypass the VPN also bypass the shield.",
    { settings: { splitMode: "exclude_selected", splitApps: ["com.example.browser"] } },
  ],
])("says %j given %j", async (expectedText, initialState) => {
  await renderScreen(
    "Shield",
    createTunnelTestServices({ status: STATUSES.connected, ...initialState }),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["radio", "Family", { filter_mode: "family" }],
  ["switch", "Web shield", { shield_enabled: false }],
])("applies the %s %s to the running tunnel", async (role, name, expectedFields) => {
  const services = createTunnelTestServices({ status: STATUSES.connected });
  await renderScreen("Shield", services);

  await pressControl(role, name);

  await waitFor(() => expect(services.tunnel.getConfiguration()).toMatchObject(expectedFields));
});

describe("counts", () => {
  beforeEach(() => enableFakeTimers(new Date(2027, 0, 8, 23, 58)));
  afterEach(() => jest.useRealTimers());

  it("raises a counter while the screen is open", async () => {
    const services = createTunnelTestServices({ status: STATUSES.connected });
    await renderScreen("Shield", services);

    await act(async () =>
      services.tunnel.addJournalBatch(buildBatch({ counts: [buildBucket({ adult: 1 })] })),
    );

    expect(await screen.findByLabelText("Adult: 1")).toBeOnTheScreen();
  });

  it("charts what was counted while the app was closed on its own days", async () => {
    const services = createTunnelTestServices();
    const yesterdayBucket = buildBucket({
      bucket_start_ms: new Date(2027, 0, 7, 23, 45).getTime(),
      ads: 1200,
      trackers: 34,
    });
    services.tunnel.addJournalBatch(
      buildBatch({ counts: [yesterdayBucket, buildBucket({ ads: 5 })] }),
    );

    await renderScreen("Shield", services);

    expect(await screen.findByLabelText("Yesterday: 1,234")).toBeOnTheScreen();
    expect(screen.getByLabelText("Today: 5")).toBeOnTheScreen();
  });

  it("imports what was counted in the background on the app's return", async () => {
    const services = createTunnelTestServices({ status: STATUSES.connected });
    await renderScreen("Shield", services);
    await act(async () => services.appState.setStatus("background"));
    await act(async () =>
      services.tunnel.addJournalBatch(buildBatch({ counts: [buildBucket({ ads: 5 })] })),
    );

    await act(async () => services.appState.setStatus("active"));

    expect(await screen.findByLabelText("Ads: 5")).toBeOnTheScreen();
  });

  it("starts again from zero at local midnight", async () => {
    const services = createTunnelTestServices();
    services.tunnel.addJournalBatch(buildBatch({ counts: [buildBucket({ ads: 5 })] }));
    await renderScreen("Shield", services);
    await screen.findByLabelText("Ads: 5");

    await advanceTime(3 * 60_000);

    expect(screen.getByLabelText("Ads: 0")).toBeOnTheScreen();
    expect(screen.getByLabelText("Yesterday: 5")).toBeOnTheScreen();
  });
});
