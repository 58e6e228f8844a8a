/**
 * The dimmed system window behind sheets and dialogs. The scrim, Android's back button and
 * VoiceOver's escape gesture all call `onClose`.
 */

import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal as NativeModal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { motion, spacing, useTheme } from "@/theme";

import { ContentHiddenContext } from "./ContentHiddenContext";

interface ModalProps {
  visible: boolean;
  position: "center" | "bottom";
  onClose: () => void;
  children: ReactNode;
}

export function Modal({ visible, position, onClose, children }: ModalProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isContentHidden = use(ContentHiddenContext);
  if (!visible || isContentHidden) return null;

  return (
    <NativeModal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View
          entering={FadeIn.duration(motion.durationMs)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        >
          <Pressable aria-hidden onPress={onClose} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[styles.content, styles[position], { paddingTop: insets.top + spacing.lg }]}
        >
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </NativeModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, pointerEvents: "box-none" },
  center: { justifyContent: "center", alignItems: "center", paddingHorizontal: spacing.xl },
  bottom: { justifyContent: "flex-end" },
});
