/** Whether the user is signed in, and why the last sign-in ended. */

import { createStore, type StoreApi } from "zustand/vanilla";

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

export async function createAuthStore({ session }: Pick<Services, "session">): Promise<AuthStore> {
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
