/** A network service whose connectivity a test sets. */

import type { NetworkService } from "@/services/network.service";

export interface FakeNetwork extends NetworkService {
  setConnected: (isConnected: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    isConnected: async () => isConnected,
    onChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected: (value) => {
      isConnected = value;
      for (const listener of listeners) listener(value);
    },
  };
}
