/**
 * The base of every control: compresses on a spring while pressed, with a haptic on release.
 * Reanimated skips the spring when the system's reduce motion setting is on.
 */

import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { motion, opacity } from "@/theme";

const PRESSED_SCALE = 0.97;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<
  PressableProps,
  "style" | "onPress" | "onPressIn" | "onPressOut"
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SpringPressable({
  onPress,
  style,
  role = "button",
  disabled,
  ...pressableProps
}: SpringPressableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled && !pressableProps["aria-busy"] ? opacity.disabled : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, opacity.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => {
        pressProgress.set(withSpring(1, motion.spring));
      }}
      onPressOut={() => {
        pressProgress.set(withSpring(0, motion.spring));
      }}
      style={[style, animatedStyle]}
    />
  );
}
