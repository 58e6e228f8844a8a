/** In-memory storage. Tests read and seed `items` directly. */

import type { StorageService } from "@/services/storage.service";

export interface FakeStorage extends StorageService {
  items: Map<string, string>;
  /** Stores `value` as JSON, the way a persisted store does. */
  seedItem: (key: string, value: unknown) => void;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  return {
    items,
    seedItem: (key, value) => void items.set(key, JSON.stringify(value)),
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
