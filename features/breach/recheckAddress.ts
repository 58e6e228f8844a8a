/** Answers the server's request to check a watched address again. */

import { createProfileStore } from "@/features/auth/profileStore";
import { hasErrorCode } from "@/lib/errors";
import { unwrapResponse } from "@/services/api/errors";
import type { Services } from "@/services/ServicesContext";

import { createAddressStore } from "./addressStore";

/** Resolves when the request is settled, and rejects only if a later attempt could succeed. */
export async function recheckAddress(
  services: Pick<Services, "api" | "secureStorage">,
  checkId: string,
): Promise<void> {
  const { emailByCheckId } = (await createAddressStore(services)).getState();
  const { profile } = (await createProfileStore(services)).getState();
  // A check made on another phone, or before a sign-out, may be of the account's own address.
  const email = emailByCheckId[checkId] ?? profile?.email;
  if (email === undefined) return;

  try {
    const params = { path: { check_id: checkId } };
    await unwrapResponse(
      services.api.POST("/breach/checks/{check_id}/recheck", { params, body: { email } }),
    );
  } catch (error) {
    // These codes mean that the check was deleted, or that `email` does not match its hash.
    if (!hasErrorCode(error, "not_found", "validation_failed")) throw error;
  }
}
