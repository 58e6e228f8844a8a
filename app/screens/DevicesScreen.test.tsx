import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton } from "@/test/actions";
import { buildDevice, NO_SUBSCRIPTION } from "@/test/fixtures";
import { renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";

const PHONE = buildDevice();
const TABLET = buildDevice({ id: "device-2", name: "iPad", platform: "ios", is_current: false });

let services;

function setDevices(devices) {
  services.fakeApi.setResponse("GET /devices", { devices, max_device_count: 5 });
}

beforeEach(() => {
  services = createTestServices();
  setDevices([TABLET, PHONE]);
});

it("lists the devices and marks this phone", async () => {
  await renderScreen("Devices", services);

  expect(await screen.findByText("2 of 5 devices in use")).toBeOnTheScreen();
  expect(screen.getByText("Android · This phone")).toBeOnTheScreen();
  expect(screen.getByText("iOS · Last seen Jan 5, 2027")).toBeOnTheScreen();
});

it("shows an empty state without devices", async () => {
  setDevices([]);

  await renderScreen("Devices", services);

  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
});

it("offers a plan when an account without one has no devices", async () => {
  setDevices([]);
  services.fakeApi.setResponse("GET /subscription", NO_SUBSCRIPTION);
  await renderScreen("Devices", services);

  await pressButton("Choose a plan");

  expect(await screen.findByText("Protect everything you do online")).toBeOnTheScreen();
});

it("does not show an outdated empty state while the list reloads", async () => {
  setDevices([]);
  await renderScreen("Devices", services);
  await pressButton("Back");
  services.fakeApi.setResponse("GET /devices", () => new Promise(() => {}));

  await pressButton("Devices");

  expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("loads the list on retry after a network error", async () => {
  services.fakeApi.setReachable(false);
  await renderScreen("Devices", services);
  services.fakeApi.setReachable(true);

  await pressButton("Try again");

  expect(await screen.findByText("iPad")).toBeOnTheScreen();
});

it("renames a device", async () => {
  services.fakeApi.setResponse("PATCH /devices/device-2", ({ body }) => {
    setDevices([PHONE, { ...TABLET, ...body }]);
    return { ...TABLET, ...body };
  });
  await renderScreen("Devices", services);

  await pressButton("iPad");
  await pressButton("Rename");
  await fillField("Device name", "Kitchen tablet");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "Kitchen tablet" })).toBeOnTheScreen();
});

it("refuses a blank name", async () => {
  await renderScreen("Devices", services);

  await pressButton("iPad");
  await pressButton("Rename");
  await fillField("Device name", "   ");
  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter a name.");
});

it("removes a device after confirmation", async () => {
  services.fakeApi.setResponse("DELETE /devices/device-2", () => {
    setDevices([PHONE]);
    return null;
  });
  await renderScreen("Devices", services);

  await pressButton("iPad");
  await pressButton("Remove");
  await screen.findByText("Remove iPad?");
  await pressButton("Remove");

  await waitFor(() => expect(screen.queryByText(/iPad/)).toBeNull());
});

it("keeps the dialog open with the error when a removal fails", async () => {
  services.fakeApi.setError("DELETE /devices/device-2", 503, "service_unavailable");
  await renderScreen("Devices", services);

  await pressButton("iPad");
  await pressButton("Remove");
  await pressButton("Remove");

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
});

it("treats removing this phone as a sign-out", async () => {
  await renderScreen("Devices", services);

  await pressButton("Test phone");
  await pressButton("Remove");

  expect(await screen.findByText("Sign out of this phone?")).toBeOnTheScreen();
});
