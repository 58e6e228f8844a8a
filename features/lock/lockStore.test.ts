import { createFakeBiometrics } from "@/test/fakes/fakeBiometrics";

import { createLockStore, SYSTEM_DIALOG_TIMEOUT_MS } from "./lockStore";

const PROMPT = { promptMessage: "Confirm", cancelLabel: "Cancel" };

function createLockedStore() {
  const biometrics = createFakeBiometrics();
  const store = createLockStore({ biometrics, initialStatus: "active", isEnabled: () => true });
  return { biometrics, store };
}

async function createUnlockedStore() {
  const { biometrics, store } = createLockedStore();
  biometrics.authenticate.mockResolvedValueOnce("success");
  await store.authenticate(PROMPT);
  return { biometrics, store };
}

afterEach(() => jest.restoreAllMocks());

it("never locks while the setting is off", () => {
  const store = createLockStore({
    biometrics: createFakeBiometrics(),
    initialStatus: "active",
    isEnabled: () => false,
  });

  store.handleAppStatus("background");

  expect(store.getState().isLocked).toBe(false);
});

it("stays unlocked when iOS only makes the app inactive", async () => {
  const { store } = await createUnlockedStore();

  store.handleAppStatus("inactive");

  expect(store.getState().isLocked).toBe(false);
});

it("unlocks after Android's passcode screen backgrounded the app", async () => {
  const { biometrics, store } = createLockedStore();
  const authentication = store.authenticate(PROMPT);
  store.handleAppStatus("background");

  biometrics.answerPrompt("success");
  await authentication;
  store.handleAppStatus("active");

  expect(store.getState()).toMatchObject({ isLocked: false, isPromptDue: false });
});

it("does not prompt again after Android's passcode screen is canceled", async () => {
  const { biometrics, store } = createLockedStore();
  const authentication = store.authenticate(PROMPT);
  store.handleAppStatus("background");

  biometrics.answerPrompt("canceled");
  await authentication;
  store.handleAppStatus("active");

  expect(store.getState()).toMatchObject({ isLocked: true, isPromptDue: false });
});

it("locks if the user leaves an unlocked app during a prompt", async () => {
  const { biometrics, store } = await createUnlockedStore();
  const authentication = store.authenticate(PROMPT);

  store.handleAppStatus("background");
  biometrics.answerPrompt("canceled");
  await authentication;

  expect(store.getState().isLocked).toBe(true);
});

it("opens one prompt at a time", async () => {
  const { biometrics, store } = createLockedStore();
  void store.authenticate(PROMPT);

  await store.authenticate(PROMPT);

  expect(biometrics.authenticate).toHaveBeenCalledTimes(1);
});

it("stays locked and allows a retry if the prompt throws", async () => {
  const { biometrics, store } = createLockedStore();
  biometrics.authenticate.mockRejectedValueOnce(new Error("No activity"));
  jest.spyOn(console, "warn").mockImplementation();

  await store.authenticate(PROMPT);

  expect(store.getState()).toMatchObject({ isLocked: true, isAuthenticating: false });
});

it("stays unlocked when it returns from a permission dialog", async () => {
  const { store } = await createUnlockedStore();
  await store.runSystemDialog(async () => store.handleAppStatus("background"));

  store.handleAppStatus("active");

  expect(store.getState().isLocked).toBe(false);
});

it("locks when it returns from a permission dialog after the timeout", async () => {
  const { store } = await createUnlockedStore();
  const clock = jest.spyOn(Date, "now").mockReturnValue(0);
  await store.runSystemDialog(async () => store.handleAppStatus("background"));
  clock.mockReturnValue(SYSTEM_DIALOG_TIMEOUT_MS + 1);

  store.handleAppStatus("active");

  expect(store.getState().isLocked).toBe(true);
});

it("locks again once a permission dialog has failed", async () => {
  const { store } = await createUnlockedStore();
  await expect(store.runSystemDialog(() => Promise.reject(new Error("Refused")))).rejects.toThrow();

  store.handleAppStatus("background");

  expect(store.getState().isLocked).toBe(true);
});
