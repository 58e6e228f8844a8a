import { createFakeStorage } from "@/test/fakes/fakeStorage";

import { createSettingsStore } from "./settingsStore";

const ALL_PROTECTIONS_ON = {
  alwaysOn: true,
  killSwitch: true,
  autoReconnect: true,
  biometricLock: true,
  shieldEnabled: true,
  filterMode: "family",
  splitMode: "all",
  notifySecurity: true,
};

async function loadSettings(storedText) {
  const storage = createFakeStorage();
  if (storedText !== undefined) storage.items.set("settings", storedText);
  return (await createSettingsStore({ storage })).getState();
}

it("protects a fresh install without locking it or connecting by itself", async () => {
  expect(await loadSettings()).toMatchObject({
    ...ALL_PROTECTIONS_ON,
    alwaysOn: false,
    biometricLock: false,
    filterMode: "standard",
    selectedServerId: null,
  });
});

it.each(['{"killSwitch":fal', "", "null", "[]", "42"])(
  "turns every protection on when the document is %j",
  async (storedText) => {
    expect(await loadSettings(storedText)).toMatchObject(ALL_PROTECTIONS_ON);
  },
);

it.each(Object.entries(ALL_PROTECTIONS_ON))(
  "reads an invalid %s as %j and keeps the other settings",
  async (name, expected) => {
    const settings = await loadSettings(JSON.stringify({ theme: "dark", [name]: 0 }));

    expect(settings).toMatchObject({ theme: "dark", [name]: expected });
  },
);
