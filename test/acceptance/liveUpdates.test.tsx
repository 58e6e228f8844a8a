/** The app's Socket.IO client against the real server. Only the notification tray is a fake. */

import { act, screen, waitFor } from "@testing-library/react-native";

import { deliverAlerts } from "@/features/alerts/deliverAlerts";
import type { Credentials } from "@/features/auth/schemas";
import { unwrapResponse } from "@/services/api/errors";
import { openSocket } from "@/services/api/socket";
import type { Services } from "@/services/ServicesContext";
import { pressButton } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderScreen } from "@/test/render";

import { API_URL, createAccount, createSignedInPhone } from "./harness";

let closeSocket: (() => void) | undefined;
afterEach(() => closeSocket?.());

/** Opens the Devices screen on a phone named "First phone", and waits for its socket. */
async function renderConnectedPhone(credentials: Credentials) {
  const phone = await createSignedInPhone(credentials, "First phone");
  const onMessage = jest.fn();
  phone.push.onMessage = (listener) =>
    openSocket({
      apiUrl: API_URL,
      session: phone.session,
      onMessage: onMessage.mockImplementation(listener),
    });
  await renderScreen("Devices", phone);
  await waitFor(() => expect(onMessage).toHaveBeenCalledWith({ type: "connected" }));
  await screen.findByText("First phone");
  return phone;
}

async function removeFirstPhone(credentials: Credentials) {
  const { api } = await createSignedInPhone(credentials, "Second phone");
  const { devices } = await unwrapResponse(api.GET("/devices"));
  const path = { device_id: devices.find(({ name }) => name === "First phone")!.id };
  await unwrapResponse(api.DELETE("/devices/{device_id}", { params: { path } }));
}

it("lists a device that is added while the screen is open", async () => {
  const credentials = await createAccount();
  await renderConnectedPhone(credentials);

  await createSignedInPhone(credentials, "Second phone");

  expect(await screen.findByText("Second phone")).toBeOnTheScreen();
});

it("wipes the phone on a sign-out whose disconnect reopens the socket", async () => {
  const phone = await renderConnectedPhone(await createAccount());
  await act(async () => phone.tunnel.emitStatus(STATUSES.connected));

  await pressButton(/First phone/);
  await pressButton("Remove");
  await pressButton("Yes, sign out");

  await waitFor(() => expect([...phone.secureStorage.items]).toEqual([]));
});

it("notifies of a new device on the account", async () => {
  const credentials = await createAccount();
  const phone = await renderConnectedPhone(credentials);

  await createSignedInPhone(credentials, "Second phone");

  await waitFor(() =>
    expect(phone.push.notifications).toMatchObject([
      { body: expect.stringContaining("Second phone") },
    ]),
  );
});

it("shows an alert that was raised while the app was closed once", async () => {
  const credentials = await createAccount();
  const phone = await createSignedInPhone(credentials, "First phone");
  await createSignedInPhone(credentials, "Second phone");

  await deliverAlerts(phone);
  await deliverAlerts(phone);

  expect(phone.push.notifications).toMatchObject([{ title: "New device on your account" }]);
});

it("receives the reason when another phone removes this one", async () => {
  const credentials = await createAccount();
  const { session } = await createSignedInPhone(credentials, "First phone");
  const onMessage = jest.fn();
  closeSocket = openSocket({ apiUrl: API_URL, session, onMessage });
  await waitFor(() => expect(onMessage).toHaveBeenCalledWith({ type: "connected" }));

  await removeFirstPhone(credentials);

  await waitFor(() =>
    expect(onMessage).toHaveBeenCalledWith({ type: "signed_out", reason: "device_removed" }),
  );
});

it("ends the sign-in when the server refuses a removed phone's socket", async () => {
  const credentials = await createAccount();
  const { session } = await createSignedInPhone(credentials, "First phone");
  await removeFirstPhone(credentials);

  closeSocket = openSocket({ apiUrl: API_URL, session, onMessage: jest.fn() });

  await waitFor(async () => expect(await session.getEndReason()).toBe("device_removed"));
});

describe("a password change on another phone", () => {
  async function changePassword({ api }: Services, { password }: Credentials) {
    const body = { current_password: password, new_password: "another password" };
    await unwrapResponse(api.POST("/account/password", { body }));
  }

  it("notifies an open app", async () => {
    const credentials = await createAccount();
    const otherPhone = await createSignedInPhone(credentials, "Second phone");
    const phone = await renderConnectedPhone(credentials);

    await changePassword(otherPhone, credentials);

    await waitFor(() =>
      expect(phone.push.notifications).toMatchObject([{ title: "Your password was changed" }]),
    );
  });

  it("notifies a closed app", async () => {
    const credentials = await createAccount();
    const otherPhone = await createSignedInPhone(credentials, "Second phone");
    const phone = await createSignedInPhone(credentials, "First phone");
    await changePassword(otherPhone, credentials);

    await expect(deliverAlerts(phone)).rejects.toMatchObject({ code: "password_changed" });

    expect(phone.push.notifications).toMatchObject([{ title: "Your password was changed" }]);
  });
});
