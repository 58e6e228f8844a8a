/** Runs index.ts with the real services and app.config.ts, over mocks of the native modules. */

import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { scheduleNotificationAsync } from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { defineTask } from "expo-task-manager";

import { createStorageService } from "@/services/storage.service";

import { serveAlerts } from "./contentFixtures";
import { createTestServices } from "./services";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task"),
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock("expo-constants", () => {
  process.env.STATESIDE_API_URL = "https://api.stateside.invalid/";
  process.env.STATESIDE_SUPPORT_EMAIL = "support@example.com";
  return { expoConfig: jest.requireActual("@/app.config").default() };
});
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("expo-secure-store");
jest.mock("expo-task-manager");
jest.mock("socket.io-client", () => ({ io: () => ({ on: jest.fn(), disconnect: jest.fn() }) }));
jest.mock("@/modules/vpn-tunnel", () => ({
  loadVpnTunnelModule: () => ({
    ...jest.requireActual("./fakes/fakeTunnel").createFakeTunnel(),
    addListener: () => ({ remove: jest.fn() }),
    sendRequest: async () =>
      JSON.stringify({
        result: jest.requireActual("@/modules/vpn-tunnel/fixtures/status-connected.json"),
      }),
  }),
}));

const { fakeApi, secureStorage } = createTestServices();

beforeAll(async () => {
  SecureStore.getItemAsync.mockImplementation(secureStorage.getItem);
  SecureStore.setItemAsync.mockImplementation(secureStorage.setItem);
  await createStorageService().setItem("hasLaunched", "true");
  globalThis.fetch = fakeApi.fetch;
  jest.requireActual("@/index");
});

async function renderRootComponent() {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await screen.findByRole("button", { name: "Settings" });
}

it("opens a signed-in phone on Home with the native tunnel's state", async () => {
  await renderRootComponent();

  expect(screen.getByRole("heading", { name: "Connected" })).toBeOnTheScreen();
});

it("schedules the background task that it defined", async () => {
  const [taskName] = defineTask.mock.lastCall;

  await renderRootComponent();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, expect.anything());
});

it("shows an alert from the background task without rendering the app", async () => {
  serveAlerts(fakeApi).raiseAlert({ kind: "payment_problem" });
  const [, runTask] = defineTask.mock.lastCall;

  const result = await runTask();

  expect(result).toBe(BackgroundTaskResult.Success);
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
