/** Names the likely reason why the tunnel protects nothing, from the status and cached data. */

import type { ConnectionStatus } from "@/features/tunnel/tunnelStore";
import type { TunnelFailure } from "@/modules/vpn-tunnel/types";

export type LikelyCause =
  | TunnelFailure
  | "no_apps_selected"
  | "captive_portal"
  | "portal_sign_in"
  | "no_subscription"
  | "subscription_unconfirmed"
  | "server_offline";

interface CauseInput {
  status: ConnectionStatus;
  /** By the cached subscription, which cannot be refreshed while traffic is blocked. */
  hasAccessEnded: boolean;
  isServerOffline: boolean;
}

export function findLikelyCause({
  status,
  hasAccessEnded,
  isServerOffline,
}: CauseInput): LikelyCause | null {
  if (status.state === "connected") {
    return status.split_status === "no_apps_selected" ? "no_apps_selected" : null;
  }
  if (status.portal_sign_in) return "portal_sign_in";
  if (status.network === "captive_portal") return "captive_portal";
  if (status.state === "disconnected" && hasAccessEnded) return "no_subscription";
  if (status.failure !== "server_unreachable") return status.failure;
  if (hasAccessEnded) return "subscription_unconfirmed";
  return isServerOffline ? "server_offline" : "server_unreachable";
}
