/** Whether the user is signed in, and why the last sign-in ended. */

import { createStore, type StoreApi } from "zustand/vanilla";

import { logError } from "@/lib/errors";
import type { Services } from "@/services/ServicesContext";

export interface AuthState {
  isSignedIn: boolean;
  /** True if the user signed in since the app started. */
  isNewSignIn: boolean;
  /** `signed_out`, or the error code with which the API ended the sign-in. */
  endReason: string | null;
  markSignedIn: () => void;
}

export type AuthStore = StoreApi<AuthState>;

type AuthServices = Pick<Services, "session" | "storage">;

const HAS_LAUNCHED_KEY = "hasLaunched";

/**
 * The iOS keychain outlives an uninstall, but the settings do not. Without this check, deleting
 * and reinstalling the app would open the account with the biometric lock off.
 */
async function endSessionOfEarlierInstall({ session, storage }: AuthServices): Promise<void> {
  if ((await storage.getItem(HAS_LAUNCHED_KEY)) !== null) return;
  if (await session.isSignedIn()) await session.endSession("session_expired");
  await storage.setItem(HAS_LAUNCHED_KEY, "true");
}

export async function createAuthStore({ session, storage }: AuthServices): Promise<AuthStore> {
  await endSessionOfEarlierInstall({ session, storage }).catch((error: unknown) =>
    logError("Checking for an earlier install", error),
  );

  const isSignedIn = await session.isSignedIn();
  const endReason = await session.getEndReason();
  const store = createStore<AuthState>((set) => ({
    isSignedIn,
    isNewSignIn: false,
    endReason,
    markSignedIn: () => set({ isSignedIn: true, isNewSignIn: true, endReason: null }),
  }));
  session.onSessionEnd((reason) => store.setState({ isSignedIn: false, endReason: reason }));
  return store;
}
