import { act, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/test/actions";
import { renderApp, renderHookWithProviders } from "@/test/render";
import { createTestServices, type TestServices } from "@/test/services";

import { useNotificationPermission } from "./useNotificationPermission";

async function launchAndRequestPermission(services: TestServices) {
  const { result, unmount } = await renderHookWithProviders(useNotificationPermission, services);
  await act(() => result.current.requestPermissionOnce());
  unmount();
}

it("does not ask at launch", async () => {
  const services = createTestServices();

  await renderApp(services);

  expect(services.push.requestPermission).not.toHaveBeenCalled();
});

it("asks on the first connect", async () => {
  const services = createTestServices();
  await renderApp(services);

  await pressButton("Connect");
  await pressButton("Continue");

  await waitFor(() => expect(services.push.requestPermission).toHaveBeenCalledTimes(1));
});

it("does not ask again after a denial and a restart", async () => {
  const services = createTestServices();
  Object.assign(services.push.permission, { isGranted: false, grantsOnRequest: false });
  await launchAndRequestPermission(services);

  await launchAndRequestPermission(services);

  expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
});

it("asks at the next opportunity if the system's prompt threw", async () => {
  const services = createTestServices();
  services.push.requestPermission.mockRejectedValueOnce(new Error("No activity"));
  jest.spyOn(console, "warn").mockImplementation();
  await launchAndRequestPermission(services);

  await launchAndRequestPermission(services);

  expect(services.push.requestPermission).toHaveBeenCalledTimes(2);
});
