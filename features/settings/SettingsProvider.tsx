/** Provides the settings store, and the hooks that read and change it. */

import type { PropsWithChildren, ReactNode } from "react";
import { useStore } from "zustand";

import { createRequiredContext } from "@/lib/createRequiredContext";
import { StoreProvider } from "@/services/state/StoreProvider";
import { useErrorToast } from "@/ui";

import { createSettingsStore, type Settings, type SettingsStore } from "./settingsStore";

const [SettingsContext, useSettingsStore] = createRequiredContext<SettingsStore>("Settings");

export { useSettingsStore };

export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <StoreProvider context={SettingsContext} createStore={createSettingsStore}>
      {children}
    </StoreProvider>
  );
}

export function useSettings<Value>(selector: (settings: Settings) => Value): Value {
  return useStore(useSettingsStore(), selector);
}

/** Returns a function that applies `changes` at once, and shows a toast if storing them fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useSettingsStore();
  const showErrorToast = useErrorToast();
  return (changes) => {
    store.saveState(changes).catch(showErrorToast);
  };
}
