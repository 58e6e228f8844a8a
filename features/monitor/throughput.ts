/** Derives transfer rates from the session's byte counts. */

import type { ActiveSession } from "@/modules/vpn-tunnel/types";

/** The chart's width in samples, which are a second apart. */
export const SAMPLE_COUNT = 30;

/** Bytes per second. */
export interface ThroughputSample {
  download: number;
  upload: number;
}

/** `current` must be a later reading of the same session. */
export function computeSample(previous: ActiveSession, current: ActiveSession): ThroughputSample {
  const elapsedSeconds = (current.duration_ms - previous.duration_ms) / 1000;
  return {
    download: (current.bytes_in - previous.bytes_in) / elapsedSeconds,
    upload: (current.bytes_out - previous.bytes_out) / elapsedSeconds,
  };
}
