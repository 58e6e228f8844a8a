/** Decides when the app locks, and when it shows the system's authentication prompt. */

import type { AppStateStatus } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import { logError } from "@/lib/errors";
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  BiometricsService,
} from "@/services/biometrics.service";

/** Starts when a system dialog backgrounds the app. After expiry, the app locks on its return. */
export const SYSTEM_DIALOG_TIMEOUT_MS = 60_000;

interface LockState {
  isLocked: boolean;
  isForeground: boolean;
  isAuthenticating: boolean;
  /** Whether the prompt should open by itself. It is true once for each time the app locks. */
  isPromptDue: boolean;
  hasFailed: boolean;
}

export interface LockStore extends Omit<StoreApi<LockState>, "setState"> {
  handleAppStatus: (status: AppStateStatus) => void;
  /** Shows the prompt, and unlocks unless it fails or is canceled. */
  authenticate: (prompt: AuthenticationPrompt) => Promise<AuthenticationResult>;
  /** Runs `showDialog` without locking. Android reports its own dialogs as `background`. */
  runSystemDialog: <Result>(showDialog: () => Promise<Result>) => Promise<Result>;
}

interface LockStoreOptions {
  biometrics: BiometricsService;
  initialStatus: AppStateStatus;
  isEnabled: () => boolean;
}

/** A phone without a screen lock cannot authenticate anyone; refusing would lock its owner out. */
export function isAccessGranted(result: AuthenticationResult): boolean {
  return result === "success" || result === "unavailable";
}

export function createLockStore({
  biometrics,
  initialStatus,
  isEnabled,
}: LockStoreOptions): LockStore {
  const { setState, ...store } = createStore<LockState>(() => ({
    isLocked: isEnabled(),
    isForeground: initialStatus === "active",
    isAuthenticating: false,
    isPromptDue: isEnabled(),
    hasFailed: false,
  }));
  let openDialogCount = 0;
  let dialogBackgroundedAtMs: number | null = null;

  function lockApp(): void {
    if (!isEnabled()) return;
    // Android's passcode screen also backgrounds the app. Prompting after it would be a loop.
    setState({ isLocked: true, isPromptDue: !store.getState().isAuthenticating });
  }

  function handleBackground(): void {
    if (openDialogCount === 0) lockApp();
    else dialogBackgroundedAtMs ??= Date.now();
  }

  function handleForeground(): void {
    if (dialogBackgroundedAtMs === null) return;
    // The absolute value also covers a clock that was set back.
    if (Math.abs(Date.now() - dialogBackgroundedAtMs) > SYSTEM_DIALOG_TIMEOUT_MS) lockApp();
    dialogBackgroundedAtMs = null;
  }

  return {
    ...store,
    handleAppStatus: (status) => {
      if (status === "background") handleBackground();
      if (status === "active") handleForeground();
      setState({ isForeground: status === "active" });
    },
    authenticate: async (prompt) => {
      if (store.getState().isAuthenticating) return "canceled";
      setState({ isAuthenticating: true, isPromptDue: false, hasFailed: false });
      const result = await biometrics.authenticate(prompt).catch((error: unknown) => {
        logError("Authenticating", error);
        return "failure" as const;
      });
      setState({ isAuthenticating: false, hasFailed: result === "failure" });
      if (isAccessGranted(result)) setState({ isLocked: false });
      return result;
    },
    runSystemDialog: async (showDialog) => {
      openDialogCount += 1;
      try {
        return await showDialog();
      } finally {
        openDialogCount -= 1;
      }
    },
  };
}
