import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { z } from "zod";

import { createFakeStorage } from "@/test/fakes/fakeStorage";

import { createPersistOptions } from "./offlineCache";

const OFFLINE_QUERIES = [{ queryKey: ["servers"], schema: z.array(z.string()) }];

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

async function saveCache(queryClient) {
  const storage = createFakeStorage();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage, OFFLINE_QUERIES) });
  return storage;
}

async function restoreCache(storage) {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient,
    ...createPersistOptions(storage, OFFLINE_QUERIES),
  });
  return queryClient;
}

it("restores data of any age", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["servers"], ["Dallas"], { updatedAt: Date.parse("2001-01-01") });

  const restoredClient = await restoreCache(await saveCache(queryClient));

  expect(restoredClient.getQueryData(["servers"])).toEqual(["Dallas"]);
});

it("stores no query outside the allowlist", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["account"], { email: "user@example.com" });

  const storage = await saveCache(queryClient);

  expect([...storage.items.values()]).toEqual(["[]"]);
});

it("keeps a query's last data after a failed refetch", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["servers"], ["Dallas"]);
  await queryClient.prefetchQuery({
    queryKey: ["servers"],
    queryFn: () => Promise.reject(new Error("Offline")),
  });

  const restoredClient = await restoreCache(await saveCache(queryClient));

  expect(restoredClient.getQueryData(["servers"])).toEqual(["Dallas"]);
});

it("discards only the entry that fails its schema", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["servers", "valid"], ["Dallas"]);
  queryClient.setQueryData(["servers", "invalid"], 42);

  const restoredClient = await restoreCache(await saveCache(queryClient));

  expect(restoredClient.getQueriesData({})).toEqual([[["servers", "valid"], ["Dallas"]]]);
});
