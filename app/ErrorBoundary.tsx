/** Replaces the app with a message after a rendering error, and lets the user start it again. */

import * as SplashScreen from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLanguage } from "@/lib/i18n/useLanguage";
import { ThemeProvider } from "@/theme";
import { ErrorState, ScreenLayout } from "@/ui";

/** Has its own theme, because the providers below the boundary are unmounted. */
function CrashNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ThemeProvider mode="system" language={language}>
      <ScreenLayout>
        <ErrorState title={t("crash.title")} message={t("crash.message")} onRetry={onRetry} />
      </ScreenLayout>
    </ThemeProvider>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}
