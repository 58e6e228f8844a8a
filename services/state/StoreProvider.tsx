/** Creates a feature's store from the services and provides it once it has loaded. */

import { type Context, type ReactNode, useEffect, useState } from "react";

import { type Services, useServices } from "@/services/ServicesContext";

import { useWipeHandler, type WipeHandler } from "./WipeContext";

interface FeatureStore {
  getState: () => unknown;
  /** Runs on sign-out and deletion. */
  wipeState?: WipeHandler;
}

interface StoreProviderProps<Store> {
  context: Context<Store | null>;
  /** Must keep its identity between renders, because a new function creates a new store. */
  createStore: (services: Services) => Store | Promise<Store>;
  children: ReactNode;
}

export function StoreProvider<Store extends FeatureStore>({
  context: StoreContext,
  createStore,
  children,
}: StoreProviderProps<Store>): ReactNode {
  const services = useServices();
  const [store, setStore] = useState<Store | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    Promise.resolve(createStore(services)).then(setStore, setError);
  }, [createStore, services]);

  useWipeHandler((reason) => store?.wipeState?.(reason));

  if (error) throw error;
  return store && <StoreContext value={store}>{children}</StoreContext>;
}
