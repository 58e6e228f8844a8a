import { createHistoryStore, MAX_SESSION_COUNT } from "@/features/history/historyStore";
import { createCountsStore } from "@/features/shield/countsStore";
import journalFixture from "@/modules/vpn-tunnel/fixtures/journal-batch.json";
import { createFakeStorage } from "@/test/fakes/fakeStorage";
import { createFakeTunnel } from "@/test/fakes/fakeTunnel";
import { buildBatch, buildBucket, buildSession } from "@/test/tunnel";

import { createJournalImporter } from "./journalImporter";

const NOON_BUCKET = buildBucket({ bucket_start_ms: new Date(2027, 0, 8, 12).getTime(), ads: 3 });

let storage;
let tunnel;

beforeEach(() => {
  storage = createFakeStorage();
  tunnel = createFakeTunnel();
});

/** Loads the stores from storage, as each start of the app does. */
async function startApp() {
  const historyStore = await createHistoryStore({ storage });
  const countsStore = await createCountsStore({ storage });
  return {
    historyStore,
    countsStore,
    ...createJournalImporter({ tunnel, historyStore, countsStore }),
  };
}

async function loadStoredData() {
  const { historyStore, countsStore } = await startApp();
  return {
    sessionIds: historyStore.getState().sessions.map(({ id }) => id),
    days: countsStore.getState().days,
  };
}

/** The batch is stored, but the engine still has it. */
async function importWithoutAcknowledgement(app) {
  jest.spyOn(tunnel, "acknowledgeJournal").mockRejectedValueOnce(new Error("Process killed"));
  await expect(app.importJournal()).rejects.toThrow("Process killed");
}

it("stores the sessions of the engine's fixture", async () => {
  tunnel.addJournalBatch(journalFixture);

  await (await startApp()).importJournal();

  expect((await startApp()).historyStore.getState().sessions).toEqual(
    expect.arrayContaining(journalFixture.sessions),
  );
});

it("adds up every batch and empties the journal", async () => {
  tunnel.addJournalBatch(buildBatch({ id: "first", counts: [NOON_BUCKET] }));
  tunnel.addJournalBatch(buildBatch({ id: "second", counts: [NOON_BUCKET] }));

  await (await startApp()).importJournal();

  expect((await loadStoredData()).days["2027-01-08"].ads).toBe(6);
  expect(await tunnel.readJournal()).toBeNull();
});

it("splits a batch at local midnight", async () => {
  const counts = [
    buildBucket({ bucket_start_ms: new Date(2027, 0, 7, 23, 45).getTime(), ads: 2 }),
    buildBucket({ bucket_start_ms: new Date(2027, 0, 8, 0, 0).getTime(), ads: 5 }),
  ];
  tunnel.addJournalBatch(buildBatch({ counts }));

  await (await startApp()).importJournal();

  expect((await loadStoredData()).days).toMatchObject({
    "2027-01-07": { ads: 2 },
    "2027-01-08": { ads: 5 },
  });
});

it("counts a batch once when the app is killed before acknowledging it", async () => {
  tunnel.addJournalBatch(buildBatch({ sessions: [buildSession()], counts: [NOON_BUCKET] }));
  await importWithoutAcknowledgement(await startApp());

  await (await startApp()).importJournal();

  expect(await loadStoredData()).toMatchObject({
    sessionIds: ["session-1"],
    days: { "2027-01-08": { ads: 3 } },
  });
});

it("does not restore a deleted session from a replayed batch", async () => {
  tunnel.addJournalBatch(buildBatch({ sessions: [buildSession()] }));
  const app = await startApp();
  await importWithoutAcknowledgement(app);
  await app.historyStore.saveState({ sessions: [] });

  await app.importJournal();

  expect((await loadStoredData()).sessionIds).toEqual([]);
});

it("stores a batch once on the import after a failed write", async () => {
  tunnel.addJournalBatch(buildBatch({ counts: [NOON_BUCKET] }));
  const app = await startApp();
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));
  await expect(app.importJournal()).rejects.toMatchObject({ code: "storage_failed" });

  await app.importJournal();

  expect((await loadStoredData()).days["2027-01-08"].ads).toBe(3);
});

it("discards a batch that is being read when a wipe begins", async () => {
  const app = await startApp();
  jest.spyOn(tunnel, "readJournal").mockImplementationOnce(async () => {
    app.cancelImport();
    return buildBatch({ sessions: [buildSession()] });
  });

  await app.importJournal();

  expect((await loadStoredData()).sessionIds).toEqual([]);
});

it("drops the oldest session at the limit", async () => {
  const sessions = Array.from({ length: MAX_SESSION_COUNT + 1 }, (_, index) =>
    buildSession({ id: `session-${index}`, started_at_ms: index }),
  );
  tunnel.addJournalBatch(buildBatch({ sessions }));

  await (await startApp()).importJournal();

  const { sessionIds } = await loadStoredData();
  expect([sessionIds.at(0), sessionIds.at(-1)]).toEqual([
    `session-${MAX_SESSION_COUNT}`,
    "session-1",
  ]);
});

it("keeps the valid sessions beside a corrupt one", async () => {
  storage.seedItem("history", { sessions: [{ id: 7 }, buildSession()] });

  expect((await loadStoredData()).sessionIds).toEqual(["session-1"]);
});
