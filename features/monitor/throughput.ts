/** Derives transfer rates from the session's byte counts, and turns them into a chart line. */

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

/** An SVG path through `points`. Each curve is level at both ends, so it never overshoots. */
export function buildLinePath(points: { x: number; y: number }[]): string {
  return points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (previous === undefined) return `M${x} ${y}`;
      const middleX = (previous.x + x) / 2;
      return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
    })
    .join("");
}
