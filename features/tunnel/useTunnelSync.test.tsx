import { act, screen, waitFor } from "@testing-library/react-native";
import { useTranslation } from "react-i18next";

import { useSettingsStore } from "@/features/settings/SettingsProvider";
import { AppError } from "@/lib/errors";
import { useWipeLocalData } from "@/services/state/WipeContext";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderHookWithProviders } from "@/test/render";
import { createTunnelTestServices } from "@/test/tunnel";

import { useTunnelSync } from "./useTunnelSync";

function useSyncedApp() {
  useTunnelSync();
  return {
    i18n: useTranslation().i18n,
    settingsStore: useSettingsStore(),
    wipeLocalData: useWipeLocalData(),
  };
}

async function renderSyncedApp(services) {
  const { result } = await renderHookWithProviders(useSyncedApp, services);
  await waitFor(() => expect(services.tunnel.getConfiguration()).not.toBeNull());
  return result.current;
}

it("configures the engine at start, so that always-on can connect", async () => {
  const services = createTunnelTestServices({ settings: { alwaysOn: true } });

  await renderSyncedApp(services);

  expect(services.tunnel.getConfiguration()).toMatchObject({ always_on: true });
});

it.each([
  ["notifyStatus", "notify_status"],
  ["notifySecurity", "notify_security"],
  ["killSwitch", "kill_switch"],
  ["autoReconnect", "auto_reconnect"],
  ["shieldEnabled", "shield_enabled"],
])("sends a change of %s to the engine", async (setting, field) => {
  const services = createTunnelTestServices();
  const { settingsStore } = await renderSyncedApp(services);

  await act(() => settingsStore.saveState({ [setting]: false }));

  expect(services.tunnel.getConfiguration()[field]).toBe(false);
});

it("sends the notification texts again when the language changes", async () => {
  const services = createTunnelTestServices();
  const { i18n } = await renderSyncedApp(services);
  i18n.addResource("de", "tunnel", "notification.connected", "Verbunden");

  await act(() => i18n.changeLanguage("de"));

  expect(services.tunnel.getConfiguration().texts.connected).toBe("Verbunden");
});

it("tells the user when the engine cannot store a change", async () => {
  const services = createTunnelTestServices();
  const { settingsStore } = await renderSyncedApp(services);
  jest
    .spyOn(services.tunnel, "configure")
    .mockRejectedValue(new AppError("storage_failed", "Disk full"));

  await act(() => settingsStore.saveState({ killSwitch: false }));

  expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
});

it("registers the current key once a blocked tunnel closes", async () => {
  const services = createTunnelTestServices({ status: STATUSES.blocked });
  await renderSyncedApp(services);

  await act(() => services.tunnel.disconnect());

  await waitFor(() => expect(services.fakeApi.getRequests("POST /devices")).toHaveLength(1));
});

it.each(["sign_out", "deletion"])(
  "leaves nothing that could connect after a %s",
  async (reason) => {
    const services = createTunnelTestServices({ settings: { alwaysOn: true } });
    const { settingsStore, wipeLocalData } = await renderSyncedApp(services);

    await act(() => wipeLocalData(reason));

    expect(services.tunnel.getConfiguration()).toBeNull();
    expect(settingsStore.getState().alwaysOn).toBe(false);
  },
);
