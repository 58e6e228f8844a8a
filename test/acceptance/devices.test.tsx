import { screen } from "@testing-library/react-native";

import { unwrapResponse } from "@/services/api/errors";
import { pressButton, pressControl, signIn } from "@/test/actions";
import { renderApp } from "@/test/render";

import { createAccount, createPhone, createSignedInPhone } from "./harness";

const DEVICE_NAMES = ["Phone 1", "Phone 2", "Phone 3", "Phone 4", "Phone 5"];

let phones;

beforeEach(async () => {
  const credentials = await createAccount();
  // Five concurrent password hashes could exceed the request timeout on a slow machine.
  phones = [];
  for (const name of DEVICE_NAMES) phones.push(await createSignedInPhone(credentials, name));
  await renderApp(createPhone());
  await signIn(credentials.email, credentials.password);
});

async function listDeviceNames() {
  const { devices } = await unwrapResponse(phones[0].api.GET("/devices"));
  return devices.map(({ name }) => name).sort();
}

async function replaceFifthPhone() {
  await pressControl("radio", "Phone 5");
  await pressButton("Remove and continue");
  await screen.findByText("This phone is ready to connect.");
}

it("acceptance 8: a sixth device is refused with the remove-device prompt", async () => {
  expect(await screen.findByText("Device limit reached")).toBeOnTheScreen();
  expect(await screen.findAllByRole("radio", { name: /^Phone \d$/ })).toHaveLength(5);
  expect(await listDeviceNames()).toEqual(DEVICE_NAMES);
});

it("registers the sixth device after one is removed", async () => {
  await replaceFifthPhone();

  expect(await listDeviceNames()).toEqual([...DEVICE_NAMES.slice(0, 4), "Test phone"]);
});

it("signs the removed device out and tells it why", async () => {
  await replaceFifthPhone();

  screen.unmount();
  await renderApp(phones[4]);

  expect(await screen.findByText(/This phone was removed/)).toBeOnTheScreen();
});
