/** Provides the TanStack Query client, and renders its children once the offline cache is loaded. */

import { focusManager, onlineManager, QueryClient, useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { useServices } from "@/services/ServicesContext";
import { useWipeHandler } from "@/services/state/WipeContext";

import { createPersistOptions, type OfflineQuery } from "./offlineCache";

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request is always attempted, once, so that a screen shows its error and Retry promptly.
      queries: { networkMode: "always", retry: false, refetchOnReconnect: true, gcTime: Infinity },
      // Mutation variables hold passwords, so they are dropped as soon as their screen closes.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

function RestoreBoundary({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

export function QueryProvider({
  offlineQueries,
  children,
}: PropsWithChildren<{ offlineQueries: OfflineQuery[] }>): ReactNode {
  const { appState, network, storage } = useServices();
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage, offlineQueries));

  useEffect(() => {
    const updateFocus = (): void => focusManager.setFocused(appState.getStatus() === "active");
    updateFocus();
    return appState.onChange(updateFocus);
  }, [appState]);
  useEffect(
    () => network.onChange((isConnected) => onlineManager.setOnline(isConnected)),
    [network],
  );

  useWipeHandler(async () => {
    // Mounted queries are reset, because their observers do not notice a removal.
    for (const query of client.getQueryCache().getAll()) query.reset();
    client.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    await persistOptions.persister.removeClient();
  });

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <RestoreBoundary>{children}</RestoreBoundary>
    </PersistQueryClientProvider>
  );
}
