/** The account whose data is on this phone. It is in secure storage, because it has the email. */

import { z } from "zod";

import { LANGUAGES } from "@/lib/i18n/languages";
import type { Services } from "@/services/ServicesContext";
import { createPersistedStore, type PersistedStore } from "@/services/state/persistedStore";

const profileSchema = z.object({ id: z.string(), email: z.string() });

const schema = z.object({
  profile: profileSchema.nullable(),
  /** The app language that was last copied to the account. */
  syncedLanguage: z.enum(LANGUAGES).nullable(),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileStore = PersistedStore<z.infer<typeof schema>>;

export function createProfileStore({
  secureStorage,
}: Pick<Services, "secureStorage">): Promise<ProfileStore> {
  return createPersistedStore({
    storage: secureStorage,
    key: "profile",
    schema,
    defaults: { profile: null, syncedLanguage: null },
    wipeOn: "sign_out",
  });
}
