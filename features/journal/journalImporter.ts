/**
 * Imports each journal batch exactly once. A batch is acknowledged only after it is on disk, and
 * each store ignores a batch that it already has, so the app can be killed at any point.
 */

import { addBatchSessions, type HistoryStore } from "@/features/history/historyStore";
import { addBatchCounts, type CountsStore } from "@/features/shield/countsStore";
import type { JournalBatch } from "@/modules/vpn-tunnel/types";
import type { TunnelService } from "@/services/tunnel.service";

interface JournalImporterOptions {
  tunnel: TunnelService;
  historyStore: HistoryStore;
  countsStore: CountsStore;
}

interface JournalImporter {
  /** Imports until the journal is empty. Concurrent calls run one after another. */
  importJournal: () => Promise<void>;
  /** Discards a batch that is being read, so that it does not outlive a wipe. */
  cancelImport: () => void;
}

export function createJournalImporter({
  tunnel,
  historyStore,
  countsStore,
}: JournalImporterOptions): JournalImporter {
  let lastImport = Promise.resolve();
  let isCanceled = false;

  async function saveBatch(batch: JournalBatch): Promise<void> {
    await Promise.all([
      batch.sessions.length > 0 &&
        historyStore.saveState(addBatchSessions(historyStore.getState(), batch)),
      batch.counts.length > 0 &&
        countsStore.saveState(addBatchCounts(countsStore.getState(), batch)),
    ]);
  }

  async function importBatches(): Promise<void> {
    isCanceled = false;
    let batch = await tunnel.readJournal();
    while (batch !== null && !isCanceled) {
      await saveBatch(batch);
      await tunnel.acknowledgeJournal(batch.id);
      batch = await tunnel.readJournal();
    }
  }

  return {
    importJournal: () => {
      lastImport = lastImport.then(importBatches, importBatches);
      return lastImport;
    },
    cancelImport: () => {
      isCanceled = true;
    },
  };
}
