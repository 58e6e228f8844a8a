/** A zustand store whose fields are validated on load and written on each update. */

import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { AppError, logError } from "@/lib/errors";
import type { StorageService } from "@/services/storage.service";

import type { WipeHandler, WipeReason } from "./WipeContext";

interface PersistedStoreOptions<Schema extends z.ZodObject> {
  storage: StorageService;
  key: string;
  schema: Schema;
  /** The value of each field that was never stored. */
  defaults: z.infer<Schema>;
  /** Replaces `defaults` for a field that is stored but unreadable, so a protection stays on. */
  fallbacks?: Partial<z.infer<Schema>>;
  /** `sign_out` for an account's data, `deletion` for preferences that outlive a sign-out. */
  wipeOn: WipeReason;
}

export interface PersistedStore<State> extends Omit<StoreApi<State>, "setState"> {
  /** Applies `changes` at once. Resolves when they are stored, or rejects with `storage_failed`. */
  saveState: (changes: Partial<State>) => Promise<void>;
  wipeState: WipeHandler;
}

const recordSchema = z.record(z.string(), z.unknown());

async function loadState<Schema extends z.ZodObject>({
  storage,
  key,
  schema,
  defaults,
  fallbacks,
}: PersistedStoreOptions<Schema>): Promise<z.infer<Schema>> {
  const fallbackState = { ...defaults, ...fallbacks };
  let record: Record<string, unknown>;
  try {
    const text = await storage.getItem(key);
    record = { ...defaults, ...recordSchema.parse(JSON.parse(text ?? "{}")) };
  } catch (error) {
    logError(`Loading "${key}"`, error);
    return fallbackState;
  }

  // Fields are validated one by one, so that one invalid field does not discard the others.
  const validFields: Record<string, unknown> = {};
  for (const [field, fieldSchema] of Object.entries<z.ZodType>(schema.shape)) {
    const result = fieldSchema.safeParse(record[field]);
    if (result.success) validFields[field] = result.data;
    else logError(`Loading "${key}.${field}"`, result.error);
  }
  return { ...fallbackState, ...validFields };
}

export async function createPersistedStore<Schema extends z.ZodObject>(
  options: PersistedStoreOptions<Schema>,
): Promise<PersistedStore<z.infer<Schema>>> {
  const { storage, key, defaults, wipeOn } = options;
  const initialState = await loadState(options);
  const { setState, ...store } = createStore<z.infer<Schema>>(() => initialState);
  let lastWrite = Promise.resolve();

  /** Runs writes in order, so that an older state never overwrites a newer one. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write, write).catch((cause: unknown) => {
      throw new AppError("storage_failed", `Writing "${key}" failed`, { cause });
    });
    return lastWrite;
  }

  return {
    ...store,
    saveState: (changes) => {
      setState(changes);
      return enqueueWrite(() => storage.setItem(key, JSON.stringify(store.getState())));
    },
    wipeState: async (reason) => {
      if (wipeOn === "deletion" && reason !== "deletion") return;
      setState(defaults);
      await enqueueWrite(() => storage.removeItem(key));
    },
  };
}
