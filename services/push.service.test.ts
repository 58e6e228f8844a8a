/** The real PushGateway over mocks of the Expo modules. test/acceptance/ covers its socket. */

import { BackgroundTaskResult } from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";

import { createTestServices } from "@/test/services";

import { createPushGateway, defineBackgroundTask } from "./push.service";

jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task"),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function createGateway(services = createTestServices()) {
  return createPushGateway({ ...services, apiUrl: services.config.apiUrl });
}

it("keeps its token across restarts", async () => {
  const services = createTestServices();
  const firstToken = await createGateway(services).getToken();

  const secondToken = await createGateway(services).getToken();

  expect(secondToken).toBe(firstToken);
});

it("uses a new token after delivery stops, so that a token never links two accounts", async () => {
  const gateway = createGateway();
  const firstToken = await gateway.getToken();

  await gateway.stopDelivery();

  expect(await gateway.getToken()).not.toBe(firstToken);
});

it("stores the token for the device on the server", async () => {
  const services = createTestServices();
  services.fakeApi.setResponse("POST /devices/device-1/push", null);

  await createGateway(services).registerToken("device-1", "token-1");

  expect(services.fakeApi.getRequests("POST /devices/device-1/push")).toMatchObject([
    { body: { token: "token-1" } },
  ]);
});

it("identifies a notification by its ID, so that a repeat replaces it", async () => {
  const notification = {
    id: "alert-1",
    title: "Title",
    body: "Body",
    channelName: "Alerts",
    data: {},
  };

  await createGateway().showNotification(notification);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: "alert-1" }),
  );
});

it("reports the press that launched the app and clears it", () => {
  const response = { notification: { request: { content: { data: { route: "Devices" } } } } };
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValueOnce(response);
  const listener = jest.fn();

  createGateway().onNotificationPress(listener);

  expect(listener).toHaveBeenCalledWith({ route: "Devices" });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  ["success", async () => {}, BackgroundTaskResult.Success],
  ["failure", () => Promise.reject(new Error("Offline")), BackgroundTaskResult.Failed],
])(
  "reports a background delivery's %s to the system",
  async (_name, deliverAlerts, expectedResult) => {
    jest.spyOn(console, "warn").mockImplementation();
    defineBackgroundTask(deliverAlerts);
    const [, runTask] = (defineTask as jest.Mock).mock.lastCall;

    expect(await runTask()).toBe(expectedResult);
  },
);
