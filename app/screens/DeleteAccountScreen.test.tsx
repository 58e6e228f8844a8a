import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { buildSubscription } from "@/test/fixtures";
import { renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";

let services;

beforeEach(() => {
  services = createTestServices();
  jest.spyOn(services.tunnel, "wipe");
});

async function deleteAccount() {
  await renderScreen("DeleteAccount", services);
  await fillField("Password", "password");
  await pressButton("Delete my account");
}

it.each([
  ["app_store", /Cancel it in the App Store/],
  ["google_play", /Google Play subscription will be canceled/],
])("says what happens to a subscription from %s", async (store, expectedText) => {
  services.fakeApi.setResponse(
    "GET /subscription",
    buildSubscription({ renewing_stores: [store] }, { store }),
  );

  await renderScreen("DeleteAccount", services);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("wipes both storages, the native key and journal, and the exported file", async () => {
  services.storage.seedItem("settings", { theme: "dark" });
  services.fakeApi.setResponse("DELETE /account", null);

  await deleteAccount();

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  await waitFor(() => expect([...services.secureStorage.items]).toEqual([]));
  expect([...services.storage.items.keys()]).toEqual(["hasLaunched"]);
  expect(services.tunnel.wipe).toHaveBeenCalled();
  expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
});

it("wipes nothing after a wrong password", async () => {
  services.fakeApi.setError("DELETE /account", 403, "wrong_password");

  await deleteAccount();

  expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
  expect(await services.session.isSignedIn()).toBe(true);
  expect(services.tunnel.wipe).not.toHaveBeenCalled();
});

it("connects a running tunnel again after a wrong password", async () => {
  await services.tunnel.requestConsent();
  services.tunnel.emitStatus(STATUSES.connected);
  jest.spyOn(services.tunnel, "connect");
  services.fakeApi.setError("DELETE /account", 403, "wrong_password");

  await deleteAccount();

  await waitFor(() => expect(services.tunnel.connect).toHaveBeenCalledTimes(1));
});
