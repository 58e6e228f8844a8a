/** Mounts every feature's provider. Each renders its children once its stored state has loaded. */

import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { AuthProvider } from "@/features/auth/AuthProvider";
import { BlogProvider } from "@/features/blog/BlogProvider";
import { BreachProvider } from "@/features/breach/BreachProvider";
import { RegistrationProvider } from "@/features/devices/RegistrationProvider";
import { HistoryProvider } from "@/features/history/HistoryProvider";
import { LanguageProvider } from "@/features/language/LanguageProvider";
import { LockGate } from "@/features/lock/LockGate";
import { NotificationsProvider } from "@/features/notifications/NotificationsProvider";
import { offlineServers } from "@/features/servers/useServers";
import { SettingsProvider, useSettings } from "@/features/settings/SettingsProvider";
import { CountsProvider } from "@/features/shield/CountsProvider";
import { offlineSubscription } from "@/features/subscription/useSubscription";
import { TunnelProvider } from "@/features/tunnel/TunnelProvider";
import { useLanguage } from "@/lib/i18n/useLanguage";
import { QueryProvider } from "@/services/api/QueryProvider";
import { type Services, ServicesContext } from "@/services/ServicesContext";
import { WipeProvider } from "@/services/state/WipeContext";
import { ThemeProvider } from "@/theme";
import { ToastProvider } from "@/ui";

import { ErrorBoundary } from "./ErrorBoundary";

/** All the server data that the phone stores unencrypted. */
const OFFLINE_QUERIES = [offlineServers, offlineSubscription];

function AppQueryProvider({ children }: PropsWithChildren): ReactNode {
  return <QueryProvider offlineQueries={OFFLINE_QUERIES}>{children}</QueryProvider>;
}

function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const mode = useSettings((settings) => settings.theme);
  const language = useLanguage();
  return (
    <ThemeProvider mode={mode} language={language}>
      {children}
    </ThemeProvider>
  );
}

/** Outermost first. Each may use the ones above it. */
const PROVIDERS: ComponentType<{ children: ReactNode }>[] = [
  WipeProvider,
  LanguageProvider,
  ErrorBoundary,
  SettingsProvider,
  AppThemeProvider,
  AppQueryProvider,
  AuthProvider,
  RegistrationProvider,
  TunnelProvider,
  HistoryProvider,
  CountsProvider,
  NotificationsProvider,
  BlogProvider,
  BreachProvider,
  LockGate,
  ToastProvider,
];

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {PROVIDERS.reduceRight(
            (content, Provider) => (
              <Provider>{content}</Provider>
            ),
            children,
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
