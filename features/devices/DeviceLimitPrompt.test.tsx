import { act, screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "@/test/actions";
import { buildDevice } from "@/test/fixtures";
import { renderApp } from "@/test/render";
import { createTestServices } from "@/test/services";

const DEVICES = [1, 2, 3, 4, 5].map((number) =>
  buildDevice({ id: `other-${number}`, name: `Phone ${number}`, is_current: false }),
);

let services;

beforeEach(async () => {
  services = createTestServices();
  services.fakeApi.setResponse("GET /devices", { devices: DEVICES, max_device_count: 5 });
  services.fakeApi.setError("POST /devices", 409, "device_limit_reached");
  await renderApp(services);
});

it("removes nothing until a device is selected", async () => {
  expect(await screen.findByRole("button", { name: "Remove and continue" })).toBeDisabled();
});

it("continues when the selected device was already removed elsewhere", async () => {
  await pressControl("radio", "Phone 2");
  services.fakeApi.setError("DELETE /devices/other-2", 404, "not_found");
  services.fakeApi.setResponse("POST /devices", buildDevice());

  await pressButton("Remove and continue");

  expect(await screen.findByText("This phone is ready to connect.")).toBeOnTheScreen();
});

it("asks for no removal once the account is below the limit", async () => {
  await screen.findByRole("radio", { name: "Phone 1" });
  services.fakeApi.setResponse("GET /devices", { devices: DEVICES.slice(1), max_device_count: 5 });
  services.fakeApi.setResponse("POST /devices", buildDevice());
  await act(async () => services.push.sendMessage({ type: "devices_changed" }));

  await pressButton("Add this phone");

  expect(await screen.findByText("This phone is ready to connect.")).toBeOnTheScreen();
});

it("opens again on Connect after it was closed", async () => {
  await pressButton("Close");

  await pressButton("Connect");

  expect(await screen.findByText("Device limit reached")).toBeOnTheScreen();
});
