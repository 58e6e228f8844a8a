import { act, screen, waitFor } from "@testing-library/react-native";

import { signIn } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { buildTokens } from "@/test/fixtures";
import { renderApp } from "@/test/render";
import { createTestServices } from "@/test/services";

let services;

beforeEach(() => {
  services = createTestServices();
  services.tunnel.emitStatus(STATUSES.connected);
  jest.spyOn(services.tunnel, "wipe");
});

function refuseTokens(code) {
  services.fakeApi.setError("GET /account", 401, code);
  services.fakeApi.setError("POST /auth/refresh", 401, code);
}

describe("a removed device", () => {
  it("is signed out, wiped and told why when the API refuses its tokens", async () => {
    refuseTokens("device_removed");

    await renderApp(services);

    expect(await screen.findByText(/This phone was removed/)).toBeOnTheScreen();
    await waitFor(() => expect(services.tunnel.wipe).toHaveBeenCalled());
  });

  it("is told why when the server announces it", async () => {
    await renderApp(services);

    await act(async () =>
      services.push.sendMessage({ type: "signed_out", reason: "device_removed" }),
    );

    expect(await screen.findByText(/This phone was removed/)).toBeOnTheScreen();
  });

  it("is wiped and told why at the next start if a background task learned of it", async () => {
    await services.session.endSession("device_removed");

    await renderApp(services);

    expect(await screen.findByText(/This phone was removed/)).toBeOnTheScreen();
    await waitFor(() => expect([...services.secureStorage.items]).toEqual([]));
  });
});

describe("an expired sign-in", () => {
  it.each([
    ["session_expired", /Your sign-in has expired/],
    ["password_changed", /Your password was changed/],
  ])("explains %s and leaves the tunnel running", async (code, expectedText) => {
    refuseTokens(code);

    await renderApp(services);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Disconnect" })).toBeOnTheScreen();
    expect((await services.tunnel.getStatus()).state).toBe("connected");
  });

  it("keeps the phone's data when the same account signs in", async () => {
    await services.session.endSession("session_expired");
    await renderApp(services);

    await signIn("user@example.com", "password");

    await waitFor(() => expect(services.fakeApi.getRequests("POST /devices")).toHaveLength(1));
    expect(services.tunnel.wipe).not.toHaveBeenCalled();
  });

  it("wipes the phone's data when another account signs in", async () => {
    await services.session.endSession("session_expired");
    services.fakeApi.setResponse("POST /auth/sign-in", buildTokens({ accountId: "other-account" }));
    await renderApp(services);

    await signIn("other@example.com", "password");

    await waitFor(() => expect(services.tunnel.wipe).toHaveBeenCalled());
  });
});

it("repeats a failed wipe at the next start", async () => {
  await services.session.endSession("account_deleted");
  services.tunnel.wipe.mockRejectedValueOnce(new Error("Keychain error"));
  await renderApp(services);
  await screen.findByText("Something went wrong. Please try again.");

  screen.unmount();
  await renderApp(services);

  await waitFor(() => expect(services.tunnel.wipe).toHaveBeenCalledTimes(2));
});
