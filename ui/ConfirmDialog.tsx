/** Asks for confirmation before an action that is hard to undo. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { motion, radius, spacing, useTheme } from "@/theme";

import { Button } from "./Button";
import { Modal } from "./Modal";
import { Text } from "./Text";

const MAX_DIALOG_WIDTH = 400;

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Marks the confirmed action as running. The dialog cannot be dismissed until it ends. */
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation("ui");
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function handleClose(): void {
    if (!loading) onCancel();
  }

  return (
    <Modal visible={visible} position="center" onClose={handleClose}>
      <Animated.View
        entering={FadeInDown.duration(motion.durationMs)}
        style={[
          styles.dialog,
          { backgroundColor: colors.surface, marginBottom: insets.bottom + spacing.lg },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.group}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="secondary">{message}</Text>
          </View>
          {children}
          <View style={styles.group}>
            <Button
              label={confirmLabel}
              tone={destructive ? "danger" : "brand"}
              loading={loading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t("cancel")}
              variant="secondary"
              tone="neutral"
              disabled={loading}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_DIALOG_WIDTH,
    borderRadius: radius.xl,
    overflow: "hidden",
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  group: { gap: spacing.sm },
});
