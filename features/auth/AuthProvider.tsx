/** Provides the sign-in state and the stored profile. */

import { type PropsWithChildren, type ReactNode, useCallback } from "react";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import { createRequiredContext } from "@/lib/createRequiredContext";
import { useServices } from "@/services/ServicesContext";
import { StoreProvider } from "@/services/state/StoreProvider";

import { type AuthState, type AuthStore, createAuthStore } from "./authStore";
import { createProfileStore, type Profile, type ProfileStore } from "./profileStore";

const [AuthContext, useAuthStore] = createRequiredContext<AuthStore>("Auth");
const [ProfileContext, useProfileStore] = createRequiredContext<ProfileStore>("Profile");

export { useProfileStore };

export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <StoreProvider context={AuthContext} createStore={createAuthStore}>
      <StoreProvider context={ProfileContext} createStore={createProfileStore}>
        {children}
      </StoreProvider>
    </StoreProvider>
  );
}

export function useAuth<Value>(selector: (state: AuthState) => Value): Value {
  return useStore(useAuthStore(), selector);
}

export function useIsSignedIn(): boolean {
  return useAuth((state) => state.isSignedIn);
}

/** Stays set after a sign-in expires, until the account's data is wiped. */
export function useProfile(): Profile | null {
  return useStore(useProfileStore(), (state) => state.profile);
}

export function useSaveProfile(): (profile: Profile) => Promise<void> {
  const store = useProfileStore();
  return useCallback(
    async ({ id, email }) => {
      const profile = { id, email };
      if (!shallow(profile, store.getState().profile)) await store.saveState({ profile });
    },
    [store],
  );
}

/** Ends the sign-in for a `reason` that the server announced, unless it has already ended. */
export function useEndSession(): (reason: string) => Promise<void> {
  const { session } = useServices();
  return useCallback(
    async (reason) => {
      if (await session.isSignedIn()) await session.endSession(reason);
    },
    [session],
  );
}
