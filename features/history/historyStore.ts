/** The finished VPN sessions. They exist only on this phone. */

import { z } from "zod";

import type { JournalBatch, JournalSession } from "@/modules/vpn-tunnel/types";
import type { Services } from "@/services/ServicesContext";
import { createPersistedStore, type PersistedStore } from "@/services/state/persistedStore";

/** Older sessions are dropped, which keeps the document under Android's 2 MB limit for one item. */
export const MAX_SESSION_COUNT = 5000;

const sessionSchema: z.ZodType<JournalSession> = z.object({
  id: z.string(),
  server_id: z.string(),
  server_city: z.string(),
  started_at_ms: z.number(),
  ended_at_ms: z.number(),
  bytes_in: z.number(),
  bytes_out: z.number(),
  end_reason: z.enum(["user", "network_lost", "kill_switch", "error"]),
});

const historySchema = z.object({
  /** Newest first. An invalid record is dropped without losing the others. */
  sessions: z
    .array(sessionSchema.nullable().catch(null))
    .transform((sessions) => sessions.filter((session) => session !== null)),
  /** Keeps a replayed journal batch from restoring a session that the user has deleted. */
  lastBatchId: z.string().nullable(),
});

type History = z.infer<typeof historySchema>;
export type HistoryStore = PersistedStore<History>;

export function createHistoryStore({ storage }: Pick<Services, "storage">): Promise<HistoryStore> {
  return createPersistedStore({
    storage,
    key: "history",
    schema: historySchema,
    defaults: { sessions: [], lastBatchId: null },
    wipeOn: "sign_out",
  });
}

/** Adding the same batch again changes nothing. */
export function addBatchSessions(history: History, batch: JournalBatch): History {
  if (history.lastBatchId === batch.id) return history;
  const sessionsById = new Map(
    [...history.sessions, ...batch.sessions].map((session) => [session.id, session]),
  );
  const sessions = [...sessionsById.values()]
    .sort((first, second) => second.started_at_ms - first.started_at_ms)
    .slice(0, MAX_SESSION_COUNT);
  return { sessions, lastBatchId: batch.id };
}
