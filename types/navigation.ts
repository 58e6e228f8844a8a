/** Route names and their parameters. They also type `useNavigation()` everywhere. */

import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";

export type TabParamList = {
  Home: undefined;
  Shield: undefined;
  Monitor: undefined;
  Blog: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SubscriptionGate: undefined;
  Subscription: undefined;
  Account: undefined;
  Devices: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  DeleteAccount: undefined;
  Servers: undefined;
  SplitTunneling: undefined;
  History: undefined;
  Post: { postId: string };
  BreachMonitor: undefined;
  Settings: undefined;
  ConnectionSettings: undefined;
  AppearanceSettings: undefined;
  LanguageSettings: undefined;
  NotificationSettings: undefined;
  SecuritySettings: undefined;
  BatteryHelp: undefined;
  Privacy: undefined;
  Help: undefined;
};

export type RootStackScreenProps<Route extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's documented form
    interface RootParamList extends RootStackParamList {}
  }
}
