/** A labelled button: solid (primary), tinted (secondary), outlined or text only. */

import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { radius, sizes, spacing, useTheme, type Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: "primary" | "secondary" | "outline" | "text";
  tone?: Tone;
  size?: "md" | "sm";
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityHint?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  tone = "brand",
  size = "md",
  icon,
  loading = false,
  disabled = false,
  accessibilityHint,
}: ButtonProps): ReactNode {
  const { colors, tones } = useTheme();
  const { accent, background, border, onAccent, text } = tones[tone];
  const contentColor = variant === "primary" ? onAccent : text;
  const fills = {
    primary: { backgroundColor: accent, borderColor: accent },
    secondary: { backgroundColor: background, borderColor: border },
    outline: { backgroundColor: colors.surface, borderColor: border },
    text: styles.transparent,
  };

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={loading}
      accessibilityHint={accessibilityHint}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, styles[size], fills[variant]]}
    >
      {loading && <ActivityIndicator color={contentColor} />}
      {!loading && icon !== undefined && <Icon name={icon} size={size} color={contentColor} />}
      <Text variant="label" align="center" style={[styles.label, { color: contentColor }]}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: sizes.border,
  },
  md: { minHeight: sizes.control },
  sm: { minHeight: sizes.touchTarget },
  transparent: { borderColor: "transparent", paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
