/** The app lock's switch. Changing it in either direction requires authentication. */

import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useSettings, useUpdateSettings } from "@/features/settings/SettingsProvider";
import { useServices } from "@/services/ServicesContext";
import { useToast } from "@/ui";

import { useAuthenticate } from "./LockContext";
import { isAccessGranted } from "./lockStore";

interface LockSetting {
  isEnabled: boolean;
  /** True when the phone has no screen lock, without which the app cannot lock. */
  isScreenLockMissing: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useLockSetting(): LockSetting {
  const { t } = useTranslation("lock");
  const { biometrics } = useServices();
  const isEnabled = useSettings((settings) => settings.biometricLock);
  const updateSettings = useUpdateSettings();
  const authenticate = useAuthenticate();
  const showToast = useToast();
  // A query is read again on each return to the foreground, such as from the phone's settings.
  const availability = useQuery({ queryKey: ["screenLock"], queryFn: biometrics.isAvailable });

  return {
    isEnabled,
    isScreenLockMissing: availability.data === false,
    setEnabled: async (biometricLock) => {
      const result = await authenticate();
      if (isAccessGranted(result)) updateSettings({ biometricLock });
      if (result === "failure") showToast(t("failed"), "warning");
    },
  };
}
