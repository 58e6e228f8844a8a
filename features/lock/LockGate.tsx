/**
 * Covers the app while it is locked or out of the foreground. The content stays mounted, so that
 * always-on still connects, typed text survives and a notification can open its screen.
 */

import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useSettings, useSettingsStore } from "@/features/settings/SettingsProvider";
import { logError } from "@/lib/errors";
import { useServices } from "@/services/ServicesContext";
import { useTheme } from "@/theme";
import { BrandMark, ContentHiddenContext } from "@/ui";

import { LockContext } from "./LockContext";
import { LockScreen } from "./LockScreen";
import { createLockStore } from "./lockStore";

/** The system takes the app switcher's snapshot before JavaScript can draw a cover. */
function useAppSwitcherProtection(isEnabled: boolean): void {
  const { biometrics } = useServices();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const handleError = (error: unknown): void =>
      logError("Setting app switcher protection", error);
    biometrics.setAppSwitcherProtection(true).catch(handleError);
    return () => {
      biometrics.setAppSwitcherProtection(false).catch(handleError);
    };
  }, [biometrics, isEnabled]);
}

export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { appState, biometrics } = useServices();
  const { colors } = useTheme();
  const settingsStore = useSettingsStore();
  const isEnabled = useSettings((settings) => settings.biometricLock);
  const [store] = useState(() =>
    createLockStore({
      biometrics,
      initialStatus: appState.getStatus(),
      isEnabled: () => settingsStore.getState().biometricLock,
    }),
  );
  const { isLocked, isForeground } = useStore(store);
  const isCovered = isLocked || (isEnabled && !isForeground);

  useAppSwitcherProtection(isEnabled);
  useEffect(() => {
    store.handleAppStatus(appState.getStatus());
    return appState.onChange(store.handleAppStatus);
  }, [appState, store]);

  return (
    <LockContext value={store}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hidden]}
      >
        <ContentHiddenContext value={isCovered}>{children}</ContentHiddenContext>
      </View>
      {isCovered && (
        <View
          style={[
            StyleSheet.absoluteFill,
            !isLocked && styles.centered,
            { backgroundColor: colors.page },
          ]}
        >
          {isLocked ? <LockScreen /> : <BrandMark />}
        </View>
      )}
    </LockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
  centered: { alignItems: "center", justifyContent: "center" },
});
