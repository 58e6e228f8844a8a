/** Reads and changes the signed-in account. */

import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useProfileStore, useSaveProfile } from "@/features/auth/AuthProvider";
import { logError } from "@/lib/errors";
import { useLanguage } from "@/lib/i18n/useLanguage";
import type { ApiSchemas } from "@/services/api/client";
import { unwrapResponse } from "@/services/api/errors";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";

export function useAccount(): UseQueryResult<ApiSchemas["AccountResponse"]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: () => unwrapResponse(api.GET("/account")),
  });
}

export function useUpdateAccount(): (changes: ApiSchemas["ProfileUpdate"]) => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return async (body) => {
    const account = await unwrapResponse(api.PATCH("/account", { body }));
    queryClient.setQueryData(queryKeys.account, account);
  };
}

/** Copies the account's email to the stored profile, and the app's language to the account. */
export function useAccountSync(): void {
  const { data: account } = useAccount();
  const language = useLanguage();
  const profileStore = useProfileStore();
  const saveProfile = useSaveProfile();
  const updateAccount = useEffectEvent(useUpdateAccount());
  const accountLanguage = account?.language;

  useEffect(() => {
    if (!account) return;
    saveProfile(account).catch((error: unknown) => logError("Saving the profile", error));
  }, [account, saveProfile]);

  // Each app language is copied once, so a later choice in the portal or on another phone stays.
  useEffect(() => {
    async function syncLanguage(): Promise<void> {
      if (accountLanguage !== language) await updateAccount({ language });
      await profileStore.saveState({ syncedLanguage: language });
    }

    if (accountLanguage === undefined || profileStore.getState().syncedLanguage === language)
      return;
    syncLanguage().catch((error: unknown) => logError("Saving the language", error));
  }, [accountLanguage, language, profileStore]);
}
