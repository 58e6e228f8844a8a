/** A sheet for choices and short explanations. Dragging its header down closes it. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { motion, radius, sizes, spacing, useTheme } from "@/theme";

import { IconButton } from "./IconButton";
import { Modal } from "./Modal";
import { Text } from "./Text";

/** A drag closes the sheet past this distance in points, or this velocity in points per second. */
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

interface BottomSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view below content that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  visible,
  title,
  onClose,
  footer,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation("ui");
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withSpring(0, motion.spring));
    });

  return (
    <Modal visible={visible} position="bottom" onClose={onClose}>
      <Animated.View entering={SlideInDown.duration(motion.durationMs)} style={styles.shrink}>
        <Animated.View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
              <View style={styles.header}>
                <Text role="heading" variant="title" style={styles.title}>
                  {title}
                </Text>
                <IconButton plain icon="close" label={t("close")} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopStartRadius: radius.xl, borderTopEndRadius: radius.xl },
  handle: {
    alignSelf: "center",
    width: sizes.iconTile,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingStart: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
