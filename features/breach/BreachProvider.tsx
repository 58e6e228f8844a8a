/** Provides the store of checked addresses. */

import type { PropsWithChildren, ReactNode } from "react";

import { createRequiredContext } from "@/lib/createRequiredContext";
import { StoreProvider } from "@/services/state/StoreProvider";

import { type AddressStore, createAddressStore } from "./addressStore";

const [BreachContext, useAddressStore] = createRequiredContext<AddressStore>("Breach");

export { useAddressStore };

export function BreachProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <StoreProvider context={BreachContext} createStore={createAddressStore}>
      {children}
    </StoreProvider>
  );
}
