/** Runs Connect and Disconnect for every screen, and shows the questions and refusals on the way. */

import { type PropsWithChildren, type ReactNode, useRef, useState } from "react";

import { useRunSystemDialog } from "@/features/lock/LockContext";
import { useNotificationPermission } from "@/features/notifications/useNotificationPermission";
import { useSettingsStore } from "@/features/settings/SettingsProvider";
import { createRequiredContext } from "@/lib/createRequiredContext";
import { hasErrorCode } from "@/lib/errors";
import { useServices } from "@/services/ServicesContext";
import { useErrorToast } from "@/ui";

import { type ConnectPrompt, ConnectPromptSheet } from "./ConnectPromptSheet";
import { DisconnectDialog } from "./DisconnectDialog";
import { useTunnel, useTunnelStore } from "./TunnelProvider";
import { useConnectSteps } from "./useConnectSteps";
import { useDisconnectAndWait } from "./useDisconnectAndWait";

interface ConnectFlow {
  /** False while the tunnel is up or on its way up. */
  canConnect: boolean;
  /** True from a Connect until the engine has it, or until a prompt opens. */
  isPreparing: boolean;
  connect: () => void;
  /** Connects, and turns always-on on once nothing can refuse the connection. */
  enableAlwaysOn: () => void;
  disconnect: () => void;
}

interface ConnectOptions {
  enablesAlwaysOn?: boolean;
  /** The user has read the explanation, so the system may ask for consent. */
  isConsentExplained?: boolean;
}

const [ConnectFlowContext, useConnectFlow] = createRequiredContext<ConnectFlow>("ConnectFlow");

export { useConnectFlow };

export function ConnectFlowProvider({ children }: PropsWithChildren): ReactNode {
  const { tunnel } = useServices();
  const store = useTunnelStore();
  const state = useTunnel(({ status }) => status.state);
  const settingsStore = useSettingsStore();
  const { loadPrerequisites, startTunnel } = useConnectSteps();
  const { requestPermissionOnce } = useNotificationPermission();
  const runSystemDialog = useRunSystemDialog();
  const disconnectAndWait = useDisconnectAndWait();
  const showErrorToast = useErrorToast();
  const [isPreparing, setIsPreparing] = useState(false);
  /** Also covers a second press that arrives before `isPreparing` has rendered. */
  const isRunningRef = useRef(false);
  const [paused, setPaused] = useState<{ prompt: ConnectPrompt; options: ConnectOptions } | null>(
    null,
  );
  const [isDisconnectDialogOpen, setIsDisconnectDialogOpen] = useState(false);

  /** Returns the prompt that stopped the connection, or null once the engine has the request. */
  async function attemptConnect(options: ConnectOptions): Promise<ConnectPrompt | null> {
    const prerequisites = await loadPrerequisites();
    if (await tunnel.isConsentRequired()) {
      if (!options.isConsentExplained) return "consent";
      const consentResult = await runSystemDialog(() => tunnel.requestConsent());
      if (consentResult !== "granted") return consentResult;
    }
    await requestPermissionOnce();
    await startTunnel(prerequisites);
    if (options.enablesAlwaysOn) await settingsStore.saveState({ alwaysOn: true });
    return null;
  }

  function handleConnectError(error: unknown): ConnectPrompt | null {
    if (hasErrorCode(error, "subscription_required")) return "subscription_required";
    if (hasErrorCode(error, "no_apps_selected")) return "no_apps_selected";
    // The devices feature shows its own prompt at the limit.
    if (!hasErrorCode(error, "device_limit_reached")) showErrorToast(error);
    return null;
  }

  async function runConnect(options: ConnectOptions): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPreparing(true);
    setPaused(null);
    const prompt = await attemptConnect(options).catch(handleConnectError);
    setPaused(prompt && { prompt, options });
    setIsPreparing(false);
    isRunningRef.current = false;
  }

  function disconnect(): void {
    const needsConfirmation =
      settingsStore.getState().alwaysOn || store.getState().system.isLockdownEnabled;
    if (needsConfirmation) setIsDisconnectDialogOpen(true);
    else disconnectAndWait().catch(showErrorToast);
  }

  const flow: ConnectFlow = {
    canConnect: state === "disconnected" || state === "blocked",
    isPreparing,
    connect: () => void runConnect({}),
    enableAlwaysOn: () => void runConnect({ enablesAlwaysOn: true }),
    disconnect,
  };

  return (
    <ConnectFlowContext value={flow}>
      {children}
      {paused && (
        <ConnectPromptSheet
          prompt={paused.prompt}
          onContinue={() => void runConnect({ ...paused.options, isConsentExplained: true })}
          onClose={() => setPaused(null)}
        />
      )}
      {isDisconnectDialogOpen && (
        <DisconnectDialog onClose={() => setIsDisconnectDialogOpen(false)} />
      )}
    </ConnectFlowContext>
  );
}
