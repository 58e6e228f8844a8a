/** A horizontal bar that fills from the start edge. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, useTheme, type Tone } from "@/theme";

import { clampProgress, getProgressAccessibilityProps } from "./progress";

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
}

export function ProgressBar({ progress, tone = "brand", label }: ProgressBarProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View
      {...(label !== undefined && getProgressAccessibilityProps(label, progress))}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${clampProgress(progress) * 100}%`, backgroundColor: tones[tone].accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: radius.pill },
});
