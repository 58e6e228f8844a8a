/** A list row that is one switch: the whole row toggles it. */

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withSpring, withTiming } from "react-native-reanimated";

import { motion, radius, useTheme } from "@/theme";

import { getDirectionSign } from "./direction";
import { useIsCompactWidth } from "./fontScale";
import { ListItemContent, type ListItemBaseProps } from "./ListItemContent";
import { SpringPressable } from "./SpringPressable";

const TRACK_WIDTH = 48;
const TRACK_BORDER_WIDTH = 2;
const TRACK_PADDING = 1;
const THUMB_SIZE = 22;
const OFF_THUMB_SCALE = 0.7;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * (TRACK_BORDER_WIDTH + TRACK_PADDING);

function SwitchIndicator({ value }: { value: boolean }): ReactNode {
  const { colors, tones } = useTheme();
  const trackColor = value ? tones.brand.accent : colors.surfaceMuted;
  const borderColor = value ? tones.brand.accent : colors.controlBorder;
  const thumbColor = value ? tones.brand.onAccent : colors.controlBorder;
  const thumbOffset = value ? THUMB_TRAVEL * getDirectionSign() : 0;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, { duration: motion.durationMs }),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(thumbOffset, motion.spring) },
      { scale: withSpring(value ? 1 : OFF_THUMB_SCALE, motion.spring) },
    ],
  }));

  return (
    <Animated.View style={[styles.track, { borderColor }, trackStyle]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </Animated.View>
  );
}

interface SwitchItemProps extends ListItemBaseProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchItem({
  value,
  onValueChange,
  disabled,
  icon,
  ...content
}: SwitchItemProps): ReactNode {
  const isCompactWidth = useIsCompactWidth();
  return (
    <SpringPressable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={() => {
        onValueChange(!value);
      }}
    >
      <ListItemContent {...content} icon={isCompactWidth ? undefined : icon}>
        <SwitchIndicator value={value} />
      </ListItemContent>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderWidth: TRACK_BORDER_WIDTH,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
