/** Wipes the phone after a sign-in ends, however it ended: here, on the portal or on another phone. */

import { useEffect, useEffectEvent } from "react";

import { useAuth } from "@/features/auth/AuthProvider";
import { useDisconnectAndWait } from "@/features/tunnel/useDisconnectAndWait";
import { useServices } from "@/services/ServicesContext";
import { useWipeHandler, useWipeLocalData, type WipeReason } from "@/services/state/WipeContext";
import { useErrorToast } from "@/ui";

/** Any other end reason, such as an expired sign-in, keeps the data and a running tunnel. */
const WIPE_REASONS: Record<string, WipeReason> = {
  signed_out: "sign_out",
  device_removed: "sign_out",
  account_deleted: "deletion",
};

export function useWipeAccountData(): (reason: WipeReason) => Promise<void> {
  const disconnectAndWait = useDisconnectAndWait();
  const wipeLocalData = useWipeLocalData();
  return (reason) => disconnectAndWait().finally(() => wipeLocalData(reason));
}

/** A clean-up that fails or is interrupted runs again at the next start. */
export function useSessionCleanup(): void {
  const { session, sharing } = useServices();
  const showErrorToast = useErrorToast();
  const wipeAccountData = useWipeAccountData();
  const endReason = useAuth((state) => state.endReason);

  useWipeHandler(sharing.deleteSharedFiles);

  const startCleanup = useEffectEvent((wipeReason: WipeReason) => {
    wipeAccountData(wipeReason).then(session.clearEndReason).catch(showErrorToast);
  });

  useEffect(() => {
    const wipeReason = endReason && WIPE_REASONS[endReason];
    if (wipeReason) startCleanup(wipeReason);
  }, [endReason]);
}
