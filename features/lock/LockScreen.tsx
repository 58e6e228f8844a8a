/** What a locked app shows. It opens the system's prompt once, then waits for the Unlock button. */

import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { spacing } from "@/theme";
import { Banner, BrandMark, Button, ScreenLayout, Text } from "@/ui";

import { useAuthenticate, useLockStore } from "./LockContext";

/** Keeps the keyboard and Android's back button from acting on the covered screens. */
function useBlockHiddenInput(): void {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation("lock");
  const { hasFailed, isForeground, isPromptDue } = useStore(useLockStore());
  const authenticate = useAuthenticate();

  useBlockHiddenInput();
  useEffect(() => {
    if (isPromptDue && isForeground) void authenticate();
  }, [authenticate, isForeground, isPromptDue]);

  return (
    <ScreenLayout>
      <View style={styles.message}>
        <BrandMark />
        <Text role="heading" variant="title" align="center">
          {t("locked.title")}
        </Text>
        <Text color="secondary" align="center">
          {t("locked.message")}
        </Text>
      </View>
      {hasFailed && <Banner tone="warning" message={t("failed")} />}
      <Button icon="lock-open-variant-outline" label={t("unlock")} onPress={authenticate} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
});
