/** Provides the tunnel store, and the hooks that read it. */

import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useStore } from "zustand";

import { useSettingsStore } from "@/features/settings/SettingsProvider";
import { createRequiredContext } from "@/lib/createRequiredContext";
import type { SystemStatus, TunnelCapabilities } from "@/modules/vpn-tunnel";
import { useServices } from "@/services/ServicesContext";
import { StoreProvider } from "@/services/state/StoreProvider";
import { useWipeHandler } from "@/services/state/WipeContext";

import {
  type ConnectionStatus,
  createTunnelStore,
  type TunnelSnapshot,
  type TunnelStore,
} from "./tunnelStore";

const [TunnelContext, useTunnelStore] = createRequiredContext<TunnelStore>("Tunnel");

export { useTunnelStore };

function TunnelLifecycle(): null {
  const { tunnel } = useServices();
  const store = useTunnelStore();
  const settingsStore = useSettingsStore();

  useEffect(() => store.startListening(), [store]);

  useWipeHandler(() => store.trackRequest(tunnel.wipe()));
  // The next account must not connect by itself. A deletion resets every setting anyway.
  useWipeHandler(async (reason) => {
    if (reason === "sign_out") await settingsStore.saveState({ alwaysOn: false });
  });

  return null;
}

export function TunnelProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <StoreProvider context={TunnelContext} createStore={createTunnelStore}>
      <TunnelLifecycle />
      {children}
    </StoreProvider>
  );
}

export function useTunnel<Value>(selector: (snapshot: TunnelSnapshot) => Value): Value {
  return useStore(useTunnelStore(), selector);
}

export function useConnectionStatus(): ConnectionStatus {
  return useTunnel(({ status }) => status);
}

export function useSystemStatus(): SystemStatus {
  return useTunnel(({ system }) => system);
}

export function useCapabilities(): TunnelCapabilities {
  return useServices().tunnel.getCapabilities();
}
