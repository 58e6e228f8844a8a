/** Lets each feature erase its own data when the user signs out or deletes the account. */

import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { createRequiredContext } from "@/lib/createRequiredContext";

/** A sign-out erases the account's data. A deletion also erases the preferences. */
export type WipeReason = "sign_out" | "deletion";
export type WipeHandler = (reason: WipeReason) => Promise<void> | void;

const [WipeContext, useWipeHandlers] = createRequiredContext<Set<WipeHandler>>("Wipe");

export function WipeProvider({ children }: PropsWithChildren): ReactNode {
  const [handlers] = useState(() => new Set<WipeHandler>());
  return <WipeContext value={handlers}>{children}</WipeContext>;
}

/** Runs `handler` in each wipe. Call it from a component that stays mounted, such as a provider. */
export function useWipeHandler(handler: WipeHandler): void {
  const handlers = useWipeHandlers();
  useEffect(() => {
    handlers.add(handler);
    return () => {
      handlers.delete(handler);
    };
  }, [handlers, handler]);
}

/** Returns a function that runs every handler, then rejects if one of them failed. */
export function useWipeLocalData(): (reason: WipeReason) => Promise<void> {
  const handlers = useWipeHandlers();
  return async (reason) => {
    const results = await Promise.allSettled([...handlers].map(async (handler) => handler(reason)));
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  };
}
