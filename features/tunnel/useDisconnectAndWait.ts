/** Disconnects without a confirmation, for flows whose next request must not use the tunnel. */

import { useServices } from "@/services/ServicesContext";

import { useTunnelStore } from "./TunnelProvider";

/** The returned function resolves once the engine has closed the TUN. */
export function useDisconnectAndWait(): () => Promise<void> {
  const { tunnel } = useServices();
  const store = useTunnelStore();
  return () => store.trackRequest(tunnel.disconnect());
}
