/** Provides the store of blocked counts, and the hooks that read it. */

import dayjs from "dayjs";
import type { PropsWithChildren, ReactNode } from "react";
import { useStore } from "zustand";

import { useCurrentTime } from "@/features/tunnel/visibility";
import { createRequiredContext } from "@/lib/createRequiredContext";
import { getLocalDate } from "@/lib/format";
import { StoreProvider } from "@/services/state/StoreProvider";

import {
  type CountsStore,
  createCountsStore,
  type DayCounts,
  getTotalCount,
  ZERO_COUNTS,
} from "./countsStore";

const DAYS_PER_WEEK = 7;

const [CountsContext, useCountsStore] = createRequiredContext<CountsStore>("Counts");

export { useCountsStore };

export function CountsProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <StoreProvider context={CountsContext} createStore={createCountsStore}>
      {children}
    </StoreProvider>
  );
}

export function useTodayCounts(): DayCounts {
  const today = getLocalDate(useCurrentTime());
  return useStore(useCountsStore(), ({ days }) => days[today] ?? ZERO_COUNTS);
}

/** The total of each of the last seven days, ending with today. */
export function useWeekTotals(): { date: string; total: number }[] {
  const nowMs = useCurrentTime();
  const days = useStore(useCountsStore(), (state) => state.days);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const daysAgo = DAYS_PER_WEEK - 1 - index;
    const date = getLocalDate(dayjs(nowMs).subtract(daysAgo, "day").valueOf());
    return { date, total: getTotalCount(days[date] ?? ZERO_COUNTS) };
  });
}
