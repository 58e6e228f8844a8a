/** A tab's icon. A tinted pill grows behind it while the tab is active. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { motion, radius, useTheme } from "@/theme";
import { Icon, type IconName } from "@/ui";

export const TAB_ICON_SIZE = { width: 56, height: 30 };

export function TabIcon({ icon, isActive }: { icon: IconName; isActive: boolean }): ReactNode {
  const { colors, tones } = useTheme();
  const pillStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isActive ? 1 : 0, motion.spring),
    transform: [{ scaleX: withSpring(isActive ? 1 : 0.5, motion.spring) }],
  }));

  return (
    <View style={styles.container}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.pill,
          { backgroundColor: tones.brand.background },
          pillStyle,
        ]}
      />
      <Icon name={icon} color={isActive ? tones.brand.accent : colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...TAB_ICON_SIZE, alignItems: "center", justifyContent: "center" },
  pill: { borderRadius: radius.pill },
});
