/** Moves the sessions and blocked counts in the engine's journal into the app's stores. */

import { useEffect, useState } from "react";

import { useHistoryStore } from "@/features/history/HistoryProvider";
import { useCountsStore } from "@/features/shield/CountsProvider";
import { useTunnelStore } from "@/features/tunnel/TunnelProvider";
import { logError } from "@/lib/errors";
import { useServices } from "@/services/ServicesContext";
import { useWipeHandler } from "@/services/state/WipeContext";

import { createJournalImporter } from "./journalImporter";

export function useJournalImport(): void {
  const { appState, tunnel } = useServices();
  const tunnelStore = useTunnelStore();
  const historyStore = useHistoryStore();
  const countsStore = useCountsStore();
  const [importer] = useState(() => createJournalImporter({ tunnel, historyStore, countsStore }));

  useWipeHandler(importer.cancelImport);

  useEffect(() => {
    // In the background the journal accumulates instead, which saves a write per blocked response.
    function importIfNeeded(): void {
      const { has_journal_entries } = tunnelStore.getState().status;
      if (!has_journal_entries || appState.getStatus() === "background") return;
      // The engine keeps the batch, so the next trigger tries again.
      importer.importJournal().catch((error: unknown) => logError("Importing the journal", error));
    }

    importIfNeeded();
    const unsubscribeFromAppState = appState.onChange(importIfNeeded);
    const unsubscribeFromStore = tunnelStore.subscribe(({ status }, previous) => {
      if (status !== previous.status) importIfNeeded();
    });
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromStore();
    };
  }, [appState, importer, tunnelStore]);
}
