/** A circular progress indicator around its children. It fills in the reading direction. */

import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { useTheme, type Tone } from "@/theme";

import { getDirectionSign } from "./direction";
import { clampProgress, getProgressAccessibilityProps } from "./progress";

const STROKE_WIDTH = 10;
const FILL_DURATION_MS = 500;
const ROTATION_DURATION_MS = 1200;
/** An SVG circle starts at 3 o'clock; this angle moves its start to 12 o'clock. */
const START_DEGREES = -90;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
  size?: number;
  /** Rotates the arc, for work of unknown duration. */
  spinning?: boolean;
  /** The accessible name. Without it the ring is decorative. */
  label?: string;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  tone = "brand",
  size = 160,
  spinning = false,
  label,
  children,
}: ProgressRingProps): ReactNode {
  const { accent, border } = useTheme().tones[tone];
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE_WIDTH) / 2,
    strokeWidth: STROKE_WIDTH,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circle.r;
  const gapLength = circumference * (1 - clampProgress(progress));
  const directionSign = getDirectionSign();

  const dashOffset = useDerivedValue(() => withTiming(gapLength, { duration: FILL_DURATION_MS }));
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  const degrees = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: ROTATION_DURATION_MS, easing: Easing.linear };
    degrees.set(spinning ? withRepeat(withTiming(360, timing), -1) : 0);
  }, [degrees, spinning]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: directionSign }, { rotate: `${START_DEGREES + degrees.get()}deg` }],
  }));

  return (
    <View
      {...(label !== undefined && getProgressAccessibilityProps(label, progress))}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={border} />
          <AnimatedCircle
            {...circle}
            stroke={accent}
            strokeLinecap={progress > 0 ? "round" : "butt"}
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
});
