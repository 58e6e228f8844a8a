/** The stack: the signed-in or the signed-out screens, then those that both have. */

import { createStackNavigator } from "@react-navigation/stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { AccountScreen } from "@/app/screens/AccountScreen";
import { AppearanceSettingsScreen } from "@/app/screens/AppearanceSettingsScreen";
import { BatteryHelpScreen } from "@/app/screens/BatteryHelpScreen";
import { BreachMonitorScreen } from "@/app/screens/BreachMonitorScreen";
import { ChangeEmailScreen } from "@/app/screens/ChangeEmailScreen";
import { ChangePasswordScreen } from "@/app/screens/ChangePasswordScreen";
import { ConnectionSettingsScreen } from "@/app/screens/ConnectionSettingsScreen";
import { DeleteAccountScreen } from "@/app/screens/DeleteAccountScreen";
import { DevicesScreen } from "@/app/screens/DevicesScreen";
import { HelpScreen } from "@/app/screens/HelpScreen";
import { HistoryScreen } from "@/app/screens/HistoryScreen";
import { LanguageSettingsScreen } from "@/app/screens/LanguageSettingsScreen";
import { NotificationSettingsScreen } from "@/app/screens/NotificationSettingsScreen";
import { PostScreen } from "@/app/screens/PostScreen";
import { PrivacyScreen } from "@/app/screens/PrivacyScreen";
import { ResetPasswordScreen } from "@/app/screens/ResetPasswordScreen";
import { SecuritySettingsScreen } from "@/app/screens/SecuritySettingsScreen";
import { ServersScreen } from "@/app/screens/ServersScreen";
import { SettingsScreen } from "@/app/screens/SettingsScreen";
import { SignInScreen } from "@/app/screens/SignInScreen";
import { SignUpScreen } from "@/app/screens/SignUpScreen";
import { SplitTunnelingScreen } from "@/app/screens/SplitTunnelingScreen";
import { SubscriptionGateScreen } from "@/app/screens/SubscriptionGateScreen";
import { SubscriptionScreen } from "@/app/screens/SubscriptionScreen";
import { WelcomeScreen } from "@/app/screens/WelcomeScreen";
import { useAuth, useIsSignedIn } from "@/features/auth/AuthProvider";
import { useSubscription } from "@/features/subscription/useSubscription";
import type { RootStackParamList } from "@/types/navigation";

import { TabNavigator } from "./TabNavigator";

const Stack = createStackNavigator<RootStackParamList>();

/** The gate follows a sign-in only. A later start opens Home, which shows the tunnel's state. */
function useInitialRouteName(): keyof RootStackParamList {
  const isSignedIn = useIsSignedIn();
  const isNewSignIn = useAuth((state) => state.isNewSignIn);
  const { data: summary } = useSubscription();
  if (!isSignedIn) return "Welcome";
  return isNewSignIn && summary?.has_access === false ? "SubscriptionGate" : "Tabs";
}

export function StackNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const initialRouteName = useInitialRouteName();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : undefined }}
    >
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="SubscriptionGate" component={SubscriptionGateScreen} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Servers" component={ServersScreen} />
          <Stack.Screen name="SplitTunneling" component={SplitTunnelingScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Post" component={PostScreen} />
          <Stack.Screen name="BreachMonitor" component={BreachMonitorScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ConnectionSettings" component={ConnectionSettingsScreen} />
          <Stack.Screen name="AppearanceSettings" component={AppearanceSettingsScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="SecuritySettings" component={SecuritySettingsScreen} />
          <Stack.Screen name="BatteryHelp" component={BatteryHelpScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </Stack.Group>
      )}
      <Stack.Group>
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="LanguageSettings" component={LanguageSettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
