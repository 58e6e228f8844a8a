/**
 * Brief feedback at the top of the screen, clear of the keyboard and the tab bar.
 * A new toast replaces the current one.
 */

import { useCallback, useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createRequiredContext } from "@/lib/createRequiredContext";
import { motion, radius, sizes, spacing, useTheme, type Tone } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONE_ICONS } from "./toneIcons";
import { useAnnouncement } from "./useAnnouncement";

/** At expiry the toast disappears. */
const TOAST_TIMEOUT_MS = 4500;

interface ToastProps {
  message: string;
  tone: Tone;
}

type ShowToast = (message: string, tone?: Tone) => void;

const [ToastContext, useToast] = createRequiredContext<ShowToast>("Toast");

export { useToast };

function Toast({ message, tone }: ToastProps): ReactNode {
  const { accent, onAccent } = useTheme().tones[tone];
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInUp.duration(motion.durationMs)}
      exiting={FadeOutUp.duration(motion.durationMs)}
      style={[styles.toast, { top: insets.top + spacing.sm, backgroundColor: accent }]}
    >
      <Icon name={TONE_ICONS[tone]} color={onAccent} />
      <Text variant="label" style={[styles.message, { color: onAccent }]}>
        {message}
      </Text>
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = "success") => {
    setToast({ message, tone });
  }, []);

  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(() => {
      setToast(null);
    }, TOAST_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast !== null && <Toast {...toast} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    start: spacing.md,
    end: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    pointerEvents: "none",
  },
  message: { flex: 1 },
});
