import { z } from "zod";

import { createFakeStorage } from "@/test/fakes/fakeStorage";

import { createPersistedStore } from "./persistedStore";

function loadStore(storage, wipeOn = "sign_out") {
  return createPersistedStore({
    storage,
    key: "test",
    schema: z.object({ isLocked: z.boolean(), count: z.number() }),
    defaults: { isLocked: false, count: 0 },
    fallbacks: { isLocked: true },
    wipeOn,
  });
}

describe("loading", () => {
  it("starts with the defaults when nothing is stored", async () => {
    const store = await loadStore(createFakeStorage());

    expect(store.getState()).toEqual({ isLocked: false, count: 0 });
  });

  it("restores what an earlier store saved", async () => {
    const storage = createFakeStorage();
    await (await loadStore(storage)).saveState({ count: 3 });

    const store = await loadStore(storage);

    expect(store.getState()).toEqual({ isLocked: false, count: 3 });
  });

  it("uses the default for a field that an older version did not store", async () => {
    const storage = createFakeStorage();
    storage.seedItem("test", { count: 3 });

    const store = await loadStore(storage);

    expect(store.getState()).toEqual({ isLocked: false, count: 3 });
  });

  it("uses the fallback for an invalid field and keeps the valid ones", async () => {
    const storage = createFakeStorage();
    storage.seedItem("test", { isLocked: "no", count: 3 });

    const store = await loadStore(storage);

    expect(store.getState()).toEqual({ isLocked: true, count: 3 });
  });

  it.each(["", "null", "[]", "7", '{"isLocked":fal'])(
    "uses the fallbacks for the document %p",
    async (text) => {
      const storage = createFakeStorage();
      storage.items.set("test", text);

      const store = await loadStore(storage);

      expect(store.getState()).toEqual({ isLocked: true, count: 0 });
    },
  );

  it("uses the fallbacks when the storage cannot be read", async () => {
    const storage = { ...createFakeStorage(), getItem: () => Promise.reject(new Error("I/O")) };

    const store = await loadStore(storage);

    expect(store.getState().isLocked).toBe(true);
  });
});

describe("saving", () => {
  it("rejects with storage_failed when the write fails", async () => {
    const storage = createFakeStorage();
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("Disk full"));
    const store = await loadStore(storage);

    await expect(store.saveState({ count: 1 })).rejects.toMatchObject({ code: "storage_failed" });
  });

  it("stores the change of a failed write with the next one", async () => {
    const storage = createFakeStorage();
    jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));
    const store = await loadStore(storage);

    await Promise.allSettled([store.saveState({ count: 1 }), store.saveState({ isLocked: true })]);

    expect(JSON.parse(storage.items.get("test"))).toEqual({ isLocked: true, count: 1 });
  });
});

describe("wiping", () => {
  it.each([
    ["sign_out", "sign_out", false],
    ["sign_out", "deletion", false],
    ["deletion", "sign_out", true],
    ["deletion", "deletion", false],
  ])("with wipeOn %s, a %s keeps the data: %p", async (wipeOn, reason, isKept) => {
    const storage = createFakeStorage();
    const store = await loadStore(storage, wipeOn);
    await store.saveState({ count: 3 });

    await store.wipeState(reason);

    expect(storage.items.has("test")).toBe(isKept);
    expect(store.getState().count).toBe(isKept ? 3 : 0);
  });

  it("leaves nothing behind when a write is still pending", async () => {
    const storage = createFakeStorage();
    const store = await loadStore(storage);

    await Promise.all([store.saveState({ count: 3 }), store.wipeState("sign_out")]);

    expect(storage.items.size).toBe(0);
  });
});
