/** A bordered surface, optionally tinted with a tone or pressable as a whole. */

import type { ReactNode } from "react";
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { radius, sizes, spacing, useTheme, type Tone } from "@/theme";

import { SpringPressable } from "./SpringPressable";

interface CardProps extends AccessibilityProps {
  tone?: Tone;
  padded?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, padded = true, onPress, style, ...viewProps }: CardProps): ReactNode {
  const { colors, tones, shadow } = useTheme();
  const fill = {
    backgroundColor: tone === undefined ? colors.surface : tones[tone].background,
    borderColor: tone === undefined ? colors.border : tones[tone].border,
    boxShadow: shadow,
  };
  const cardStyle = [styles.card, fill, padded ? styles.padded : styles.clipped, style];

  return onPress === undefined ? (
    <View {...viewProps} style={cardStyle} />
  ) : (
    <SpringPressable {...viewProps} onPress={onPress} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, borderWidth: sizes.border },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: "hidden" },
});
