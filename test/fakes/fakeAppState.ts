/** An app state that tests move between foreground and background. */

import type { AppStateStatus } from "react-native";

import type { AppStateService } from "@/services/app-state.service";

export interface FakeAppState extends AppStateService {
  setStatus: (status: AppStateStatus) => void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(status: AppStateStatus) => void>();
  let currentStatus: AppStateStatus = "active";
  return {
    getStatus: () => currentStatus,
    onChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setStatus: (status) => {
      currentStatus = status;
      for (const listener of listeners) listener(status);
    },
  };
}
