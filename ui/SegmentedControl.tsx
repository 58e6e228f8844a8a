/** Two or three equal options on one track. They stack when text is large. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing, useTheme } from "@/theme";

import type { ChoiceProps } from "./choice";
import { useIsLargeText } from "./fontScale";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors, tones } = useTheme();
  const isRow = !useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isRow && styles.row, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              onChange(option.value);
            }}
            style={[
              styles.segment,
              isRow && styles.equalWidth,
              isSelected && { backgroundColor: tones.brand.accent },
            ]}
          >
            <Text
              variant="captionStrong"
              align="center"
              style={{ color: isSelected ? tones.brand.onAccent : colors.textSecondary }}
            >
              {option.label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: radius.md + spacing.xs },
  row: { flexDirection: "row" },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radius.md,
  },
  equalWidth: { flex: 1 },
});
