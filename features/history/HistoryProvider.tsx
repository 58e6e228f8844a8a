/** Provides the history store, and the hook that reads and deletes sessions. */

import type { PropsWithChildren, ReactNode } from "react";
import { useStore } from "zustand";

import { createRequiredContext } from "@/lib/createRequiredContext";
import type { JournalSession } from "@/modules/vpn-tunnel/types";
import { StoreProvider } from "@/services/state/StoreProvider";
import { useErrorToast } from "@/ui";

import { createHistoryStore, type HistoryStore } from "./historyStore";

const [HistoryContext, useHistoryStore] = createRequiredContext<HistoryStore>("History");

export { useHistoryStore };

export function HistoryProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <StoreProvider context={HistoryContext} createStore={createHistoryStore}>
      {children}
    </StoreProvider>
  );
}

interface SessionHistory {
  sessions: JournalSession[];
  deleteSession: (sessionId: string) => void;
  clearSessions: () => void;
}

export function useHistory(): SessionHistory {
  const store = useHistoryStore();
  const sessions = useStore(store, (state) => state.sessions);
  const showErrorToast = useErrorToast();

  function saveSessions(remainingSessions: JournalSession[]): void {
    store.saveState({ sessions: remainingSessions }).catch(showErrorToast);
  }

  return {
    sessions,
    deleteSession: (sessionId) =>
      saveSessions(store.getState().sessions.filter(({ id }) => id !== sessionId)),
    clearSessions: () => saveSessions([]),
  };
}
