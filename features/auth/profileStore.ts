/** The account whose data is on this phone. It is in secure storage, because it has the email. */

import { z } from "zod";

import type { Services } from "@/services/ServicesContext";
import { createPersistedStore, type PersistedStore } from "@/services/state/persistedStore";

const profileSchema = z.object({ id: z.string(), email: z.string() });

export type Profile = z.infer<typeof profileSchema>;
export type ProfileStore = PersistedStore<{ profile: Profile | null }>;

export function createProfileStore({
  secureStorage,
}: Pick<Services, "secureStorage">): Promise<ProfileStore> {
  return createPersistedStore({
    storage: secureStorage,
    key: "profile",
    schema: z.object({ profile: profileSchema.nullable() }),
    defaults: { profile: null },
    wipeOn: "sign_out",
  });
}
