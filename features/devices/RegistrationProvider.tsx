/** This phone's stored registration, and whether the device limit prompt is open. */

import { type PropsWithChildren, type ReactNode, useState } from "react";
import { z } from "zod";
import { useStore } from "zustand";

import { createRequiredContext } from "@/lib/createRequiredContext";
import type { Services } from "@/services/ServicesContext";
import { createPersistedStore, type PersistedStore } from "@/services/state/persistedStore";
import { StoreProvider } from "@/services/state/StoreProvider";
import { useWipeHandler } from "@/services/state/WipeContext";

const registrationSchema = z.object({ id: z.string(), assigned_ip: z.ipv4() });

export type Registration = z.infer<typeof registrationSchema>;
type RegistrationStore = PersistedStore<{ registration: Registration | null }>;
type LimitPromptState = [isOpen: boolean, setIsOpen: (isOpen: boolean) => void];

const [RegistrationContext, useRegistrationStore] =
  createRequiredContext<RegistrationStore>("Registration");
const [LimitPromptContext, useLimitPromptState] =
  createRequiredContext<LimitPromptState>("LimitPrompt");

export { useLimitPromptState, useRegistrationStore };

function createRegistrationStore({
  storage,
}: Pick<Services, "storage">): Promise<RegistrationStore> {
  return createPersistedStore({
    storage,
    key: "registration",
    schema: z.object({ registration: registrationSchema.nullable() }),
    defaults: { registration: null },
    wipeOn: "sign_out",
  });
}

export function RegistrationProvider({ children }: PropsWithChildren): ReactNode {
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  useWipeHandler(() => setIsPromptOpen(false));
  return (
    <StoreProvider context={RegistrationContext} createStore={createRegistrationStore}>
      <LimitPromptContext value={[isPromptOpen, setIsPromptOpen]}>{children}</LimitPromptContext>
    </StoreProvider>
  );
}

export function useRegistration(): Registration | null {
  return useStore(useRegistrationStore(), (state) => state.registration);
}
