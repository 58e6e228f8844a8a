/** Timers that run only while their screen is focused and the app is in the foreground. */

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";

import { useServices } from "@/services/ServicesContext";

/** `useCurrentTime` re-renders its component this often. */
const CLOCK_INTERVAL_MS = 60_000;

export function useIsScreenVisible(): boolean {
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const appStatus = useSyncExternalStore(appState.onChange, appState.getStatus);
  return isFocused && appStatus !== "background";
}

/** Calls `callback` when the screen becomes visible, then every `intervalMs` until it is hidden. */
export function useVisibleInterval(callback: () => void, intervalMs: number): void {
  const isVisible = useIsScreenVisible();
  const handleTick = useEffectEvent(callback);

  useEffect(() => {
    if (!isVisible) return;
    handleTick();
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);
}

/** The time in epoch milliseconds, at most a minute old while the screen is visible. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useVisibleInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
  return nowMs;
}
