/** Blocked DNS responses by local day and category. No domain name is kept. */

import { z } from "zod";

import { getLocalDate } from "@/lib/format";
import type { JournalBatch } from "@/modules/vpn-tunnel/types";
import type { Services } from "@/services/ServicesContext";
import { createPersistedStore, type PersistedStore } from "@/services/state/persistedStore";

/** Older days are dropped. It exceeds the chart's week, in case a wrong clock left future days. */
const MAX_DAY_COUNT = 31;

const dayCountsSchema = z.object({
  ads: z.number(),
  trackers: z.number(),
  phishing: z.number(),
  adult: z.number(),
});

const countsSchema = z.object({
  /** Keyed by `YYYY-MM-DD`. */
  days: z.record(z.string(), dayCountsSchema),
  /** Keeps a replayed journal batch from being counted twice. */
  lastBatchId: z.string().nullable(),
});

export type DayCounts = z.infer<typeof dayCountsSchema>;
type Counts = z.infer<typeof countsSchema>;
export type CountsStore = PersistedStore<Counts>;

export const ZERO_COUNTS: DayCounts = { ads: 0, trackers: 0, phishing: 0, adult: 0 };

export function createCountsStore({ storage }: Pick<Services, "storage">): Promise<CountsStore> {
  return createPersistedStore({
    storage,
    key: "shieldCounts",
    schema: countsSchema,
    defaults: { days: {}, lastBatchId: null },
    wipeOn: "sign_out",
  });
}

export function getTotalCount({ ads, trackers, phishing, adult }: DayCounts): number {
  return ads + trackers + phishing + adult;
}

/**
 * Adds each bucket to the local day on which it starts. Every time zone's midnight falls on a
 * 15-minute boundary, so no bucket spans two days. Adding the same batch again changes nothing.
 */
export function addBatchCounts(counts: Counts, batch: JournalBatch): Counts {
  if (counts.lastBatchId === batch.id) return counts;
  const days = { ...counts.days };
  for (const bucket of batch.counts) {
    const date = getLocalDate(bucket.bucket_start_ms);
    const day = days[date] ?? ZERO_COUNTS;
    days[date] = {
      ads: day.ads + bucket.ads,
      trackers: day.trackers + bucket.trackers,
      phishing: day.phishing + bucket.phishing,
      adult: day.adult + bucket.adult,
    };
  }
  const latestDays = Object.entries(days)
    .sort(([firstDate], [secondDate]) => firstDate.localeCompare(secondDate))
    .slice(-MAX_DAY_COUNT);
  return { days: Object.fromEntries(latestDays), lastBatchId: batch.id };
}
