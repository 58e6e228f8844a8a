/** Signs in or up, and prepares what decides the first signed-in screen. */

import { useQueryClient } from "@tanstack/react-query";

import { useAuth, useProfile, useSaveProfile } from "@/features/auth/AuthProvider";
import type { Credentials } from "@/features/auth/schemas";
import { getSubscriptionQuery } from "@/features/subscription/useSubscription";
import { useLanguage } from "@/lib/i18n/useLanguage";
import { unwrapResponse } from "@/services/api/errors";
import { useServices } from "@/services/ServicesContext";
import { decodeAccountId, type Tokens } from "@/services/session.service";

import { useWipeAccountData } from "./useSessionCleanup";

function useStartSession(): (tokens: Tokens, email: string) => Promise<void> {
  const { api, session } = useServices();
  const queryClient = useQueryClient();
  const previousProfile = useProfile();
  const saveProfile = useSaveProfile();
  const markSignedIn = useAuth((state) => state.markSignedIn);
  const wipeAccountData = useWipeAccountData();

  return async (tokens, email) => {
    const id = decodeAccountId(tokens);
    // An expired sign-in leaves its account's tunnel, key and history on the phone.
    if (previousProfile && previousProfile.id !== id) await wipeAccountData("sign_out");

    await saveProfile({ id, email });
    await session.startSession(tokens);
    await queryClient.prefetchQuery(getSubscriptionQuery(api));
    markSignedIn();
  };
}

export function useSignIn(): (credentials: Credentials) => Promise<void> {
  const { api } = useServices();
  const startSession = useStartSession();
  return async (credentials) => {
    const tokens = await unwrapResponse(api.POST("/auth/sign-in", { body: credentials }));
    await startSession(tokens, credentials.email);
  };
}

export function useSignUp(): (credentials: Credentials) => Promise<void> {
  const { api } = useServices();
  const language = useLanguage();
  const startSession = useStartSession();
  return async (credentials) => {
    const body = { ...credentials, language };
    const tokens = await unwrapResponse(api.POST("/auth/sign-up", { body }));
    await startSession(tokens, credentials.email);
  };
}
