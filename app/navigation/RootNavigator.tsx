/** The screens, together with the features' effects and prompts that belong to no screen. */

import { NavigationContainer } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";

import { useAccountSync } from "@/features/account/useAccount";
import { useSessionCleanup } from "@/features/account/useSessionCleanup";
import { PushListener } from "@/features/alerts/PushListener";
import { useIsSignedIn } from "@/features/auth/AuthProvider";
import { DeviceLimitPrompt } from "@/features/devices/DeviceLimitPrompt";
import { useAutoRegistration } from "@/features/devices/useRegisterDevice";
import { useJournalImport } from "@/features/journal/useJournalImport";
import { usePurchaseSync } from "@/features/subscription/usePurchaseSync";
import { ConnectFlowProvider } from "@/features/tunnel/ConnectFlowProvider";
import { useTunnelSync } from "@/features/tunnel/useTunnelSync";
import { useNavigationTheme } from "@/theme";

import { StackNavigator } from "./StackNavigator";

/** These also run while signed out, because an expired sign-in leaves the tunnel running. */
function AppEffects(): null {
  useJournalImport();
  useSessionCleanup();
  useTunnelSync();
  return null;
}

function SignedInEffects(): ReactNode {
  useAccountSync();
  useAutoRegistration();
  usePurchaseSync();
  return (
    <>
      <PushListener />
      <DeviceLimitPrompt />
    </>
  );
}

export function RootNavigator(
  props: Pick<ComponentProps<typeof NavigationContainer>, "initialState" | "onReady">,
): ReactNode {
  const theme = useNavigationTheme();
  const isSignedIn = useIsSignedIn();
  return (
    <>
      {/* The key discards every screen and prompt on sign-in and on sign-out. */}
      <NavigationContainer key={String(isSignedIn)} theme={theme} {...props}>
        <ConnectFlowProvider>
          <StackNavigator />
        </ConnectFlowProvider>
        {isSignedIn && <SignedInEffects />}
      </NavigationContainer>
      <AppEffects />
    </>
  );
}
