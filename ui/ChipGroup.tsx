/** Filter chips, of which one is selected. They wrap, so that no option is off screen. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing, useTheme } from "@/theme";

import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

function Chip({ label, selected, onPress }: ChipProps): ReactNode {
  const { colors, tones } = useTheme();
  const fill = selected
    ? { backgroundColor: tones.brand.accent, borderColor: tones.brand.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <SpringPressable role="radio" aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, fill]}>
        <Text
          variant="captionStrong"
          align="center"
          style={{ color: selected ? tones.brand.onAccent : colors.textSecondary }}
        >
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}

interface ChipGroupProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => {
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
  },
});
