/** Stores an allowlist of queries on the phone, without an expiry, and validates them on load. */

import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { dehydrate, partialMatchKey, QueryClient, type QueryKey } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import { z } from "zod";

import { logError } from "@/lib/errors";
import type { StorageService } from "@/services/storage.service";

/** Admits queries to the offline cache, which is not encrypted: no email, IP address or token. */
export interface OfflineQuery {
  /** Matches each query whose key starts with this one. */
  queryKey: QueryKey;
  /** Stored data that fails this schema is discarded. */
  schema: z.ZodType;
}

const STORAGE_KEY = "offlineCache";

const entriesSchema = z.array(
  z.object({ queryKey: z.array(z.unknown()), data: z.unknown(), updatedAt: z.number() }),
);
type Entries = z.infer<typeof entriesSchema>;

function serializeCache({ clientState }: PersistedClient): string {
  const entries: Entries = clientState.queries.map(({ queryKey, state }) => ({
    queryKey: [...queryKey],
    data: state.data,
    updatedAt: state.dataUpdatedAt,
  }));
  return JSON.stringify(entries);
}

function parseEntries(text: string): Entries {
  try {
    return entriesSchema.parse(JSON.parse(text));
  } catch (error) {
    logError(`Loading "${STORAGE_KEY}"`, error);
    return [];
  }
}

/** The persister writes after each event of any query, even one that is not in the cache. */
function skipUnchangedWrites(storage: StorageService): StorageService {
  let storedText: string | null = null;
  return {
    getItem: (key) => storage.getItem(key),
    setItem: async (key, text) => {
      if (text !== storedText) await storage.setItem(key, text);
      storedText = text;
    },
    removeItem: (key) => {
      storedText = null;
      return storage.removeItem(key);
    },
  };
}

export function createPersistOptions(
  storage: StorageService,
  offlineQueries: OfflineQuery[],
): Omit<PersistQueryClientOptions, "queryClient"> {
  function findSchema(queryKey: QueryKey): z.ZodType | undefined {
    return offlineQueries.find((query) => partialMatchKey(queryKey, query.queryKey))?.schema;
  }

  function deserializeCache(text: string): PersistedClient {
    const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    for (const { queryKey, data, updatedAt } of parseEntries(text)) {
      if (findSchema(queryKey)?.safeParse(data).success) {
        client.setQueryData(queryKey, data, { updatedAt });
      }
    }
    return { buster: "", timestamp: Date.now(), clientState: dehydrate(client) };
  }

  return {
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage: skipUnchangedWrites(storage),
      key: STORAGE_KEY,
      // Changes are rare, and a delayed write is lost if the system suspends and ends the app.
      throttleTime: 0,
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    dehydrateOptions: {
      // The library's default would drop a query's last good data after a failed refetch.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && findSchema(queryKey) !== undefined,
    },
  };
}
