/** The current security health. */

import { useSettings } from "@/features/settings/SettingsProvider";
import { useSystemStatus, useTunnel } from "@/features/tunnel/TunnelProvider";

import { computeHealth, type Health } from "./health";

export function useHealth(): Health {
  const state = useTunnel(({ status }) => status.state);
  const settings = useSettings((allSettings) => allSettings);
  return computeHealth({ state, settings, system: useSystemStatus() });
}
