/** A small status pill. With `onPress` it sits in a full-size touch target. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing, useTheme, type Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

export function Badge({ label, tone = "neutral", icon, onPress }: BadgeProps): ReactNode {
  const { background, border, text } = useTheme().tones[tone];
  const pill = (
    <View style={[styles.pill, { backgroundColor: background, borderColor: border }]}>
      {icon !== undefined && <Icon name={icon} size="sm" color={text} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );

  if (onPress === undefined) return pill;
  return (
    <SpringPressable aria-label={label} onPress={onPress} style={styles.target}>
      {pill}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    borderWidth: sizes.border,
  },
  label: { flexShrink: 1 },
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
});
