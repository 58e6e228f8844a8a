/** Sends a request that removes this phone's peer, whose reply could not return through the tunnel. */

import { useConnectFlow } from "@/features/tunnel/ConnectFlowProvider";
import { useTunnelStore } from "@/features/tunnel/TunnelProvider";
import { useDisconnectAndWait } from "@/features/tunnel/useDisconnectAndWait";

/** If the request fails, such as for a wrong password, a tunnel that was running connects again. */
export function useSendDisconnected(): (sendRequest: () => Promise<unknown>) => Promise<void> {
  const tunnelStore = useTunnelStore();
  const disconnectAndWait = useDisconnectAndWait();
  const { connect } = useConnectFlow();

  return async (sendRequest) => {
    const wasRunning = tunnelStore.getState().status.state !== "disconnected";
    await disconnectAndWait();
    try {
      await sendRequest();
    } catch (error) {
      if (wasRunning) connect();
      throw error;
    }
  };
}
