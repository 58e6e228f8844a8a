/** The latest transfer rates, sampled while the screen is visible. */

import { useEffect, useState } from "react";

import { useTunnelStore } from "@/features/tunnel/TunnelProvider";
import { SESSION_POLL_INTERVAL_MS, useSessionPolling } from "@/features/tunnel/useSessionPolling";
import { useIsScreenVisible } from "@/features/tunnel/visibility";
import type { ActiveSession } from "@/modules/vpn-tunnel/types";

import { computeSample, SAMPLE_COUNT, type ThroughputSample } from "./throughput";

/** A reading that follows the last sample sooner than this came from an event, and is skipped. */
const MIN_SAMPLE_INTERVAL_MS = SESSION_POLL_INTERVAL_MS / 2;

/** Returns up to `SAMPLE_COUNT` samples, oldest first. There are none at first. */
export function useThroughput(): ThroughputSample[] {
  const store = useTunnelStore();
  const isVisible = useIsScreenVisible();
  const [samples, setSamples] = useState<ThroughputSample[]>([]);
  useSessionPolling();

  useEffect(() => {
    if (!isVisible) return;
    let baseline: ActiveSession | null = null;
    const unsubscribe = store.subscribe(({ session }, previous) => {
      if (session === previous.session) return;
      if (session === null || session.id !== baseline?.id) {
        baseline = session;
        setSamples([]);
      } else if (session.duration_ms - baseline.duration_ms >= MIN_SAMPLE_INTERVAL_MS) {
        const sample = computeSample(baseline, session);
        baseline = session;
        setSamples((earlierSamples) => [...earlierSamples, sample].slice(-SAMPLE_COUNT));
      }
    });
    return () => {
      unsubscribe();
      setSamples([]);
    };
  }, [isVisible, store]);

  return samples;
}
