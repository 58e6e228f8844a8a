/** The address behind each saved check. The server has only its hash, which cannot be checked. */

import { z } from "zod";

import type { Services } from "@/services/ServicesContext";
import { createPersistedStore, type PersistedStore } from "@/services/state/persistedStore";

const schema = z.object({ emailByCheckId: z.record(z.string(), z.string()) });

export type AddressStore = PersistedStore<z.infer<typeof schema>>;

export function createAddressStore({
  secureStorage,
}: Pick<Services, "secureStorage">): Promise<AddressStore> {
  return createPersistedStore({
    storage: secureStorage,
    key: "breachAddresses",
    schema,
    defaults: { emailByCheckId: {} },
    wipeOn: "sign_out",
  });
}

export function saveAddress(store: AddressStore, checkId: string, email: string): Promise<void> {
  return store.saveState({
    emailByCheckId: { ...store.getState().emailByCheckId, [checkId]: email },
  });
}

export async function removeAddresses(store: AddressStore, checkIds: string[]): Promise<void> {
  if (checkIds.length === 0) return;
  const entries = Object.entries(store.getState().emailByCheckId);
  const remainingEntries = entries.filter(([checkId]) => !checkIds.includes(checkId));
  await store.saveState({ emailByCheckId: Object.fromEntries(remainingEntries) });
}
