/** How every screen names and colors the tunnel's state. */

import { useTranslation } from "react-i18next";

import type { TunnelState } from "@/modules/vpn-tunnel/types";
import type { Tone } from "@/theme";
import type { IconName } from "@/ui";

import { useTunnel } from "./TunnelProvider";
import { useIsOnline } from "./useIsOnline";

interface StateAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

const APPEARANCES: Record<TunnelState | "no_network", Omit<StateAppearance, "label">> = {
  disconnected: { tone: "neutral", icon: "shield-off-outline" },
  connecting: { tone: "warning", icon: "shield-sync-outline" },
  connected: { tone: "success", icon: "shield-check" },
  reconnecting: { tone: "warning", icon: "shield-sync-outline" },
  blocked: { tone: "danger", icon: "shield-lock" },
  no_network: { tone: "neutral", icon: "wifi-off" },
};

export function useStateAppearance(): StateAppearance {
  const { t } = useTranslation("tunnel");
  const state = useTunnel(({ status }) => status.state);
  const displayedState = useIsOnline() ? state : "no_network";
  return { label: t(`state.${displayedState}`), ...APPEARANCES[displayedState] };
}
