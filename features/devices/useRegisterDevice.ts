/** Registers this phone's public key with the account. */

import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useSubscription } from "@/features/subscription/useSubscription";
import { hasErrorCode, logError } from "@/lib/errors";
import { unwrapResponse } from "@/services/api/errors";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";

import {
  type Registration,
  useLimitPromptState,
  useRegistration,
  useRegistrationStore,
} from "./RegistrationProvider";

/** At the device limit, the function opens the prompt and rejects with `device_limit_reached`. */
export function useRegisterDevice(): () => Promise<Registration> {
  const { api, device, session, tunnel } = useServices();
  const queryClient = useQueryClient();
  const store = useRegistrationStore();
  const [, setIsLimitPromptOpen] = useLimitPromptState();

  return async () => {
    try {
      const publicKey = await tunnel.getPublicKey(await session.getAccountId());
      const body = { ...device, wg_public_key: publicKey };
      const { id, assigned_ip } = await unwrapResponse(api.POST("/devices", { body }));
      const registration = { id, assigned_ip };
      await store.saveState({ registration });
      setIsLimitPromptOpen(false);
      void queryClient.invalidateQueries({ queryKey: queryKeys.devices });
      return registration;
    } catch (error) {
      if (hasErrorCode(error, "device_limit_reached")) {
        setIsLimitPromptOpen(true);
        await store.saveState({ registration: null });
      }
      throw error;
    }
  };
}

/**
 * Registers whenever the app starts, signs in or gains access. Registering is idempotent, and it
 * also ties a new sign-in to the device. If it fails, Connect registers again.
 */
export function useAutoRegistration(): void {
  const hasAccess = useSubscription().data?.has_access ?? false;
  const isRegistered = useRegistration() !== null;
  const shouldRegister = hasAccess || isRegistered;
  const registerDevice = useEffectEvent(useRegisterDevice());

  useEffect(() => {
    if (!shouldRegister) return;
    registerDevice().catch((error: unknown) => logError("Registering the device", error));
  }, [shouldRegister]);
}
